import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { splitIntoInsertBatches } from '../../db/rows.ts';
import { type SchoolRow, schools } from '../../db/tables/schools.ts';
import { type LinkPurpose, linkTokens, type UserRow, users } from '../../db/tables/users.ts';
import { computeSha256 } from '../../lib/hash.ts';

export interface LinkRecipient {
  user: UserRow;
  school: SchoolRow;
}

/** Replaces each user's previous token for the same purpose. */
export async function upsertLinkTokens(
  database: Database,
  links: { user: UserRow; token: string }[],
  purpose: LinkPurpose,
  expiresAt: Date,
): Promise<void> {
  const rows = links.map(({ user, token }) => ({
    schoolId: user.schoolId,
    userId: user.id,
    tokenHash: computeSha256(token),
    purpose,
    expiresAt,
  }));
  for (const batch of splitIntoInsertBatches(rows)) {
    await database
      .insert(linkTokens)
      .values(batch)
      .onConflictDoUpdate({
        target: [linkTokens.userId, linkTokens.purpose],
        set: { tokenHash: sql`excluded.token_hash`, expiresAt },
      });
  }
}

/** Locks the token's row, so of two concurrent transactions only one can use it. */
export async function findLinkRecipient(
  database: Database,
  purpose: LinkPurpose,
  token: string,
  now: Date,
): Promise<LinkRecipient | undefined> {
  const [recipient] = await database
    .select({ user: users, school: schools })
    .from(linkTokens)
    .innerJoin(users, eq(users.id, linkTokens.userId))
    .innerJoin(schools, eq(schools.id, linkTokens.schoolId))
    .where(
      and(
        eq(linkTokens.tokenHash, computeSha256(token)),
        eq(linkTokens.purpose, purpose),
        gt(linkTokens.expiresAt, now),
      ),
    )
    .for('update', { of: linkTokens });
  return recipient;
}

export async function deleteLinkTokens(database: Database, userId: string): Promise<void> {
  await database.delete(linkTokens).where(eq(linkTokens.userId, userId));
}
