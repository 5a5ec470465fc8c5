import type { ClosureRow } from '../../db/tables/closures.ts';
import { getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { type DateRange, getWeekday, getYearOfDate, isDateInRange, listDates } from '../../lib/school-time.ts';
import { getObservedDate, getStatutoryHolidays, type StatutoryHoliday } from './public-holidays.ts';
import type { ClosedDay } from './schemas.ts';

type Closure = Omit<ClosureRow, 'id' | 'schoolId'>;

export interface SchoolCalendar {
  /** ISO weekdays: Monday is 1. */
  openWeekdays: number[];
  closures: Closure[];
}

/** A proclaimed holiday on a Sunday also closes the Monday. */
export function getClosedRange({ type, startDate, endDate }: Closure): DateRange {
  return { startDate, endDate: type === 'public_holiday' ? (getObservedDate(endDate) ?? endDate) : endDate };
}

function isDateInClosure(date: string, closure: Closure): boolean {
  return isDateInRange(date, getClosedRange(closure));
}

function findStatutoryHoliday(date: string): StatutoryHoliday | undefined {
  return getStatutoryHolidays(getYearOfDate(date)).find((holiday) => holiday.date === date);
}

/** Covers the statutory holidays and the proclaimed ones that the principal added. */
export function isPublicHoliday({ closures }: SchoolCalendar, date: string): boolean {
  return (
    findStatutoryHoliday(date) !== undefined ||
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

function getHolidayName({ key, isObserved }: StatutoryHoliday, language: Language): string {
  const t = getTranslator(language);
  const name = t(`calendar.holidays.${key}`);
  return isObserved ? t('calendar.observed', { name }) : name;
}

export function listNamedHolidays(year: number, language: Language): { date: string; name: string }[] {
  return getStatutoryHolidays(year).map((holiday) => ({ date: holiday.date, name: getHolidayName(holiday, language) }));
}

export function listClosedDays(calendar: SchoolCalendar, range: DateRange, language: Language): ClosedDay[] {
  return listDates(range)
    .filter((date) => !isSchoolDay(calendar, date))
    .map((date) => {
      const holiday = findStatutoryHoliday(date);
      const closure = calendar.closures.find((candidate) => isDateInClosure(date, candidate));
      return { date, name: holiday ? getHolidayName(holiday, language) : (closure?.name ?? null) };
    });
}
