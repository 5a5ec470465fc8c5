import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { accrueBalances, countLeaveDays } from '../../../src/modules/leave/entitlement.ts';

describe('day count', () => {
  const CALENDAR = { openWeekdays: [1, 2, 3, 4, 5], closures: [] };
  const WEEKDAY_HOLIDAYS_2027 = '01-01 03-22 03-26 03-29 04-27 06-16 08-09 09-24 12-16 12-27'.split(' ');
  const PROPERTY_OPTIONS = { seed: 20270322 };

  const getDay = (dayIndex) => new Date(Date.UTC(2027, 0, 1 + dayIndex));
  const getDate = (dayIndex) => getDay(dayIndex).toISOString().slice(0, 10);

  function countDays(firstIndex, lastIndex, calendar = CALENDAR) {
    return countLeaveDays(calendar, { startDate: getDate(firstIndex), endDate: getDate(lastIndex) });
  }

  function createDayIndexes(length) {
    return fc
      .uniqueArray(fc.nat(364), { minLength: length, maxLength: length })
      .map((indexes) => indexes.toSorted((first, second) => first - second));
  }

  it('equals the number of weekdays that are not listed holidays', () => {
    fc.assert(
      fc.property(createDayIndexes(2), ([firstIndex, lastIndex]) => {
        const workingDays = Array.from({ length: lastIndex - firstIndex + 1 }, (_day, offset) => firstIndex + offset)
          .filter((dayIndex) => ![0, 6].includes(getDay(dayIndex).getUTCDay()))
          .filter((dayIndex) => !WEEKDAY_HOLIDAYS_2027.includes(getDate(dayIndex).slice(5)));

        expect(countDays(firstIndex, lastIndex)).toBe(workingDays.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is unchanged by splitting a request in two', () => {
    fc.assert(
      fc.property(createDayIndexes(3), ([firstIndex, splitIndex, lastIndex]) => {
        const splitCount = countDays(firstIndex, splitIndex) + countDays(splitIndex + 1, lastIndex);

        expect(splitCount).toBe(countDays(firstIndex, lastIndex));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['closure', 5],
    ['public_holiday', 4],
  ])('of a week with one day of type=%s is %d', (type, expectedCount) => {
    const closures = [{ type, startDate: '2027-01-06', endDate: '2027-01-06' }];

    expect(countDays(3, 9, { ...CALENDAR, closures })).toBe(expectedCount);
  });
});

describe('accrual', () => {
  const BALANCES = { annual: 4, sick: 10, family: 0, accrualDate: '2027-03-02' };

  it.each([
    ['2027-05-31', { annual: 4, sick: 10, family: 0 }],
    ['2027-06-01', { annual: 19, sick: 10, family: 3 }],
    ['2028-06-01', { annual: 34, sick: 30, family: 3 }],
  ])('for a start on 2025-06-01 gives on %s %o', (today, expectedBalances) => {
    expect(accrueBalances(BALANCES, '2025-06-01', today)).toEqual(expectedBalances);
  });

  it('adds nothing on the start date itself', () => {
    expect(accrueBalances(BALANCES, '2027-04-01', '2027-04-01').annual).toBe(4);
  });

  it('has the anniversary of 29 February on 28 February', () => {
    expect(accrueBalances(BALANCES, '2028-02-29', '2029-02-28').annual).toBe(19);
  });
});
