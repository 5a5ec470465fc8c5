import { createPage, type Page } from '../../db/pagination.ts';
import { getSingleRow } from '../../db/rows.ts';
import type { BabyEntry } from '../../db/tables/baby-reports.ts';
import type { ReportRow } from '../../db/tables/reports.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { addDaysToDate, getSchoolDate } from '../../lib/school-time.ts';
import { getChild } from '../children/service.ts';
import { type Attachment, setAttachments } from '../reports/attachments.ts';
import type { ReportFilter } from '../reports/schemas.ts';
import { getPermittedActions } from '../reports/service.ts';
import { computeTotals, getPhotoIds } from './entries.ts';
import { findBabyReportActionError } from './permissions.ts';
import {
  selectBabyReportPage,
  selectBabyReportsByIds,
  selectFamilyBabyReports,
  selectReportsOfDay,
  selectReturnedBabyReports,
  selectSubmittedBabyReports,
  type StoredBabyReport,
  updateEntries,
} from './queries.ts';
import type { BabyReport } from './schemas.ts';

const RECENT_DAY_COUNT = 7;

/** Leaves the photo entries out while there is no photo consent, and from a superseded version. */
export function presentBabyReport(
  dependencies: Dependencies,
  user: CurrentUser,
  report: StoredBabyReport,
): StoredBabyReport & BabyReport {
  const showsPhotos = report.hasPhotoConsent && !report.isSuperseded;
  const entries = report.entries.filter((entry) => showsPhotos || entry.type !== 'photo');
  return {
    ...report,
    entries,
    totals: computeTotals(entries),
    photoIds: getPhotoIds(entries),
    allowedActions: getPermittedActions(dependencies, user, report, findBabyReportActionError),
  };
}

function presentBabyReports(
  dependencies: Dependencies,
  user: CurrentUser,
  reports: StoredBabyReport[],
): (StoredBabyReport & BabyReport)[] {
  return reports.map((report) => presentBabyReport(dependencies, user, report));
}

/** Returns each report once, and throws a 404 error if `user` may not see one of them. */
export async function getBabyReports(
  dependencies: Dependencies,
  user: CurrentUser,
  reportIds: string[],
): Promise<(StoredBabyReport & BabyReport)[]> {
  const reports = await selectBabyReportsByIds(dependencies.database, user, reportIds);
  const unknownId = reportIds.find((reportId) => !reports.some(({ id }) => id === reportId));
  if (unknownId) throw new NotFoundError('reportId', unknownId);
  return presentBabyReports(dependencies, user, reports);
}

export async function getBabyReport(
  dependencies: Dependencies,
  user: CurrentUser,
  reportId: string,
): Promise<BabyReport> {
  return getSingleRow(await getBabyReports(dependencies, user, [reportId]));
}

/** Replaces the entries of a locked report, and keeps its photo files in step. */
export async function setEntries(
  transaction: Dependencies,
  user: CurrentUser,
  report: ReportRow,
  entries: BabyEntry[],
): Promise<void> {
  const attachments = getPhotoIds(entries).map((mediaId): Attachment => ({ mediaId, purpose: 'baby_photo' }));
  await setAttachments(transaction, user, report, attachments);
  await updateEntries(transaction.database, report.id, entries);
}

export function assertHasEntries({ id, entries }: BabyReport): void {
  if (entries.length === 0) throw new ApiError('NO_ENTRIES', `reportId=${id} has no entries`);
}

export async function listBabyReports(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: ReportFilter,
): Promise<Page<BabyReport>> {
  if (filter.childId) await getChild(dependencies, user, filter.childId);
  const page = createPage(await selectBabyReportPage(dependencies.database, user, filter));
  return { ...page, items: presentBabyReports(dependencies, user, page.items) };
}

export async function listReportsOfDay(
  dependencies: Dependencies,
  user: CurrentUser,
  date: string,
): Promise<{ items: BabyReport[] }> {
  return { items: presentBabyReports(dependencies, user, await selectReportsOfDay(dependencies.database, user, date)) };
}

/** Returns the earliest date first, and one date's reports in order of name. */
export async function listSubmittedBabyReports(dependencies: Dependencies, user: CurrentUser): Promise<BabyReport[]> {
  return presentBabyReports(dependencies, user, await selectSubmittedBabyReports(dependencies.database, user)).toSorted(
    (first, second) => first.date.localeCompare(second.date) || first.childName.localeCompare(second.childName),
  );
}

/** Returns the reports that the user can correct, which without the add-on is none. */
export async function listReturnedBabyReports(dependencies: Dependencies, user: CurrentUser): Promise<BabyReport[]> {
  const reports = presentBabyReports(dependencies, user, await selectReturnedBabyReports(dependencies.database, user));
  return reports.filter(({ allowedActions }) => allowedActions.includes('edit'));
}

/** Returns the past week's approved reports of the user's own children, latest date first. */
export async function listRecentFamilyBabyReports(
  dependencies: Dependencies,
  user: CurrentUser,
): Promise<BabyReport[]> {
  const startDate = addDaysToDate(getSchoolDate(dependencies.clock.getTime()), -RECENT_DAY_COUNT);
  const reports = await selectFamilyBabyReports(dependencies.database, user, startDate);
  return presentBabyReports(dependencies, user, reports).toSorted((first, second) =>
    second.date.localeCompare(first.date),
  );
}
