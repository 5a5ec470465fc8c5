import { claimClientId } from '../../db/idempotence.ts';
import { getSingleRow } from '../../db/rows.ts';
import type { ReportRow } from '../../db/tables/reports.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { ReportType } from '../../lib/enums.ts';
import { findReport, insertReports, lockReportRows, type Report } from './queries.ts';
import type { ActionGuard } from './report-definition.ts';
import { assertValidTransition, getAllowedActions, type ReportAction } from './state-machine.ts';

/** The part of a `ReportDefinition` that decides who may do what. */
interface ReportAccess {
  reportType: ReportType;
  findActionError?: ActionGuard;
}

type NewDraft = Pick<ReportRow, 'reportType' | 'childId'> &
  Partial<Pick<ReportRow, 'id' | 'seriesId' | 'version' | 'authorId' | 'isRestricted' | 'mediaIds'>>;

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

/** Throws a 409 error unless the report's status allows `action`, and otherwise any error of its type's guard. */
export function assertPermittedAction(
  { clock }: Dependencies,
  user: CurrentUser,
  { findActionError }: ReportAccess,
  report: Report,
  action: ReportAction,
): void {
  assertValidTransition(report, action);
  const error = findActionError?.(user, report, action, clock.getTime());
  if (error) throw error;
}

/** Locks the report until the transaction ends, and throws unless its status and its type's guard allow `action`. */
export async function lockReportWithGuard(
  transaction: Dependencies,
  user: CurrentUser,
  access: ReportAccess,
  reportId: string,
  action: ReportAction,
): Promise<Report> {
  await lockReportRows(transaction.database, user.schoolId, [reportId]);
  const report = await getReport(transaction, user, access.reportType, reportId);
  assertPermittedAction(transaction, user, access, report, action);
  return report;
}

export function createDraftReports(
  { database, clock }: Dependencies,
  user: CurrentUser,
  drafts: NewDraft[],
): Promise<ReportRow[]> {
  const createdAt = clock.getTime();
  const rows = drafts.map((draft) => ({ authorId: user.id, ...draft, schoolId: user.schoolId, createdAt }));
  return insertReports(database, rows);
}

export async function createDraftReport(
  dependencies: Dependencies,
  user: CurrentUser,
  draft: NewDraft,
): Promise<ReportRow> {
  return getSingleRow(await createDraftReports(dependencies, user, [draft]));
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
