import { sql } from 'drizzle-orm';

import type { Database } from '../db/connection.ts';
import type { Dependencies } from '../dependencies.ts';

export interface QueuedJob<Payload> {
  name: string;
  /** Runs at least once per payload: a job that throws is retried with exponential backoff. */
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** Enqueues one job per payload. Pass the business transaction, so that the jobs exist only if it commits. */
export async function enqueueJobs<Payload>(
  database: Database,
  job: QueuedJob<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  await database.execute(sql`
    select count(graphile_worker.add_job(${job.name}, payload))
    from json_array_elements(${JSON.stringify(payloads)}::json) as payload`);
}
