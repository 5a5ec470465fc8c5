import { and, desc, eq, gte, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type BabyEntry, type BabyReportRow, babyReports } from '../../db/tables/baby-reports.ts';
import { children } from '../../db/tables/children.ts';
import { reports } from '../../db/tables/reports.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { type PreparableQuery, prepareViewerQuery, type Viewer } from '../accounts/viewer.ts';
import { childPhotoUrl } from '../children/queries.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import {
  getReportColumns,
  hasReportStatus,
  hasReportType,
  isPublishedVersion,
  isReportVisibleTo,
  matchesReportFilter,
  type Report,
} from '../reports/queries.ts';
import type { ReportFilter } from '../reports/schemas.ts';

export interface StoredBabyReport extends Report, Pick<BabyReportRow, 'date' | 'entries'> {
  hasPhotoConsent: boolean;
  childPhotoUrl: string | null;
}

/** Selects the reports visible to `user` that meet `condition`, newest first. */
function selectBabyReports(
  database: Database,
  user: Viewer,
  condition: SQL | undefined,
  limit?: number,
): PreparableQuery<StoredBabyReport> {
  const { date, entries } = babyReports;
  const query = database
    .select({ ...getReportColumns(user), date, entries, hasPhotoConsent: children.hasPhotoConsent, childPhotoUrl })
    .from(babyReports)
    .innerJoin(reports, eq(reports.id, babyReports.id))
    .innerJoin(children, eq(children.id, reports.childId))
    .innerJoin(users, eq(users.id, reports.authorId))
    // The join implies `reportType`. Stating it lets a page be read in order from `reports_type_index`.
    .where(and(hasReportType('baby_report'), isReportVisibleTo(user), condition))
    .orderBy(desc(reports.sequenceNumber));
  return limit ? query.limit(limit) : query;
}

/** `schoolId` lets the date be looked up in `baby_reports_date_index`. */
function isOnDate(schoolId: string, date: string): SQL | undefined {
  return and(eq(babyReports.schoolId, schoolId), eq(babyReports.date, date));
}

export function selectBabyReportsByIds(
  database: Database,
  user: UserRow,
  reportIds: string[],
): Promise<StoredBabyReport[]> {
  return selectBabyReports(database, user, isAnyOf(reports.id, reportIds));
}

export async function findLatestVersion(
  database: Database,
  user: UserRow,
  childId: string,
  date: string,
): Promise<StoredBabyReport | undefined> {
  const condition = and(eq(reports.childId, childId), isOnDate(user.schoolId, date), reports.isLatestVersion);
  return (await selectBabyReports(database, user, condition))[0];
}

/** Locks every version of the child's report for `date` until the transaction ends. */
export async function lockVersions(database: Database, schoolId: string, childId: string, date: string): Promise<void> {
  await database
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(babyReports, eq(babyReports.id, reports.id))
    .where(and(eq(reports.childId, childId), isOnDate(schoolId, date)))
    // Approval locks a version before those that it supersedes.
    .orderBy(desc(reports.version))
    .for('update', { of: reports });
}

export function selectBabyReportPage(
  database: Database,
  user: UserRow,
  filter: ReportFilter,
): Promise<StoredBabyReport[]> {
  return selectBabyReports(database, user, matchesReportFilter(user, filter), PAGE_SIZE + 1);
}

export function selectReportsOfDay(database: Database, user: UserRow, date: string): Promise<StoredBabyReport[]> {
  return selectBabyReports(database, user, and(isOnDate(user.schoolId, date), reports.isLatestVersion));
}

export const selectSubmittedBabyReports = prepareViewerQuery('select_submitted_baby_reports', (database, viewer) =>
  selectBabyReports(database, viewer, hasReportStatus('submitted')),
);

export const selectReturnedBabyReports = prepareViewerQuery('select_returned_baby_reports', (database, viewer) =>
  selectBabyReports(database, viewer, and(hasReportStatus('returned'), eq(reports.authorId, viewer.id))),
);

const selectFamilyReportsSince = prepareViewerQuery('select_family_baby_reports', (database, viewer) => {
  const isRecent = and(eq(babyReports.schoolId, viewer.schoolId), gte(babyReports.date, sql.placeholder('startDate')));
  const isOwnChild = isGuardianOfChild(viewer.id, reports.childId);
  return selectBabyReports(database, viewer, and(isOwnChild, isPublishedVersion, isRecent));
});

export function selectFamilyBabyReports(
  database: Database,
  user: UserRow,
  startDate: string,
): Promise<StoredBabyReport[]> {
  return selectFamilyReportsSince(database, user, { startDate });
}

export async function selectBabyReportRow(database: Database, reportId: string): Promise<BabyReportRow> {
  return getSingleRow(await database.select().from(babyReports).where(eq(babyReports.id, reportId)));
}

export async function insertBabyReport(database: Database, values: typeof babyReports.$inferInsert): Promise<void> {
  await database.insert(babyReports).values(values);
}

export async function updateEntries(database: Database, reportId: string, entries: BabyEntry[]): Promise<void> {
  await database.update(babyReports).set({ entries }).where(eq(babyReports.id, reportId));
}
