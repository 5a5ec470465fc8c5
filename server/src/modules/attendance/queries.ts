import { and, between, eq, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically, hasRow, isAnyOf, isAnyOfOptionalIds } from '../../db/expressions.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { attendanceMarks, type MarkRow } from '../../db/tables/attendance.ts';
import { children, type ChildRow } from '../../db/tables/children.ts';
import { classes, type ClassRow } from '../../db/tables/classes.ts';
import { rolloverMoves } from '../../db/tables/rollovers.ts';
import type { DateRange } from '../../lib/school-time.ts';
import { childPhotoUrl } from '../children/queries.ts';
import { type Enrolment, isEnrolledBetween } from './enrolment.ts';

export type EnrolledChild = Enrolment &
  Pick<ChildRow, 'firstName' | 'lastName' | 'allergies'> & { photoUrl: string | null };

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

const getMarksQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(attendanceMarks)
    .where(
      and(
        eq(attendanceMarks.schoolId, sql.placeholder('schoolId')),
        between(attendanceMarks.date, sql.placeholder('startDate'), sql.placeholder('endDate')),
        isAnyOfOptionalIds(attendanceMarks.childId, sql.placeholder('childIds')),
      ),
    )
    .prepare('select_marks'),
);

export function selectMarks(database: Database, scope: AttendanceScope): Promise<MarkRow[]> {
  return getMarksQuery(database).execute({ childIds: null, ...scope });
}

/**
 * Stores each of `rows` unless a staff member's later mark exists, and returns those that it stored.
 * `rows` must have at most one mark per child and date.
 */
export function upsertStaffMarks(database: Database, rows: MarkRow[]): Promise<StoredMark[]> {
  // Every writer locks rows in this order, which prevents deadlocks.
  const sortedRows = rows.toSorted(
    (first, second) => first.childId.localeCompare(second.childId) || first.date.localeCompare(second.date),
  );
  const { schoolId, childId, date, status, markedBy, markedAt, clientId } = attendanceMarks;
  // One JSON parameter costs far less to build than ten parameters per row. The columns are in the table's order.
  const newMarks = sql`select * from json_to_recordset(${JSON.stringify(sortedRows)}::json) as mark(
    "schoolId" uuid, "childId" uuid, "date" date, "classId" uuid, "status" text, "time" text, "reason" text,
    "markedBy" uuid, "markedAt" timestamptz, "clientId" uuid)`;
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
    .returning({ schoolId, childId, date, status });
}

export async function deleteAutomaticMarks(database: Database, scope: AttendanceScope): Promise<void> {
  await database.delete(attendanceMarks).where(and(isMarkInScope(scope), isNull(attendanceMarks.markedBy)));
}

const getEnrolledChildrenQuery = cachePreparedQuery((database) => {
  const schoolId = sql.placeholder('schoolId');
  const classId = sql.placeholder('classId');
  const startDate = sql.placeholder('startDate');
  const endDate = sql.placeholder('endDate');
  const hasMarkInClass = hasRow(
    attendanceMarks,
    and(
      eq(attendanceMarks.schoolId, schoolId),
      eq(attendanceMarks.childId, children.id),
      eq(attendanceMarks.classId, classId),
      between(attendanceMarks.date, startDate, endDate),
    ),
  );
  const hasMovedFromClass = hasRow(
    rolloverMoves,
    and(
      eq(rolloverMoves.schoolId, schoolId),
      eq(rolloverMoves.childId, children.id),
      eq(rolloverMoves.fromClassId, classId),
    ),
  );
  const { id, firstName, lastName, allergies, enrolmentDate, leavingDate } = children;
  return database
    .select({
      id,
      classId: children.classId,
      firstName,
      lastName,
      allergies,
      enrolmentDate,
      leavingDate,
      photoUrl: childPhotoUrl,
    })
    .from(children)
    .where(
      and(
        eq(children.schoolId, schoolId),
        isEnrolledBetween(startDate, endDate),
        or(sql`${classId}::uuid is null`, eq(children.classId, classId), hasMarkInClass, hasMovedFromClass),
      ),
    )
    .orderBy(collateAlphabetically(children.firstName), collateAlphabetically(children.lastName), children.id)
    .prepare('select_enrolled_children');
});

/**
 * Includes children who have since been archived. `classId` keeps those who are in that class, have a mark in it
 * during `range`, or left it at a rollover.
 */
export function selectEnrolledChildren(
  database: Database,
  schoolId: string,
  range: DateRange,
  classId?: string,
): Promise<EnrolledChild[]> {
  return getEnrolledChildrenQuery(database).execute({ ...range, schoolId, classId });
}

/** Includes archived classes, which past marks name. */
export function selectAllClasses(database: Database, schoolId: string): Promise<ClassRow[]> {
  return database
    .select()
    .from(classes)
    .where(eq(classes.schoolId, schoolId))
    .orderBy(collateAlphabetically(classes.name), classes.year);
}
