import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Months are `YYYY-MM`. */
export function addMonthsToMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}
