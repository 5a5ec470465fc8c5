import { countMinutesBetween, sumAsHours } from '../../lib/durations.ts';
import type { ClockEventType } from './schemas.ts';

export interface PairedDay {
  minuteCount: number;
  unpairedTime: string | null;
}

/** `index` is that of the event among one person's events of one date, in time order. */
export function getEventType(index: number): ClockEventType {
  return index % 2 === 0 ? 'in' : 'out';
}

/** `times` are the `HH:mm` times of one person's events on one date, in order. */
export function pairClockTimes(times: string[]): PairedDay {
  let minuteCount = 0;
  let clockInTime: string | null = null;
  for (const time of times) {
    if (clockInTime === null) {
      clockInTime = time;
    } else {
      minuteCount += countMinutesBetween(clockInTime, time);
      clockInTime = null;
    }
  }
  return { minuteCount, unpairedTime: clockInTime };
}

export function sumPairedDays(days: PairedDay[]): { totalHours: number; dayCount: number } {
  const minuteCounts = days.map((day) => day.minuteCount).filter((minuteCount) => minuteCount > 0);
  return { totalHours: sumAsHours(minuteCounts), dayCount: minuteCounts.length };
}
