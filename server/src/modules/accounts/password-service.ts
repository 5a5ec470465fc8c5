import { hash } from '@node-rs/argon2';

import type { LinkPurpose } from '../../db/tables/users.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { issueAccessToken } from '../../http/access-token.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { FieldError } from '../../http/errors.ts';
import { deleteLinkTokens } from '../links/queries.ts';
import { getLinkRecipient, sendLinks } from '../links/service.ts';
import { assertSchoolAccess } from '../schools/access.ts';
import { NEXT_TOKEN_VERSION, selectActiveAccounts, updateUserRow } from './queries.ts';
import { consumeAttempt, consumePasswordAttempt, refundPasswordAttempt } from './rate-limits.ts';
import type { PasswordChange } from './schemas.ts';
import { isCorrectPassword } from './sign-in-service.ts';

/** Revokes the user's open links and access tokens, and returns a new access token for this device. */
async function setPassword(transaction: Dependencies, userId: string, password: string): Promise<{ token: string }> {
  const changes = { passwordHash: await hash(password), tokenVersion: NEXT_TOKEN_VERSION };
  await deleteLinkTokens(transaction.database, userId);
  return issueAccessToken(transaction, await updateUserRow(transaction.database, userId, changes));
}

/** Accepts an invite or completes a password reset. */
export function setPasswordFromLink(
  dependencies: Dependencies,
  purpose: LinkPurpose,
  linkToken: string,
  password: string,
): Promise<{ token: string }> {
  return runInTransaction(dependencies, async (transaction) => {
    const { user, school } = await getLinkRecipient(transaction, purpose, linkToken);
    assertSchoolAccess(school, user.role);
    if (purpose === 'invite') await updateUserRow(transaction.database, user.id, { status: 'active' });
    return setPassword(transaction, user.id, password);
  });
}

/** Answers the same whether or not `email` has an account. */
export async function requestPasswordReset(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await consumeAttempt(dependencies, 'address', ipAddress);
  await consumeAttempt(dependencies, 'reset', email);
  await runInTransaction(dependencies, async (transaction) => {
    await sendLinks(transaction, await selectActiveAccounts(transaction.database, email), 'reset-password');
  });
}

export async function changePassword(
  dependencies: Dependencies,
  user: CurrentUser,
  { currentPassword, password }: PasswordChange,
  ipAddress: string,
): Promise<{ token: string }> {
  await consumePasswordAttempt(dependencies, user.email, ipAddress);
  if (!(await isCorrectPassword(user, currentPassword))) {
    throw new FieldError('currentPassword', 'wrong_password', 'currentPassword does not match the stored hash');
  }
  await refundPasswordAttempt(dependencies, user.email, ipAddress);
  return runInTransaction(dependencies, (transaction) => setPassword(transaction, user.id, password));
}
