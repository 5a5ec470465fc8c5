import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

export const SCHOOL_TIME_ZONE_NAME = 'Africa/Johannesburg';

/** South Africa has no daylight saving time, so a constant offset replaces a slow time zone lookup. */
const UTC_OFFSET_HOURS = 2;
const UTC_OFFSET = `+0${UTC_OFFSET_HOURS}:00`;

/** Includes both dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the `YYYY-MM-DD` date in South Africa at `instant`, independent of the process time zone. */
export function getSchoolDate(instant: Date): string {
  return formatSchoolInstant(instant).slice(0, 10);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function addYearsToDate(date: string, yearCount: number): string {
  return formatISO(addYears(parseISO(date), yearCount), { representation: 'date' });
}

/** Returns ISO 8601 in South African time. */
export function formatSchoolInstant(instant: Date): string {
  return `${addHours(instant, UTC_OFFSET_HOURS).toISOString().slice(0, 19)}${UTC_OFFSET}`;
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getYearOfDate(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns the `HH:mm` time in South Africa at `instant`. */
export function getSchoolTime(instant: Date): string {
  return formatSchoolInstant(instant).slice(11, 16);
}

/** Returns the instant of a South African `YYYY-MM-DD` date and `HH:mm` time. */
export function parseSchoolDateTime(date: string, time: string): Date {
  return parseISO(`${date}T${time}${UTC_OFFSET}`);
}

/** Returns the first and last date of a `YYYY-MM` month. */
export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: formatISO(endOfMonth(parseISO(month)), { representation: 'date' }) };
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function countMonthsBetween(startMonth: string, endMonth: string): number {
  return differenceInCalendarMonths(parseISO(endMonth), parseISO(startMonth));
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_date, index) =>
    addDaysToDate(startDate, index),
  );
}
