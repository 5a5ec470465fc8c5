import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { notifyPrincipals } from '../notifications/delivery.ts';
import { transitionReports } from '../reports/batch.ts';
import type { BatchResult } from '../reports/schemas.ts';
import { approveReport, submitReport } from '../reports/workflow.ts';
import { babyReportDefinition } from './report-definition.ts';

/** Principals get one notification for several reports. */
export function submitBabyReports(
  dependencies: Dependencies,
  user: CurrentUser,
  reportIds: string[],
): Promise<BatchResult> {
  const { schoolId } = user;
  const hasSeveral = reportIds.length > 1;
  return runInTransaction(dependencies, async (transaction) => {
    const result = await transitionReports(transaction, user, 'baby_report', reportIds, (reportId) =>
      submitReport(transaction, user, babyReportDefinition, reportId, {}, { isSilent: hasSeveral }),
    );
    if (hasSeveral && result.completedIds.length > 0) {
      const params = { reportCount: result.completedIds.length, authorName: user.name };
      await notifyPrincipals(transaction, [
        { schoolId, notificationType: 'baby_report_batch_submitted', refId: schoolId, params, actorId: user.id },
      ]);
    }
    return result;
  });
}

export function approveBabyReports(
  dependencies: Dependencies,
  user: CurrentUser,
  reportIds: string[],
): Promise<BatchResult> {
  return transitionReports(dependencies, user, 'baby_report', reportIds, (reportId) =>
    approveReport(dependencies, user, babyReportDefinition, reportId),
  );
}
