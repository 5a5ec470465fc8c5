import { beforeAll, expect, it } from 'vitest';

import { buildChildCsv, previewFile, requestPreview } from '../../support/class-lists.ts';
import { registerPrincipal } from '../../support/school.ts';

const GUARDIAN = { Parent: 'Elna Nel', Email: 'elna@example.com' };

let principal;

beforeAll(async () => {
  principal = await registerPrincipal();
});

async function previewRows(...overrides) {
  return (await previewFile(principal, buildChildCsv(...overrides))).rows;
}

it.each([
  [{ Surname: '' }, 'required', 'B'],
  [{ Surname: '#REF!' }, 'formula_error', 'B'],
  [{ Allergies: '#SPILL!' }, 'formula_error', 'D'],
  [{ Allergies: 'Err:502' }, 'formula_error', 'D'],
  [{ Surname: 'N\0l' }, 'invalid', 'B'],
  [{ Surname: 'l'.repeat(101) }, 'too_long', 'B'],
  [{ DOB: '11/25/2023' }, 'date_month_first', 'C'],
  [{ DOB: '29 Feb 2023' }, 'date_impossible', 'C'],
  [{ DOB: 'April 2023' }, 'date_unreadable', 'C'],
  [{ DOB: '2023-04-02T22:00:00Z' }, 'date_unreadable', 'C'],
  [{ DOB: '2027-03-03' }, 'date_in_future', 'C'],
  [{ DOB: '03/04/1993' }, 'birth_date_too_early', 'C'],
  [{ 'First day': '2021-01-01' }, 'date_before_birth', 'D'],
  [{ ID: '2,20316E+12' }, 'id_number_rounded', 'D'],
  [{ 'ID No': '2203160000000' }, 'id_number_rounded', 'D'],
  [{ 'ID-nommer': '2203155123085' }, 'invalid_id_number', 'D'],
  [{ 'Learner ID Number': '220315512308' }, 'invalid_id_number', 'D'],
  [{ ...GUARDIAN, Email: 'elna@' }, 'invalid_email', 'E'],
  [{ ...GUARDIAN, Cell: '082 123' }, 'invalid_phone', 'F'],
])('rejects a row with %j as %s in column %s', async (cells, code, column) => {
  expect(await previewRows(cells)).toMatchObject([{ status: 'invalid', errors: [{ code, column }] }]);
});

it.each([
  [{ Language: 'isiZulu' }, 'unknown_language'],
  [{ 'Age group': 'Toddlers' }, 'unknown_age_band'],
  [{ Parent: 'Elna Nel', Cell: '082 555 0101' }, 'guardian_incomplete'],
  [{ DOB: '2022-03-16', ID: '2203155123084' }, 'id_number_mismatch'],
  [{ DOB: '21/04/23' }, 'date_assumed_day_first'],
])('accepts a row with %j and warns of %s', async (cells, code) => {
  expect(await previewRows(cells)).toMatchObject([{ status: 'new', warnings: [{ code }] }]);
});

it('rejects an ambiguous date in a column of month-first dates', async () => {
  const [row] = await previewRows({ DOB: '04/03/2023' }, { DOB: '11/25/2023' });

  expect(row).toMatchObject({ dateOfBirth: null, errors: [{ code: 'date_ambiguous' }] });
});

it('rejects an ambiguous date under a header that says month first', async () => {
  const { rows } = await previewFile(principal, Buffer.from('Name,Surname,DOB (mm/dd/yyyy)\nAnn,Nel,04/03/2023'));

  expect(rows[0].errors).toMatchObject([{ code: 'date_ambiguous' }]);
});

it('warns of an ambiguous date in a column with both orders', async () => {
  const [row] = await previewRows({ DOB: '04/03/2023' }, { DOB: '11/25/2023' }, { DOB: '25/11/2023' });

  expect(row).toMatchObject({ dateOfBirth: '2023-03-04', warnings: [{ code: 'date_assumed_day_first' }] });
});

it.each(['Food allergies', 'Allergies (if any)', 'Kosallergieë'])(
  'reads allergies under the header %s',
  async (header) => {
    expect(await previewRows({ [header]: 'Nuts' })).toMatchObject([{ allergies: 'Nuts' }]);
  },
);

it('keeps an allergy that starts like a placeholder', async () => {
  expect(await previewRows({ Allergies: 'No nuts' })).toMatchObject([{ allergies: 'No nuts' }]);
});

it.each(['None.', 'geen', 'N/A', '-', '0', 'No known allergies'])(
  'reads the allergy %s as no allergy',
  async (text) => {
    expect(await previewRows({ Allergies: text })).toMatchObject([{ allergies: null }]);
  },
);

it('rejects a row whose cells an unquoted comma has shifted', async () => {
  const { rows } = await previewFile(
    principal,
    Buffer.from('Name,Surname,DOB,Allergies\nAnn,Nel,2023-01-01,Nuts, egg'),
  );

  expect(rows[0].errors).toMatchObject([{ code: 'extra_cells' }]);
});

it('pairs each parent with the contact columns that follow', async () => {
  const file = Buffer.from(
    'Name,Surname,DOB,Father,Email,Mother,Email\nAnn,Nel,2023-01-01,Jan,jan@example.com,Elna,elna@example.com',
  );

  expect((await previewFile(principal, file)).rows[0].guardians).toMatchObject([
    { name: 'Jan', email: 'jan@example.com' },
    { name: 'Elna', email: 'elna@example.com' },
  ]);
});

it('warns when two parents have one address', async () => {
  const rows = await previewRows(GUARDIAN, { ...GUARDIAN, Parent: 'Busi Dube' });

  expect(rows[1].warnings).toMatchObject([{ code: 'guardian_name_differs', value: 'Elna Nel' }]);
});

it('rejects a second row of a child that has another allergy', async () => {
  const rows = await previewRows({ Name: 'Ann', Allergies: '' }, { Name: 'Ann', Allergies: 'Nuts' });

  expect(rows[1].errors).toMatchObject([{ code: 'differs_from_earlier_row', field: 'allergies' }]);
});

it('rejects a second child with the ID number of an earlier row', async () => {
  const rows = await previewRows({ ID: '2203155123084' }, { ID: '2203155123084' });

  expect(rows[1].errors).toMatchObject([{ code: 'id_number_in_use' }]);
});

it('accepts the ID number again on a second row of the same child', async () => {
  const cells = { Name: 'Ann', ID: '2203155123084' };

  expect(await previewRows(cells, cells)).toMatchObject([{ status: 'new' }, { status: 'repeated' }]);
});

it('repeats no ID number in the preview', async () => {
  const response = await requestPreview(principal, buildChildCsv({ ID: '2203155123084' }, { ID: '2203155123085' }));

  expect(response.body.rows).toHaveLength(2);
  expect(response.text).not.toContain('220315512308');
});
