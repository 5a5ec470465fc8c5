import { downloadFile, sendRequest } from '../request';
import type { ApprovalQueue, Language, ReportDocument, Submission, TransitionResult } from '../types';

export type ReportType = 'assessments' | 'baby-reports' | 'incidents';

export interface ReportReference {
  reportType: ReportType;
  reportId: string;
}

export function getApprovalQueue(): Promise<ApprovalQueue> {
  return sendRequest('get', '/approval-queue', {});
}

export function getReportDocument(
  { reportType, reportId }: ReportReference,
  language?: Language,
): Promise<ReportDocument> {
  return sendRequest('get', `/${reportType}/{reportId}/document`, { path: { reportId }, query: { language } });
}

export function downloadReportPdf({ reportType, reportId }: ReportReference, language: Language): Promise<ArrayBuffer> {
  return downloadFile(`/${reportType}/{reportId}/pdf`, { path: { reportId }, query: { language } });
}

export function submitReport({ reportType, reportId }: ReportReference, body: Submission): Promise<TransitionResult> {
  return sendRequest('post', `/${reportType}/{reportId}/submit`, { path: { reportId }, body });
}

export function approveReport({ reportType, reportId }: ReportReference): Promise<TransitionResult> {
  return sendRequest('post', `/${reportType}/{reportId}/approve`, { path: { reportId } });
}

export function returnReport({ reportType, reportId }: ReportReference, reason: string): Promise<TransitionResult> {
  return sendRequest('post', `/${reportType}/{reportId}/return`, { path: { reportId }, body: { reason } });
}

export function reviseReport({ reportType, reportId }: ReportReference): Promise<TransitionResult> {
  return sendRequest('post', `/${reportType}/{reportId}/revise`, { path: { reportId } });
}

export function discardReport({ reportType, reportId }: ReportReference): Promise<void> {
  return sendRequest('delete', `/${reportType}/{reportId}`, { path: { reportId } });
}
