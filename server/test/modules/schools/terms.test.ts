import { expect, it } from 'vitest';

import { registerPrincipal } from '../../support/school.ts';

const TERMS = [
  { startDate: '2027-01-13', endDate: '2027-02-19' },
  { startDate: '2027-03-01', endDate: '2027-06-25' },
  { startDate: '2027-07-20', endDate: '2027-09-22' },
  { startDate: '2027-10-05', endDate: '2027-12-08' },
];

it('defaults to the calendar quarters', async () => {
  const principal = await registerPrincipal();

  const { terms } = (await principal.get('/school/terms/2027')).body;

  expect(terms[1]).toEqual({ startDate: '2027-04-01', endDate: '2027-06-30' });
});

it('takes the current term from the edited dates', async () => {
  const principal = await registerPrincipal();

  await principal.put('/school/terms/2027', { terms: TERMS });

  expect((await principal.get('/school')).body.currentTerm).toEqual({ year: 2027, term: 2 });
});

it.each([
  ['startDate', '2027-02-19', 'date_overlap'],
  ['endDate', '2027-02-28', 'date_order'],
  ['endDate', '2028-06-25', 'date_outside_year'],
])('refuses %s=%s in term 2 as %s', async (field, date, code) => {
  const principal = await registerPrincipal();

  const response = await principal.put('/school/terms/2027', { terms: TERMS.with(1, { ...TERMS[1], [field]: date }) });

  expect(response.body.details.fields).toEqual([{ path: `terms.1.${field}`, code }]);
});
