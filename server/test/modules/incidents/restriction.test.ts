import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { listItems, readBody } from '../../support/api-client.ts';
import { readPdfText } from '../../support/files.ts';
import {
  attachEvidence,
  createApprovedIncident,
  createFilledIncident,
  createSubmittedIncident,
  publishIncident,
  startIncident,
  SUSPECTED_ABUSE,
} from '../../support/incidents.ts';
import { createInvite, createTestSchool, createUser, listNotificationTypes } from '../../support/school.ts';
import { clock, getEmails, runJobs } from '../../support/server.ts';

async function createStaffGuardian({ principal, childId }, role) {
  const staffMember = await createUser(principal, { role, name: 'Johan Botha' });
  await createInvite(principal, { role: 'parent', email: staffMember.email, childIds: [childId] });
  return staffMember;
}

describe('with an unclassified draft, and a submitted and an approved restricted incident', () => {
  let users;
  let recordPaths;

  beforeAll(async () => {
    const school = await createTestSchool();
    users = {
      ...school,
      colleague: await createUser(school.principal),
      guardianTeacher: await createStaffGuardian(school, 'teacher'),
      guardianPrincipal: await createStaffGuardian(school, 'principal'),
    };
    await startIncident(school, { reporterDetails: { registrationNumber: 'C 1234' } });
    await createSubmittedIncident(school, SUSPECTED_ABUSE);
    const approvedId = await createFilledIncident(school, SUSPECTED_ABUSE);
    const { url } = await attachEvidence(school, approvedId);
    await publishIncident(school, approvedId);
    const suffixes = ['', '/formatted', '/document', '/pdf', '/pages/1'];
    recordPaths = [url, `${url}?size=thumbnail`, ...suffixes.map((suffix) => `/incidents/${approvedId}${suffix}`)];
    clock.setTime('2027-03-05T08:00:00+02:00');
    await runJobs();
  });

  async function readStatuses(user) {
    return new Set(await Promise.all(recordPaths.map(async (path) => (await user.get(path)).status)));
  }

  it.each(['principal', 'teacher'])('the %s can read the record and its files', async (name) => {
    expect(await readStatuses(users[name])).toEqual(new Set([200]));
  });

  it('the principal is notified', async () => {
    expect(await listNotificationTypes(users.principal)).toEqual(['incident_submitted', 'incident_submitted']);
  });

  describe.each(['parent', 'colleague', 'guardianTeacher', 'guardianPrincipal'])('the %s', (name) => {
    it('cannot read the record or its files', async () => {
      expect(await readStatuses(users[name])).toEqual(new Set([404]));
    });

    it('has an empty list', async () => {
      expect(await listItems(users[name], '/incidents')).toEqual([]);
    });

    it('has no notification', async () => {
      expect(await listNotificationTypes(users[name])).toEqual([]);
      expect((await users[name].get('/notifications/unread-count')).body.unreadCount).toBe(0);
    });

    it('gets no e-mail', async () => {
      expect((await getEmails(users[name].email)).filter(({ subject }) => subject.includes('incident'))).toEqual([]);
    });
  });

  it.each([
    ['/approval-queue', { incidents: [] }],
    ['/incident-form', { reporterDetails: { registrationNumber: '' } }],
    ['/home/staff', { approvalCount: 0, care: { unsignedIncidentCount: 0 } }],
    ['/home/family', { children: [{ care: { incidentsToSign: [] } }] }],
    ['/incident-summaries/2027-03', { incidentCount: 0, incidents: [] }],
  ])('%s reveals none of them to a principal who is a guardian', async (path, expectedBody) => {
    expect(await readBody(users.guardianPrincipal.get(path))).toMatchObject(expectedBody);
  });

  it('the summary PDF counts them without naming the child', async () => {
    const text = await readPdfText(users.principal, '/incident-summaries/2027-03/pdf');

    expect(text).toContain('2 incidents');
    expect(text).not.toContain('Carli');
  });
});

it('hides the earlier version once a restricted correction is approved', async () => {
  const school = await createTestSchool();
  const firstId = await createApprovedIncident(school);
  const { id } = await readBody(school.teacher.post(`/incidents/${firstId}/revise`));
  await readBody(school.teacher.patch(`/incidents/${id}`, { sections: SUSPECTED_ABUSE }));

  await publishIncident(school, id);

  expect((await school.parent.get(`/incidents/${firstId}`)).status).toBe(404);
});

it('keeps the correction of a restricted incident restricted', async () => {
  const school = await createTestSchool();
  const firstId = await createApprovedIncident(school, SUSPECTED_ABUSE);
  const { id } = await readBody(school.principal.post(`/incidents/${firstId}/revise`));

  await publishIncident(school, id);

  expect(await listItems(school.parent, '/incidents')).toEqual([]);
});

it.each([
  [true, 'restricted', SUSPECTED_ABUSE],
  [false, 'unrestricted', {}],
])('sets isExportable=%s for a submitted %s incident', async (isExportable, _description, sections) => {
  const school = await createTestSchool();
  const incidentId = await createSubmittedIncident(school, sections);

  expect(await readBody(school.teacher.get(`/incidents/${incidentId}/document`))).toMatchObject({ isExportable });
});

describe('a child of the only principal', () => {
  let school;
  beforeEach(async () => {
    school = await createTestSchool();
    await createInvite(school.principal, { role: 'parent', email: school.principal.email, childIds: [school.childId] });
  });

  const listChildIdsWithoutApprover = async () =>
    (await readBody(school.teacher.get('/incident-form'))).childIdsWithoutApprover;

  it('has no approver', async () => {
    expect(await listChildIdsWithoutApprover()).toEqual([school.childId]);
  });

  it('has an approver once another principal joins', async () => {
    await createUser(school.principal, { role: 'principal' });

    expect(await listChildIdsWithoutApprover()).toEqual([]);
  });

  it('has no approver if that principal is also a guardian', async () => {
    await createStaffGuardian(school, 'principal');

    expect(await listChildIdsWithoutApprover()).toEqual([school.childId]);
  });
});
