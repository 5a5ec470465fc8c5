import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type RunnerOptions,
  runOnce,
  type Task,
} from 'graphile-worker';

import type { Dependencies } from '../dependencies.ts';
import type { QueuedJob } from './queue.ts';
import { QUEUED_JOBS, SCHEDULED_JOBS } from './registry.ts';

const WORKER_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;

/** Lower runs first, so a backlog of e-mail at the default of 0 does not delay a school's cut-off. */
const SCHEDULED_JOB_PRIORITY = -1;

function createTask(dependencies: Dependencies, job: QueuedJob<unknown>): Task {
  return (payload) =>
    job.run(dependencies, payload).catch((error: unknown) => {
      // The worker logs and stores the message of a thrown error, and the original may hold personal data.
      dependencies.logger.error({ error, job: job.name }, 'Job failed');
      throw new Error(`job=${job.name} failed`);
    });
}

function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const jobs = [...QUEUED_JOBS, ...SCHEDULED_JOBS];
  return {
    pgPool: dependencies.pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)])),
    logger: new Logger(() => (level: string, message) => {
      dependencies.logger[level === 'error' ? 'warn' : 'debug'](message);
    }),
  };
}

export function migrateJobQueue(dependencies: Dependencies): Promise<void> {
  return runMigrations(createRunnerOptions(dependencies));
}

function startRunner(dependencies: Dependencies): Promise<Runner> {
  // `jobKey` collapses the runs that were missed during downtime into one.
  const cronItems = SCHEDULED_JOBS.map(({ name, schedule }) => ({
    task: name,
    match: schedule,
    options: { backfillPeriod: BACKFILL_PERIOD_MS, jobKey: name, priority: SCHEDULED_JOB_PRIORITY },
  }));
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // Only in batch mode does the worker retry recording a job's result after a dropped connection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs until `signal` aborts. graphile-worker stops after some connection errors, and is then started again. */
export async function runWorker(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const abortPromise = once(signal, 'abort').then(() => 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(dependencies);
      if ((await Promise.race([runner.promise, abortPromise])) === 'abort') {
        await runner.stop();
        return;
      }
      dependencies.logger.warn('Job worker stopped');
    } catch (error) {
      dependencies.logger.error({ error }, 'Job worker failed');
    }
    await setTimeout(RESTART_DELAY_MS);
  }
}

/** Runs queued jobs until none is due. */
export function drainJobQueue(dependencies: Dependencies): Promise<void> {
  return runOnce(createRunnerOptions(dependencies));
}
