import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { startAssessment } from '../../support/assessments.ts';
import {
  buildObservation,
  createObservation,
  createSpokenObservation,
  createWavFile,
  uploadAudio,
} from '../../support/learning.ts';
import { createChild, createTestSchool, createUser, renewClient } from '../../support/school.ts';
import { clock, runJobs } from '../../support/server.ts';

/** One second of a test tone, recorded by Chromium. Its bytes are detected as `video/mp4`. */
const M4A_FILE = readFileSync(new URL('../../fixtures/tone.m4a', import.meta.url));

it('saves a concurrently replayed observation once, under its clientId', async () => {
  const { teacher, childId } = await createTestSchool();
  const body = buildObservation(childId);

  await Promise.all([1, 2].map(() => readBody(teacher.post('/observations', body))));

  expect(await listItems(teacher, `/observations?childId=${childId}`)).toMatchObject([{ id: body.clientId }]);
});

it('ignores a replayed edit', async () => {
  const school = await createTestSchool();
  const path = `/observations/${(await createObservation(school)).id}`;
  const firstEdit = { clientId: randomUUID(), text: 'First' };
  await school.teacher.patch(path, firstEdit);
  await school.principal.patch(path, { text: 'Second' });

  expect((await readBody(school.teacher.patch(path, firstEdit))).text).toBe('Second');
});

it.each([
  ['keeps a past', '2027-03-01T07:00:00Z', '2027-03-01T07'],
  ['clamps a future', '2027-06-01T07:00:00Z', '2027-03-02T06'],
])('%s createdAt', async (_name, createdAt, expectedHour) => {
  const observation = await createObservation(await createTestSchool(), { createdAt });

  expect(observation.createdAt).toContain(expectedHour);
});

it('needs text or a recording', async () => {
  const { teacher, childId } = await createTestSchool();

  const response = await teacher.post('/observations', buildObservation(childId, { text: ' ' }));

  expect(response.body.details.fields).toEqual([{ path: 'text', code: 'required' }]);
});

it.each(['patch', 'delete'])('refuses a %s by another teacher', async (method) => {
  const school = await createTestSchool();
  const { id } = await createObservation(school);
  const otherTeacher = await createUser(school.principal);

  expect(formatError(await otherTeacher[method](`/observations/${id}`, { text: 'Changed' }))).toBe('403 FORBIDDEN');
});

it('shows an assessment the observations of its own term', async () => {
  clock.setTime('2027-04-10T08:00:00+02:00');
  const school = await createTestSchool();
  await createObservation(school, { text: 'Last year', createdAt: '2026-02-01T08:00:00+02:00' });
  await createObservation(school, { text: 'Term 1', createdAt: '2027-03-31T23:59:00+02:00' });
  await createObservation(school, { text: 'Term 2', createdAt: '2027-04-01T00:01:00+02:00' });

  const assessment = await readBody(school.teacher.get(`/assessments/${await startAssessment(school)}`));

  expect(assessment.observations).toMatchObject([{ text: 'Term 1' }]);
});

describe('a recording', () => {
  it('is served to staff with the type of its bytes', async () => {
    const school = await createTestSchool();
    const { url } = await readBody(uploadAudio(school, M4A_FILE));

    expect((await school.principal.get(url)).type).toBe('audio/mp4');
  });

  it('is hidden from the parent', async () => {
    const school = await createTestSchool();
    const { audioUrl } = await createSpokenObservation(school);

    expect(formatError(await school.parent.get(audioUrl))).toBe('404 NOT_FOUND');
  });

  it.each([
    [300, 200],
    [301, 413],
  ])('of %i seconds gets status %i', async (durationSeconds, expectedStatus) => {
    expect((await uploadAudio(await createTestSchool(), createWavFile(durationSeconds))).status).toBe(expectedStatus);
  });

  it.each([
    ['text', Buffer.from('not audio')],
    ['a truncated file', M4A_FILE.subarray(0, 60)],
    ['a file without samples', createWavFile(0)],
  ])('cannot be %s', async (_name, file) => {
    expect(formatError(await uploadAudio(await createTestSchool(), file))).toBe('400 UNSUPPORTED_AUDIO');
  });

  it('cannot be attached to another child', async () => {
    const school = await createTestSchool();
    const { id: audioMediaId } = await readBody(uploadAudio(school));
    const otherChildId = await createChild(school.teacher, school.classId);

    const response = await school.teacher.post('/observations', buildObservation(otherChildId, { audioMediaId }));

    expect(formatError(response)).toBe('404 NOT_FOUND');
  });

  it('is deleted with its observation', async () => {
    const school = await createTestSchool();
    const { id, audioUrl } = await createSpokenObservation(school);

    await school.teacher.delete(`/observations/${id}`);

    expect((await school.teacher.get(audioUrl)).status).toBe(404);
  });

  it('is deleted after 30 days unless an observation refers to it', async () => {
    const school = await createTestSchool();
    const { url: unattachedUrl } = await readBody(uploadAudio(school));
    const { audioUrl } = await createSpokenObservation(school);

    clock.setTime('2027-04-02T08:00:00+02:00');
    await runJobs();

    const teacher = await renewClient(school.teacher);
    expect([(await teacher.get(unattachedUrl)).status, (await teacher.get(audioUrl)).status]).toEqual([404, 200]);
  });
});
