import { tmpdir } from 'node:os';

import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/database.ts';
import { createDevDependencies } from '../../dev/dependencies.ts';
import { prepareDatabase } from '../../src/startup.ts';

/** Migrates one template database, which each test file copies. */
export async function setup() {
  const databaseUrl = getSiblingDatabaseUrl('test_template');
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  const dependencies = createDevDependencies({ databaseUrl, mediaDirectory: tmpdir() });
  await prepareDatabase(dependencies);
  await dependencies.pool.end();
}
