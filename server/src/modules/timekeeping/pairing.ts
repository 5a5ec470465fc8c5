import { formatMinuteOfDay, getMinuteOfDay, sumAsHours } from '../../lib/durations.ts';
import type { ClockEventType } from './schemas.ts';

export interface PairedDay {
  minuteCount: number;
  unpairedTime: string | null;
}

/** `index` is that of the event among one person's events of one date, in time order. */
export function getEventType(index: number): ClockEventType {
  return index % 2 === 0 ? 'in' : 'out';
}

/** `minutes` are the minutes since midnight of one person's events on one date, in order. */
export function pairClockMinutes(minutes: number[]): PairedDay {
  let minuteCount = 0;
  let clockInMinute: number | null = null;
  for (const minute of minutes) {
    if (clockInMinute === null) {
      clockInMinute = minute;
    } else {
      minuteCount += minute - clockInMinute;
      clockInMinute = null;
    }
  }
  return { minuteCount, unpairedTime: clockInMinute === null ? null : formatMinuteOfDay(clockInMinute) };
}

/** Like `pairClockMinutes`, for `HH:mm` times. */
export function pairClockTimes(times: string[]): PairedDay {
  return pairClockMinutes(times.map(getMinuteOfDay));
}

export function sumPairedDays(days: PairedDay[]): { totalHours: number; dayCount: number } {
  const minuteCounts = days.map((day) => day.minuteCount).filter((minuteCount) => minuteCount > 0);
  return { totalHours: sumAsHours(minuteCounts), dayCount: minuteCounts.length };
}
