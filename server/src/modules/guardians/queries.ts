import { and, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically, isAnyOf } from '../../db/expressions.ts';
import { children, guardianLinks } from '../../db/tables/children.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import type { GuardianRelation, Language } from '../../lib/enums.ts';
import { hasOpenInvite, isInviteUnsent } from '../invites/queries.ts';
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

export interface GuardianContact extends Pick<UserRow, 'id' | 'name' | 'email' | 'phone' | 'status'> {
  childId: string;
  relation: GuardianRelation;
}

function selectContactsWhere(database: Database, condition: SQL | undefined): Promise<GuardianContact[]> {
  const { id, name, email, phone, status } = users;
  const { childId, relation } = guardianLinks;
  return database
    .select({ id, name, email, phone, status, childId, relation })
    .from(guardianLinks)
    .innerJoin(users, eq(users.id, guardianLinks.userId))
    .innerJoin(children, eq(children.id, childId))
    .where(condition)
    .orderBy(collateAlphabetically(name), email);
}

/** Returns the guardians of the school's enrolled children. */
export function selectGuardianContacts(database: Database, schoolId: string): Promise<GuardianContact[]> {
  return selectContactsWhere(database, and(eq(guardianLinks.schoolId, schoolId), eq(children.status, 'active')));
}

export function selectGuardiansOfChildren(database: Database, childIds: string[]): Promise<GuardianContact[]> {
  return selectContactsWhere(database, isAnyOf(guardianLinks.childId, childIds));
}

export async function isLinkedGuardian(database: Database, userId: string, childId: string): Promise<boolean> {
  return (
    (await database.$count(guardianLinks, and(eq(guardianLinks.userId, userId), eq(guardianLinks.childId, childId)))) >
    0
  );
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
