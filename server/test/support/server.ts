import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/database.ts';
import { createDevDependencies } from '../../dev/dependencies.ts';
import { finishQueuedJobs, runAllJobs } from '../../dev/jobs.ts';
import { createApp } from '../../src/app.ts';
import { prepareDatabase } from '../../src/startup.ts';

/** A Tuesday in term 1. Every test starts at this time. */
export const TEST_TIME = '2027-03-02T08:00:00+02:00';

export const databaseUrl = getSiblingDatabaseUrl(`test_${process.env.VITEST_POOL_ID ?? 'bench'}`);
export const mediaDirectory = mkdtempSync(join(tmpdir(), 'dassie-media-'));

export const dependencies = createDevDependencies({ databaseUrl, mediaDirectory });
export const { clock } = dependencies;
export const httpServer = createServer(createApp(dependencies));

export async function startTestServer(templateUrl?) {
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  if (!templateUrl) await prepareDatabase(dependencies);
  clock.setTime(TEST_TIME);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
}

export async function stopTestServer() {
  httpServer.closeAllConnections();
  await once(httpServer.close(), 'close');
  await rm(mediaDirectory, { recursive: true, force: true });
  // Dropping the database closes the pool's connections and leaves the pool usable for the next test file.
  await dropDatabase(databaseUrl);
}

/** Runs every scheduled job once and drains the queue. */
export function runJobs() {
  return runAllJobs(dependencies);
}

/** Drains the queue and returns the e-mails sent to `address`. */
export async function getEmails(address) {
  await finishQueuedJobs(dependencies);
  return dependencies.mailer.emails.filter((email) => email.to === address);
}

export async function queryRows(statement, values?) {
  return (await dependencies.pool.query(statement, values)).rows;
}
