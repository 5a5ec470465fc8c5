import { and, eq, isNull, lte, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { getSingleRow } from '../../db/rows.ts';
import { kiosks } from '../../db/tables/kiosks.ts';
import { type SchoolRow, schools } from '../../db/tables/schools.ts';

export async function findSchool(database: Database, schoolId: string): Promise<SchoolRow | undefined> {
  const [school] = await database.select().from(schools).where(eq(schools.id, schoolId));
  return school;
}

export async function insertSchool(database: Database, values: typeof schools.$inferInsert): Promise<SchoolRow> {
  return getSingleRow(await database.insert(schools).values(values).returning());
}

/** Serialises, until the transaction ends, the changes that depend on a school-wide count or uniqueness check. */
export async function lockSchool(database: Database, schoolId: string): Promise<SchoolRow> {
  return getSingleRow(await database.select().from(schools).where(eq(schools.id, schoolId)).for('no key update'));
}

export async function updateSchoolRow(
  database: Database,
  schoolId: string,
  changes: Partial<SchoolRow>,
): Promise<SchoolRow> {
  return getSingleRow(await database.update(schools).set(changes).where(eq(schools.id, schoolId)).returning());
}

export async function revokeSchoolKiosks(database: Database, schoolId: string, revokedAt: Date): Promise<void> {
  await database
    .update(kiosks)
    .set({ revokedAt })
    .where(and(eq(kiosks.schoolId, schoolId), isNull(kiosks.revokedAt)));
}

/** Returns the closed schools whose erasure date is `date` or earlier. */
export function selectSchoolsDueBy(
  database: Database,
  date: string,
): Promise<{ schoolId: string; erasureDate: string }[]> {
  return database
    .select({ schoolId: schools.id, erasureDate: sql<string>`${schools.erasureDate}` })
    .from(schools)
    .where(lte(schools.erasureDate, date));
}

/** Every other row of a school is deleted by cascade. */
export function deleteSchoolsDueBy(database: Database, date: string): Promise<{ schoolId: string }[]> {
  return database.delete(schools).where(lte(schools.erasureDate, date)).returning({ schoolId: schools.id });
}
