import type { SchoolRow, TermDates } from '../../db/tables/schools.ts';
import { getSchoolDate, getYearOfDate } from '../../lib/school-time.ts';

export interface SchoolTerm {
  year: number;
  term: number;
}

const CALENDAR_QUARTERS = [
  ['01-01', '03-31'],
  ['04-01', '06-30'],
  ['07-01', '09-30'],
  ['10-01', '12-31'],
] as const;

export function getTermDates(school: SchoolRow, year: number): TermDates[] {
  return (
    school.termDates[year] ??
    CALENDAR_QUARTERS.map(([start, end]) => ({ startDate: `${year}-${start}`, endDate: `${year}-${end}` }))
  );
}

/** A holiday belongs to the term before it, whose reports may still be open. January's belongs to term 1. */
export function getCurrentTerm(school: SchoolRow, now: Date): SchoolTerm {
  const today = getSchoolDate(now);
  const year = getYearOfDate(today);
  const startedTermCount = getTermDates(school, year).filter(({ startDate }) => startDate <= today).length;
  return { year, term: Math.max(1, startedTermCount) };
}
