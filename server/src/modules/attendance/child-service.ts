import type { ChildRow } from '../../db/tables/children.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { getMonthOfDate, getMonthRange, getSchoolDate, listDates } from '../../lib/school-time.ts';
import { getChild } from '../children/service.ts';
import { getTermDates, type SchoolTerm } from '../schools/terms.ts';
import { selectOpenAbsenceReports } from './absence-report-queries.ts';
import { loadAttendancePeriod } from './period.ts';
import { computeRate, countAttended, countMarks, countStatuses, sumStatusCounts } from './rates.ts';
import type { AttendanceDay, ChildAttendance } from './schemas.ts';
import { selectDailyCounts } from './statistics-queries.ts';

export async function getChildAttendance(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  month?: string,
): Promise<ChildAttendance> {
  const today = getSchoolDate(dependencies.clock.getTime());
  const range = getMonthRange(month ?? getMonthOfDate(today));
  const child = await getChild(dependencies, user, childId);
  const [period, openReports] = await Promise.all([
    loadAttendancePeriod(dependencies, user, { ...range, childIds: [childId] }),
    selectOpenAbsenceReports(dependencies.database, childId, today),
  ]);
  const days = listDates(range).map((date) => period.getDay(child, date));
  const counts = countStatuses(days.filter((day) => day.date <= today));
  return { days, counts, rate: computeRate(counts), openReports };
}

/** Adds today's `attendance` to each of `children`. */
export async function addTodaysAttendance<Child extends ChildRow>(
  dependencies: Dependencies,
  user: CurrentUser,
  children: Child[],
): Promise<(Child & { attendance: AttendanceDay })[]> {
  const today = getSchoolDate(dependencies.clock.getTime());
  const childIds = children.map((child) => child.id);
  const period = await loadAttendancePeriod(dependencies, user, { startDate: today, endDate: today, childIds });
  return children.map((child) => ({ ...child, attendance: period.getDay(child, today) }));
}

/** Returns the progress report's line about the days present, or no line for a term without marks. */
export async function describeTermAttendance(
  { database }: Dependencies,
  { school }: CurrentUser,
  childId: string,
  { year, term }: SchoolTerm,
  language: Language,
): Promise<string[]> {
  const range = getTermDates(school, year)[term - 1];
  if (!range) throw new Error(`year=${year} has no term=${term}`);
  const counts = sumStatusCounts(
    await selectDailyCounts(database, { ...range, schoolId: school.id, childIds: [childId] }),
  );
  const markCount = countMarks(counts);
  if (markCount === 0) return [];
  return [getTranslator(language)('attendance.daysPresent', { attendedCount: countAttended(counts), markCount })];
}
