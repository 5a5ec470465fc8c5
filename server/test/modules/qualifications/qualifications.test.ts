import { describe, expect, it } from 'vitest';

import { sendExpiryAlerts } from '../../../src/modules/qualifications/jobs.ts';
import { readBody } from '../../support/api-client.ts';
import { createTestSchool, listNotificationTypes } from '../../support/school.ts';
import { clock, dependencies, TEST_TIME } from '../../support/server.ts';
import { createProfessionalSchool, createQualification, getStaffProfile, setSchoolTime } from '../../support/staff.ts';

it.each([
  [null, 'valid'],
  ['2027-04-02', 'valid'],
  ['2027-04-01', 'expiring'],
  ['2027-03-02', 'expired'],
])('gives expiryDate=%s status=%s on 2 March', async (expiryDate, expectedStatus) => {
  expect((await createQualification(await createTestSchool(), expiryDate)).status).toBe(expectedStatus);
});

it('removes a deleted qualification from the profile', async () => {
  const school = await createTestSchool();
  const { id } = await createQualification(school, null);

  await school.principal.delete(`/qualifications/${id}`);

  expect((await getStaffProfile(school.teacher)).qualifications).toEqual([]);
});

describe('alerts', () => {
  const EXPIRY_DATE = '2027-04-10';

  async function runAlertsOn(...dates) {
    for (const date of dates) {
      setSchoolTime('06:00', date);
      await sendExpiryAlerts(dependencies);
    }
    clock.setTime(TEST_TIME);
  }

  it.each([
    [['2027-03-10'], []],
    [['2027-03-11'], ['qualification_expiring']],
    [['2027-03-11', '2027-03-12', '2027-04-09'], ['qualification_expiring']],
    [
      ['2027-03-11', EXPIRY_DATE],
      ['qualification_expired', 'qualification_expiring'],
    ],
    [['2027-04-12', '2027-04-13'], ['qualification_expired']],
  ])('after runs on %j are %j for the holder and the principal', async (dates, expectedTypes) => {
    const school = await createProfessionalSchool();
    await createQualification(school, EXPIRY_DATE);

    await runAlertsOn(...dates);

    expect(await listNotificationTypes(school.teacher)).toEqual(expectedTypes);
    expect(await listNotificationTypes(school.principal)).toEqual(expectedTypes);
  });

  it('reach a principal once about their own qualification', async () => {
    const school = await createProfessionalSchool();
    await createQualification(school, EXPIRY_DATE, school.principal);

    await runAlertsOn('2027-03-11');

    expect(await listNotificationTypes(school.principal)).toEqual(['qualification_expiring']);
  });

  it('start again after a renewal', async () => {
    const school = await createProfessionalSchool();
    const { id, name } = await createQualification(school, EXPIRY_DATE);
    await runAlertsOn('2027-03-11');

    await school.principal.put(`/qualifications/${id}`, { name, expiryDate: '2028-04-10' });
    await runAlertsOn(EXPIRY_DATE, '2028-03-11');

    expect(await listNotificationTypes(school.teacher)).toEqual(['qualification_expiring', 'qualification_expiring']);
  });

  it('stop when the holder is deactivated', async () => {
    const school = await createProfessionalSchool();
    await createQualification(school, EXPIRY_DATE);
    await school.principal.patch(`/staff/${school.teacher.id}`, { status: 'deactivated' });

    await runAlertsOn('2027-03-11');

    expect(await listNotificationTypes(school.principal)).toEqual([]);
  });

  it('are not sent once the school is closed', async () => {
    const school = await createProfessionalSchool();
    await createQualification(school, EXPIRY_DATE);
    await readBody(school.principal.post('/school/close', { schoolName: 'Sunflower' }));

    await runAlertsOn('2027-03-11');

    expect(await listNotificationTypes(school.principal)).not.toContain('qualification_expiring');
  });

  it('are not sent on Standard', async () => {
    const school = await createTestSchool();
    await createQualification(school, EXPIRY_DATE);
    await school.principal.patch('/school', { plan: 'standard' });

    await runAlertsOn('2027-03-11');

    expect(await listNotificationTypes(school.teacher)).toEqual([]);
  });
});
