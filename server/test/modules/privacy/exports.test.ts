import { beforeEach, describe, expect, it } from 'vitest';

import { listItems, readBody } from '../../support/api-client.ts';
import { createApprovedAssessment, createSubmittedAssessment } from '../../support/assessments.ts';
import { markChild } from '../../support/attendance.ts';
import { attachEvidence, createFilledIncident, publishIncident, SUSPECTED_ABUSE } from '../../support/incidents.ts';
import { createObservation, createRedFlag, createSpokenObservation } from '../../support/learning.ts';
import { setPhotoConsent, uploadPhoto } from '../../support/photos.ts';
import { addContact, addPerson, ID_NUMBER, setCustodyNote } from '../../support/pickup.ts';
import { downloadArchive, getSchoolId, listEntriesContaining, listPaths, parseTable } from '../../support/privacy.ts';
import { createChild, createParent, createTestSchool, createUser } from '../../support/school.ts';
import { dependencies, queryRows } from '../../support/server.ts';
import { addKiosk, createLeave, issueBadge } from '../../support/staff.ts';

let school;

beforeEach(async () => {
  school = await createTestSchool();
});

function createGuardianPrincipal() {
  return createUser(school.principal, { role: 'principal', childIds: [school.childId] });
}

async function addProfilePhoto() {
  await setPhotoConsent(school.parent, school.childId, true);
  return uploadPhoto(school.parent, school.childId, 'child_photo');
}

async function publishRestrictedIncident() {
  const incidentId = await createFilledIncident(school, SUSPECTED_ABUSE);
  await attachEvidence(school, incidentId);
  await publishIncident(school, incidentId);
  return incidentId;
}

describe('the personal export', () => {
  const downloadOwnData = (user = school.parent) => downloadArchive(user, '/me/export');

  it('holds the account, the child and the attendance', async () => {
    await markChild(school);

    const archive = await downloadOwnData();

    expect(parseTable(archive, 'users')).toMatchObject([{ email: school.parent.email }]);
    expect(parseTable(archive, 'children')).toMatchObject([{ firstName: 'Carli' }]);
    expect(parseTable(archive, 'attendance_marks')).toMatchObject([{ childName: 'Carli Botha', status: 'present' }]);
  });

  it('holds the approved report in the parent’s language, and no unapproved one', async () => {
    const id = await createApprovedAssessment(school);
    await createSubmittedAssessment(school, { term: 2 });

    const archive = await downloadOwnData();

    expect(parseTable(archive, 'reports')).toMatchObject([{ id }]);
    expect(listPaths(archive, /^reports/)).toEqual([expect.stringMatching(/Carli Botha.+ en \w+\.pdf$/)]);
  });

  it('holds no staff-only note, also for a guardian on the staff', async () => {
    await createObservation(school, { text: 'Confidential' });
    await createRedFlag(school, { description: 'Confidential' });
    await createSpokenObservation(school);

    const archive = await downloadOwnData(await createGuardianPrincipal());

    expect([...listEntriesContaining(archive, 'Confidential'), ...listPaths(archive, /^media/)]).toEqual([]);
  });

  it('holds no details of another guardian', async () => {
    const phone = '+27835550199';
    const otherGuardian = await createParent(school.principal, [school.childId], { name: 'Johan Botha', phone });
    await addContact(school.teacher, school.childId, { phone });
    await addContact(otherGuardian, school.childId, { phone });
    await addPerson({ ...school, parent: otherGuardian }, { idNumber: ID_NUMBER });

    const archive = await downloadOwnData();

    const details = ['Johan', otherGuardian.email, phone, ID_NUMBER];
    expect(details.flatMap((text) => listEntriesContaining(archive, text))).toEqual([]);
  });

  it('holds nothing of another family', async () => {
    await markChild(school);
    await addProfilePhoto();
    await createApprovedAssessment(school);
    const otherParent = await createParent(school.principal, [await createChild(school.principal, school.classId)]);

    const archive = await downloadOwnData(otherParent);

    expect([...listEntriesContaining(archive, school.childId), ...listPaths(archive, /^(media|reports)/)]).toEqual([]);
  });

  it('holds only a teacher’s own leave', async () => {
    const id = await createLeave(school.teacher);
    await createLeave(school.principal);

    expect(parseTable(await downloadOwnData(school.teacher), 'leave_requests')).toMatchObject([{ id }]);
  });
});

