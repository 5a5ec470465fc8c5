import { listClasses } from '@/api/endpoints/classes';
import { getSchoolDate, getSchoolTime } from '@/lib/clock';

import { mockResponse } from '../support/api-server';

it('changes the date at South African midnight', () => {
  const dates = ['2027-03-01T21:59:59Z', '2027-03-01T22:00:00Z'].map((instant) => getSchoolDate(new Date(instant)));

  expect(dates).toEqual(['2027-03-01', '2027-03-02']);
});

it('corrects a wrong phone clock by the Date header of a response', async () => {
  mockResponse('get', '/classes', { items: [] }, { headers: { Date: 'Mon, 02 Mar 2037 06:42:00 GMT' } });

  await listClasses();

  expect(`${getSchoolDate()} ${getSchoolTime()}`).toBe('2037-03-02 08:42');
});
