import { revalidateResource, sendRequest } from '../request';
import type { ChildChanges, ChildRecord, ChildStatus, ChildSummary, Guardian, NewChild } from '../types';

export async function listChildren(status: ChildStatus): Promise<ChildSummary[]> {
  return (await revalidateResource('/children', { query: { status } })).items;
}

export function getChildSummary(childId: string): Promise<ChildSummary> {
  return sendRequest('get', '/children/{childId}/summary', { path: { childId } });
}

export function getChildRecord(childId: string): Promise<ChildRecord> {
  return sendRequest('get', '/children/{childId}', { path: { childId } });
}

export function createChild(body: NewChild): Promise<ChildSummary> {
  return sendRequest('post', '/children', { body });
}

export function updateChild(childId: string, body: ChildChanges): Promise<ChildSummary> {
  return sendRequest('patch', '/children/{childId}', { path: { childId }, body });
}

export async function listGuardians(childId: string): Promise<Guardian[]> {
  return (await sendRequest('get', '/children/{childId}/guardians', { path: { childId } })).items;
}

export function unlinkGuardian(childId: string, userId: string): Promise<void> {
  return sendRequest('delete', '/children/{childId}/guardians/{userId}', { path: { childId, userId } });
}
