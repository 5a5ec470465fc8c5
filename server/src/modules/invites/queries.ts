import { and, eq, gt, not, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { hasRow } from '../../db/expressions.ts';
import { linkTokens, users } from '../../db/tables/users.ts';

/** A condition on `users`: the user has an invite link that is neither used nor expired. */
export function hasOpenInvite(now: Date): SQL<boolean> {
  return hasRow(
    linkTokens,
    and(eq(linkTokens.userId, users.id), eq(linkTokens.purpose, 'invite'), gt(linkTokens.expiresAt, now)),
  );
}

/** A condition on `users`: the account is invited and has no link, not even an expired one, as after an import. */
export function isInviteUnsent(): SQL<boolean> {
  const hasInviteLink = hasRow(linkTokens, and(eq(linkTokens.userId, users.id), eq(linkTokens.purpose, 'invite')));
  return sql<boolean>`(${eq(users.status, 'invited')} and not ${hasInviteLink})`;
}

/** Whether the account is invited and its link was never sent or has expired. */
export async function needsInviteLink(database: Database, userId: string, now: Date): Promise<boolean> {
  const condition = and(eq(users.id, userId), eq(users.status, 'invited'), not(hasOpenInvite(now)));
  return (await database.$count(users, condition)) > 0;
}
