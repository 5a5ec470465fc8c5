import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf, isAnyOfOptionalIds } from '../../db/expressions.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { splitIntoInsertBatches } from '../../db/rows.ts';
import { children, type ChildRow } from '../../db/tables/children.ts';
import { type RolloverMoveRow, rolloverMoves, type RolloverRow, rollovers } from '../../db/tables/rollovers.ts';

/** Returns the latest year first. */
export function selectRollovers(database: Database, schoolId: string): Promise<RolloverRow[]> {
  return database.select().from(rollovers).where(eq(rollovers.schoolId, schoolId)).orderBy(desc(rollovers.fromYear));
}

export async function insertRollover(
  database: Database,
  rollover: RolloverRow,
  moves: RolloverMoveRow[],
): Promise<void> {
  await database.insert(rollovers).values(rollover);
  for (const batch of splitIntoInsertBatches(moves)) await database.insert(rolloverMoves).values(batch);
}

const getRolloverMovesQuery = cachePreparedQuery((database) =>
  database
    .select()
    .from(rolloverMoves)
    .where(
      and(
        eq(rolloverMoves.schoolId, sql.placeholder('schoolId')),
        isAnyOfOptionalIds(rolloverMoves.childId, sql.placeholder('childIds')),
      ),
    )
    .orderBy(rolloverMoves.date)
    .prepare('select_rollover_moves'),
);

/** Returns the earliest move first. */
export function selectRolloverMoves(
  database: Database,
  { schoolId, childIds }: { schoolId: string; childIds?: string[] },
): Promise<RolloverMoveRow[]> {
  return getRolloverMovesQuery(database).execute({ schoolId, childIds });
}

export async function updateChildRows(
  database: Database,
  childIds: string[],
  changes: Partial<ChildRow>,
): Promise<void> {
  await database.update(children).set(changes).where(isAnyOf(children.id, childIds));
}
