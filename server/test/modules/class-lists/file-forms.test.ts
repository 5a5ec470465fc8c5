import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';

import { formatError } from '../../support/api-client.ts';
import {
  buildCsv,
  buildLongList,
  buildWorkbook,
  CLASS_LIST,
  previewFile,
  requestPreview,
} from '../../support/class-lists.ts';
import { createImage } from '../../support/files.ts';
import { registerPrincipal } from '../../support/school.ts';

const [HEADER, ...BODY] = CLASS_LIST;
const DATE_INDEX = 2;
const PHONE_INDEX = 8;

let principal;

beforeAll(async () => {
  principal = await registerPrincipal();
});

function replaceColumn(columnIndex, cells) {
  return [HEADER, ...BODY.map((row, index) => row.with(columnIndex, cells[index]))];
}

function buildDateCsv(...dates) {
  return buildCsv(replaceColumn(DATE_INDEX, dates));
}

function buildHeaderCsv(header) {
  return buildCsv([header.split(','), ...BODY]);
}

async function readResult(file) {
  const { rows, newClasses } = await previewFile(principal, file);
  return { newClasses, rows: rows.map((row) => ({ ...row, rowNumber: undefined })) };
}

async function buildEditedWorkbook(editXml) {
  const entries = unzipSync(await buildWorkbook({ List: CLASS_LIST }));
  const path = 'xl/worksheets/sheet1.xml';
  return Buffer.from(zipSync({ ...entries, [path]: strToU8(editXml(strFromU8(entries[path]))) }));
}

it('reads the clean file', async () => {
  const { rows } = await previewFile(principal, buildCsv(CLASS_LIST));

  expect(rows.map((row) => row.status)).toEqual(['new', 'new', 'new', 'new']);
  expect(rows[1]).toEqual({
    rowNumber: 3,
    status: 'new',
    firstName: 'Naledi',
    lastName: 'Dube',
    dateOfBirth: '2023-10-25',
    className: 'Meerkats',
    language: 'en',
    allergies: 'Nuts, egg',
    enrolmentDate: '2027-03-02',
    guardians: [{ name: 'Busi Dube', email: 'busi@example.com', phone: '+27835550102' }],
    errors: [],
    warnings: [],
  });
});

it.each(
  Object.entries({
    semicolons: () => buildCsv(CLASS_LIST, { delimiter: ';' }),
    tabs: () => buildCsv(CLASS_LIST, { delimiter: '\t' }),
    'a byte-order mark': () => Buffer.from(`\uFEFF${buildCsv(CLASS_LIST, { quotes: true })}`),
    'LF line endings': () => buildCsv(CLASS_LIST, { newline: '\n' }),
    'CR line endings': () => buildCsv(CLASS_LIST, { newline: '\r' }),
    'mixed line endings': () => Buffer.from(String(buildCsv(CLASS_LIST)).replace('\r\n', '\n')),
    'a title above the header': () =>
      buildCsv([['Aloe, Paarl'], ['Class', '2027'], [], ...CLASS_LIST], { delimiter: ';' }),
    'empty rows': () => buildCsv(CLASS_LIST.flatMap((row) => [[], row, ['', ' ', '']])),
    'a repeated header': () => buildCsv(CLASS_LIST.toSpliced(3, 0, HEADER)),
    'extra columns': () => buildCsv([['No', ...HEADER, 'Fees'], ...BODY.map((row, index) => [index, ...row, 'Paid'])]),
    'reordered columns': () => buildCsv(CLASS_LIST.map((row) => row.toReversed())),
    'upper-case headers': () => buildHeaderCsv(HEADER.join().toUpperCase()),
    'Afrikaans headers': () =>
      buildHeaderCsv('naam,VAN,Geboortedatum,Groep,Huistaal,Allergieë,Naam van ouer,E-pos,Selnommer'),
    'the department’s headers': () =>
      buildHeaderCsv(
        'Learner Full Names,Learner Surname,Learner Birthdate,Learner Register Class,Learner Home Language,Allergies,Guardian,Email,Contact Number',
      ),
    'padded cells': () => buildCsv(CLASS_LIST.map((row) => row.map((cell) => `  ${cell}\u00A0`))),
    'decomposed accents': () => Buffer.from(String(buildCsv(CLASS_LIST)).normalize('NFD')),
    'day-first dates': () => buildDateCsv('04/03/2023', '25.10.2023', '12/5/21', '28-12-2025'),
    'year-first dates': () => buildDateCsv('2023/03/04', '20231025', '2021.5.12', '2025-12-28 00:00:00'),
    'English month names': () =>
      buildDateCsv('4th March 2023', '25-Oct-23', 'May 12, 2021', 'Sunday, 28 December 2025'),
    'Afrikaans month names': () => buildDateCsv('4 Mrt 2023', '25 Okt. 2023', '12de Mei 2021', '28 DESEMBER 2025'),
    'Excel serial dates': () => buildDateCsv(44989, 45224, 44328, 46019),
    'other phone number forms': () =>
      buildCsv(replaceColumn(PHONE_INDEX, ['825550101', '+27 (0)83 555 0102', '27845550103', '083-555-0102'])),
    'XLSX text cells': () => buildWorkbook({ List: CLASS_LIST }),
    'XLSX date cells': () =>
      buildWorkbook({
        List: replaceColumn(
          DATE_INDEX,
          BODY.map((row) => new Date(row[DATE_INDEX])),
        ),
      }),
    'XLSX number cells': () =>
      buildWorkbook({ List: replaceColumn(PHONE_INDEX, [825550101, 835550102, 845550103, 835550102]) }),
    'an XLSX cover sheet': () => buildWorkbook({ Notes: [['Updated in January']], List: CLASS_LIST }),
  }),
)('reads a file with %s like the clean file', async (_form, buildFile) => {
  expect(await readResult(await buildFile())).toEqual(await readResult(buildCsv(CLASS_LIST)));
});

