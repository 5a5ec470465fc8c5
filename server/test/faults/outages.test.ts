import { rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { unlockAbandonedJobs } from '../../src/jobs/queue.ts';
import { startAiServer } from '../support/ai-server.ts';
import { createApiClient, formatError } from '../support/api-client.ts';
import { createApprovedAssessment, FIRST_SKILL_ID } from '../support/assessments.ts';
import { dependencies, mediaDirectory, queryRows } from '../support/server.ts';
import { APPLICATION_NAME, createDeployment, ROUND_COUNT, waitForEmptyQueue, waitUntil } from './fixtures.ts';
import { expectWritesStoredOnce, startWriteStream } from './write-stream.ts';

async function startBusyDeployment(environment?) {
  const deployment = await createDeployment(environment);
  const stream = startWriteStream(deployment);
  await stream.waitForProgress();
  return { deployment, stream, school: deployment.school };
}

async function countJobs(condition) {
  return (await queryRows(`select from graphile_worker.jobs where ${condition}`)).length;
}

async function replaceSymlink(linkPath, targetPath) {
  await symlink(targetPath, `${linkPath}.new`);
  await rename(`${linkPath}.new`, linkPath);
}

async function startHangingAiServer() {
  const aiServer = await startAiServer();
  onTestFinished(aiServer.stopServer);
  return aiServer;
}

async function requestSuggestion({ school, server }) {
  const body = { childId: school.childId, skillId: FIRST_SKILL_ID };
  return await createApiClient(school.teacher.token, server.origin).post('/red-flags/generate-suggestion', body);
}

it('keeps every acknowledged write when the server is killed', async () => {
  const { deployment, stream, school } = await startBusyDeployment();

  for (let round = 0; round < ROUND_COUNT; round++) {
    const killedServer = deployment.server;
    const nextServer = await deployment.startInstance();
    // Only requests in flight fail: the writers never connect to the port that the killed server frees.
    deployment.server = nextServer;
    await killedServer.stopProcess('SIGKILL');
    await stream.waitForProgress();
  }

  await stream.stopWriting();
  await expectWritesStoredOnce(school, stream);
});

it('sends the e-mail that a killed server was sending', async () => {
  const deployment = await createDeployment();
  deployment.smtp.isStalled = true;
  await createApprovedAssessment(deployment.school);
  await waitUntil(async () => (await countJobs('locked_at is null')) === 0);
  await deployment.server.stopProcess('SIGKILL');
  deployment.smtp.isStalled = false;

  await queryRows(`update graphile_worker._private_jobs set locked_at = locked_at - interval '16 minutes'`);
  await unlockAbandonedJobs(dependencies);
  await deployment.startInstance();

  await waitForEmptyQueue();
  expect(deployment.listEmails(deployment.school.parent)).toHaveLength(1);
});

it('keeps every acknowledged write when the database drops its connections', async () => {
  const { stream, school } = await startBusyDeployment();

  for (let round = 0; round < 3 * ROUND_COUNT; round++) {
    await queryRows(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
      [APPLICATION_NAME],
    );
    await stream.waitForProgress();
  }

  await stream.stopWriting();
  expect(stream.failureCount).toBeGreaterThan(0);
  await expectWritesStoredOnce(school, stream);
});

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

it('accepts writes while more AI requests hang than the database pool has connections', async () => {
  const aiServer = await startHangingAiServer();
  const { deployment, stream, school } = await startBusyDeployment({ AI_CHAT_URL: aiServer.origin });
  const responses = Promise.all(Array.from({ length: 12 }, () => requestSuggestion(deployment)));
  await waitUntil(() => aiServer.requests.length === 12);

  await stream.stopWriting();

  aiServer.stopServer();
  expect(new Set((await responses).map(formatError))).toEqual(new Set(['503 AI_UNAVAILABLE']));
  expect(stream.failureCount).toBe(0);
  await expectWritesStoredOnce(school, stream);
});

it('answers a request in flight before it exits on SIGTERM', async () => {
  const aiServer = await startHangingAiServer();
  const deployment = await createDeployment({ AI_CHAT_URL: aiServer.origin, AI_TIMEOUT_SECONDS: 1 });
  const response = requestSuggestion(deployment);
  await waitUntil(() => aiServer.requests.length === 1);

  const exitCode = await deployment.server.stopProcess('SIGTERM');

  expect([formatError(await response), exitCode]).toEqual(['503 AI_UNAVAILABLE', 0]);
});
