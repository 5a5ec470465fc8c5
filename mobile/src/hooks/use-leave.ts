import { useMutation } from '@tanstack/react-query';

import {
  adjustLeaveBalances,
  approveLeave,
  cancelLeave,
  declineLeave,
  getLeave,
  type LeaveFilter,
  type LeavePeriod,
  listLeave,
  previewLeave,
  requestLeave,
} from '@/api/endpoints/leave';
import type { Leave, LeaveBalances, LeavePreview, LeaveSummary, NewLeave } from '@/api/types';
import { queryClient } from '@/lib/query-client';

import type { Mutation, PagedQuery, ScreenQuery } from './types';
import { usePagedQuery, useScreenQuery } from './use-screen-query';

export type { LeaveFilter, LeavePeriod };

function cacheLeave(leave: Leave): void {
  queryClient.setQueryData(['leave', leave.id], leave);
}

export function useLeaveList(filter: LeaveFilter): PagedQuery<LeaveSummary> {
  return usePagedQuery(['leave-list', filter], (cursor) => listLeave(filter, cursor));
}

export function useLeave(leaveId: string): ScreenQuery<Leave> {
  return useScreenQuery({ queryKey: ['leave', leaveId], queryFn: () => getLeave(leaveId) });
}

export function useLeavePreview(period: LeavePeriod): ScreenQuery<LeavePreview> {
  return useScreenQuery({
    queryKey: ['leave-preview', period],
    queryFn: () => previewLeave(period),
    gcTime: 0,
    meta: { isSensitive: true },
  });
}

export function useRequestLeave(): Mutation<NewLeave> {
  return useMutation({ mutationFn: requestLeave });
}

export function useApproveLeave(leaveId: string): Mutation<void, Leave> {
  return useMutation({ mutationFn: () => approveLeave(leaveId), onSuccess: cacheLeave });
}

export function useDeclineLeave(leaveId: string): Mutation<string, Leave> {
  return useMutation({ mutationFn: (reason) => declineLeave(leaveId, reason), onSuccess: cacheLeave });
}

export function useCancelLeave(leaveId: string): Mutation<void, Leave> {
  return useMutation({ mutationFn: () => cancelLeave(leaveId), onSuccess: cacheLeave });
}

export function useAdjustLeaveBalances(userId: string): Mutation<Partial<LeaveBalances>> {
  return useMutation({ mutationFn: (balances) => adjustLeaveBalances(userId, balances) });
}
