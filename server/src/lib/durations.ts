function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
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
