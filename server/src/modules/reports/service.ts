import { claimClientId } from '../../db/idempotence.ts';
import type { ReportRow } from '../../db/tables/reports.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ReportType } from '../../lib/enums.ts';
import { findReport, insertReport, lockReportRow, type Report } from './queries.ts';
import { assertValidTransition, type ReportAction } from './state-machine.ts';

export async function getReport(
  { database }: Dependencies,
  user: CurrentUser,
  reportType: ReportType,
  reportId: string,
): Promise<Report> {
  const report = await findReport(database, user, reportType, reportId);
  if (!report) throw new NotFoundError('reportId', reportId);
  return report;
}

/** Locks the report until the transaction ends, and throws a 409 error unless its status allows `action`. */
export async function lockReportFor(
  transaction: Dependencies,
  user: CurrentUser,
  reportType: ReportType,
  reportId: string,
  action: ReportAction,
): Promise<Report> {
  await lockReportRow(transaction.database, user.schoolId, reportId);
  const report = await getReport(transaction, user, reportType, reportId);
  assertValidTransition(report, action);
  return report;
}

export function createDraftReport(
  { database, clock }: Dependencies,
  user: CurrentUser,
  values: Pick<ReportRow, 'reportType' | 'childId'> & Partial<Pick<ReportRow, 'id' | 'seriesId' | 'version'>>,
): Promise<ReportRow> {
  return insertReport(database, { ...values, schoolId: user.schoolId, authorId: user.id, createdAt: clock.getTime() });
}

/** Applies an outbox write to a draft. A replayed `clientId` succeeds without effect, also after submission. */
export function editDraftOnce(
  dependencies: Dependencies,
  user: CurrentUser,
  { reportType, reportId, clientId }: { reportType: ReportType; reportId: string; clientId?: string },
  applyEdit: (transaction: Dependencies) => Promise<void>,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    if (clientId && !(await claimClientId(transaction.database, user.schoolId, clientId))) return;
    await lockReportFor(transaction, user, reportType, reportId, 'edit');
    await applyEdit(transaction);
  });
}
