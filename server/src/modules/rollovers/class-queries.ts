import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { splitIntoInsertBatches } from '../../db/rows.ts';
import { children } from '../../db/tables/children.ts';
import { classes } from '../../db/tables/classes.ts';
import { users } from '../../db/tables/users.ts';

interface Move {
  id: string;
  toClassId: string;
}

export interface ClassChanges {
  newClasses: (typeof classes.$inferInsert)[];
  /** `id` is that of a child. */
  childMoves: Move[];
  /** `id` is that of the class whose staff move. */
  staffMoves: Move[];
  archivedClassIds: string[];
}

function buildMoveTable(moves: Move[]): SQL {
  return sql`json_to_recordset(${JSON.stringify(moves)}) as moves(id uuid, "toClassId" uuid)`;
}

export async function applyClassChanges(database: Database, schoolId: string, changes: ClassChanges): Promise<void> {
  for (const batch of splitIntoInsertBatches(changes.newClasses)) await database.insert(classes).values(batch);
  await database
    .update(children)
    .set({ classId: sql`moves."toClassId"` })
    .from(buildMoveTable(changes.childMoves))
    .where(and(eq(children.schoolId, schoolId), eq(children.id, sql`moves.id`)));
  await database
    .update(users)
    .set({ classId: sql`moves."toClassId"` })
    .from(buildMoveTable(changes.staffMoves))
    .where(and(eq(users.schoolId, schoolId), eq(users.classId, sql`moves.id`)));
  await database.update(classes).set({ isArchived: true }).where(isAnyOf(classes.id, changes.archivedClassIds));
}
