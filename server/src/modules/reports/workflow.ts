import type { ReportRow } from '../../db/tables/reports.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { type NotificationEvent, notifyGuardians, notifyPrincipals, notifyStaff } from '../notifications/delivery.ts';
import { deleteNotificationsAbout } from '../notifications/queries.ts';
import { freezePdfs } from './documents.ts';
import { deleteLatestVersion, type Report, supersedeEarlierVersions, updateReportRow } from './queries.ts';
import type { ReportDefinition } from './report-definition.ts';
import type { Submission } from './schemas.ts';
import { createDraftReport, lockReportFor } from './service.ts';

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
    const report = await lockReportFor(transaction, user, definition.reportType, reportId, 'submit');
    await definition.validateSubmission(transaction, user, report, submission);
    await notifyPrincipals(transaction, [
      await createNotificationEvent(transaction, user, definition, report, 'submitted'),
    ]);
    return updateReportRow(database, reportId, {
      status: 'submitted',
      submittedAt: clock.getTime(),
      authorId: user.id,
      returnReason: null,
    });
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
    const report = await lockReportFor(transaction, user, definition.reportType, reportId, 'return');
    const event = await createNotificationEvent(transaction, user, definition, report, 'returned');
    await notifyStaff(transaction, [{ ...event, userId: report.authorId }]);
    return updateReportRow(transaction.database, reportId, { status: 'returned', returnReason });
  });
}

/** The PDFs are stored in the approval's transaction, so no approved report lacks them. */
export function approveReport(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  reportId: string,
): Promise<ReportRow> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    const report = await lockReportFor(transaction, user, definition.reportType, reportId, 'approve');
    await freezePdfs(transaction, user, definition, report);
    await supersedeEarlierVersions(database, report);
    await recordAuditEvents(transaction, user, [
      { action: 'report_approved', childId: report.childId, refId: reportId },
    ]);
    await notifyGuardians(transaction, [
      await createNotificationEvent(transaction, user, definition, report, 'approved'),
    ]);
    return updateReportRow(database, reportId, {
      status: 'approved',
      approvedAt: clock.getTime(),
      approverId: user.id,
    });
  });
}

/** Starts the next version as a draft. Parents keep the approved version until that draft is approved. */
export function reviseReport(
  dependencies: Dependencies,
  user: CurrentUser,
  definition: ReportDefinition,
  reportId: string,
): Promise<ReportRow> {
  return runInTransaction(dependencies, async (transaction) => {
    const report = await lockReportFor(transaction, user, definition.reportType, reportId, 'revise');
    const { reportType, childId, seriesId, version } = report;
    await updateReportRow(transaction.database, reportId, { isLatestVersion: false });
    const nextVersion = await createDraftReport(transaction, user, {
      reportType,
      childId,
      seriesId,
      version: version + 1,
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
    const report = await lockReportFor(transaction, user, definition.reportType, reportId, 'discard');
    await deleteNotificationsAbout(transaction.database, report.childId, reportId);
    await deleteLatestVersion(transaction.database, report);
  });
}
