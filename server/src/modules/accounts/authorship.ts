import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError } from '../../http/errors.ts';

export function isAuthorOrPrincipal(user: CurrentUser, record: { authorId: string }): boolean {
  return user.role === 'principal' || user.id === record.authorId;
}

export function assertAuthorOrPrincipal(user: CurrentUser, record: { authorId: string }): void {
  if (!isAuthorOrPrincipal(user, record)) {
    throw new ApiError('FORBIDDEN', `userId=${user.id} is neither a principal nor authorId=${record.authorId}`);
  }
}