it.each([
  ['CSV', buildCsv],
  ['XLSX', (rows) => buildWorkbook({ List: rows })],
])('numbers the rows of a %s file as a spreadsheet does', async (_format, buildFile) => {
  const file = await buildFile([['Class list'], [''], HEADER, BODY[0], [''], BODY[1]]);

  expect((await previewFile(principal, file)).rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

it('reads the chosen sheet, and names a class after it', async () => {
  const [header, firstRow, secondRow] = CLASS_LIST.map((row) => row.slice(0, 3));
  const file = await buildWorkbook({ Bees: [header, firstRow], Ants: [header, secondRow] });

  expect(await previewFile(principal, file, { sheetName: 'Ants' })).toMatchObject({
    sheetNames: ['Bees', 'Ants'],
    rows: [{ firstName: 'Naledi', className: 'Ants' }],
  });
});

it('names the formula error of an XLSX cell', async () => {
  const errorCell = '<c r="F3" t="e"><f>VLOOKUP(A3,Health!A:B,2,0)</f><v>#N/A</v></c>';
  const file = await buildEditedWorkbook((xml) => xml.replace(/<c r="F3".*?<\/c>/, errorCell));

  const { rows } = await previewFile(principal, file);

  expect(rows[1].errors).toEqual([{ code: 'formula_error', field: 'allergies', column: 'F', value: '#N/A' }]);
});

it('accepts 2,000 rows', async () => {
  expect((await previewFile(principal, buildCsv(buildLongList(2000)))).rows).toHaveLength(2000);
});

describe('refusals', () => {
  it.each([
    ['Windows-1252 text', '400 IMPORT_UNREADABLE', () => Buffer.from(String(buildCsv(CLASS_LIST)), 'latin1')],
    ['UTF-16 text', '400 IMPORT_UNREADABLE', () => Buffer.from(`\uFEFF${buildCsv(CLASS_LIST)}`, 'utf16le')],
    ['a photo', '400 IMPORT_UNREADABLE', () => createImage().jpeg().toBuffer()],
    [
      'a truncated workbook',
      '400 IMPORT_UNREADABLE',
      async () => (await buildWorkbook({ List: CLASS_LIST })).subarray(0, 1500),
    ],
    ['an empty file', '400 IMPORT_EMPTY', () => Buffer.alloc(0)],
    ['a header without rows', '400 IMPORT_EMPTY', () => buildCsv([HEADER])],
    ['2,001 rows', '413 IMPORT_TOO_LARGE', () => buildCsv(buildLongList(2001))],
    ['more than 5 MB', '413 PAYLOAD_TOO_LARGE', () => Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
    [
      'a workbook that unpacks to more than 5 MB',
      '413 IMPORT_TOO_LARGE',
      () => buildEditedWorkbook((xml) => xml + ' '.repeat(6_000_000)),
    ],
    [
      'a workbook with a value in its last cell',
      '413 IMPORT_TOO_LARGE',
      () =>
        buildEditedWorkbook((xml) =>
          xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&'),
        ),
    ],
  ])('answers %s with %s', async (_form, expectedError, buildFile) => {
    expect(formatError(await requestPreview(principal, await buildFile()))).toBe(expectedError);
  });

  it('names the row of an unclosed quote', async () => {
    const file = Buffer.from('Name,Surname,DOB\nAnn,Nel,2023-01-01\n"Ben,Nel,2023-01-01\nCara,Nel,2023-01-01');

    expect((await requestPreview(principal, file)).body).toMatchObject({
      code: 'IMPORT_QUOTE_INVALID',
      details: { rowNumber: 3 },
    });
  });

  it('refuses options that are not JSON', async () => {
    const response = await principal.upload('/children/import/preview', buildCsv(CLASS_LIST), { options: '{' });

    expect(formatError(response)).toBe('400 VALIDATION_FAILED');
  });
});
