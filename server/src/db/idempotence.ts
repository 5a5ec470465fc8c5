import type { Database } from './connection.ts';
import { clientWrites } from './tables/client-writes.ts';

/**
 * Records `clientId` and returns false if it was recorded before. Call it inside the write's transaction:
 * a concurrent replay then blocks on the primary key until the first write commits or rolls back.
 */
export async function claimClientId(database: Database, schoolId: string, clientId: string): Promise<boolean> {
  const result = await database.insert(clientWrites).values({ schoolId, clientId }).onConflictDoNothing();
  return result.rowCount === 1;
}
