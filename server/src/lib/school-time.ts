import { tz } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, formatISO, parseISO } from 'date-fns';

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
