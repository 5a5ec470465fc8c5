import { beforeEach, expect, it } from 'vitest';

import { anonymous, formatError, listItems, readBody } from '../../support/api-client.ts';
import { getRegisterItem, markChild, runAutoAbsentAt } from '../../support/attendance.ts';
import { uploadLogo } from '../../support/files.ts';
import { createApprovedIncident } from '../../support/incidents.ts';
import { createSpokenObservation } from '../../support/learning.ts';
import { collectChild } from '../../support/pickup.ts';
import {
  downloadArchive,
  eraseUser,
  getSchoolId,
  listStorageKeys,
  listTablesContaining,
  parseTable,
  runJobsOn,
} from '../../support/privacy.ts';
import { createInvite, createTestSchool, listNotificationTypes, PASSWORD, renewClient } from '../../support/school.ts';
import { getEmails } from '../../support/server.ts';
import { addClockEvent, createProfessionalSchool, startKiosk } from '../../support/staff.ts';

const ERASURE_DATE = '2027-04-01';

let school;

beforeEach(async () => {
  school = await createProfessionalSchool();
});

function closeSchool(schoolName = 'Sunflower') {
  return readBody(school.principal.post('/school/close', { schoolName }));
}

it('refuses another name', async () => {
  const response = await school.principal.post('/school/close', { schoolName: 'Sunflowers' });

  expect(response.body.details.fields).toEqual([{ path: 'schoolName', code: 'name_mismatch' }]);
});

it('sets the erasure 30 days on, whatever the capitals of the typed name', async () => {
  await closeSchool(' sunflower ');

  expect(await readBody(school.principal.get('/me'))).toMatchObject({ schoolErasureDate: ERASURE_DATE });
});

it.each(['teacher', 'parent'])('signs a %s out', async (role) => {
  await closeSchool();

  expect(formatError(await school[role].get('/me'))).toBe('401 UNAUTHENTICATED');
});

it('tells a parent who signs in that the school is closed', async () => {
  await closeSchool();

  const response = await anonymous.post('/auth/login', { email: school.parent.email, password: PASSWORD });

  expect(formatError(response)).toBe('403 SCHOOL_CLOSED');
});

it('refuses to accept an invite', async () => {
  const { inviteToken } = await createInvite(school.principal);
  await closeSchool();

  const response = await anonymous.post('/auth/accept-invite', { inviteToken, password: PASSWORD });

  expect(formatError(response)).toBe('403 SCHOOL_CLOSED');
});

it('revokes a kiosk, also for after the reopening', async () => {
  const kiosk = await startKiosk(school.principal);

  await closeSchool();
  await readBody(school.principal.post('/school/reopen'));

  expect(formatError(await kiosk.post('/kiosk/clock-events'))).toBe('401 UNAUTHENTICATED');
});

it('refuses the principal’s writes', async () => {
  await closeSchool();

  expect(formatError(await school.principal.patch('/school', { name: 'Aloe' }))).toBe('403 SCHOOL_CLOSED');
});

it('still lets the principal export', async () => {
  await closeSchool();

  expect(parseTable(await downloadArchive(school.principal, '/school/export'), 'children')).toHaveLength(1);
});

it('marks nobody absent', async () => {
  await closeSchool();

  await runAutoAbsentAt('09:01');

  expect(await getRegisterItem({ ...school, teacher: school.principal })).toMatchObject({ status: null });
});

it('e-mails a parent no reminder', async () => {
  await createApprovedIncident(school);
  const emailsBefore = await getEmails(school.parent.email);
  await closeSchool();

  await runJobsOn('2027-03-05');

  expect(await getEmails(school.parent.email)).toEqual(emailsBefore);
});

it('warns the principal once before the erasure', async () => {
  await closeSchool();

  await runJobsOn('2027-03-25');
  await runJobsOn('2027-03-31');

  expect(await listNotificationTypes(school.principal)).toEqual(['school_erasure_reminder', 'school_closed']);
});

it('erases every row and file on the erasure date', async () => {
  const schoolId = await getSchoolId(school);
  await markChild(school);
  await createApprovedIncident(school);
  await createSpokenObservation(school);
  await collectChild(school);
  await readBody(addClockEvent(school, '2027-03-02', '07:00'));
  await eraseUser(school, school.teacher);
  await closeSchool();

  await runJobsOn(ERASURE_DATE);

  expect([...(await listTablesContaining(schoolId)), ...(await listStorageKeys(schoolId))]).toEqual([]);
});

it('leaves another school’s files', async () => {
  const { principal } = await createTestSchool();
  const logo = await uploadLogo(principal);
  await closeSchool();

  await runJobsOn(ERASURE_DATE);

  expect((await (await renewClient(principal)).get(logo.url)).status).toBe(200);
});

it('erases nothing once the school is reopened', async () => {
  await closeSchool();

  await readBody(school.principal.post('/school/reopen'));
  await runJobsOn(ERASURE_DATE);

  expect(await listItems(await renewClient(school.teacher), '/children')).toHaveLength(1);
});
