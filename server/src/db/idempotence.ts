import { sql } from 'drizzle-orm';

import type { Database } from './connection.ts';
import { cachePreparedQuery } from './prepared-queries.ts';
import { clientWrites } from './tables/client-writes.ts';

const getClaimQuery = cachePreparedQuery((database) =>
  database
    .insert(clientWrites)
    .select(sql`select ${sql.placeholder('schoolId')}::uuid, unnest(${sql.placeholder('clientIds')}::uuid[])`)
    .onConflictDoNothing()
    .returning({ clientId: clientWrites.clientId })
    .prepare('claim_client_ids'),
);

/**
 * Records `clientId` and returns false if it was recorded before. Call it inside the write's transaction:
 * a concurrent replay then blocks on the primary key until the first write commits or rolls back.
 */
export async function claimClientId(database: Database, schoolId: string, clientId: string): Promise<boolean> {
  return (await claimClientIds(database, schoolId, [clientId])).size === 1;
}

/** Like `claimClientId`, and returns the ids that were not recorded before. Sorting them prevents deadlocks. */
export async function claimClientIds(database: Database, schoolId: string, clientIds: string[]): Promise<Set<string>> {
  if (clientIds.length === 0) return new Set();
  const rows = await getClaimQuery(database).execute({ schoolId, clientIds: clientIds.toSorted() });
  return new Set(rows.map((row) => row.clientId));
}
