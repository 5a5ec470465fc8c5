export const MINUTES_PER_DAY = 24 * 60;

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns `HH:mm`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Both times are `HH:mm` on the same date. */
export function countMinutesBetween(startTime: string, endTime: string): number {
  return getMinuteOfDay(endTime) - getMinuteOfDay(startTime);
}

/** Sums the minutes and then rounds once, to two decimals of an hour. */
export function sumAsHours(minuteCounts: number[]): number {
  const totalMinuteCount = minuteCounts.reduce((sum, minuteCount) => sum + minuteCount, 0);
  return Math.round((totalMinuteCount * 100) / 60) / 100;
}
