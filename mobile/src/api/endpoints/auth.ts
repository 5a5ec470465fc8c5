import { sendRequest } from '../request';
import type { AccessToken, Credentials, InviteAcceptance, InvitePreview, PasswordReset, Registration } from '../types';

export function signIn(body: Credentials): Promise<AccessToken> {
  return sendRequest('post', '/auth/login', { body });
}

export function registerSchool(body: Registration): Promise<AccessToken> {
  return sendRequest('post', '/auth/register', { body });
}

export function previewInvite(inviteToken: string): Promise<InvitePreview> {
  return sendRequest('post', '/auth/preview-invite', { body: { inviteToken } });
}

export function acceptInvite(body: InviteAcceptance): Promise<AccessToken> {
  return sendRequest('post', '/auth/accept-invite', { body });
}

export function requestPasswordReset(email: string): Promise<void> {
  return sendRequest('post', '/auth/forgot-password', { body: { email } });
}

export function resetPassword(body: PasswordReset): Promise<AccessToken> {
  return sendRequest('post', '/auth/reset-password', { body });
}

export function renewAccessToken(): Promise<AccessToken> {
  return sendRequest('post', '/auth/renew', {});
}
