import type { DateRange } from '@/lib/dates';

import { downloadFile, sendRequest } from '../request';
import type { ClockEventChange, NewClockEvent, Payroll, Timesheet } from '../types';

export function getPayroll(query: DateRange): Promise<Payroll> {
  return sendRequest('get', '/payroll', { query });
}

export function downloadPayrollCsv(query: DateRange): Promise<ArrayBuffer> {
  return downloadFile('/payroll/csv', { query });
}

export function getTimesheet(userId: string, query: DateRange): Promise<Timesheet> {
  return sendRequest('get', '/staff/{userId}/timesheet', { path: { userId }, query });
}

export async function addClockEvent(userId: string, body: NewClockEvent): Promise<void> {
  await sendRequest('post', '/staff/{userId}/clock-events', { path: { userId }, body });
}

export function correctClockEvent(clockEventId: string, body: ClockEventChange): Promise<void> {
  return sendRequest('patch', '/clock-events/{clockEventId}', { path: { clockEventId }, body });
}

export function removeClockEvent(clockEventId: string, reason: string): Promise<void> {
  return sendRequest('post', '/clock-events/{clockEventId}/remove', { path: { clockEventId }, body: { reason } });
}
