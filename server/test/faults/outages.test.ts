import { rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { mediaDirectory } from '../support/server.ts';
import { countJobs, createDeployment, ROUND_COUNT, waitForEmptyQueue, waitUntil } from './fixtures.ts';
import { expectWritesStoredOnce, startBusyDeployment, startWriteStream } from './write-stream.ts';

async function replaceSymlink(linkPath, targetPath) {
  await symlink(targetPath, `${linkPath}.new`);
  await rename(`${linkPath}.new`, linkPath);
}

it('accepts writes while the SMTP server is down, and sends their e-mail afterwards', async () => {
  const deployment = await createDeployment();
  await deployment.smtp.stopServer();
  const stream = startWriteStream(deployment);
  await stream.stopWriting();
  await waitUntil(() => countJobs('last_error is not null'));

  await deployment.startSmtp();

  await waitForEmptyQueue();
  expect(deployment.listEmails(deployment.school.parent)).toHaveLength(stream.approvedReportIds.length);
  await expectWritesStoredOnce(deployment.school, stream);
});

it('approves no report without its PDFs while the media directory is unwritable', async () => {
  const mediaLink = join(mediaDirectory, 'link');
  const regularFile = join(mediaDirectory, 'file');
  await writeFile(regularFile, '');
  await replaceSymlink(mediaLink, mediaDirectory);
  const { stream, school } = await startBusyDeployment({ MEDIA_DIRECTORY: mediaLink });

  // Root ignores permission bits, but cannot write below a regular file.
  await replaceSymlink(mediaLink, regularFile);
  await waitUntil(() => stream.failureCount >= ROUND_COUNT);
  await replaceSymlink(mediaLink, mediaDirectory);

  await stream.stopWriting();
  await expectWritesStoredOnce(school, stream);
});
