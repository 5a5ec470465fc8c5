import { and, between, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically, isAnyOf } from '../../db/expressions.ts';
import { splitIntoInsertBatches } from '../../db/rows.ts';
import { attendanceMarks, type MarkRow } from '../../db/tables/attendance.ts';
import { children, type ChildRow } from '../../db/tables/children.ts';
import { classes, type ClassRow } from '../../db/tables/classes.ts';
import type { DateRange } from '../../lib/school-time.ts';
import { childPhotoUrl } from '../children/queries.ts';
import { isEnrolledBetween } from './enrolment.ts';

export type EnrolledChild = ChildRow & { photoUrl: string | null };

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

export function selectMarks(database: Database, scope: AttendanceScope): Promise<MarkRow[]> {
  return database.select().from(attendanceMarks).where(isMarkInScope(scope));
}

/**
 * Stores each of `rows` unless a staff member's later mark exists, and returns those that it stored.
 * `rows` must have at most one mark per child and date.
 */
export async function upsertStaffMarks(database: Database, rows: MarkRow[]): Promise<MarkRow[]> {
  // Every writer locks rows in this order, which prevents deadlocks.
  const sortedRows = rows.toSorted(
    (first, second) => first.childId.localeCompare(second.childId) || first.date.localeCompare(second.date),
  );
  const { childId, date, markedBy, markedAt, clientId } = attendanceMarks;
  const storedRows: MarkRow[] = [];
  for (const batch of splitIntoInsertBatches(sortedRows)) {
    const storedBatch = await database
      .insert(attendanceMarks)
      .values(batch)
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
      .returning();
    storedRows.push(...storedBatch);
  }
  return storedRows;
}

export async function deleteAutomaticMarks(database: Database, scope: AttendanceScope): Promise<void> {
  await database.delete(attendanceMarks).where(and(isMarkInScope(scope), isNull(attendanceMarks.markedBy)));
}

/** Includes children who have since been archived. */
export function selectEnrolledChildren(
  database: Database,
  schoolId: string,
  { startDate, endDate }: DateRange,
): Promise<EnrolledChild[]> {
  return database
    .select({ ...getTableColumns(children), photoUrl: childPhotoUrl })
    .from(children)
    .where(and(eq(children.schoolId, schoolId), isEnrolledBetween(startDate, endDate)))
    .orderBy(collateAlphabetically(children.firstName), collateAlphabetically(children.lastName), children.id);
}

/** Includes archived classes, which past marks name. */
export function selectAllClasses(database: Database, schoolId: string): Promise<ClassRow[]> {
  return database
    .select()
    .from(classes)
    .where(eq(classes.schoolId, schoolId))
    .orderBy(collateAlphabetically(classes.name), classes.year);
}
