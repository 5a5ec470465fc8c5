import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { notifyPrincipals } from '../notifications/delivery.ts';
import { processReportBatch } from '../reports/batch.ts';
import { lockReportRows, setReportsSubmitted } from '../reports/queries.ts';
import type { BatchResult } from '../reports/schemas.ts';
import { assertPermittedAction } from '../reports/service.ts';
import { approveReport, submitReport } from '../reports/workflow.ts';
import { babyReportDefinition } from './report-definition.ts';
import { assertHasEntries, getBabyReports } from './service.ts';

async function submitSeveralReports(
  transaction: Dependencies,
  user: CurrentUser,
  reportIds: string[],
): Promise<BatchResult> {
  const { database, clock } = transaction;
  const { schoolId } = user;
  await lockReportRows(database, schoolId, reportIds);
  const result = await processReportBatch(await getBabyReports(transaction, user, reportIds), (report) => {
    assertPermittedAction(transaction, user, babyReportDefinition, report, 'submit');
    assertHasEntries(report);
  });
  if (result.completedIds.length === 0) return result;

  await setReportsSubmitted(database, result.completedIds, user.id, clock.getTime());
  const params = { reportCount: result.completedIds.length, authorName: user.name };
  await notifyPrincipals(transaction, [
    { schoolId, notificationType: 'baby_report_batch_submitted', refId: schoolId, params, actorId: user.id },
  ]);
  return result;
}

/** Principals get one notification for several reports, and a single report's own notification for that one. */
export async function submitBabyReports(
  dependencies: Dependencies,
  user: CurrentUser,
  reportIds: string[],
): Promise<BatchResult> {
  if (reportIds.length > 1) {
    return runInTransaction(dependencies, (transaction) => submitSeveralReports(transaction, user, reportIds));
  }
  return processReportBatch(await getBabyReports(dependencies, user, reportIds), ({ id }) =>
    submitReport(dependencies, user, babyReportDefinition, id, {}),
  );
}

/** Each approval renders and stores its own PDFs, in a transaction of its own. */
export async function approveBabyReports(
  dependencies: Dependencies,
  user: CurrentUser,
  reportIds: string[],
): Promise<BatchResult> {
  return processReportBatch(await getBabyReports(dependencies, user, reportIds), ({ id }) =>
    approveReport(dependencies, user, babyReportDefinition, id),
  );
}
