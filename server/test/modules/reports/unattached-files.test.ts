import { expect, it } from 'vitest';

import { deleteUnattachedReportFiles } from '../../../src/modules/reports/jobs.ts';
import { attachEvidence, startIncident } from '../../support/incidents.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { createTestSchool } from '../../support/school.ts';
import { clock, dependencies, queryRows } from '../../support/server.ts';

const AFTER_29_DAYS = '2027-03-31T08:00:00+02:00';
const AFTER_31_DAYS = '2027-04-02T08:00:00+02:00';

async function isKeptByJobAt(time, { id }) {
  clock.setTime(time);
  await deleteUnattachedReportFiles(dependencies);
  return (await queryRows('select id from media where id = $1', [id])).length === 1;
}

it.each([
  ['keeps', 29, AFTER_29_DAYS, true],
  ['deletes', 31, AFTER_31_DAYS, false],
])('%s a photo that no report shows after %i days', async (_result, _dayCount, time, isKept) => {
  const { teacher, childId } = await createTestSchool();
  const photo = await uploadPhoto(teacher, childId, 'incident_photo');

  expect(await isKeptByJobAt(time, photo)).toBe(isKept);
});

it('keeps the photo of a draft', async () => {
  const school = await createTestSchool();
  const photo = await attachEvidence(school, await startIncident(school));

  expect(await isKeptByJobAt(AFTER_31_DAYS, photo)).toBe(true);
});
