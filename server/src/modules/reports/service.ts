import { claimClientId } from '../../db/idempotence.ts';
import type { ReportRow } from '../../db/tables/reports.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ReportType } from '../../lib/enums.ts';
import { findReport, insertReport, lockReportRow, type Report } from './queries.ts';
import type { ActionGuard } from './report-definition.ts';
import { assertValidTransition, getAllowedActions, type ReportAction } from './state-machine.ts';

/** The part of a `ReportDefinition` that decides who may do what. */
interface ReportAccess {
  reportType: ReportType;
  findActionError?: ActionGuard;
}

/** Returns the actions that both the state machine and the report type's guard allow. */
export function getPermittedActions(
  { clock }: Dependencies,
  user: CurrentUser,
  report: Report,
  findActionError: ActionGuard | undefined,
): ReportAction[] {
  const now = clock.getTime();
  return getAllowedActions(report, user.role).filter((action) => !findActionError?.(user, report, action, now));
}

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

/** Locks the report until the transaction ends, and throws unless its status and its type's guard allow `action`. */
export async function lockReportWithGuard(
  transaction: Dependencies,
  user: CurrentUser,
  { reportType, findActionError }: ReportAccess,
  reportId: string,
  action: ReportAction,
): Promise<Report> {
  const report = await lockReportFor(transaction, user, reportType, reportId, action);
  const error = findActionError?.(user, report, action, transaction.clock.getTime());
  if (error) throw error;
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
  values: Pick<ReportRow, 'reportType' | 'childId'> &
    Partial<Pick<ReportRow, 'id' | 'seriesId' | 'version' | 'authorId' | 'isRestricted' | 'mediaIds'>>,
): Promise<ReportRow> {
  return insertReport(database, { authorId: user.id, ...values, schoolId: user.schoolId, createdAt: clock.getTime() });
}

/** Applies an outbox write to a draft. A replayed `clientId` succeeds without effect, also after submission. */
export function editDraftOnce(
  dependencies: Dependencies,
  user: CurrentUser,
  { reportId, clientId, ...access }: ReportAccess & { reportId: string; clientId?: string },
  applyEdit: (transaction: Dependencies, report: Report) => Promise<void>,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    if (clientId && !(await claimClientId(transaction.database, user.schoolId, clientId))) return;
    await applyEdit(transaction, await lockReportWithGuard(transaction, user, access, reportId, 'edit'));
  });
}
