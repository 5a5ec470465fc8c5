import type { ReportRow } from '../../db/tables/reports.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { findUser } from '../accounts/queries.ts';
import { notifyStaff } from '../notifications/delivery.ts';
import { freezePdfs, runInPdfTransaction } from '../reports/documents.ts';
import { type Report, updateReportRow } from '../reports/queries.ts';
import { lockReportWithGuard } from '../reports/service.ts';
import { selectIncidentRow } from './queries.ts';
import { incidentReportDefinition } from './report-definition.ts';
import { saveIncidentContent } from './service.ts';

/** The PDFs that were frozen at approval stay as they are. */
async function freezeSignedPdfs(transaction: Dependencies, guardian: CurrentUser, report: Report): Promise<void> {
  const { id, schoolId, approverId, approvedAt } = report;
  const approver = approverId && (await findUser(transaction.database, schoolId, approverId));
  if (!approver || !approvedAt) throw new Error(`reportId=${id} is approved but has no approverId or approvedAt`);
  const approval = { approverName: approver.name, approvedAt, minorVersion: 1 };
  await freezePdfs(transaction, guardian, incidentReportDefinition, report, approval);
}

/** Records a guardian's signature, which means "I was told". One guardian's signature is enough. */
export function acknowledgeIncident(
  dependencies: Dependencies,
  guardian: CurrentUser,
  reportId: string,
  mediaId: string,
): Promise<ReportRow> {
  return runInPdfTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    const report = await lockReportWithGuard(transaction, guardian, incidentReportDefinition, reportId, 'acknowledge');
    const { signatures } = await selectIncidentRow(database, reportId);
    const signedAt = clock.getTime().toISOString();
    await saveIncidentContent(transaction, guardian, report, {
      signatures: [...signatures, { signer: 'parent', name: guardian.name, mediaId, signedAt }],
    });
    await freezeSignedPdfs(transaction, guardian, report);
    await notifyStaff(transaction, [
      {
        schoolId: report.schoolId,
        userId: report.authorId,
        notificationType: 'incident_acknowledged',
        refId: reportId,
        childId: report.childId,
        params: { guardianName: guardian.name },
        actorId: guardian.id,
      },
    ]);
    return updateReportRow(database, reportId, { status: 'acknowledged' });
  });
}
