import { and, eq, getTableColumns, ne } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically } from '../../db/expressions.ts';
import { guardianLinks } from '../../db/tables/children.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import type { GuardianRelation, Language } from '../../lib/enums.ts';
import { isInviteUnsent } from '../class-lists/queries.ts';
import { hasOpenInvite } from '../invites/queries.ts';
import type { Guardian } from './schemas.ts';

export function selectGuardians(database: Database, childId: string, now: Date): Promise<Guardian[]> {
  return database
    .select({
      ...getTableColumns(users),
      relation: guardianLinks.relation,
      hasOpenInvite: hasOpenInvite(now),
      isInviteUnsent: isInviteUnsent(),
    })
    .from(guardianLinks)
    .innerJoin(users, eq(users.id, guardianLinks.userId))
    .where(eq(guardianLinks.childId, childId))
    .orderBy(collateAlphabetically(users.name));
}

export async function selectGuardianLanguages(database: Database, childId: string): Promise<Language[]> {
  const rows = await database
    .selectDistinct({ language: users.language })
    .from(guardianLinks)
    .innerJoin(users, eq(users.id, guardianLinks.userId))
    .where(and(eq(guardianLinks.childId, childId), ne(users.status, 'deactivated')));
  return rows.map((row) => row.language);
}

export async function hasGuardianLinks(database: Database, userId: string): Promise<boolean> {
  return (await database.$count(guardianLinks, eq(guardianLinks.userId, userId))) > 0;
}

export async function upsertGuardianLinks(
  database: Database,
  guardian: UserRow,
  childIds: string[],
  relation: GuardianRelation,
): Promise<void> {
  await database
    .insert(guardianLinks)
    .values(childIds.map((childId) => ({ schoolId: guardian.schoolId, userId: guardian.id, childId, relation })))
    .onConflictDoUpdate({ target: [guardianLinks.childId, guardianLinks.userId], set: { relation } });
}

/** Returns whether the link existed. */
export async function deleteGuardianLink(database: Database, childId: string, userId: string): Promise<boolean> {
  const result = await database
    .delete(guardianLinks)
    .where(and(eq(guardianLinks.childId, childId), eq(guardianLinks.userId, userId)));
  return result.rowCount === 1;
}

export async function countGuardianLinks(database: Database, schoolId: string): Promise<number> {
  return database.$count(guardianLinks, eq(guardianLinks.schoolId, schoolId));
}
