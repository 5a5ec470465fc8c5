import { runInTransaction } from '../../dependencies.ts';
import { enqueueJobs, type QueuedJob } from '../../jobs/queue.ts';
import { findUser } from '../accounts/queries.ts';
import { assessmentReportDefinition } from '../assessments/report-definition.ts';
import { babyReportDefinition } from '../baby-reports/report-definition.ts';
import { fileDeletionJob } from '../media/storage.ts';
import { freezePdfs } from '../reports/documents.ts';
import { findReport, lockReportRows } from '../reports/queries.ts';
import { deleteReportPdfs, findActivePrincipal, type ReportReference } from './redaction-queries.ts';

/** Replaces the frozen PDFs of an assessment or a baby report that print an erased person's name. */
export const pdfRedactionJob: QueuedJob<ReportReference> = {
  name: 'redact_report_pdfs',
  run: (dependencies, { schoolId, reportId, reportType }) =>
    runInTransaction(dependencies, async (transaction) => {
      const { database } = transaction;
      await lockReportRows(database, schoolId, [reportId]);
      const reader = await findActivePrincipal(database, schoolId);
      const report = reader && (await findReport(database, reader, reportType, reportId));
      // The child or the school has been erased since.
      if (!report) return;

      const { approverId, approvedAt } = report;
      const approver = approverId && (await findUser(database, schoolId, approverId));
      if (!approver || !approvedAt) throw new Error(`reportId=${reportId} has no approverId or approvedAt`);
      const definition = reportType === 'assessment' ? assessmentReportDefinition : babyReportDefinition;
      await enqueueJobs(database, fileDeletionJob, await deleteReportPdfs(database, reportId));
      await freezePdfs(transaction, reader, definition, report, {
        approverName: approver.name,
        approvedAt,
        minorVersion: 0,
      });
    }),
};
