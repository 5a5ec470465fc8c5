import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/database.ts';
import { createApiClient, readBody } from '../support/api-client.ts';
import { databaseUrl, mediaDirectory } from '../support/server.ts';
import { createDeployment } from './fixtures.ts';
import { startWriteStream } from './write-stream.ts';

/** Runs the first shell block under `heading` in the deployment manual. */
async function runDocumentedSteps(heading, workingDirectory, environment) {
  const manual = await readFile(new URL('../../../docs/deployment.md', import.meta.url), 'utf8');
  const [, script] = manual.split(`### ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  const options = { cwd: workingDirectory, env: { PATH: process.env.PATH, ...environment } };
  await promisify(execFile)('sh', ['-ec', script], options);
}

function readRecords(server, { principal, childId }, reportIds) {
  const client = createApiClient(principal.token, server.origin);
  const pdfPaths = reportIds.flatMap((id) =>
    ['en', 'af'].map((language) => `/assessments/${id}/pdf?language=${language}`),
  );
  const paths = ['/children', '/assessments', `/observations?childId=${childId}`, ...pdfPaths];
  return Promise.all(paths.map((path) => readBody(client.get(path))));
}

it('serves the same records and byte-identical PDFs from a restored backup', async () => {
  const backupDirectory = await mkdtemp(join(tmpdir(), 'dassie-backup-'));
  const restoredSettings = {
    DATABASE_URL: getSiblingDatabaseUrl('test_restored'),
    MEDIA_DIRECTORY: join(backupDirectory, 'restored-media'),
  };
  await dropDatabase(restoredSettings.DATABASE_URL);
  await createDatabaseIfMissing(restoredSettings.DATABASE_URL);
  onTestFinished(() => dropDatabase(restoredSettings.DATABASE_URL));
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  const deployment = await createDeployment();
  const stream = startWriteStream(deployment);
  await stream.stopWriting();
  const expectedRecords = await readRecords(deployment.server, deployment.school, stream.approvedReportIds);

  await deployment.server.stopProcess('SIGTERM');
  await runDocumentedSteps('Back up', backupDirectory, { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory });
  await runDocumentedSteps('Restore', backupDirectory, restoredSettings);

  const restoredServer = await deployment.startInstance(restoredSettings);
  expect(await readRecords(restoredServer, deployment.school, stream.approvedReportIds)).toEqual(expectedRecords);
});
