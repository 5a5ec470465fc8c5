import { eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type SchoolRow, schools } from '../../db/tables/schools.ts';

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
