import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import {
  addEntry,
  buildPhotoEntry,
  createApprovedBabyReport,
  createBabySchool,
  createSubmittedBabyReport,
} from '../../support/baby-reports.ts';
import { sendPhoto, setPhotoConsent, uploadPhoto } from '../../support/photos.ts';
import { createParent } from '../../support/school.ts';
import { queryRows } from '../../support/server.ts';

let school;
beforeEach(async () => {
  school = await createBabySchool();
});

const recordAnswer = (user, isGranted) => setPhotoConsent(user, school.childId, isGranted);
const readListedChild = async () => (await listItems(school.teacher, '/children'))[0];

describe('consent', () => {
  it.each(['child_photo', 'baby_photo'])('is off until given, so a %s is refused', async (purpose) => {
    expect(formatError(await sendPhoto(school.teacher, school.childId, purpose))).toBe('403 PHOTO_CONSENT_REQUIRED');
  });

  it('records who changed it and when', async () => {
    await recordAnswer(school.principal, true);

    expect((await recordAnswer(school.parent, false)).history).toMatchObject([
      { userName: 'Marli Botha', isPaper: false, isGranted: false, createdAt: expect.stringMatching(/^2027-03-02/) },
      { userName: 'Anele Dlamini', isPaper: true, isGranted: true },
    ]);
  });

  it('is audited', async () => {
    await recordAnswer(school.parent, true);

    expect(await queryRows('select action from audit_entries where actor_id = $1', [school.parent.id])).toEqual([
      { action: 'photo_consent_granted' },
    ]);
  });

  it('stays off while one guardian refuses', async () => {
    await recordAnswer(await createParent(school.principal, [school.childId]), false);
    await recordAnswer(school.principal, true);

    expect(await recordAnswer(school.parent, true)).toMatchObject({
      isGranted: false,
      ownAnswer: true,
      paperAnswer: true,
    });
  });

  it('follows a guardian’s latest answer', async () => {
    await recordAnswer(school.parent, false);

    expect((await recordAnswer(school.parent, true)).isGranted).toBe(true);
  });

  it('ends when the only guardian who gave it is unlinked', async () => {
    await recordAnswer(school.parent, true);

    await school.principal.delete(`/children/${school.childId}/guardians/${school.parent.id}`);

    expect((await readListedChild()).hasPhotoConsent).toBe(false);
  });

  it.each([
    ['teacher', {}],
    ['parent', { isPaper: true }],
    ['principal', { isPaper: false }],
  ])('cannot be recorded by the %s with %o', async (role, fields) => {
    const response = await school[role].put(`/children/${school.childId}/consents/photo`, {
      isGranted: true,
      ...fields,
    });

    expect(formatError(response)).toBe('403 FORBIDDEN');
  });
});

describe('with consent', () => {
  beforeEach(() => recordAnswer(school.parent, true));

  it('lists the profile photo as a thumbnail', async () => {
    await uploadPhoto(school.parent, school.childId, 'child_photo');

    const thumbnail = await readBody(school.teacher.get((await readListedChild()).photoUrl));

    expect((await sharp(thumbnail).metadata()).width).toBe(320);
  });

  it('deletes a removed profile photo', async () => {
    const { url } = await uploadPhoto(school.teacher, school.childId, 'child_photo');

    await school.parent.delete(`/children/${school.childId}/photo`);

    expect((await school.teacher.get(url)).status).toBe(404);
  });

  it('shows a baby photo in the approval queue', async () => {
    const entry = await buildPhotoEntry(school);
    await createSubmittedBabyReport(school, entry);

    expect((await school.principal.get('/approval-queue')).body.babyReports).toMatchObject([
      { photoIds: [entry.value.mediaId] },
    ]);
  });

  it.each([
    [404, 'submitted', createSubmittedBabyReport],
    [200, 'approved', createApprovedBabyReport],
  ])('answers the parent %i for the photo of a report that is %s', async (expectedStatus, _status, createReport) => {
    const entry = await buildPhotoEntry(school);
    await createReport(school, entry);

    expect((await school.parent.get(`/media/${entry.value.mediaId}`)).status).toBe(expectedStatus);
  });

  it('freezes no photo into a baby report’s PDF', async () => {
    const reportId = await createApprovedBabyReport(school, await buildPhotoEntry(school));

    expect((await readBody(school.parent.get(`/baby-reports/${reportId}/pdf`))).includes('/Subtype /Image')).toBe(
      false,
    );
  });

  it('hides the profile photo on withdrawal', async () => {
    const { url } = await uploadPhoto(school.teacher, school.childId, 'child_photo');

    await recordAnswer(school.parent, false);

    expect((await readListedChild()).photoUrl).toBeNull();
    expect((await school.teacher.get(url)).status).toBe(404);
  });

  it('hides the photos of an approved report on withdrawal', async () => {
    const entry = await buildPhotoEntry(school);
    const reportId = await createApprovedBabyReport(school, entry);

    await recordAnswer(school.parent, false);

    expect((await school.principal.get(`/baby-reports/${reportId}`)).body.entries).toEqual([]);
    expect((await school.principal.get(`/media/${entry.value.mediaId}`)).status).toBe(404);
  });

  it('shows an approved photo again when consent is renewed', async () => {
    const entry = await buildPhotoEntry(school);
    await createApprovedBabyReport(school, entry);
    await recordAnswer(school.parent, false);

    await recordAnswer(school.parent, true);

    expect((await school.parent.get(`/media/${entry.value.mediaId}`)).status).toBe(200);
  });

  it('never publishes a photo that was hidden during approval', async () => {
    await addEntry(school);
    const reportId = await createSubmittedBabyReport(school, await buildPhotoEntry(school));
    await recordAnswer(school.parent, false);
    await readBody(school.principal.post(`/baby-reports/${reportId}/approve`));

    await recordAnswer(school.parent, true);

    expect((await readBody(school.parent.get(`/baby-reports/${reportId}`))).photoIds).toEqual([]);
  });

  it('rejects a photo entry that arrives after withdrawal', async () => {
    const entry = await buildPhotoEntry(school);

    await recordAnswer(school.parent, false);

    expect(formatError(await addEntry(school, entry))).toBe('403 PHOTO_CONSENT_REQUIRED');
  });
});
