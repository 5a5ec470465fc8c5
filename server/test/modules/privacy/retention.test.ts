import { beforeEach, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { listRegisterItems, markChild } from '../../support/attendance.ts';
import { createApprovedIncident, startIncident, SUSPECTED_ABUSE } from '../../support/incidents.ts';
import {
  downloadArchive,
  eraseFamily,
  eraseUser,
  getSchoolId,
  listEntriesContaining,
  listPaths,
  listStorageKeys,
  listTablesContaining,
  runJobsOn,
} from '../../support/privacy.ts';
import { createTestSchool, createUser, renewClient } from '../../support/school.ts';
import { runJobs } from '../../support/server.ts';
import { addClockEvent } from '../../support/staff.ts';

let school;

beforeEach(async () => {
  school = await createTestSchool();
  await markChild(school);
});

async function listRetainedRecords(requestId, principal = school.principal) {
  return (await readBody((await renewClient(principal)).get(`/deletion-requests/${requestId}`))).retainedRecords;
}

it('keeps attendance and an incident for 3 years, and an injury until the 19th birthday', async () => {
  await startIncident(school, { injuries: { hasNoInjury: true } });
  await createApprovedIncident(school);

  expect(await listRetainedRecords(await eraseFamily(school))).toEqual([
    { subjectName: 'Carli Botha', category: 'attendance', purgeDate: '2030-03-02' },
    { subjectName: 'Carli Botha', category: 'incidents', purgeDate: '2030-03-02' },
    { subjectName: 'Carli Botha', category: 'incidents', purgeDate: '2040-07-15' },
  ]);
});

it('gives the principal the incident’s frozen PDF unchanged', async () => {
  const pdf = await readBody(school.principal.get(`/incidents/${await createApprovedIncident(school)}/pdf`));
  const requestId = await eraseFamily(school);
  await runJobs();

  const archive = await downloadArchive(school.principal, `/deletion-requests/${requestId}/retained-records`);

  expect(archive[listPaths(archive, / en \w+\.pdf$/)[0]].equals(pdf)).toBe(true);
});

it('gives the principal an erased teacher’s hours', async () => {
  await readBody(addClockEvent(school, '2027-03-02', '07:00'));
  const requestId = await eraseUser(school, school.teacher);

  const archive = await downloadArchive(school.principal, `/deletion-requests/${requestId}/retained-records`);

  expect(archive[listPaths(archive, /clock_events/)[0]].toString()).toMatch(
    /Pieter Marais,.+2027-03-02T07:00:00\+02:00/,
  );
});

it('hides an erased child’s attendance from teachers', async () => {
  await eraseFamily(school);

  expect(await listRegisterItems(school)).toEqual([]);
});

it('hides an erased child’s incident from its author', async () => {
  const incidentId = await startIncident(school);

  await eraseFamily(school);

  expect(formatError(await school.teacher.get(`/incidents/${incidentId}`))).toBe('404 NOT_FOUND');
});

it('still hides a restricted incident from a principal who was the child’s guardian', async () => {
  const guardian = await createUser(school.principal, { role: 'principal', childIds: [school.childId] });
  const incidentId = await createApprovedIncident(school, SUSPECTED_ABUSE);

  const requestId = await eraseFamily(school);

  expect(await listRetainedRecords(requestId, guardian)).toMatchObject([{ category: 'attendance' }]);
  expect(await listItems(guardian, '/audit-entries?category=approvals')).toEqual([]);
  expect(listEntriesContaining(await downloadArchive(guardian, '/school/export'), incidentId)).toEqual([]);
});

it.each([
  ['2030-03-01', ['attendance', 'incidents']],
  ['2030-03-02', ['incidents']],
])('on %s still holds %j', async (date, expectedCategories) => {
  await createApprovedIncident(school);
  const requestId = await eraseFamily(school);

  await runJobsOn(date);

  expect((await listRetainedRecords(requestId)).map((record) => record.category)).toEqual(expectedCategories);
});

it('leaves no row or file about the child after the last purge', async () => {
  const schoolId = await getSchoolId(school);
  await createApprovedIncident(school);
  await eraseFamily(school);

  await runJobsOn('2040-07-15');

  expect([...(await listTablesContaining('Carli', schoolId)), ...(await listStorageKeys(schoolId))]).toEqual([]);
});
