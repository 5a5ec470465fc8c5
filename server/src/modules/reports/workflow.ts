import { getSingleRow } from '../../db/rows.ts';
import type { ReportRow } from '../../db/tables/reports.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { type NotificationEvent, notifyGuardians, notifyPrincipals, notifyStaff } from '../notifications/delivery.ts';
import { deleteNotificationsAbout } from '../notifications/queries.ts';
import { deleteUnattachedMedia } from './attachments.ts';
import { freezePdfs, runInPdfTransaction } from './documents.ts';
import {
  deleteLatestVersion,
  type Report,
  setReportsSubmitted,
  supersedeEarlierVersions,
  updateReportRow,
} from './queries.ts';
import type { ReportDefinition } from './report-definition.ts';
import type { Submission } from './schemas.ts';
import { createDraftReport, lockReportWithGuard } from './service.ts';

function getNextAuthorId(user: CurrentUser, definition: ReportDefinition, report: Report): string {
  return definition.hasFixedAuthor ? report.authorId : user.id;
}

async function createNotificationEvent(
  transaction: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  report: Report,
  status: 'submitted' | 'returned' | 'approved',
): Promise<NotificationEvent & { childId: string }> {
  return {
    schoolId: report.schoolId,
    notificationType: `${report.reportType}_${status}`,
    refId: report.id,
    childId: report.childId,
    params: await definition.getNotificationParams(transaction, report),
    actorId: user.id,
  };
}

export function submitReport(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  reportId: string,
  submission: Submission,
): Promise<ReportRow> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    const report = await lockReportWithGuard(transaction, user, definition, reportId, 'submit');
    await definition.prepareSubmission(transaction, user, report, submission);
    const event = await createNotificationEvent(transaction, user, definition, report, 'submitted');
    await notifyPrincipals(transaction, [event]);
    const authorId = getNextAuthorId(user, definition, report);
    return getSingleRow(await setReportsSubmitted(database, [reportId], authorId, clock.getTime()));
  });
}

export function returnReport(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  reportId: string,
  returnReason: string,
): Promise<ReportRow> {
  return runInTransaction(dependencies, async (transaction) => {
    const report = await lockReportWithGuard(transaction, user, definition, reportId, 'return');
    const event = await createNotificationEvent(transaction, user, definition, report, 'returned');
    await notifyStaff(transaction, [{ ...event, userId: report.authorId }]);
    await definition.handleReturn?.(transaction, user, report);
    const status = definition.returnedStatus ?? 'returned';
    return updateReportRow(transaction.database, reportId, { status, returnReason });
  });
}

/** The PDFs are stored in the approval's transaction, so no approved report lacks them. */
export function approveReport(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  reportId: string,
): Promise<ReportRow> {
  return runInPdfTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    const report = await lockReportWithGuard(transaction, user, definition, reportId, 'approve');
    const approvedAt = clock.getTime();
    await definition.handleApproval?.(transaction, user, report);
    await freezePdfs(transaction, user, definition, report, { approverName: user.name, approvedAt, minorVersion: 0 });
    await supersedeEarlierVersions(database, report);
    await recordAuditEvents(transaction, user, [
      { action: 'report_approved', childId: report.childId, refId: reportId },
    ]);
    await notifyGuardians(transaction, [
      await createNotificationEvent(transaction, user, definition, report, 'approved'),
    ]);
    return updateReportRow(database, reportId, { status: 'approved', approvedAt, approverId: user.id });
  });
}

/** Takes a submitted report, which the caller has locked, out of the approval queue. */
export async function reopenReport({ database }: Dependencies, report: ReportRow): Promise<ReportRow> {
  await deleteNotificationsAbout(database, report.childId, report.id);
  return updateReportRow(database, report.id, { status: 'draft', submittedAt: null });
}

/** Starts the next version as a draft. Parents keep the approved version until that draft is approved. */
export function reviseReport(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  reportId: string,
): Promise<ReportRow> {
  return runInTransaction(dependencies, async (transaction) => {
    const report = await lockReportWithGuard(transaction, user, definition, reportId, 'revise');
    const { reportType, childId, seriesId, version, isRestricted, mediaIds } = report;
    await updateReportRow(transaction.database, reportId, { isLatestVersion: false });
    const nextVersion = await createDraftReport(transaction, user, {
      reportType,
      childId,
      seriesId,
      isRestricted,
      mediaIds,
      version: version + 1,
      authorId: getNextAuthorId(user, definition, report),
    });
    await definition.copyContent(transaction, report, nextVersion.id);
    return nextVersion;
  });
}

export function discardReport(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  reportId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const report = await lockReportWithGuard(transaction, user, definition, reportId, 'discard');
    await deleteNotificationsAbout(transaction.database, report.childId, reportId);
    await deleteLatestVersion(transaction.database, report);
    await deleteUnattachedMedia(transaction, report.childId, report.mediaIds);
  });
}
