import { FieldError } from '../../http/errors.ts';
import { countDaysBetween, type DateRange } from '../../lib/school-time.ts';

/** Throws an error at `endDate` unless the range has 1 to `maxDayCount` days. */
export function validateDateRange({ startDate, endDate }: DateRange, maxDayCount: number): void {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount < 1)
    throw new FieldError('endDate', 'date_order', `endDate=${endDate} is before startDate=${startDate}`);
  if (dayCount > maxDayCount) {
    throw new FieldError('endDate', 'too_long', `dayCount=${dayCount} exceeds maxDayCount=${maxDayCount}`);
  }
}
