import { beforeEach, describe, expect, it } from 'vitest';

import { listItems } from '../../support/api-client.ts';
import {
  createAttendanceSchool,
  createClosure,
  getRegisterItem,
  markChild,
  reportAbsence,
  runAutoAbsentAt,
} from '../../support/attendance.ts';
import { createChild, createClass, createParent, createUser, listNotificationTypes } from '../../support/school.ts';
import { clock, getEmails, runJobs } from '../../support/server.ts';

let school;
beforeEach(async () => {
  school = await createAttendanceSchool();
});

async function expectNoAbsence(date?) {
  expect(await getRegisterItem(school, date)).toMatchObject({ status: null });
  expect(await listNotificationTypes(school.parent)).toEqual([]);
}

describe('at the cut-off', () => {
  it('marks an unmarked child absent as a scheduled job', async () => {
    clock.setTime('2027-03-02T09:00:00+02:00');

    await runJobs();

    expect(await getRegisterItem(school)).toMatchObject({ status: 'absent', isAutomatic: true });
  });

  it.each([
    ['en', 'Carli was not marked present by 09:00 on 2 March 2027'],
    ['af', 'Carli is op 2 Maart 2027 nie teen 09:00 teenwoordig gemerk nie'],
  ])('e-mails the parent in language=%s', async (language, expectedText) => {
    await school.parent.patch('/me', { language });

    await runAutoAbsentAt('09:00');

    expect(await getEmails(school.parent.email)).toMatchObject([{ text: expect.stringContaining(expectedText) }]);
  });

  it('notifies once over concurrent and repeated runs', async () => {
    await Promise.all([runAutoAbsentAt('09:00'), runAutoAbsentAt('09:00')]);
    await runAutoAbsentAt('09:01');

    expect(await listNotificationTypes(school.parent)).toEqual(['attendance_absent']);
  });

  it('notifies again on the next day', async () => {
    await runAutoAbsentAt('09:00');
    await runAutoAbsentAt('09:00', '2027-03-03');

    expect(await listNotificationTypes(school.parent)).toEqual(['attendance_absent', 'attendance_absent']);
  });

  it('catches up later on the same day', async () => {
    await runAutoAbsentAt('14:30');

    expect(await getRegisterItem(school)).toMatchObject({ isAutomatic: true });
  });

  it('leaves a marked child alone', async () => {
    await markChild(school);

    await runAutoAbsentAt('09:00');

    expect(await getRegisterItem(school)).toMatchObject({ status: 'present' });
    expect(await listNotificationTypes(school.parent)).toEqual([]);
  });

  it('skips a child who was added after it', async () => {
    clock.setTime('2027-03-02T09:30:00+02:00');
    const childId = await createChild(school.principal, school.classId);

    await runAutoAbsentAt('09:31');

    expect(await getRegisterItem({ ...school, childId })).toMatchObject({ status: null });
  });

  it.each([{ status: 'archived' }, { enrolmentDate: '2027-03-03' }])('skips a child with %j', async (changes) => {
    await school.principal.patch(`/children/${school.childId}`, changes);

    await runAutoAbsentAt('09:00');

    expect(await listNotificationTypes(school.parent)).toEqual([]);
  });

  it('runs on a Saturday for a school that opens then', async () => {
    await school.principal.patch('/school', { openWeekdays: [6] });

    await runAutoAbsentAt('09:00', '2027-03-06');

    expect(await getRegisterItem(school, '2027-03-06')).toMatchObject({ isAutomatic: true });
  });
});

