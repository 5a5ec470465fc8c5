import fc from 'fast-check';
import { expect, it } from 'vitest';

import { pairClockTimes, sumPairedDays } from '../../../src/modules/timekeeping/pairing.ts';

const PROPERTY_OPTIONS = { seed: 20270301 };
const MINUTES_PER_DAY = 24 * 60;

/** The minutes of the day at which one person clocked, in order. */
const eventMinutesArbitrary = fc
  .uniqueArray(fc.nat(MINUTES_PER_DAY - 1), { maxLength: 9 })
  .map((minutes) => minutes.toSorted((first, second) => first - second));

function formatMinute(minute) {
  return new Date(minute * 60_000).toISOString().slice(11, 16);
}

/** A minute is paid if an odd number of events has occurred by then, and another one follows. */
function countPaidMinutes(eventMinutes) {
  return Array.from({ length: MINUTES_PER_DAY }, (_value, minute) => minute).filter((minute) => {
    const pastCount = eventMinutes.filter((eventMinute) => eventMinute <= minute).length;
    return pastCount % 2 === 1 && pastCount < eventMinutes.length;
  }).length;
}

it('counts exactly the minutes between a clock-in and its clock-out', () => {
  fc.assert(
    fc.property(eventMinutesArbitrary, (eventMinutes) => {
      expect(pairClockTimes(eventMinutes.map(formatMinute)).minuteCount).toBe(countPaidMinutes(eventMinutes));
    }),
    PROPERTY_OPTIONS,
  );
});

it('flags the last of an odd number of events, and no other', () => {
  fc.assert(
    fc.property(eventMinutesArbitrary, (eventMinutes) => {
      const times = eventMinutes.map(formatMinute);

      expect(pairClockTimes(times).unpairedTime).toBe(times.length % 2 === 1 ? times.at(-1) : null);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the total within one rounding of the exact hours, for any number of days', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(MINUTES_PER_DAY), { maxLength: 366, size: 'max' }), (minuteCounts) => {
      const exactHours = minuteCounts.reduce((sum, minuteCount) => sum + minuteCount, 0) / 60;

      const { totalHours } = sumPairedDays(minuteCounts.map((minuteCount) => ({ minuteCount, unpairedTime: null })));

      expect(Math.abs(totalHours - exactHours)).toBeLessThanOrEqual(0.005);
    }),
    PROPERTY_OPTIONS,
  );
});
