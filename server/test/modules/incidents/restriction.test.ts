import { beforeAll, describe, expect, it } from 'vitest';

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
    await startIncident(school);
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
    ['/home/staff', { approvalCount: 0, care: { unsignedIncidentCount: 0 } }],
    ['/home/family', { children: [{ care: { incidentsToSign: [] } }] }],
    ['/incident-summaries/2027-03', { incidentCount: 0, incidents: [] }],
  ])('%s counts none of them for a principal who is a guardian', async (path, expectedBody) => {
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
