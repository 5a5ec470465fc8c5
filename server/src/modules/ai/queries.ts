import { sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { getSingleRow } from '../../db/rows.ts';
import { aiUsage } from '../../db/tables/ai-usage.ts';

/** Counts one request atomically, and returns the school's total for `date`. */
export async function incrementRequestCount(database: Database, schoolId: string, date: string): Promise<number> {
  const rows = await database
    .insert(aiUsage)
    .values({ schoolId, date, requestCount: 1 })
    .onConflictDoUpdate({
      target: [aiUsage.schoolId, aiUsage.date],
      set: { requestCount: sql`${aiUsage.requestCount} + 1` },
    })
    .returning();
  return getSingleRow(rows).requestCount;
}
