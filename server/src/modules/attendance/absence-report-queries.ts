import { and, eq, gte } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type AbsenceReportRow, absenceReports } from '../../db/tables/attendance.ts';
import { isGuardianOfChild } from '../children/visibility.ts';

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
