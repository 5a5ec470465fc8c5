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

/** Returns a date that falls on `weekday`, from which to format the weekday's name. */
export function getReferenceDate(weekday: number): string {
  return `2024-01-0${weekday}`;
}
