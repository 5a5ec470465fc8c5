import { useMutation } from '@tanstack/react-query';

import {
  approveReport,
  discardReport,
  downloadReportPdf,
  getApprovalQueue,
  getReportDocument,
  type ReportReference,
  returnReport,
  reviseReport,
  submitReport,
} from '@/api/endpoints/reports';
import type { ApprovalQueue, Language, ReportDocument, Submission, TransitionResult } from '@/api/types';
import { discardRecordWrites, flushRecordWrites } from '@/outbox/outbox';

import type { Mutation, ScreenQuery } from './types';
import { type ExportDestination, useExportFile } from './use-export-file';
import { useUnsentEntries } from './use-outbox';
import { useScreenQuery } from './use-screen-query';

export type { ReportReference };

export function useApprovalQueue(): ScreenQuery<ApprovalQueue> {
  return useScreenQuery({ queryKey: ['approval-queue'], queryFn: getApprovalQueue });
}

/** Without `language`, the server chooses it by the school's policy or the parent's setting. */
export function useReportDocument(report: ReportReference, language?: Language): ScreenQuery<ReportDocument> {
  return useScreenQuery({
    queryKey: ['report-document', report.reportId, language],
    queryFn: () => getReportDocument(report, language),
    staleTime: 0,
  });
}

export function useSubmitReport(report: ReportReference): Mutation<Submission> {
  return useMutation({
    mutationFn: async (submission) => {
      await flushRecordWrites(report.reportId);
      await submitReport(report, submission);
    },
  });
}

export function useApproveReport(report: ReportReference): Mutation {
  return useMutation({ mutationFn: () => approveReport(report) });
}

export function useReturnReport(report: ReportReference): Mutation<string> {
  return useMutation({ mutationFn: (reason) => returnReport(report, reason) });
}

export function useReviseReport(report: ReportReference): Mutation<void, TransitionResult> {
  return useMutation({ mutationFn: () => reviseReport(report) });
}

/** A draft whose creation is still in the outbox is discarded without a request. */
export function useDiscardReport(report: ReportReference): Mutation {
  const isUnsent = useUnsentEntries().some(({ clientId }) => clientId === report.reportId);
  return useMutation({
    mutationFn: async () => {
      if (!isUnsent) await discardReport(report);
    },
    onSuccess: () => discardRecordWrites(report.reportId),
  });
}

export function useExportReportPdf(report: ReportReference, destination: ExportDestination): Mutation<ReportDocument> {
  return useExportFile(destination, async ({ language, fileName }) => ({
    content: await downloadReportPdf(report, language),
    fileName,
    mimeType: 'application/pdf',
  }));
}
