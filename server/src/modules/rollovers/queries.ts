import { desc, eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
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

export async function updateChildRows(
  database: Database,
  childIds: string[],
  changes: Partial<ChildRow>,
): Promise<void> {
  await database.update(children).set(changes).where(isAnyOf(children.id, childIds));
}
