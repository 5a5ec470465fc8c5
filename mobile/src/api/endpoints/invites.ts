import { sendRequest } from '../request';
import type { Invite, NewInvite, UnsentInvite } from '../types';

export function createInvite(body: NewInvite): Promise<Invite> {
  return sendRequest('post', '/invites', { body });
}

export function resendInvite(userId: string): Promise<Invite> {
  return sendRequest('post', '/invites/{userId}/resend', { path: { userId } });
}

export async function listUnsentInvites(): Promise<UnsentInvite[]> {
  return (await sendRequest('get', '/unsent-invites', {})).items;
}

export async function sendUnsentInvites(userIds: string[]): Promise<number> {
  return (await sendRequest('post', '/unsent-invites/send', { body: { userIds } })).sentCount;
}

export function revokeInvite(userId: string): Promise<void> {
  return sendRequest('delete', '/invites/{userId}', { path: { userId } });
}
