import { type Page, sendRequest } from '../request';
import type { NewRedFlag, RedFlag, RedFlagChanges, RedFlagStatus } from '../types';

export interface RedFlagFilter {
  childId?: string;
  status?: RedFlagStatus | 'unresolved';
}

export function listRedFlags(filter: RedFlagFilter, cursor?: string): Promise<Page<RedFlag>> {
  return sendRequest('get', '/red-flags', { query: { ...filter, cursor } });
}

export function getRedFlag(redFlagId: string): Promise<RedFlag> {
  return sendRequest('get', '/red-flags/{redFlagId}', { path: { redFlagId } });
}

export function createRedFlag(body: NewRedFlag): Promise<RedFlag> {
  return sendRequest('post', '/red-flags', { body });
}

export function updateRedFlag(redFlagId: string, body: RedFlagChanges): Promise<RedFlag> {
  return sendRequest('patch', '/red-flags/{redFlagId}', { path: { redFlagId }, body });
}

export function deleteRedFlag(redFlagId: string): Promise<void> {
  return sendRequest('delete', '/red-flags/{redFlagId}', { path: { redFlagId } });
}
