import { beforeEach, expect, it } from 'vitest';

import { listItems, readBody } from '../../support/api-client.ts';
import { createApprovedIncident, SUSPECTED_ABUSE } from '../../support/incidents.ts';
import { setPhotoConsent } from '../../support/photos.ts';
import { addPerson, getOwnPerson, setActive } from '../../support/pickup.ts';
import { archiveChild, requestDeletion, runJobsOn } from '../../support/privacy.ts';
import { createTestSchool, createUser, renewClient } from '../../support/school.ts';
import { queryRows } from '../../support/server.ts';
import { addClockEvent } from '../../support/staff.ts';

let school;

beforeEach(async () => {
  school = await createTestSchool();
});

it('names the actor, the child and the subject, newest first', async () => {
  await setPhotoConsent(school.parent, school.childId, true);

  expect(await listItems(school.principal, '/audit-entries')).toMatchObject([
    { action: 'photo_consent_granted', actorName: 'Marli Botha', childName: 'Carli Botha', subjectName: null },
    { action: 'guardian_linked', actorName: 'Anele Dlamini', childName: 'Carli Botha', subjectName: 'Marli Botha' },
  ]);
});

it('names a pickup person, and the guardian of an own pickup row', async () => {
  await readBody(setActive(school.principal, await addPerson(school), false));
  await readBody(setActive(school.principal, await getOwnPerson(school), false));

  expect((await listItems(school.principal, '/audit-entries')).slice(0, 2)).toMatchObject([
    { action: 'pickup_right_withdrawn', subjectName: 'Marli Botha' },
    { action: 'pickup_person_deactivated', subjectName: 'Nomsa Zulu' },
  ]);
});

it('filters by category', async () => {
  await readBody(addClockEvent(school, '2027-03-02', '07:00'));

  expect(await listItems(school.principal, '/audit-entries?category=hours')).toMatchObject([
    { action: 'clock_event_corrected', subjectName: 'Pieter Marais' },
  ]);
});

it('shows the approval of a restricted incident only to a principal who is not the child’s guardian', async () => {
  const guardian = await createUser(school.principal, { role: 'principal', childIds: [school.childId] });

  await createApprovedIncident(school, SUSPECTED_ABUSE);

  expect(await listItems(school.principal, '/audit-entries?category=approvals')).toMatchObject([
    { reportType: 'incident' },
  ]);
  expect(await listItems(guardian, '/audit-entries?category=approvals')).toEqual([]);
});

it('records a deletion by the job without an actor or the erased names', async () => {
  await archiveChild(school);
  await requestDeletion(school.parent);

  await runJobsOn('2027-04-01');

  expect(await listItems(await renewClient(school.principal), '/audit-entries?category=deletions')).toMatchObject([
    { action: 'deletion_completed', actorName: null },
    { action: 'child_erased', childId: school.childId, childName: null },
    { action: 'deletion_requested', actorName: 'Name removed' },
  ]);
});

it('continues from the cursor', async () => {
  await queryRows(
    `insert into audit_entries (school_id, actor_id, action, created_at)
     select school_id, id, 'payroll_exported', now() from users, generate_series(1, 50) where id = $1`,
    [school.principal.id],
  );
  const { nextCursor } = await readBody(school.principal.get('/audit-entries'));

  expect(await listItems(school.principal, `/audit-entries?cursor=${nextCursor}`)).toMatchObject([
    { action: 'guardian_linked' },
  ]);
});
