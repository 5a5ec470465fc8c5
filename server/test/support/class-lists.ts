import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

import { readBody } from './api-client.ts';

export const CLASS_LIST = [
  ['First Name', 'Surname', 'Date of Birth', 'Class', 'Language', 'Allergies', 'Parent', 'Email', 'Cell'],
  ['Chloë', 'du Toit', '2023-03-04', 'Meerkats', 'Afrikaans', '', 'Elna du Toit', 'elna@example.com', '082 555 0101'],
  ['Naledi', 'Dube', '2023-10-25', 'Meerkats', 'English', 'Nuts, egg', 'Busi Dube', 'busi@example.com', '083 555 0102'],
  ['René', "O'Brien", '2021-05-12', 'Owls', 'Afrikaans', '', 'Sean Brien', 'sean@example.com', '084 555 0103'],
  ['Sipho', 'Dube', '2025-12-28', 'Ladybirds', 'English', 'Milk', 'Busi Dube', 'busi@example.com', '083 555 0102'],
];

export function buildCsv(rows, config = {}) {
  return Buffer.from(Papa.unparse(rows, config));
}

/** Each of `overrides` is one child's row, as cells by header. */
export function buildChildCsv(...overrides) {
  return buildCsv(
    overrides.map((cells, index) => ({ Name: `Child ${index}`, Surname: 'Nel', DOB: '2022-03-15', ...cells })),
  );
}

/** Children in four classes, each with a guardian of their own. */
export function buildLongList(childCount) {
  const rows = Array.from({ length: childCount }, (_row, index) => [
    `Child ${index}`,
    'Nel',
    `${(index % 28) + 1}/03/2023`,
    `Class ${index % 4}`,
    'English',
    '',
    `Parent ${index}`,
    `parent${index}@example.com`,
    `082 555 ${1000 + index}`,
  ]);
  return [CLASS_LIST[0], ...rows];
}

export function buildWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'mm/dd/yyyy' }));
  return writeXlsxFile(sheets).toBuffer();
}

export function requestPreview(principal, file, options = {}) {
  return principal.upload('/children/import/preview', file, { options: JSON.stringify(options) });
}

export function requestImport(principal, file, options = {}) {
  return principal.upload('/children/import', file, { options: JSON.stringify(options) });
}

export function previewFile(principal, file, options?) {
  return readBody(requestPreview(principal, file, options));
}

export function importFile(principal, file, options?) {
  return readBody(requestImport(principal, file, options));
}
