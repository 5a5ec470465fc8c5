import { and, between, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically, isAnyOf } from '../../db/expressions.ts';
import { selectJsonRows } from '../../db/json-rows.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { attendanceMarks, type MarkRow } from '../../db/tables/attendance.ts';
import { children } from '../../db/tables/children.ts';
import { classes, type ClassRow } from '../../db/tables/classes.ts';
import { schools } from '../../db/tables/schools.ts';
import type { DateRange } from '../../lib/school-time.ts';
import { type Enrolment, enrolmentColumns } from './enrolment.ts';

export interface MarkTargets {
  children: Enrolment[];
  classes: { id: string }[];
}

export type StoredMark = Pick<MarkRow, 'schoolId' | 'childId' | 'date' | 'status'>;

export interface AttendanceScope extends DateRange {
  schoolId: string;
  childIds?: string[];
}

export function isMarkInScope({ schoolId, startDate, endDate, childIds }: AttendanceScope): SQL | undefined {
  return and(
    eq(attendanceMarks.schoolId, schoolId),
    between(attendanceMarks.date, startDate, endDate),
    childIds && isAnyOf(attendanceMarks.childId, childIds),
  );
}

const getMarkTargetsQuery = cachePreparedQuery((database) => {
  const schoolId = sql.placeholder('schoolId');
  return database
    .select({
      children: selectJsonRows(enrolmentColumns, {
        from: children,
        where: and(eq(children.schoolId, schoolId), isAnyOf(children.id, sql.placeholder('childIds'))),
      }),
      classes: selectJsonRows({ id: classes.id }, { from: classes, where: eq(classes.schoolId, schoolId) }),
    })
    .from(schools)
    .where(eq(schools.id, schoolId))
    .prepare('select_mark_targets');
});

/** Returns the school's children among `childIds`, and all its classes, archived ones included. */
export async function selectMarkTargets(
  database: Database,
  schoolId: string,
  childIds: string[],
): Promise<MarkTargets> {
  return getSingleRow(await getMarkTargetsQuery(database).execute({ schoolId, childIds }));
}

const getUpsertMarksQuery = cachePreparedQuery((database) => {
  const { schoolId, childId, date, status, markedBy, markedAt, clientId } = attendanceMarks;
  // The columns are in the table's order. Every writer locks rows in the same order, which prevents deadlocks.
  const newMarks = sql`select * from json_to_recordset(${sql.placeholder('marks')}::json) as mark(
    "schoolId" uuid, "childId" uuid, "date" date, "classId" uuid, "status" text, "time" text, "reason" text,
    "markedBy" uuid, "markedAt" timestamptz, "clientId" uuid) order by "childId", "date"`;
  return database
    .insert(attendanceMarks)
    .select(newMarks)
    .onConflictDoUpdate({
      target: [childId, date],
      set: {
        status: sql`excluded.status`,
        time: sql`excluded.time`,
        reason: sql`excluded.reason`,
        markedBy: sql`excluded.marked_by`,
        markedAt: sql`excluded.marked_at`,
        clientId: sql`excluded.client_id`,
      },
      setWhere: sql`${markedBy} is null or (${markedAt}, ${clientId}) < (excluded.marked_at, excluded.client_id)`,
    })
    .returning({ schoolId, childId, date, status })
    .prepare('upsert_staff_marks');
});

/**
 * Stores each of `rows` unless a staff member's later mark exists, and returns those that it stored.
 * `rows` must have at most one mark per child and date.
 */
export function upsertStaffMarks(database: Database, rows: MarkRow[]): Promise<StoredMark[]> {
  return getUpsertMarksQuery(database).execute({ marks: JSON.stringify(rows) });
}

export async function deleteAutomaticMarks(database: Database, scope: AttendanceScope): Promise<void> {
  await database.delete(attendanceMarks).where(and(isMarkInScope(scope), isNull(attendanceMarks.markedBy)));
}

/** Includes archived classes, which past marks name. */
export function selectAllClasses(database: Database, schoolId: string): Promise<ClassRow[]> {
  return database
    .select()
    .from(classes)
    .where(eq(classes.schoolId, schoolId))
    .orderBy(collateAlphabetically(classes.name), classes.year);
}
