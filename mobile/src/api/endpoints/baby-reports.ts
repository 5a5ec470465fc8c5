import { type Page, sendRequest } from '../request';
import type { BabyEntry, BabyEntryResult, BabyReport, BabyReportSummary, BatchResult, operations } from '../types';

type WriteTarget = operations['deleteBabyEntry']['parameters']['query'];

/** The server renders two PDFs per report, so a larger batch could exceed the request timeout. */
const APPROVAL_BATCH_SIZE = 20;

export function listPublishedBabyReports(childId: string, cursor?: string): Promise<Page<BabyReportSummary>> {
  return sendRequest('get', '/baby-reports', { query: { childId, cursor, version: 'published' } });
}

export async function listBabyReportsOfDay(date: string): Promise<BabyReport[]> {
  return (await sendRequest('get', '/baby-days/{date}', { path: { date } })).items;
}

export function getBabyReport(reportId: string): Promise<BabyReport> {
  return sendRequest('get', '/baby-reports/{reportId}', { path: { reportId } });
}

export function addBabyEntry(target: WriteTarget, { type, time, value }: BabyEntry): Promise<BabyEntryResult> {
  return sendRequest('post', '/baby-reports/entries', { body: { ...target, type, time, value } });
}

export function replaceBabyEntry(target: WriteTarget, { id, time, value }: BabyEntry): Promise<BabyEntryResult> {
  return sendRequest('put', '/baby-reports/entries/{entryId}', {
    path: { entryId: id },
    body: { ...target, time, value },
  });
}

export function deleteBabyEntry(target: WriteTarget, { id }: BabyEntry): Promise<BabyEntryResult> {
  return sendRequest('delete', '/baby-reports/entries/{entryId}', { path: { entryId: id }, query: target });
}

export function submitBabyReports(reportIds: string[]): Promise<BatchResult> {
  return sendRequest('post', '/baby-reports/submit', { body: { reportIds } });
}

export async function approveBabyReports(reportIds: string[]): Promise<BatchResult> {
  const result: BatchResult = { completedIds: [], skippedIds: [] };
  for (let index = 0; index < reportIds.length; index += APPROVAL_BATCH_SIZE) {
    const body = { reportIds: reportIds.slice(index, index + APPROVAL_BATCH_SIZE) };
    const { completedIds, skippedIds } = await sendRequest('post', '/baby-reports/approve', { body });
    result.completedIds.push(...completedIds);
    result.skippedIds.push(...skippedIds);
  }
  return result;
}
