import { type Page, sendRequest } from '../request';
import type { Leave, LeaveBalances, LeavePreview, LeaveStatus, LeaveSummary, NewLeave } from '../types';

export interface LeaveFilter {
  userId?: string;
  status?: LeaveStatus;
}

export type LeavePeriod = Omit<NewLeave, 'note'>;

export function listLeave(filter: LeaveFilter, cursor?: string): Promise<Page<LeaveSummary>> {
  return sendRequest('get', '/leave', { query: { ...filter, cursor } });
}

export function getLeave(leaveId: string): Promise<Leave> {
  return sendRequest('get', '/leave/{leaveId}', { path: { leaveId } });
}

export function previewLeave(query: LeavePeriod): Promise<LeavePreview> {
  return sendRequest('get', '/leave/preview', { query });
}

export function requestLeave(body: NewLeave): Promise<Leave> {
  return sendRequest('post', '/leave', { body });
}

export function approveLeave(leaveId: string): Promise<Leave> {
  return sendRequest('post', '/leave/{leaveId}/approve', { path: { leaveId } });
}

export function declineLeave(leaveId: string, reason: string): Promise<Leave> {
  return sendRequest('post', '/leave/{leaveId}/decline', { path: { leaveId }, body: { reason } });
}

export function cancelLeave(leaveId: string): Promise<Leave> {
  return sendRequest('post', '/leave/{leaveId}/cancel', { path: { leaveId } });
}

export function adjustLeaveBalances(userId: string, body: Partial<LeaveBalances>): Promise<void> {
  return sendRequest('patch', '/staff/{userId}/leave-balances', { path: { userId }, body });
}
