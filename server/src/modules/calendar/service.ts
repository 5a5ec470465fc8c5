import type { ClosureRow } from '../../db/tables/closures.ts';
import type { SchoolRow } from '../../db/tables/schools.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { groupBy } from '../../lib/group-by.ts';
import { getYearOfDate } from '../../lib/school-time.ts';
import { deleteAutomaticMarks } from '../attendance/queries.ts';
import { lockSchool } from '../schools/queries.ts';
import { validateDateRange } from './date-range.ts';
import { deleteClosureRow, insertClosure, selectClosures } from './queries.ts';
import type { CalendarYear, NewClosure } from './schemas.ts';
import { getClosedRange, isSchoolDay, listNamedHolidays, type SchoolCalendar } from './school-days.ts';

const MAX_DAY_COUNTS = { closure: 366, public_holiday: 1 };

export async function loadSchoolCalendar({ database }: Dependencies, school: SchoolRow): Promise<SchoolCalendar> {
  return { openWeekdays: school.openWeekdays, closures: await selectClosures(database, [school.id]) };
}

/** Keeps the schools for which `date` is a school day. */
export async function filterOpenSchools(
  { database }: Dependencies,
  schools: SchoolRow[],
  date: string,
): Promise<SchoolRow[]> {
  const schoolIds = schools.map((school) => school.id);
  const closuresBySchool = groupBy(await selectClosures(database, schoolIds), (closure) => closure.schoolId);
  return schools.filter(({ id, openWeekdays }) =>
    isSchoolDay({ openWeekdays, closures: closuresBySchool.get(id) ?? [] }, date),
  );
}

export async function getCalendarYear(
  dependencies: Dependencies,
  user: CurrentUser,
  year: number,
): Promise<CalendarYear> {
  const closures = await selectClosures(dependencies.database, [user.schoolId]);
  return {
    closures: closures.filter(
      ({ startDate, endDate }) => getYearOfDate(startDate) <= year && year <= getYearOfDate(endDate),
    ),
    statutoryHolidays: listNamedHolidays(year, user.language),
  };
}

/** A closure that is entered late deletes the automatic marks of its dates, so they do not count as absences. */
export function createClosure(
  dependencies: Dependencies,
  { schoolId }: CurrentUser,
  { type, name, startDate, endDate = startDate }: NewClosure,
): Promise<ClosureRow> {
  const range = { startDate, endDate };
  validateDateRange(range, MAX_DAY_COUNTS[type]);
  const closure = { type, name, ...range };
  return runInTransaction(dependencies, async ({ database }) => {
    await lockSchool(database, schoolId);
    await deleteAutomaticMarks(database, { schoolId, ...getClosedRange(closure) });
    return insertClosure(database, { schoolId, ...closure });
  });
}

export async function deleteClosure({ database }: Dependencies, user: CurrentUser, closureId: string): Promise<void> {
  if (!(await deleteClosureRow(database, user.schoolId, closureId))) throw new NotFoundError('closureId', closureId);
}
