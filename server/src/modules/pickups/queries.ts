import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { children, type ChildRow } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { custodyNotes } from '../../db/tables/emergency.ts';
import { type PickupRefusalRow, pickupRefusals, type PickupRow, pickups } from '../../db/tables/pickups.ts';
import { users } from '../../db/tables/users.ts';
import { childPhotoUrl } from '../children/queries.ts';

export interface ScannedChild extends Pick<ChildRow, 'id' | 'firstName' | 'lastName' | 'status'> {
  className: string;
  photoUrl: string | null;
  custodyNote: string | null;
}

interface LogNames {
  childName: string | null;
  staffName: string | null;
}

const logNameColumns = {
  childName: sql<string | null>`${children.firstName} || ' ' || ${children.lastName}`,
  staffName: users.name,
};

const getScannedChildQuery = cachePreparedQuery((database) => {
  const { id, firstName, lastName, status } = children;
  return database
    .select({
      id,
      firstName,
      lastName,
      status,
      className: classes.name,
      photoUrl: childPhotoUrl,
      custodyNote: custodyNotes.text,
    })
    .from(children)
    .innerJoin(classes, eq(classes.id, children.classId))
    .leftJoin(custodyNotes, eq(custodyNotes.childId, id))
    .where(eq(id, sql.placeholder('childId')))
    .for('no key update', { of: children })
    .prepare('lock_scanned_child');
});

/** The row lock serialises concurrent scans for one child until the transaction ends. */
export async function lockScannedChild(database: Database, childId: string): Promise<ScannedChild> {
  return getSingleRow(await getScannedChildQuery(database).execute({ childId }));
}

const getPickupsQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(pickups)
    .where(and(eq(pickups.childId, sql.placeholder('childId')), eq(pickups.date, sql.placeholder('date'))))
    .orderBy(desc(pickups.occurredAt))
    .prepare('select_pickups'),
);

/** Returns the newest pickup first, voided ones included. */
export function selectPickupsOfChild(database: Database, childId: string, date: string): Promise<PickupRow[]> {
  return getPickupsQuery(database).execute({ childId, date });
}

export async function findPickup(
  database: Database,
  schoolId: string,
  pickupId: string,
): Promise<PickupRow | undefined> {
  const [row] = await database
    .select()
    .from(pickups)
    .where(and(eq(pickups.schoolId, schoolId), eq(pickups.id, pickupId)));
  return row;
}

export async function insertPickup(database: Database, values: typeof pickups.$inferInsert): Promise<PickupRow> {
  return getSingleRow(await database.insert(pickups).values(values).returning());
}

export async function setPickupVoided(database: Database, pickupId: string, voidedAt: Date): Promise<void> {
  await database.update(pickups).set({ voidedAt }).where(eq(pickups.id, pickupId));
}

export async function insertRefusal(database: Database, values: typeof pickupRefusals.$inferInsert): Promise<void> {
  await database.insert(pickupRefusals).values(values);
}

export function selectLoggedPickups(
  database: Database,
  schoolId: string,
  date: string,
): Promise<(PickupRow & LogNames)[]> {
  return database
    .select({ ...getTableColumns(pickups), ...logNameColumns })
    .from(pickups)
    .innerJoin(children, eq(children.id, pickups.childId))
    .leftJoin(users, eq(users.id, pickups.staffId))
    .where(and(eq(pickups.schoolId, schoolId), eq(pickups.date, date)));
}

export function selectLoggedRefusals(
  database: Database,
  schoolId: string,
  date: string,
): Promise<(PickupRefusalRow & LogNames)[]> {
  return database
    .select({ ...getTableColumns(pickupRefusals), ...logNameColumns })
    .from(pickupRefusals)
    .leftJoin(children, eq(children.id, pickupRefusals.childId))
    .leftJoin(users, eq(users.id, pickupRefusals.staffId))
    .where(and(eq(pickupRefusals.schoolId, schoolId), eq(pickupRefusals.date, date)));
}
