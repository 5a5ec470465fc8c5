import type { ClosureRow } from '../../db/tables/closures.ts';
import { getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { type DateRange, getWeekday, getYearOfDate, isDateInRange, listDates } from '../../lib/school-time.ts';
import { getObservedDate, getStatutoryHolidays } from './public-holidays.ts';
import type { ClosedDay } from './schemas.ts';

export interface SchoolCalendar {
  /** ISO weekdays: Monday is 1. */
  openWeekdays: number[];
  closures: ClosureRow[];
}

function isDateInClosure(date: string, closure: ClosureRow): boolean {
  if (isDateInRange(date, closure)) return true;
  return closure.type === 'public_holiday' && getObservedDate(closure.endDate) === date;
}

/** Covers the statutory holidays and the proclaimed ones that the principal added. */
export function isPublicHoliday({ closures }: SchoolCalendar, date: string): boolean {
  return (
    getStatutoryHolidays(getYearOfDate(date)).some((holiday) => holiday.date === date) ||
    closures.some((closure) => closure.type === 'public_holiday' && isDateInClosure(date, closure))
  );
}

export function isSchoolDay(calendar: SchoolCalendar, date: string): boolean {
  return (
    calendar.openWeekdays.includes(getWeekday(date)) &&
    !isPublicHoliday(calendar, date) &&
    !calendar.closures.some((closure) => isDateInRange(date, closure))
  );
}

export function listSchoolDays(calendar: SchoolCalendar, range: DateRange): string[] {
  return listDates(range).filter((date) => isSchoolDay(calendar, date));
}

export function listNamedHolidays(year: number, language: Language): { date: string; name: string }[] {
  const t = getTranslator(language);
  return getStatutoryHolidays(year).map(({ key, date, isObserved }) => {
    const name = t(`calendar.holidays.${key}`);
    return { date, name: isObserved ? t('calendar.observed', { name }) : name };
  });
}

export function listClosedDays(calendar: SchoolCalendar, range: DateRange, language: Language): ClosedDay[] {
  const closedDates = listDates(range).filter((date) => !isSchoolDay(calendar, date));
  const holidays = [...new Set(closedDates.map(getYearOfDate))].flatMap((year) => listNamedHolidays(year, language));
  return closedDates.map((date) => {
    const cause =
      holidays.find((holiday) => holiday.date === date) ??
      calendar.closures.find((closure) => isDateInClosure(date, closure));
    return { date, name: cause?.name ?? null };
  });
}
