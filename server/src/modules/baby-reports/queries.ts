import { and, desc, eq, gte, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type BabyEntry, type BabyReportRow, babyReports } from '../../db/tables/baby-reports.ts';
import { children } from '../../db/tables/children.ts';
import { reports } from '../../db/tables/reports.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { childPhotoUrl } from '../children/queries.ts';
import { isGuardianOfChild } from '../children/visibility.ts';
import {
  getReportColumns,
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

/** Returns the reports visible to `user` that meet `condition`, newest first. */
async function selectBabyReports(
  database: Database,
  user: UserRow,
  condition: SQL | undefined,
  limit?: number,
): Promise<StoredBabyReport[]> {
  const { date, entries } = babyReports;
  const query = database
    .select({ ...getReportColumns(user), date, entries, hasPhotoConsent: children.hasPhotoConsent, childPhotoUrl })
    .from(babyReports)
    .innerJoin(reports, eq(reports.id, babyReports.id))
    .innerJoin(children, eq(children.id, reports.childId))
    .innerJoin(users, eq(users.id, reports.authorId))
    // The join implies `reportType`. Stating it lets a page be read in order from `reports_type_index`.
    .where(
      and(
        eq(babyReports.schoolId, user.schoolId),
        eq(reports.reportType, 'baby_report'),
        isReportVisibleTo(user),
        condition,
      ),
    )
    .orderBy(desc(reports.sequenceNumber));
  return limit ? query.limit(limit) : query;
}

function isChildDay(childId: string, date: string): SQL | undefined {
  return and(eq(reports.childId, childId), eq(babyReports.date, date));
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
  return (await selectBabyReports(database, user, and(isChildDay(childId, date), reports.isLatestVersion)))[0];
}

/** Locks every version of the child's report for `date` until the transaction ends. */
export async function lockVersions(database: Database, schoolId: string, childId: string, date: string): Promise<void> {
  await database
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(babyReports, eq(babyReports.id, reports.id))
    .where(and(eq(babyReports.schoolId, schoolId), isChildDay(childId, date)))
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
  return selectBabyReports(database, user, and(eq(babyReports.date, date), reports.isLatestVersion));
}

export function selectSubmittedBabyReports(database: Database, user: UserRow): Promise<StoredBabyReport[]> {
  return selectBabyReports(database, user, eq(reports.status, 'submitted'));
}

export function selectReturnedBabyReports(database: Database, user: UserRow): Promise<StoredBabyReport[]> {
  return selectBabyReports(database, user, and(eq(reports.status, 'returned'), eq(reports.authorId, user.id)));
}

export function selectFamilyBabyReports(
  database: Database,
  user: UserRow,
  startDate: string,
): Promise<StoredBabyReport[]> {
  const isOwnChild = isGuardianOfChild(user.id, reports.childId);
  return selectBabyReports(database, user, and(isOwnChild, isPublishedVersion, gte(babyReports.date, startDate)));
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
