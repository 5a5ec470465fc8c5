import { and, count, desc, eq, getTableColumns, inArray, lt, not, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { hasRow, isAnyOf } from '../../db/expressions.ts';
import { getSingleRow } from '../../db/rows.ts';
import { children } from '../../db/tables/children.ts';
import { notifications } from '../../db/tables/notifications.ts';
import { type ReportPdfRow, reportPdfs, type ReportRow, reports } from '../../db/tables/reports.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import type { Language, ReportStatus, ReportType } from '../../lib/enums.ts';
import { isStaff } from '../accounts/roles.ts';
import { prepareViewerQuery, type Viewer } from '../accounts/viewer.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import { isRestrictedFrom } from './restriction.ts';
import type { ReportFilter } from './schemas.ts';
import { PUBLISHED_STATUSES } from './state-machine.ts';

export interface Report extends ReportRow {
  childName: string;
  childLanguage: Language;
  authorName: string;
  isUnread: boolean;
  /** Whether the user is a guardian of the child. */
  isOwnChild: boolean;
}

const REPORT_COLUMNS = {
  ...getTableColumns(reports),
  childName: sql<string>`${children.firstName} || ' ' || ${children.lastName}`,
  childLanguage: children.language,
  authorName: users.name,
};

/** The columns of a `Report`, for a query that joins `reports` to `children` and to its author in `users`. */
export function getReportColumns(
  user: Viewer,
): typeof REPORT_COLUMNS & Record<'isUnread' | 'isOwnChild', SQL<boolean>> {
  const isUnread = hasRow(
    notifications,
    and(eq(notifications.userId, user.id), not(notifications.isRead), eq(notifications.refId, reports.id)),
  );
  return { ...REPORT_COLUMNS, isUnread, isOwnChild: isGuardianOfChild(user.id, reports.childId) };
}

/** The value is part of the SQL text, so that a prepared statement's plan can depend on it. */
export function hasReportType(reportType: ReportType): SQL {
  return eq(reports.reportType, reportType).inlineParams();
}

/** Like `hasReportType`, for any of `statuses`. */
export function hasReportStatus(...statuses: ReportStatus[]): SQL {
  return inArray(reports.status, statuses).inlineParams();
}

/**
 * A condition on `reports`. Parents see their own children's approved reports only.
 * Do not repeat the school's id for a joined table unless its index needs it: PostgreSQL multiplies the
 * selectivities, expects a single row, and picks nested loops.
 */
export function isReportVisibleTo(user: Viewer): SQL | undefined {
  return and(
    eq(reports.schoolId, user.schoolId),
    not(isRestrictedFrom(user)),
    isStaff(user)
      ? undefined
      : and(isGuardianOfChild(user.id, reports.childId), hasReportStatus(...PUBLISHED_STATUSES)),
  );
}

/** The version that guardians see. */
export const isPublishedVersion = and(hasReportStatus(...PUBLISHED_STATUSES), not(reports.isSuperseded));

/** Selects one version of each report, from `cursor` on. A parent always gets the published one. */
export function matchesReportFilter(user: UserRow, { childId, version, cursor }: ReportFilter): SQL | undefined {
  return and(
    isStaff(user) && version !== 'published' ? reports.isLatestVersion : isPublishedVersion,
    childId ? eq(reports.childId, childId) : undefined,
    cursor ? lt(reports.sequenceNumber, cursor) : undefined,
  );
}

const selectReportById = prepareViewerQuery('select_report', (database, viewer) =>
  database
    .select(getReportColumns(viewer))
    .from(reports)
    .innerJoin(children, eq(children.id, reports.childId))
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(and(eq(reports.id, sql.placeholder('reportId')), isReportVisibleTo(viewer))),
);

export async function findReport(
  database: Database,
  user: UserRow,
  reportType: ReportType,
  reportId: string,
): Promise<Report | undefined> {
  return (await selectReportById(database, user, { reportId })).find((report) => report.reportType === reportType);
}

/** A fixed lock order keeps concurrent batches from deadlocking. */
export async function lockReportRows(database: Database, schoolId: string, reportIds: string[]): Promise<void> {
  await database
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.schoolId, schoolId), isAnyOf(reports.id, reportIds)))
    .orderBy(reports.id)
    .for('update');
}

/** Returns a function that counts the reports that a user may see and that meet `condition`. */
export function prepareReportCount(
  name: string,
  condition: SQL | undefined,
): (database: Database, user: UserRow) => Promise<number> {
  const selectCount = prepareViewerQuery(name, (database, viewer) =>
    database
      .select({ reportCount: count() })
      .from(reports)
      .where(and(condition, isReportVisibleTo(viewer))),
  );
  return async (database, user) => getSingleRow(await selectCount(database, user)).reportCount;
}

export const countSubmittedReports = prepareReportCount('count_submitted_reports', hasReportStatus('submitted'));

export async function isReportIdInUse(database: Database, reportId: string): Promise<boolean> {
  return (await database.$count(reports, eq(reports.id, reportId))) > 0;
}

export function insertReports(database: Database, rows: (typeof reports.$inferInsert)[]): Promise<ReportRow[]> {
  return database.insert(reports).values(rows).returning();
}

export async function updateReportRow(
  database: Database,
  reportId: string,
  changes: Partial<typeof reports.$inferInsert>,
): Promise<ReportRow> {
  return getSingleRow(await database.update(reports).set(changes).where(eq(reports.id, reportId)).returning());
}

export function setReportsSubmitted(
  database: Database,
  reportIds: string[],
  authorId: string,
  submittedAt: Date,
): Promise<ReportRow[]> {
  return database
    .update(reports)
    .set({ status: 'submitted', submittedAt, authorId, returnReason: null })
    .where(isAnyOf(reports.id, reportIds))
    .returning();
}

/** A restriction extends to the earlier versions, and is never lifted from them. */
export async function supersedeEarlierVersions(
  database: Database,
  { seriesId, version, isRestricted }: ReportRow,
): Promise<void> {
  await database
    .update(reports)
    .set({ isSuperseded: true, ...(isRestricted && { isRestricted }) })
    .where(and(eq(reports.seriesId, seriesId), lt(reports.version, version)));
}

/** The previous version, if there is one, becomes the latest again. */
export async function deleteLatestVersion(database: Database, { id, seriesId, version }: ReportRow): Promise<void> {
  await database.delete(reports).where(eq(reports.id, id));
  await database
    .update(reports)
    .set({ isLatestVersion: true })
    .where(and(eq(reports.seriesId, seriesId), eq(reports.version, version - 1)));
}

export async function insertReportPdf(database: Database, values: ReportPdfRow): Promise<void> {
  await database.insert(reportPdfs).values(values);
}

/** Returns the highest `minorVersion` first. */
export function selectReportPdfs(database: Database, reportId: string, language: Language): Promise<ReportPdfRow[]> {
  return database
    .select()
    .from(reportPdfs)
    .where(and(eq(reportPdfs.reportId, reportId), eq(reportPdfs.language, language)))
    .orderBy(desc(reportPdfs.minorVersion));
}
