import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Express } from 'express';

import type { Dependencies } from './dependencies.ts';
import { migrateJobQueue, startWorker } from './jobs/worker.ts';
import { loadSkillLibrary } from './modules/skills/library.ts';
import { loadBuiltInTemplates } from './modules/templates/built-in-templates.ts';

const MIGRATION_LOCK_ID = 1;

/** Applies migrations and loads the bundled data. The advisory lock serialises instances that start together. */
export async function prepareDatabase(dependencies: Dependencies): Promise<void> {
  const { pool, database } = dependencies;
  const lockConnection = await pool.connect();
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
export async function startServer(dependencies: Dependencies, app: Express, port: number): Promise<void> {
  const server = app.listen(port);
  await once(server, 'listening');
  const worker = await startWorker(dependencies);
  dependencies.logger.info({ port }, 'Server listening');

  async function stopServer(): Promise<void> {
    await Promise.all([once(server.close(), 'close'), worker.stop()]);
    await dependencies.pool.end();
  }
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(stopServer);
}

export function exitWithStartupError(error: unknown): never {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
