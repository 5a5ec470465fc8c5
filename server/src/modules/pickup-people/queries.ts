import { and, desc, eq, getTableColumns, lt, not, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically, hasRow } from '../../db/expressions.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { guardianLinks } from '../../db/tables/children.ts';
import { media } from '../../db/tables/media.ts';
import { pickupPeople, type PickupPersonRow } from '../../db/tables/pickups.ts';
import { users } from '../../db/tables/users.ts';
import type { PreparableQuery, PreparedQuery } from '../accounts/viewer.ts';

export interface Person extends PickupPersonRow {
  name: string;
  addedByName: string | null;
  /** Also false while the account of `guardianId` is deactivated, as nobody could then replace a lost code. */
  isActive: boolean;
}

type NewPersonRow = typeof pickupPeople.$inferInsert;

const personName = sql<string>`coalesce(${pickupPeople.name}, ${users.name})`;

function selectPeople(database: Database, condition: SQL | undefined): PreparableQuery<Person> {
  const { childId, guardianId, isGuardian, relation, phone, status } = pickupPeople;
  return database
    .select({
      ...getTableColumns(pickupPeople),
      name: personName,
      relation: sql<Person['relation']>`coalesce(${guardianLinks.relation}, ${relation})`,
      phone: sql<string | null>`case when ${isGuardian} then ${users.phone} else ${phone} end`,
      addedByName: sql<string | null>`case when not ${isGuardian} then ${users.name} end`,
      isActive: sql<boolean>`${status} = 'active' and ${users.status} is distinct from 'deactivated'`,
    })
    .from(pickupPeople)
    .leftJoin(users, eq(users.id, guardianId))
    .leftJoin(guardianLinks, and(isGuardian, eq(guardianLinks.childId, childId), eq(guardianLinks.userId, guardianId)))
    .where(condition)
    .orderBy(desc(isGuardian), collateAlphabetically(personName));
}

export function selectPeopleOfChild(database: Database, childId: string): Promise<Person[]> {
  return selectPeople(database, eq(pickupPeople.childId, childId));
}

const getGuardianRowsQuery = cachePreparedQuery((database) => {
  const isOwnRow = and(pickupPeople.isGuardian, eq(pickupPeople.guardianId, sql.placeholder('guardianId')));
  return selectPeople(database, isOwnRow).prepare('select_guardian_pickup_rows');
});

/** Returns the guardian's own row for each child. */
export function selectGuardianRows(database: Database, guardianId: string): Promise<Person[]> {
  return getGuardianRowsQuery(database).execute({ guardianId });
}

function preparePersonQuery(column: PgColumn): (database: Database) => PreparedQuery<Person> {
  const condition = and(eq(pickupPeople.schoolId, sql.placeholder('schoolId')), eq(column, sql.placeholder('value')));
  return cachePreparedQuery((database) =>
    selectPeople(database, condition).prepare(`select_pickup_person_by_${column.name}`),
  );
}

const PERSON_QUERIES = {
  id: preparePersonQuery(pickupPeople.id),
  qrToken: preparePersonQuery(pickupPeople.qrToken),
  photoMediaId: preparePersonQuery(pickupPeople.photoMediaId),
};

export async function findPerson(
  database: Database,
  schoolId: string,
  columnName: keyof typeof PERSON_QUERIES,
  value: string,
): Promise<Person | undefined> {
  const [person] = await PERSON_QUERIES[columnName](database).execute({ schoolId, value });
  return person;
}

export async function insertPerson(database: Database, values: NewPersonRow): Promise<PickupPersonRow> {
  return getSingleRow(await database.insert(pickupPeople).values(values).returning());
}

export async function updatePersonRow(
  database: Database,
  personId: string,
  changes: Partial<PickupPersonRow>,
): Promise<void> {
  await database.update(pickupPeople).set(changes).where(eq(pickupPeople.id, personId));
}

/** A former guardian's row is reactivated with the new token. A current guardian's row is unchanged. */
export async function upsertGuardianRows(database: Database, rows: NewPersonRow[]): Promise<void> {
  await database
    .insert(pickupPeople)
    .values(rows)
    .onConflictDoUpdate({
      target: [pickupPeople.guardianId, pickupPeople.childId],
      targetWhere: sql`is_guardian`,
      set: { status: 'active', qrToken: sql`excluded.qr_token` },
      setWhere: eq(pickupPeople.status, 'unlinked'),
    });
}

/** Sets the guardian's own row to `ownStatus`, and deactivates the people whom that guardian added for the child. */
export async function deactivateGuardianCodes(
  database: Database,
  { childId, guardianId }: { childId: string; guardianId: string },
  ownStatus: 'blocked' | 'unlinked',
): Promise<void> {
  const isOwned = and(eq(pickupPeople.childId, childId), eq(pickupPeople.guardianId, guardianId));
  await database.update(pickupPeople).set({ status: ownStatus }).where(and(isOwned, pickupPeople.isGuardian));
  await database
    .update(pickupPeople)
    .set({ status: 'inactive' })
    .where(and(isOwned, eq(pickupPeople.status, 'active')));
}

export async function selectUnattachedPhotoIds(database: Database, uploadedBefore: Date): Promise<string[]> {
  const rows = await database
    .select({ id: media.id })
    .from(media)
    .where(
      and(
        eq(media.purpose, 'pickup_photo'),
        lt(media.createdAt, uploadedBefore),
        not(hasRow(pickupPeople, eq(pickupPeople.photoMediaId, media.id))),
      ),
    );
  return rows.map((row) => row.id);
}
