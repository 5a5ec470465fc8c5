import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { createOpenApiDocument } from '../src/http/openapi.ts';
import { createApiRouter } from '../src/routes.ts';
import { DEV_DATABASE_URL } from './database.ts';
import { createDevDependencies } from './dependencies.ts';

// Registering the routes opens no database connection and writes no media.
const { operations } = createApiRouter(
  createDevDependencies({ databaseUrl: DEV_DATABASE_URL, mediaDirectory: tmpdir() }),
);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(operations), null, 2)}\n`,
);
