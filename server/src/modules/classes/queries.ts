import { and, desc, eq, getTableColumns, max, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically } from '../../db/expressions.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { attendanceMarks } from '../../db/tables/attendance.ts';
import { children } from '../../db/tables/children.ts';
import { classes, type ClassRow } from '../../db/tables/classes.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { AGE_BANDS } from '../../lib/enums.ts';
import type { ArchivedClass, ClassSummary } from './schemas.ts';

const getClassQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(classes)
    .where(and(eq(classes.schoolId, sql.placeholder('schoolId')), eq(classes.id, sql.placeholder('classId'))))
    .prepare('select_class'),
);

const ageBandIndex = sql`array_position(${sql.param(AGE_BANDS)}::text[], ${classes.ageBand})`;

const getClassSummariesQuery = cachePreparedQuery((database) => {
  const schoolId = sql.placeholder('schoolId');
  const isOwnClass = sql<boolean>`${classes.id} is not distinct from ${sql.placeholder('classId')}`;
  const staffNames = database
    .select({ name: users.name })
    .from(users)
    .where(and(eq(users.schoolId, schoolId), eq(users.classId, classes.id), eq(users.status, 'active')))
    .orderBy(users.name);
  return database
    .select({
      ...getTableColumns(classes),
      isOwnClass,
      childCount: database.$count(children, and(eq(children.classId, classes.id), eq(children.status, 'active'))),
      staffNames: sql<string[]>`array${staffNames}`,
    })
    .from(classes)
    .where(and(eq(classes.schoolId, schoolId), eq(classes.isArchived, false)))
    .orderBy(sql`${isOwnClass} desc`, classes.year, ageBandIndex, collateAlphabetically(classes.name))
    .prepare('select_class_summaries');
});

/** Returns the user's own class first, then the others from youngest to oldest. */
export function selectClassSummaries(database: Database, { schoolId, classId }: UserRow): Promise<ClassSummary[]> {
  return getClassSummariesQuery(database).execute({ schoolId, classId });
}

export function selectOpenClasses(database: Database, schoolId: string): Promise<ClassRow[]> {
  return database
    .select()
    .from(classes)
    .where(and(eq(classes.schoolId, schoolId), eq(classes.isArchived, false)));
}

/** Returns the latest year first. */
export function selectArchivedClasses(database: Database, schoolId: string): Promise<ArchivedClass[]> {
  return database
    .select({ ...getTableColumns(classes), lastRegisterDate: max(attendanceMarks.date) })
    .from(classes)
    .leftJoin(attendanceMarks, and(eq(attendanceMarks.schoolId, schoolId), eq(attendanceMarks.classId, classes.id)))
    .where(and(eq(classes.schoolId, schoolId), eq(classes.isArchived, true)))
    .groupBy(classes.id)
    .orderBy(desc(classes.year), ageBandIndex, collateAlphabetically(classes.name));
}

export async function findClass(database: Database, schoolId: string, classId: string): Promise<ClassRow | undefined> {
  const [row] = await getClassQuery(database).execute({ schoolId, classId });
  return row;
}

export async function insertClass(database: Database, values: typeof classes.$inferInsert): Promise<ClassRow> {
  return getSingleRow(await database.insert(classes).values(values).returning());
}

export async function updateClassRow(
  database: Database,
  classId: string,
  changes: Partial<ClassRow>,
): Promise<ClassRow> {
  return getSingleRow(await database.update(classes).set(changes).where(eq(classes.id, classId)).returning());
}

export async function countActiveChildren(database: Database, classId: string): Promise<number> {
  return database.$count(children, and(eq(children.classId, classId), eq(children.status, 'active')));
}

export async function reassignStaff(
  database: Database,
  schoolId: string,
  fromClassId: string,
  toClassId: string | null,
): Promise<void> {
  await database
    .update(users)
    .set({ classId: toClassId })
    .where(and(eq(users.schoolId, schoolId), eq(users.classId, fromClassId)));
}
