import { type Page, sendRequest } from '../request';
import type { DeletionRequest, DeletionRequestSummary, DeletionStatus, OwnDeletionRequest } from '../types';

export type DeletionRequestStatus = 'open' | 'completed';

export function getDeletionStatus(): Promise<DeletionStatus> {
  return sendRequest('get', '/me/deletion-request', {});
}

export function requestDeletion(): Promise<OwnDeletionRequest> {
  return sendRequest('post', '/deletion-requests', {});
}

export function withdrawDeletionRequest(): Promise<void> {
  return sendRequest('delete', '/me/deletion-request', {});
}

export function listDeletionRequests(
  status: DeletionRequestStatus,
  cursor?: string,
): Promise<Page<DeletionRequestSummary>> {
  return sendRequest('get', '/deletion-requests', { query: { status, cursor } });
}

export function getDeletionRequest(requestId: string): Promise<DeletionRequest> {
  return sendRequest('get', '/deletion-requests/{requestId}', { path: { requestId } });
}

export function completeDeletionRequest(requestId: string, childIds: string[]): Promise<void> {
  return sendRequest('post', '/deletion-requests/{requestId}/complete', { path: { requestId }, body: { childIds } });
}
