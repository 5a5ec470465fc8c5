import { and, eq, isNull, lte } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { getSingleRow } from '../../db/rows.ts';
import { dailyCodes, kioskFailures, type KioskRow, kiosks } from '../../db/tables/kiosks.ts';

export function selectActiveKiosks(database: Database, schoolId: string): Promise<KioskRow[]> {
  return database
    .select()
    .from(kiosks)
    .where(and(eq(kiosks.schoolId, schoolId), isNull(kiosks.revokedAt)))
    .orderBy(kiosks.createdAt);
}

/** Serialises the kiosk's attempts until the transaction ends. */
export async function selectKioskForUpdate(database: Database, kioskId: string): Promise<KioskRow> {
  return getSingleRow(await database.select().from(kiosks).where(eq(kiosks.id, kioskId)).for('no key update'));
}

export async function insertKiosk(database: Database, values: typeof kiosks.$inferInsert): Promise<KioskRow> {
  return getSingleRow(await database.insert(kiosks).values(values).returning());
}

/** Returns whether the kiosk exists. */
export async function updateKioskRow(
  database: Database,
  schoolId: string,
  kioskId: string,
  changes: Partial<KioskRow>,
): Promise<boolean> {
  const result = await database
    .update(kiosks)
    .set(changes)
    .where(and(eq(kiosks.schoolId, schoolId), eq(kiosks.id, kioskId)));
  return result.rowCount === 1;
}

export async function insertFailure(database: Database, values: typeof kioskFailures.$inferInsert): Promise<void> {
  await database.insert(kioskFailures).values(values);
}

export async function countFailures(database: Database, kioskId: string): Promise<number> {
  return database.$count(kioskFailures, eq(kioskFailures.kioskId, kioskId));
}

/** Deletes the kiosk's failures that match the filter, or all of them without one. */
export async function deleteFailures(
  database: Database,
  kioskId: string,
  { userId, failedBefore }: { userId?: string; failedBefore?: Date } = {},
): Promise<void> {
  await database
    .delete(kioskFailures)
    .where(
      and(
        eq(kioskFailures.kioskId, kioskId),
        userId ? eq(kioskFailures.userId, userId) : undefined,
        failedBefore && lte(kioskFailures.failedAt, failedBefore),
      ),
    );
}

/** Stores `row` unless the school has a code for that date, and returns the code that is stored. */
export async function insertDailyCodeIfMissing(
  database: Database,
  row: typeof dailyCodes.$inferInsert,
): Promise<string> {
  await database.insert(dailyCodes).values(row).onConflictDoNothing();
  const rows = await database
    .select()
    .from(dailyCodes)
    .where(and(eq(dailyCodes.schoolId, row.schoolId), eq(dailyCodes.date, row.date)));
  return getSingleRow(rows).code;
}
