import { setTimeout } from 'node:timers/promises';

import type { Dependencies } from '../src/dependencies.ts';
import { SCHEDULED_JOBS } from '../src/jobs/registry.ts';
import { drainJobQueue } from '../src/jobs/worker.ts';

const POLL_INTERVAL_MS = 20;

async function hasRunningJobs({ pool }: Dependencies): Promise<boolean> {
  // An older lock belongs to a worker that was killed.
  const { rowCount } = await pool.query(
    "select from graphile_worker.jobs where locked_at > now() - interval '10 seconds'",
  );
  return Boolean(rowCount);
}

/** Waits until the queue is drained, also of jobs that another worker took. */
export async function finishQueuedJobs(dependencies: Dependencies): Promise<void> {
  await drainJobQueue(dependencies);
  while (await hasRunningJobs(dependencies)) await setTimeout(POLL_INTERVAL_MS);
}

/** Runs every scheduled job once, then the queued jobs. */
export async function runAllJobs(dependencies: Dependencies): Promise<void> {
  for (const job of SCHEDULED_JOBS) await job.run(dependencies);
  await finishQueuedJobs(dependencies);
}
