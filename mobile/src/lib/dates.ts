import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** Months are `YYYY-MM`. */
export function addMonthsToMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

/** ISO weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

/** Includes both dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns the Monday and Sunday around `date`. */
export function getWeekRange(date: string): DateRange {
  const startDate = addDaysToDate(date, 1 - getWeekday(date));
  return { startDate, endDate: addDaysToDate(startDate, WEEKDAYS.length - 1) };
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: addDaysToDate(`${addMonthsToMonth(month, 1)}-01`, -1) };
}

/** Returns a date that falls on `weekday`, from which to format the weekday's name. */
export function getReferenceDate(weekday: number): string {
  return `2024-01-0${weekday}`;
}
