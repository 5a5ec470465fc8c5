import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { af } from 'date-fns/locale/af';
import { enZA } from 'date-fns/locale/en-ZA';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/api/types';
import { getCurrentTime, getSchoolDate, getSchoolTime } from '@/lib/clock';
import { getMonthOfDate } from '@/lib/dates';

import { i18n } from './i18n';

const DATE_PATTERNS = {
  long: 'd MMMM yyyy',
  short: 'd MMM yyyy',
  weekday: 'EEEE d MMMM',
  day: 'd',
  dayMonth: 'd MMMM',
  longWeekday: 'EEEE',
  shortWeekday: 'EEE',
  weekdayAndDay: 'EEE d',
  month: 'MMMM yyyy',
  shortMonth: 'MMM',
};

export interface Formatters {
  formatDate: (date: string, pattern?: keyof typeof DATE_PATTERNS) => string;
  formatDateRange: (range: { startDate: string; endDate: string }) => string;
  formatDecimal: (value: number) => string;
  formatHours: (hours: number) => string;
  formatAge: (dateOfBirth: string) => string;
  /** Formats an instant as its South African date and time. */
  formatInstant: (instant: string) => string;
  /** Formats a past instant as "12 min ago", "yesterday" or a date. */
  formatElapsedTime: (instant: string) => string;
}

export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const formatDate: Formatters['formatDate'] = (date, pattern = 'long') =>
    format(parseISO(date), DATE_PATTERNS[pattern], { locale: language === 'af' ? af : enZA });

  const formatDateRange: Formatters['formatDateRange'] = ({ startDate, endDate }) => {
    if (startDate === endDate) return formatDate(startDate, 'weekday');
    const endText = formatDate(endDate, 'dayMonth');
    return getMonthOfDate(startDate) === getMonthOfDate(endDate)
      ? `${formatDate(startDate, 'day')}–${endText}`
      : `${formatDate(startDate, 'dayMonth')} – ${endText}`;
  };

  const formatDecimal = (value: number): string => String(value).replace('.', language === 'af' ? ',' : '.');
  const formatHours = (hours: number): string => t('payroll.hours', { hours: formatDecimal(hours) });

  function formatAge(dateOfBirth: string): string {
    const monthCount = differenceInMonths(parseISO(getSchoolDate()), parseISO(dateOfBirth));
    const years = t('common.years', { count: Math.floor(monthCount / 12) });
    const months = t('common.months', { count: monthCount % 12 });
    if (monthCount < 12) return months;
    return monthCount % 12 === 0 ? years : `${years} ${months}`;
  }

  function formatElapsedTime(instant: string): string {
    const minuteCount = differenceInMinutes(getCurrentTime(), instant);
    if (minuteCount < 1) return t('common.justNow');
    if (minuteCount < 60) return t('common.minutesAgo', { count: minuteCount });
    const date = getSchoolDate(new Date(instant));
    const dayCount = differenceInCalendarDays(parseISO(getSchoolDate()), parseISO(date));
    if (dayCount === 0) return t('common.hoursAgo', { count: Math.floor(minuteCount / 60) });
    return dayCount === 1 ? t('common.yesterday') : formatDate(date, 'short');
  }

  function formatInstant(instant: string): string {
    return `${formatDate(getSchoolDate(new Date(instant)), 'short')}, ${getSchoolTime(new Date(instant))}`;
  }

  return { formatDate, formatDateRange, formatDecimal, formatHours, formatAge, formatInstant, formatElapsedTime };
}
