import { and, eq, gte, lte, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOfOptionalIds } from '../../db/expressions.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type AbsenceReportRow, absenceReports } from '../../db/tables/attendance.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import type { AttendanceScope } from './queries.ts';

const getAbsenceReportsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(absenceReports)
    .where(
      and(
        eq(absenceReports.schoolId, sql.placeholder('schoolId')),
        gte(absenceReports.endDate, sql.placeholder('startDate')),
        lte(absenceReports.startDate, sql.placeholder('endDate')),
        isAnyOfOptionalIds(absenceReports.childId, sql.placeholder('childIds')),
      ),
    )
    .orderBy(absenceReports.createdAt)
    .prepare('select_absence_reports'),
);

/** Returns the reports that overlap the range, oldest first. */
export function selectAbsenceReports(database: Database, scope: AttendanceScope): Promise<AbsenceReportRow[]> {
  return getAbsenceReportsQuery(database).execute({ childIds: null, ...scope });
}

export function selectOpenAbsenceReports(
  database: Database,
  childId: string,
  today: string,
): Promise<AbsenceReportRow[]> {
  return database
    .select()
    .from(absenceReports)
    .where(and(eq(absenceReports.childId, childId), gte(absenceReports.endDate, today)))
    .orderBy(absenceReports.startDate);
}

export async function findGuardianAbsenceReport(
  database: Database,
  guardianId: string,
  absenceReportId: string,
): Promise<AbsenceReportRow | undefined> {
  const [row] = await database
    .select()
    .from(absenceReports)
    .where(and(eq(absenceReports.id, absenceReportId), isGuardianOfChild(guardianId, absenceReports.childId)));
  return row;
}

export async function insertAbsenceReport(
  database: Database,
  values: typeof absenceReports.$inferInsert,
): Promise<AbsenceReportRow> {
  return getSingleRow(await database.insert(absenceReports).values(values).returning());
}

export async function setAbsenceReportEnd(database: Database, absenceReportId: string, endDate: string): Promise<void> {
  await database.update(absenceReports).set({ endDate }).where(eq(absenceReports.id, absenceReportId));
}

export async function deleteAbsenceReport(database: Database, absenceReportId: string): Promise<void> {
  await database.delete(absenceReports).where(eq(absenceReports.id, absenceReportId));
}
