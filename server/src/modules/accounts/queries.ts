import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type SchoolRow, schools } from '../../db/tables/schools.ts';
import { type UserRow, users } from '../../db/tables/users.ts';

/** Set as `tokenVersion` to sign the user out on every device. */
export const NEXT_TOKEN_VERSION = sql`${users.tokenVersion} + 1`;

export function selectActiveAccounts(database: Database, email: string): Promise<(UserRow & { school: SchoolRow })[]> {
  return database
    .select({ ...getTableColumns(users), school: schools })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .where(and(eq(users.email, email), eq(users.status, 'active')))
    .orderBy(schools.name);
}

export function selectSchoolAccounts(database: Database, schoolId: string): Promise<UserRow[]> {
  return database.select().from(users).where(eq(users.schoolId, schoolId));
}

export async function findUserByEmail(
  database: Database,
  schoolId: string,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.schoolId, schoolId), eq(users.email, email)));
  return user;
}

export async function findUser(database: Database, schoolId: string, userId: string): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.schoolId, schoolId), eq(users.id, userId)));
  return user;
}

export async function insertUser(database: Database, values: typeof users.$inferInsert): Promise<UserRow> {
  return getSingleRow(await database.insert(users).values(values).returning());
}

export async function updateUserRow(
  database: Database,
  userId: string,
  changes: PgUpdateSetSource<typeof users>,
): Promise<UserRow> {
  return getSingleRow(await database.update(users).set(changes).where(eq(users.id, userId)).returning());
}

export async function deleteUserRow(database: Database, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}

/** Serialises registrations for `email` until the transaction ends. */
export async function lockEmailAddress(database: Database, email: string): Promise<void> {
  await database.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
}
