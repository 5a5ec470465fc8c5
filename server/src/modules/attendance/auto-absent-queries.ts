import { and, count, eq, gt, gte, inArray, isNull, lt, lte, not, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { hasRow, isAnyOf } from '../../db/expressions.ts';
import { absenceReports, attendanceMarks } from '../../db/tables/attendance.ts';
import { children } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { type SchoolRow, schools } from '../../db/tables/schools.ts';
import { SCHOOL_TIME_ZONE_NAME } from '../../lib/school-time.ts';

export interface UnfinishedClass {
  schoolId: string;
  classId: string;
  className: string;
  unmarkedCount: number;
  absenceCutoff: string;
}

export interface UnreportedAbsence {
  schoolId: string;
  childId: string;
  absenceCutoff: string;
}

function isUnmarkedChild(schoolIds: string[], date: string): SQL | undefined {
  return and(
    isAnyOf(children.schoolId, schoolIds),
    eq(children.status, 'active'),
    lte(children.enrolmentDate, date),
    not(hasRow(attendanceMarks, and(eq(attendanceMarks.childId, children.id), eq(attendanceMarks.date, date)))),
  );
}

function hasAbsenceReport(date: string): SQL {
  return hasRow(
    absenceReports,
    and(
      eq(absenceReports.childId, children.id),
      lte(absenceReports.startDate, date),
      gte(absenceReports.endDate, date),
    ),
  );
}

/** Returns the schools whose cut-off is after `startTime` and no later than `endTime`. */
export function selectSchoolsByCutoff(database: Database, startTime: string, endTime: string): Promise<SchoolRow[]> {
  return database
    .select()
    .from(schools)
    .where(and(gt(schools.absenceCutoff, startTime), lte(schools.absenceCutoff, endTime)));
}

export function selectUnfinishedClasses(
  database: Database,
  schoolIds: string[],
  date: string,
): Promise<UnfinishedClass[]> {
  return database
    .select({
      schoolId: schools.id,
      classId: classes.id,
      className: classes.name,
      unmarkedCount: count(),
      absenceCutoff: schools.absenceCutoff,
    })
    .from(children)
    .innerJoin(classes, eq(classes.id, children.classId))
    .innerJoin(schools, eq(schools.id, children.schoolId))
    .where(and(isUnmarkedChild(schoolIds, date), not(hasAbsenceReport(date))))
    .groupBy(schools.id, classes.id);
}

/** Locks up to `limit` schools whose cut-off has passed and is not yet processed for `date`, and records that it is. */
export function claimSchoolsPastCutoff(
  database: Database,
  { date, time, limit }: { date: string; time: string; limit: number },
): Promise<SchoolRow[]> {
  const dueSchools = database.$with('due_schools').as(
    database
      .select({ id: schools.id })
      .from(schools)
      .where(
        and(lte(schools.absenceCutoff, time), or(isNull(schools.autoAbsentDate), lt(schools.autoAbsentDate, date))),
      )
      .orderBy(schools.id)
      .limit(limit)
      .for('no key update'),
  );
  return database
    .with(dueSchools)
    .update(schools)
    .set({ autoAbsentDate: date })
    .where(inArray(schools.id, database.select().from(dueSchools)))
    .returning();
}

/** Marks absent the unmarked children who were added before the cut-off, and returns their ids. */
export async function insertAutomaticMarks(
  database: Database,
  schoolIds: string[],
  date: string,
  markedAt: Date,
): Promise<string[]> {
  const cutoffInstant = sql`(${date}::date + ${schools.absenceCutoff}::time) at time zone ${SCHOOL_TIME_ZONE_NAME}`;
  const { rows } = await database.execute<{ child_id: string }>(sql`
    insert into ${attendanceMarks} (school_id, child_id, class_id, date, status, marked_at)
    select ${children.schoolId}, ${children.id}, ${children.classId}, ${date}::date, 'absent', ${markedAt}::timestamptz
    from ${children} join ${schools} on ${schools.id} = ${children.schoolId}
    where ${isUnmarkedChild(schoolIds, date)} and ${children.createdAt} < ${cutoffInstant}
    order by ${children.id}
    on conflict do nothing
    returning child_id`);
  return rows.map((row) => row.child_id);
}

export function selectUnreportedAbsences(
  database: Database,
  childIds: string[],
  date: string,
): Promise<UnreportedAbsence[]> {
  return database
    .select({ schoolId: schools.id, childId: children.id, absenceCutoff: schools.absenceCutoff })
    .from(children)
    .innerJoin(schools, eq(schools.id, children.schoolId))
    .where(and(isAnyOf(children.id, childIds), not(hasAbsenceReport(date))));
}
