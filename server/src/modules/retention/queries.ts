import { and, arrayContains, eq, lte, not, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { hasRow, isAnyOf } from '../../db/expressions.ts';
import { splitIntoInsertBatches } from '../../db/rows.ts';
import { type NewRetainedFile, type RetainedFileRow, retainedFiles } from '../../db/tables/deletions.ts';
import { type IncidentRow, incidents } from '../../db/tables/incidents.ts';
import { type ReportRow, reports } from '../../db/tables/reports.ts';
import type { UserRow } from '../../db/tables/users.ts';

function isExcludedUser(user: UserRow): SQL {
  return arrayContains(retainedFiles.excludedUserIds, [user.id]);
}

export function isRetainedFileVisibleTo(principal: UserRow): SQL | undefined {
  return and(eq(retainedFiles.schoolId, principal.schoolId), not(isExcludedUser(principal)));
}

/** Like `isHiddenReportId`, for the incident of an erased child. */
export function isHiddenRetainedReportId(refId: PgColumn, principal: UserRow): SQL {
  return hasRow(retainedFiles, and(eq(retainedFiles.reportId, refId), isExcludedUser(principal)));
}

export function selectRetainedFiles(
  database: Database,
  principal: UserRow,
  requestId?: string,
): Promise<RetainedFileRow[]> {
  return database
    .select()
    .from(retainedFiles)
    .where(and(isRetainedFileVisibleTo(principal), requestId ? eq(retainedFiles.requestId, requestId) : undefined));
}

export function selectRetainedRecords(
  database: Database,
  principal: UserRow,
  requestIds: string[],
): Promise<Pick<RetainedFileRow, 'requestId' | 'subjectName' | 'category' | 'purgeDate'>[]> {
  const { requestId, subjectName, category, purgeDate } = retainedFiles;
  return database
    .selectDistinct({ requestId, subjectName, category, purgeDate })
    .from(retainedFiles)
    .where(and(isRetainedFileVisibleTo(principal), isAnyOf(requestId, requestIds)))
    .orderBy(subjectName, category, purgeDate);
}

/** Includes drafts, earlier versions and restricted incidents. */
export function selectAllIncidents(
  database: Database,
  childId: string,
): Promise<{ report: ReportRow; incident: IncidentRow }[]> {
  return database
    .select({ report: reports, incident: incidents })
    .from(incidents)
    .innerJoin(reports, eq(reports.id, incidents.id))
    .where(eq(reports.childId, childId))
    .orderBy(reports.sequenceNumber);
}

export async function insertRetainedFiles(database: Database, rows: NewRetainedFile[]): Promise<void> {
  for (const batch of splitIntoInsertBatches(rows)) await database.insert(retainedFiles).values(batch);
}

export function deleteRetainedFilesDueBy(database: Database, date: string): Promise<{ storageKey: string }[]> {
  return database
    .delete(retainedFiles)
    .where(lte(retainedFiles.purgeDate, date))
    .returning({ storageKey: retainedFiles.storageKey });
}
