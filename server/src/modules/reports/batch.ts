import { ApiError, ERROR_STATUSES } from '../../http/errors.ts';
import type { BatchResult } from './schemas.ts';

/**
 * Calls `processReport` for each report in turn. A report for which it throws a 409 error, for example because
 * someone else made the transition first, is skipped.
 */
export async function processReportBatch<Report extends { id: string }>(
  reports: Report[],
  processReport: (report: Report) => unknown,
): Promise<BatchResult> {
  const result: BatchResult = { completedIds: [], skippedIds: [] };
  for (const report of reports) {
    try {
      await processReport(report);
      result.completedIds.push(report.id);
    } catch (error) {
      if (!(error instanceof ApiError) || ERROR_STATUSES[error.code] !== 409) throw error;
      result.skippedIds.push(report.id);
    }
  }
  return result;
}
