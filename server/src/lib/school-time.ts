import { tz } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, endOfMonth, format, formatISO, parseISO } from 'date-fns';

const SCHOOL_TIME_ZONE = tz('Africa/Johannesburg');

/** Returns the `YYYY-MM-DD` date in South Africa at `instant`, independent of the process time zone. */
export function getSchoolDate(instant: Date): string {
  return formatISO(instant, { representation: 'date', in: SCHOOL_TIME_ZONE });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getYearOfDate(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns the `HH:mm` time in South Africa at `instant`. */
export function getSchoolTime(instant: Date): string {
  return format(instant, 'HH:mm', { in: SCHOOL_TIME_ZONE });
}

/** Returns the instant of a South African `YYYY-MM-DD` date and `HH:mm` time. */
export function parseSchoolDateTime(date: string, time: string): Date {
  return new Date(parseISO(`${date}T${time}`, { in: SCHOOL_TIME_ZONE }).getTime());
}

/** Returns the first and last date of a `YYYY-MM` month. */
export function getMonthRange(month: string): { startDate: string; endDate: string } {
  return { startDate: `${month}-01`, endDate: formatISO(endOfMonth(parseISO(month)), { representation: 'date' }) };
}