describe.each([
  ['/me/export', 'personal_data_exported'],
  ['/school/export', 'school_exported'],
])('%s for a principal who is the child’s guardian', (path, auditAction) => {
  let guardian;

  beforeEach(async () => {
    guardian = await createGuardianPrincipal();
  });

  it('holds no trace of a restricted incident', async () => {
    const incidentId = await publishRestrictedIncident();

    const archive = await downloadArchive(guardian, path);

    expect([incidentId, 'incident_'].flatMap((text) => listEntriesContaining(archive, text))).toEqual([]);
    expect(listPaths(archive, /^(media|reports)/)).toEqual([]);
  });

  it('holds no custody note', async () => {
    await setCustodyNote(school, 'Court order');

    expect(listEntriesContaining(await downloadArchive(guardian, path), 'Court order')).toEqual([]);
  });

  it('holds a photo unchanged', async () => {
    const photo = await readBody(guardian.get((await addProfilePhoto()).url));

    const archive = await downloadArchive(guardian, path);

    expect(archive[listPaths(archive, /^media\/Carli Botha\/.+\.jpeg$/)[0]]).toEqual(photo);
  });

  it('holds no photo once consent is withdrawn', async () => {
    await addProfilePhoto();
    await setPhotoConsent(school.parent, school.childId, false);

    expect(listPaths(await downloadArchive(guardian, path), /^media/)).toEqual([]);
  });

  it('is audited, with the read of each ID number', async () => {
    await queryRows('update children set id_number = $1 where id = $2', [ID_NUMBER, school.childId]);

    await downloadArchive(guardian, path);

    const entries = await listItems(guardian, '/audit-entries');
    expect(entries.slice(0, 2).map((entry) => entry.action)).toEqual([auditAction, 'child_identity_read']);
  });
});

describe('the school export', () => {
  const downloadSchool = () => downloadArchive(school.principal, '/school/export');

  it('gives another principal the restricted incident with its PDFs, photo and signatures', async () => {
    const id = await publishRestrictedIncident();

    const archive = await downloadSchool();

    expect(parseTable(archive, 'incidents')).toMatchObject([{ id }]);
    expect([/^reports/, /^media/].map((pattern) => listPaths(archive, pattern).length)).toEqual([2, 3]);
  });

  it('holds nothing of another school', async () => {
    await createApprovedAssessment(school);

    const archive = await downloadArchive((await createTestSchool()).principal, '/school/export');

    expect([school.childId, school.teacher.id].flatMap((id) => listEntriesContaining(archive, id))).toEqual([]);
    expect(listPaths(archive, /^reports/)).toEqual([]);
  });

  it('holds no password hash, PIN hash, badge barcode or pickup token', async () => {
    await addKiosk(school);
    const credentials = ['$argon2', await issueBadge(school), (await addPerson(school)).qrToken];

    const archive = await downloadSchool();

    expect(credentials.flatMap((text) => listEntriesContaining(archive, text))).toEqual([]);
  });

  it('escapes text that a spreadsheet would evaluate', async () => {
    await createObservation(school, { text: '=1+1,\n"two"' });

    expect(parseTable(await downloadSchool(), 'observations')).toMatchObject([{ text: '\'=1+1,\n"two"' }]);
  });

  it('keeps a child’s name from leaving the media directory', async () => {
    await addProfilePhoto();
    await readBody(school.principal.patch(`/children/${school.childId}`, { firstName: '../..', lastName: '\\etc' }));

    expect(listPaths(await downloadSchool(), /\.jpeg$/)).toEqual([expect.stringMatching(/^media\/etc\/[^/]+$/)]);
  });

  it('holds each row of a table that spans several batches once', async () => {
    await queryRows(
      `insert into attendance_marks (school_id, child_id, class_id, date, status, marked_at)
       select school_id, id, class_id, date '2027-03-01' - day, 'present', now()
       from children, generate_series(1, 2000) as day where id = $1`,
      [school.childId],
    );

    const dates = parseTable(await downloadSchool(), 'attendance_marks').map((row) => row.date);

    expect([dates.length, new Set(dates).size]).toEqual([2000, 2000]);
  });

  it('completes without a file that is no longer stored', async () => {
    await addProfilePhoto();
    await dependencies.mediaStore.deleteSchoolFiles(await getSchoolId(school));

    expect(listPaths(await downloadSchool(), /^media/)).toEqual([]);
  });
});
