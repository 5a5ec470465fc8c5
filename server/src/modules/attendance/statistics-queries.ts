import { and, count, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically } from '../../db/expressions.ts';
import { attendanceMarks, type MarkRow } from '../../db/tables/attendance.ts';
import { children } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { childPhotoUrl } from '../children/queries.ts';
import { isEnrolledBetween } from './enrolment.ts';
import { type AttendanceScope, isMarkInScope } from './queries.ts';
import type { Absentee, StatusCounts } from './schemas.ts';

export type DailyCounts = StatusCounts & Pick<MarkRow, 'date' | 'classId'>;

/** A condition on marks joined to `children`. A mark stops counting once the enrolment dates are edited to exclude it. */
function isCountedMark(scope: AttendanceScope): SQL | undefined {
  return and(
    isMarkInScope(scope),
    eq(children.schoolId, scope.schoolId),
    isEnrolledBetween(attendanceMarks.date, attendanceMarks.date),
  );
}

function countStatus(status: MarkRow['status']): SQL<number> {
  return sql`count(*) filter (where ${attendanceMarks.status} = ${status})`.mapWith(Number);
}

export function selectDailyCounts(database: Database, scope: AttendanceScope): Promise<DailyCounts[]> {
  const { date, classId } = attendanceMarks;
  return database
    .select({
      date,
      classId,
      present: countStatus('present'),
      late: countStatus('late'),
      absent: countStatus('absent'),
    })
    .from(attendanceMarks)
    .innerJoin(children, eq(children.id, attendanceMarks.childId))
    .where(isCountedMark(scope))
    .groupBy(date, classId);
}

/** Returns the children with absences, most first, each with the class of the latest absence. */
export function selectAbsentees(database: Database, scope: AttendanceScope, classId?: string): Promise<Absentee[]> {
  const { id: childId, firstName, lastName } = children;
  const className = sql<string>`(array_agg(${classes.name} order by ${attendanceMarks.date} desc))[1]`;
  return database
    .select({ childId, firstName, lastName, photoUrl: childPhotoUrl, className, absentCount: count() })
    .from(attendanceMarks)
    .innerJoin(children, eq(childId, attendanceMarks.childId))
    .innerJoin(classes, eq(classes.id, attendanceMarks.classId))
    .where(
      and(
        isCountedMark(scope),
        eq(attendanceMarks.status, 'absent'),
        classId ? eq(attendanceMarks.classId, classId) : undefined,
      ),
    )
    .groupBy(childId)
    .orderBy(desc(count()), collateAlphabetically(firstName), collateAlphabetically(lastName));
}
