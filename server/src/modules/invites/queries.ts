import { and, eq, gt, type SQL } from 'drizzle-orm';

import { hasRow } from '../../db/expressions.ts';
import { linkTokens, users } from '../../db/tables/users.ts';

/** A condition on `users`: the user has an invite link that is neither used nor expired. */
export function hasOpenInvite(now: Date): SQL<boolean> {
  return hasRow(
    linkTokens,
    and(eq(linkTokens.userId, users.id), eq(linkTokens.purpose, 'invite'), gt(linkTokens.expiresAt, now)),
  );
}
