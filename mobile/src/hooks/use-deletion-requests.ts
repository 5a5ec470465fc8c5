import { useMutation } from '@tanstack/react-query';

import {
  completeDeletionRequest,
  type DeletionRequestStatus,
  getDeletionRequest,
  getDeletionStatus,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletionRequest,
} from '@/api/endpoints/deletion-requests';
import type { DeletionRequest, DeletionRequestSummary, DeletionStatus } from '@/api/types';
import { queryClient } from '@/lib/query-client';

import type { Mutation, PagedQuery, ScreenQuery } from './types';
import { usePagedQuery, useScreenQuery } from './use-screen-query';

export type { DeletionRequestStatus };

const STATUS_QUERY_KEY = ['deletion-status'];

function cacheOwnRequest(request: DeletionStatus['request']): void {
  queryClient.setQueryData<DeletionStatus>(STATUS_QUERY_KEY, (status) => status && { ...status, request });
}

export function useDeletionStatus(): ScreenQuery<DeletionStatus> {
  return useScreenQuery({ queryKey: STATUS_QUERY_KEY, queryFn: getDeletionStatus });
}

export function useRequestDeletion(): Mutation {
  return useMutation({ mutationFn: () => requestDeletion().then(cacheOwnRequest) });
}

export function useWithdrawDeletionRequest(): Mutation {
  return useMutation({ mutationFn: withdrawDeletionRequest, onSuccess: () => cacheOwnRequest(null) });
}

export function useDeletionRequestList(status: DeletionRequestStatus): PagedQuery<DeletionRequestSummary> {
  return usePagedQuery(['deletion-requests', status], (cursor) => listDeletionRequests(status, cursor));
}

export function useDeletionRequest(requestId: string): ScreenQuery<DeletionRequest> {
  return useScreenQuery({ queryKey: ['deletion-request', requestId], queryFn: () => getDeletionRequest(requestId) });
}

/** Stays pending until the completed request is loaded, so the button cannot be pressed twice. */
export function useCompleteDeletionRequest(requestId: string): Mutation<string[]> {
  return useMutation({
    mutationFn: (childIds) => completeDeletionRequest(requestId, childIds),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['deletion-request', requestId] }),
  });
}
