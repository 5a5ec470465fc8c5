import { sendRequest } from '../request';
import type { AccessToken, Account, AccountChanges, PasswordChange } from '../types';

/** `token` defaults to that of the current session. */
export function getAccount(token?: string): Promise<Account> {
  return sendRequest('get', '/me', { config: token ? { headers: { Authorization: `Bearer ${token}` } } : undefined });
}

export function updateAccount(body: AccountChanges): Promise<Account> {
  return sendRequest('patch', '/me', { body });
}

export function changePassword(body: PasswordChange): Promise<AccessToken> {
  return sendRequest('put', '/me/password', { body });
}
