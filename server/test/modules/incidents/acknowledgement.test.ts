import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { readPdfText } from '../../support/files.ts';
import {
  acknowledgeIncident,
  attachEvidence,
  createApprovedIncident,
  createFilledIncident,
  createSignedIncident,
  createSubmittedIncident,
  publishIncident,
} from '../../support/incidents.ts';
import { createTestSchool, listNotificationTypes } from '../../support/school.ts';
import { clock, getEmails, runJobs } from '../../support/server.ts';

const AFTER_48_HOURS = '2027-03-04T08:05:00+02:00';

let school;
beforeEach(async () => {
  school = await createTestSchool();
});

function runJobsAt(time) {
  clock.setTime(time);
  return runJobs();
}

it('notifies the principal of a submission', async () => {
  await createSubmittedIncident(school);

  expect(await listNotificationTypes(school.principal)).toEqual(['incident_submitted']);
});

it('describes no injury in the parent’s e-mail', async () => {
  await createApprovedIncident(school);

  const { subject, text } = (await getEmails(school.parent.email)).at(-1);

  expect(subject).toBe('Please read and sign an incident report about Carli');
  expect(text).not.toMatch(/fall|knee|graze|hosepipe/i);
});

it('shows the parent approved evidence without photo consent', async () => {
  const incidentId = await createFilledIncident(school);
  const { url } = await attachEvidence(school, incidentId);

  await publishIncident(school, incidentId);

  expect((await school.parent.get(url)).status).toBe(200);
});

it('shows staff who has not signed', async () => {
  await createApprovedIncident(school);

  expect(await listItems(school.teacher, '/incidents?stage=unsigned')).toMatchObject([
    { unsignedGuardianNames: ['Marli Botha'] },
  ]);
});

describe('the parent’s signature', () => {
  it('acknowledges the incident once when sent twice concurrently', async () => {
    const incidentId = await createApprovedIncident(school);

    const responses = await Promise.all([1, 2].map(() => acknowledgeIncident(school, incidentId)));

    expect(responses.map(({ body }) => body.status ?? body.code).sort()).toEqual([
      'INVALID_TRANSITION',
      'acknowledged',
    ]);
  });

  it('produces a new PDF version', async () => {
    const incidentId = await createApprovedIncident(school);

    await acknowledgeIncident(school, incidentId);

    expect(await readPdfText(school.parent, `/incidents/${incidentId}/pdf`)).toMatch(
      /Parent or guardian Marli Botha.*Approved by Anele Dlamini on 2 March 2027 · Version 1\.1/,
    );
  });

  it('leaves the approved PDF byte-identical', async () => {
    const incidentId = await createApprovedIncident(school);
    const approvedPdf = await readBody(school.parent.get(`/incidents/${incidentId}/pdf`));

    await acknowledgeIncident(school, incidentId);

    expect(approvedPdf.equals(await readBody(school.parent.get(`/incidents/${incidentId}/pdf?minorVersion=0`)))).toBe(
      true,
    );
  });

  it('cannot be given by a principal who is not a guardian', async () => {
    const incidentId = await createApprovedIncident(school);

    expect(formatError(await acknowledgeIncident({ ...school, parent: school.principal }, incidentId))).toBe(
      '403 FORBIDDEN',
    );
  });

  it('can be given while a correction is a draft', async () => {
    const incidentId = await createApprovedIncident(school);
    await readBody(school.teacher.post(`/incidents/${incidentId}/revise`));

    expect((await acknowledgeIncident(school, incidentId)).body.status).toBe('acknowledged');
  });

  it('is asked for again after a correction', async () => {
    const incidentId = await createApprovedIncident(school);
    await acknowledgeIncident(school, incidentId);
    const { id } = await readBody(school.teacher.post(`/incidents/${incidentId}/revise`));

    await publishIncident(school, id);

    expect((await school.parent.get('/home/family')).body.children[0].care.incidentsToSign).toMatchObject([
      { id, version: 2 },
    ]);
  });
});

describe('the reminder', () => {
  it('is not sent before 48 hours', async () => {
    await createApprovedIncident(school);

    await runJobsAt('2027-03-04T07:55:00+02:00');

    expect(await listNotificationTypes(school.parent)).toEqual(['incident_approved']);
  });

  it('is sent once', async () => {
    await createApprovedIncident(school);

    await runJobsAt(AFTER_48_HOURS);
    await runJobsAt('2027-03-07T08:05:00+02:00');

    expect(await listNotificationTypes(school.parent)).toEqual(['incident_reminder', 'incident_approved']);
  });

  it('is not sent after the signature', async () => {
    await acknowledgeIncident(school, await createApprovedIncident(school));

    await runJobsAt(AFTER_48_HOURS);

    expect(await listNotificationTypes(school.parent)).toEqual(['incident_approved']);
  });
});

it('gives a guardian who is unlinked after submission no notice, reminder or access', async () => {
  const { principal, parent, childId } = school;
  const incidentId = await createSubmittedIncident(school);
  await readBody(principal.delete(`/children/${childId}/guardians/${parent.id}`));

  await readBody(principal.post(`/incidents/${incidentId}/approve`));
  await runJobsAt(AFTER_48_HOURS);

  expect(await listNotificationTypes(parent)).toEqual([]);
  expect((await getEmails(parent.email)).filter(({ subject }) => subject.includes('incident'))).toEqual([]);
  expect((await parent.get(`/incidents/${incidentId}`)).status).toBe(404);
});

describe('on Standard', () => {
  it('a submitted incident can still be approved and signed', async () => {
    const incidentId = await createSubmittedIncident(school);
    await readBody(school.principal.patch('/school', { plan: 'standard' }));

    await school.principal.post(`/incidents/${incidentId}/approve`);

    expect((await acknowledgeIncident(school, incidentId)).body.status).toBe('acknowledged');
  });

  it('Home does not ask the author to finish a draft', async () => {
    await createFilledIncident(school);
    await readBody(school.principal.patch('/school', { plan: 'standard' }));

    expect((await readBody(school.teacher.get('/home/staff'))).care.incidentDrafts).toEqual([]);
  });

  it('a draft cannot be submitted', async () => {
    const incidentId = await createSignedIncident(school);
    await readBody(school.principal.patch('/school', { plan: 'standard' }));

    expect(formatError(await school.teacher.post(`/incidents/${incidentId}/submit`))).toBe('403 PLAN_UPGRADE_REQUIRED');
  });
});