describe('nobody is marked or notified', () => {
  it('before the cut-off of that school', async () => {
    await school.principal.patch('/school', { absenceCutoff: '10:00' });

    await runAutoAbsentAt('09:59');

    await expectNoAbsence();
  });

  it.each(['2027-03-06', '2027-03-22'])('on the closed day %s', async (date) => {
    await runAutoAbsentAt('09:00', date);

    await expectNoAbsence(date);
  });

  it.each(['closure', 'public_holiday'])('on a date entered with type=%s', async (type) => {
    await createClosure(school.principal, { type });

    await runAutoAbsentAt('09:00');

    await expectNoAbsence();
  });

  it('on Standard', async () => {
    await school.principal.patch('/school', { plan: 'standard' });

    await runAutoAbsentAt('09:00');

    await expectNoAbsence();
  });

  it('for an earlier date after the clock is set back', async () => {
    await markChild(school);
    await runAutoAbsentAt('09:00');

    await runAutoAbsentAt('09:00', '2027-03-01');

    await expectNoAbsence('2027-03-01');
  });

  it('after an upgrade later on the same day', async () => {
    await school.principal.patch('/school', { plan: 'standard' });
    await runAutoAbsentAt('09:00');
    await school.principal.patch('/school', { plan: 'professional' });

    await runAutoAbsentAt('14:00');

    await expectNoAbsence();
  });
});

describe('the reminder', () => {
  it('goes to the teacher once, from 15 minutes before the cut-off', async () => {
    await runAutoAbsentAt('08:45');
    await runAutoAbsentAt('08:46');

    expect(await listItems(school.teacher, '/notifications')).toMatchObject([
      {
        refId: school.classId,
        title: 'Finish the Sunbirds register before 09:00',
        createdAt: expect.stringContaining('T06:45'),
      },
    ]);
  });

  it.each([
    ['08:44', '2027-03-02'],
    ['09:00', '2027-03-02'],
    ['08:45', '2027-03-06'],
  ])('is not sent at %s on %s', async (time, date) => {
    await runAutoAbsentAt(time, date);

    expect(await listNotificationTypes(school.teacher)).toEqual([]);
  });

  it.each([
    ['marked', markChild],
    ['reported absent', reportAbsence],
  ])('is not sent when every child is %s', async (_state, recordChild) => {
    await recordChild(school);

    await runAutoAbsentAt('08:45');

    expect(await listNotificationTypes(school.teacher)).not.toContain('register_reminder');
  });

  it('is not sent to the teacher of another class', async () => {
    const otherTeacher = await createUser(school.principal, { classId: await createClass(school.principal) });

    await runAutoAbsentAt('08:45');

    expect(await listNotificationTypes(otherTeacher)).toEqual([]);
  });
});

describe('after an automatic mark', () => {
  beforeEach(() => runAutoAbsentAt('09:00'));

  it('a mark made offline before the cut-off replaces it', async () => {
    await markChild(school, { markedAt: '2027-03-02T07:30:00+02:00' });

    expect(await getRegisterItem(school)).toMatchObject({ status: 'present', isAutomatic: false });
  });

  it.each([
    [['late'], 1],
    [['present', 'late', 'absent', 'present'], 1],
    [['absent', 'present'], 1],
    [['absent'], 0],
  ])('the marks %j send correctionCount=%d', async (statuses, expectedCount) => {
    for (const status of statuses) await markChild(school, { status });

    const types = await listNotificationTypes(school.parent);

    expect(types.filter((type) => type === 'attendance_corrected')).toHaveLength(expectedCount);
  });

  it('a guardian who got no notice gets no correction', async () => {
    const laterGuardian = await createParent(school.principal, [school.childId]);

    await markChild(school);

    expect(await listNotificationTypes(laterGuardian)).toEqual([]);
  });

  it('a closure deletes it and keeps the marks of staff', async () => {
    await markChild(school, { date: '2027-03-01' });

    await createClosure(school.principal, { startDate: '2027-03-01', endDate: '2027-03-02' });

    expect(await getRegisterItem(school)).toMatchObject({ status: null });
    expect(await getRegisterItem(school, '2027-03-01')).toMatchObject({ status: 'present' });
  });
});

it('deletes Monday’s automatic marks when a holiday is proclaimed for the Sunday', async () => {
  await runAutoAbsentAt('09:00', '2027-03-08');

  await createClosure(school.principal, { type: 'public_holiday', startDate: '2027-03-07' });

  expect(await getRegisterItem(school, '2027-03-08')).toMatchObject({ status: null });
});
