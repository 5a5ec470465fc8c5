import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Express } from 'express';

import type { Dependencies } from './dependencies.ts';
import { migrateJobQueue, runWorker } from './jobs/worker.ts';
import { loadSkillLibrary } from './modules/skills/library.ts';
import { loadBuiltInTemplates } from './modules/templates/built-in-templates.ts';

const MIGRATION_LOCK_ID = 1;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

export async function assertMediaDirectoryWritable(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY=${mediaDirectory} is not a writable directory`, { cause: error });
  }
}

/** Applies migrations and loads the bundled data. The advisory lock serialises instances that start together. */
export async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  const { pool, database } = dependencies;
  const lockConnection = await pool.connect().catch((error: unknown) => {
    throw new Error(`Cannot connect to the database at DATABASE_URL: ${String(error)}`);
  });
  try {
    await lockConnection.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(lockConnection), {
      migrationsFolder: fileURLToPath(new URL('../migrations', import.meta.url)),
    });
    await migrateJobQueue(dependencies);
    await loadSkillLibrary(database);
    await loadBuiltInTemplates(database);
  } finally {
    // Destroying the connection releases its advisory lock.
    lockConnection.release(true);
  }
}

/** Serves `app` and runs jobs until SIGINT or SIGTERM, then lets in-flight requests and jobs finish. */
export async function startServer(
  dependencies: Dependencies,
  app: Express,
  port: number,
  host?: string,
): Promise<void> {
  const server = app.listen({ port, host });
  await once(server, 'listening');
  const workerController = new AbortController();
  const workerPromise = runWorker(dependencies, workerController.signal);
  dependencies.logger.info({ address: server.address() }, 'Server listening');

  async function stopServer(): Promise<void> {
    dependencies.logger.info('Server stopping');
    workerController.abort();
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    // `close` waits for keep-alive connections, which a proxy would go on using.
    server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS).unref();
    await Promise.all([once(server.close(), 'close'), workerPromise]);
    await dependencies.pool.end();
  }
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(stopServer);
}

export function exitWithStartupError(error: unknown): never {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
