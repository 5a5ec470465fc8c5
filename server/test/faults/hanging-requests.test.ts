import { expect, it, onTestFinished } from 'vitest';

import { startAiServer } from '../support/ai-server.ts';
import { createApiClient, formatError } from '../support/api-client.ts';
import { FIRST_SKILL_ID } from '../support/assessments.ts';
import { createDeployment, waitUntil } from './fixtures.ts';
import { expectWritesStoredOnce, startBusyDeployment } from './write-stream.ts';

async function startHangingAiServer() {
  const aiServer = await startAiServer();
  onTestFinished(aiServer.stopServer);
  return aiServer;
}

async function requestSuggestion({ school, server }) {
  const body = { childId: school.childId, skillId: FIRST_SKILL_ID };
  return await createApiClient(school.teacher.token, server.origin).post('/red-flags/generate-suggestion', body);
}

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
