import { hash, verify } from '@node-rs/argon2';

import type { UserRow } from '../../db/tables/users.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { issueAccessToken } from '../../http/access-token.ts';
import { ApiError } from '../../http/errors.ts';
import { assertSchoolAccess } from '../schools/access.ts';
import { createSchool } from '../schools/service.ts';
import { insertUser, lockEmailAddress, selectActiveAccounts } from './queries.ts';
import { consumeAttempt, consumePasswordAttempt, refundPasswordAttempt } from './rate-limits.ts';
import type { Credentials, Registration } from './schemas.ts';

export async function isCorrectPassword(user: UserRow, password: string): Promise<boolean> {
  return user.passwordHash !== null && (await verify(user.passwordHash, password));
}

export async function registerSchool(
  dependencies: Dependencies,
  { schoolName, password, ...profile }: Registration,
  ipAddress: string,
): Promise<{ token: string }> {
  await consumeAttempt(dependencies, 'address', ipAddress);
  const passwordHash = await hash(password);
  const principal = await runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await lockEmailAddress(database, profile.email);
    const accounts = await selectActiveAccounts(database, profile.email);
    if (accounts.some((account) => account.role === 'principal')) {
      throw new ApiError('EMAIL_IN_USE', 'email belongs to an active principal');
    }
    const { id: schoolId, createdAt } = await createSchool(transaction, schoolName);
    return insertUser(database, { ...profile, schoolId, role: 'principal', status: 'active', passwordHash, createdAt });
  });
  return issueAccessToken(dependencies, principal);
}

export async function signIn(
  dependencies: Dependencies,
  { email, password, schoolId }: Credentials,
  ipAddress: string,
): Promise<{ token: string }> {
  await consumePasswordAttempt(dependencies, email, ipAddress);
  const accounts = await selectActiveAccounts(dependencies.database, email);
  const candidates = accounts.filter((account) => !schoolId || account.schoolId === schoolId);
  // Hashing for an unknown address keeps the response time from revealing which addresses have an account.
  if (candidates.length === 0) await hash(password);
  const results = await Promise.all(candidates.map((account) => isCorrectPassword(account, password)));
  const matches = candidates.filter((_account, index) => results[index]);

  const [user] = matches;
  if (!user) throw new ApiError('INVALID_CREDENTIALS', 'email and password match no active account');
  await refundPasswordAttempt(dependencies, email, ipAddress);
  if (matches.length > 1) {
    const schools = matches.map((account) => ({ id: account.schoolId, name: account.school.name }));
    throw new ApiError('SCHOOL_CHOICE_REQUIRED', `schoolId is required with matchCount=${matches.length}`, { schools });
  }
  assertSchoolAccess(user.school, user.role);
  return issueAccessToken(dependencies, user);
}
