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
  const specifications = payloads.map((payload) => ({ identifier: job.name, payload }));
  await database.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specifications)}::json)))`);
}

/** Releases the jobs of a worker that was killed, which Graphile Worker would keep locked for four hours. */
export async function unlockAbandonedJobs({ database }: Dependencies): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '15 minutes'))`);
}
