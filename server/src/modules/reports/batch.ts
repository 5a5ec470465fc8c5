import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, ERROR_STATUSES } from '../../http/errors.ts';
import type { ReportType } from '../../lib/enums.ts';
import type { BatchResult } from './schemas.ts';
import { getReport } from './service.ts';

/**
 * Calls `applyTransition` for each report. An id that `user` may not see fails the batch before anything changes.
 * A report for which the transition is a conflict, for example because someone else made it first, is skipped.
 */
export async function transitionReports(
  dependencies: Dependencies,
  user: CurrentUser,
  reportType: ReportType,
  reportIds: string[],
  applyTransition: (reportId: string) => Promise<unknown>,
): Promise<BatchResult> {
  // A fixed lock order keeps concurrent batches from deadlocking.
  const sortedIds = [...new Set(reportIds)].sort();
  for (const reportId of sortedIds) await getReport(dependencies, user, reportType, reportId);

  const result: BatchResult = { completedIds: [], skippedIds: [] };
  for (const reportId of sortedIds) {
    try {
      await applyTransition(reportId);
      result.completedIds.push(reportId);
    } catch (error) {
      if (!(error instanceof ApiError) || ERROR_STATUSES[error.code] !== 409) throw error;
      result.skippedIds.push(reportId);
    }
  }
  return result;
}
