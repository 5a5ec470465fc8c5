import { describe, expect, it } from 'vitest';

import { getStatutoryHolidays } from '../../../src/modules/calendar/public-holidays.ts';
import { isPublicHoliday, listSchoolDays } from '../../../src/modules/calendar/school-days.ts';
import { readBody } from '../../support/api-client.ts';
import { createClosure } from '../../support/attendance.ts';
import { registerPrincipal } from '../../support/school.ts';

const buildCalendar = (closures = []) => ({ openWeekdays: [1, 2, 3, 4, 5], closures });

describe('public holidays', () => {
  it('lists those of 2027, with the Monday after each Sunday holiday', () => {
    const days = getStatutoryHolidays(2027).map(({ date }) => date.slice(5));

    expect(days.join(' ')).toBe('01-01 03-21 03-22 03-26 03-29 04-27 05-01 06-16 08-09 09-24 12-16 12-25 12-26 12-27');
  });

  it.each(['2008-03-21', '2024-03-29', '2025-04-18', '2026-04-03', '2038-04-23', '2049-04-16'])(
    'has Good Friday on %s',
    (date) => {
      expect(getStatutoryHolidays(Number(date.slice(0, 4))).find(({ key }) => key === 'goodFriday').date).toBe(date);
    },
  );

  it('lists 26 December once when Christmas is on a Sunday', () => {
    expect(getStatutoryHolidays(2033).filter(({ date }) => date === '2033-12-26')).toHaveLength(1);
  });

  it('includes the Monday after a proclaimed holiday on a Sunday', () => {
    const calendar = buildCalendar([{ type: 'public_holiday', startDate: '2027-03-07', endDate: '2027-03-07' }]);

    expect(isPublicHoliday(calendar, '2027-03-08')).toBe(true);
  });

  it('excludes a closure', () => {
    const calendar = buildCalendar([{ type: 'closure', startDate: '2027-03-08', endDate: '2027-03-08' }]);

    expect(isPublicHoliday(calendar, '2027-03-08')).toBe(false);
  });
});

it('leaves weekends, holidays and closures out of the school days', () => {
  const calendar = buildCalendar([{ type: 'closure', startDate: '2027-03-24', endDate: '2027-03-25' }]);

  expect(listSchoolDays(calendar, { startDate: '2027-03-20', endDate: '2027-03-30' })).toEqual([
    '2027-03-23',
    '2027-03-30',
  ]);
});

describe('settings', () => {
  it('default to Monday to Friday and 09:00', async () => {
    const principal = await registerPrincipal();

    expect(await readBody(principal.get('/school'))).toMatchObject({
      openWeekdays: [1, 2, 3, 4, 5],
      absenceCutoff: '09:00',
    });
  });

  it.each([{ openWeekdays: [] }, { openWeekdays: [0] }, { absenceCutoff: '24:00' }, { absenceCutoff: '9am' }])(
    'refuse %j',
    async (changes) => {
      const principal = await registerPrincipal();

      expect((await principal.patch('/school', changes)).status).toBe(400);
    },
  );
});

describe('closures', () => {
  it('are listed in each year that they touch', async () => {
    const principal = await registerPrincipal();
    await createClosure(principal, { startDate: '2027-12-10', endDate: '2028-01-10' });

    const calendars = await Promise.all(
      [2026, 2027, 2028].map((year) => readBody(principal.get(`/school/calendar/${year}`))),
    );

    expect(calendars.map(({ closures }) => closures.length)).toEqual([0, 1, 1]);
  });

  it.each([
    [{ endDate: '2027-03-01' }, 'date_order'],
    [{ endDate: '2029-03-01' }, 'too_long'],
    [{ type: 'public_holiday', endDate: '2027-03-03' }, 'too_long'],
  ])('refuse %j with code=%s', async (overrides, code) => {
    const response = await createClosure(await registerPrincipal(), overrides);

    expect(response.body.details.fields).toEqual([{ path: 'endDate', code }]);
  });

  it('can be deleted', async () => {
    const principal = await registerPrincipal();
    const { id } = await readBody(createClosure(principal));

    await principal.delete(`/school/closures/${id}`);

    expect((await readBody(principal.get('/school/calendar/2027'))).closures).toEqual([]);
  });
});
