import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically } from '../../db/expressions.ts';
import { splitIntoInsertBatches } from '../../db/rows.ts';
import { children, guardianLinks } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { isInviteUnsent } from '../invites/queries.ts';

export interface ImportRecords {
  classes: (typeof classes.$inferInsert)[];
  children: (typeof children.$inferInsert)[];
  users: (typeof users.$inferInsert)[];
  guardianLinks: (typeof guardianLinks.$inferInsert)[];
}

export type UninvitedGuardian = UserRow & { childNames: string[] };

export async function insertImportRecords(database: Database, records: ImportRecords): Promise<void> {
  for (const batch of splitIntoInsertBatches(records.classes)) await database.insert(classes).values(batch);
  for (const batch of splitIntoInsertBatches(records.children)) await database.insert(children).values(batch);
  for (const batch of splitIntoInsertBatches(records.users)) await database.insert(users).values(batch);
  for (const batch of splitIntoInsertBatches(records.guardianLinks)) await database.insert(guardianLinks).values(batch);
}

/** Leaves out a guardian whose children are all archived. */
export function selectUninvitedGuardians(database: Database, schoolId: string): Promise<UninvitedGuardian[]> {
  const childNames = sql<string[]>`array_agg(${children.firstName} order by ${children.dateOfBirth})`;
  return database
    .select({ ...getTableColumns(users), childNames })
    .from(users)
    .innerJoin(guardianLinks, eq(guardianLinks.userId, users.id))
    .innerJoin(children, eq(children.id, guardianLinks.childId))
    .where(and(eq(users.schoolId, schoolId), isInviteUnsent(), eq(children.status, 'active')))
    .groupBy(users.id)
    .orderBy(collateAlphabetically(users.name));
}
