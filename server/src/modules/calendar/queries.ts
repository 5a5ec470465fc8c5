import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type ClosureRow, closures } from '../../db/tables/closures.ts';

export function selectClosures(database: Database, schoolIds: string[]): Promise<ClosureRow[]> {
  return database.select().from(closures).where(isAnyOf(closures.schoolId, schoolIds)).orderBy(closures.startDate);
}

export async function insertClosure(database: Database, values: typeof closures.$inferInsert): Promise<ClosureRow> {
  return getSingleRow(await database.insert(closures).values(values).returning());
}

/** Returns whether the closure existed. */
export async function deleteClosureRow(database: Database, schoolId: string, closureId: string): Promise<boolean> {
  const result = await database
    .delete(closures)
    .where(and(eq(closures.schoolId, schoolId), eq(closures.id, closureId)));
  return result.rowCount === 1;
}
