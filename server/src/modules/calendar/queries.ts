import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type ClosureRow, closures } from '../../db/tables/closures.ts';

const getClosuresQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(closures)
    .where(isAnyOf(closures.schoolId, sql.placeholder('schoolIds')))
    .orderBy(closures.startDate)
    .prepare('select_closures'),
);

export function selectClosures(database: Database, schoolIds: string[]): Promise<ClosureRow[]> {
  return getClosuresQuery(database).execute({ schoolIds });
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
