import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import { createApiClient } from '../support/api-client.ts';
import { createSubmittedAssessment } from '../support/assessments.ts';
import { buildObservation, createTemplate } from '../support/learning.ts';
import { dependencies, queryRows } from '../support/server.ts';
import { createDeployment, waitUntil } from './fixtures.ts';

const OBSERVATION_WRITER_COUNT = 4;
const RETRY_DELAY_MS = 25;

/**
 * Writes observations and approvals to `deployment.server` until it is stopped. Like the app's outbox, it repeats a
 * request that gets a server error or no response.
 */
export function startWriteStream(deployment) {
  const { school } = deployment;
  const stream = { observationTexts: [], approvedReportIds: [], failureCount: 0, waitForProgress, stopWriting };
  let isStopping = false;
  let isTestFinished = false;
  onTestFinished(() => void (isStopping = isTestFinished = true));

  async function postUntilAnswered(user, path, body?) {
    while (!isTestFinished) {
      const request = createApiClient(user.token, deployment.server.origin).post(path, body);
      const response = await request.catch(() => undefined);
      if (response?.status < 500) return response;
      stream.failureCount += 1;
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  async function writeObservation() {
    const observation = buildObservation(school.childId, { text: randomUUID() });
    expect((await postUntilAnswered(school.teacher, '/observations', observation)).status).toBe(200);
    stream.observationTexts.push(observation.text);
  }

  async function writeApproval() {
    const reportId = await createSubmittedAssessment(school, { templateId: (await createTemplate(school)).id });
    const response = await postUntilAnswered(school.principal, `/assessments/${reportId}/approve`);
    // A repeated approval is a conflict if the first one committed and its response was lost.
    if (!response.ok) expect(response.body.code).toBe('INVALID_TRANSITION');
    stream.approvedReportIds.push(reportId);
  }

  const writers = [writeApproval, ...Array(OBSERVATION_WRITER_COUNT).fill(writeObservation)].map(async (writeOnce) => {
    while (!isStopping) await writeOnce();
  });

  /** Resolves after one more acknowledged write of each kind. */
  async function waitForProgress() {
    for (const writes of [stream.approvedReportIds, stream.observationTexts]) {
      const writeCount = writes.length;
      await Promise.race([waitUntil(() => writes.length > writeCount), ...writers]);
    }
  }

  async function stopWriting() {
    await waitForProgress();
    isStopping = true;
    await Promise.all(writers);
  }

  return stream;
}

/** Each acknowledged write is stored exactly once, and each approved report has its two PDFs and one notification. */
export async function expectWritesStoredOnce({ childId, parent }, { observationTexts, approvedReportIds }) {
  const observations = await queryRows('select text from observations where child_id = $1', [childId]);
  expect(observations.map(({ text }) => text).sort()).toEqual(observationTexts.toSorted());

  const reports = await queryRows(
    `select id, array(select storage_key from report_pdfs where report_id = reports.id) as "storageKeys",
       (select count(*)::int from notifications where ref_id = reports.id and user_id = $2) as "notificationCount"
     from reports where child_id = $1 and status = 'approved'`,
    [childId, parent.id],
  );
  expect(reports.map(({ id }) => id).sort()).toEqual(approvedReportIds.toSorted());
  for (const { storageKeys, notificationCount } of reports) {
    const files = await Promise.all(storageKeys.map(dependencies.mediaStore.readFile));
    expect(files.map((file) => file.includes('%%EOF'))).toEqual([true, true]);
    expect(notificationCount).toBe(1);
  }
}

export async function startBusyDeployment(environment?) {
  const deployment = await createDeployment(environment);
  const stream = startWriteStream(deployment);
  await stream.waitForProgress();
  return { deployment, stream, school: deployment.school };
}
