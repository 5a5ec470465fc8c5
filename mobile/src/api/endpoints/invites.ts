import { sendRequest } from '../request';
import type { Invite, NewInvite } from '../types';

export function createInvite(body: NewInvite): Promise<Invite> {
  return sendRequest('post', '/invites', { body });
}

export function resendInvite(userId: string): Promise<Invite> {
  return sendRequest('post', '/invites/{userId}/resend', { path: { userId } });
}

export function revokeInvite(userId: string): Promise<void> {
  return sendRequest('delete', '/invites/{userId}', { path: { userId } });
}
