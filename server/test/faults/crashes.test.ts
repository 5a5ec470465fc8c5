import { expect, it } from 'vitest';

import { runInTransaction } from '../../src/dependencies.ts';
import { unlockAbandonedJobs } from '../../src/jobs/queue.ts';
import { createApiClient } from '../support/api-client.ts';
import { createApprovedAssessment, createSubmittedAssessment } from '../support/assessments.ts';
import { dependencies, queryRows } from '../support/server.ts';
import {
  APPLICATION_NAME,
  countJobs,
  createDeployment,
  ROUND_COUNT,
  waitForEmptyQueue,
  waitUntil,
} from './fixtures.ts';
import { expectWritesStoredOnce, startBusyDeployment } from './write-stream.ts';

function dropServerConnections(condition = 'true') {
  return queryRows(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1 and ${condition}`,
    [APPLICATION_NAME],
  );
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
    await dropServerConnections();
    await stream.waitForProgress();
  }

  await stream.stopWriting();
  expect(stream.failureCount).toBeGreaterThan(0);
  await expectWritesStoredOnce(school, stream);
});

it('runs later jobs after a connection drops while a job’s failure is being recorded', async () => {
  const deployment = await createDeployment();
  const { school } = deployment;
  deployment.smtp.isStalled = true;
  await createSubmittedAssessment(school);
  await waitUntil(async () => (await countJobs('locked_at is null')) === 0);

  await runInTransaction(dependencies, async ({ database }) => {
    await database.execute('select from graphile_worker._private_jobs for update');
    await deployment.smtp.stopServer();
    await waitUntil(async () => (await dropServerConnections(`wait_event_type = 'Lock'`)).length > 0);
  });
  await deployment.startSmtp();
  await createApiClient(undefined, deployment.server.origin).post('/auth/forgot-password', {
    email: school.parent.email,
  });

  await waitUntil(() => deployment.listEmails(school.parent).length > 0);
  expect(deployment.server.child.exitCode).toBeNull();
});
