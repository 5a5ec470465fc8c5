import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, readBody } from '../../support/api-client.ts';
import {
  createAttendanceSchool,
  getRegisterItem,
  markChild,
  markDates,
  reportAbsence,
  runAutoAbsentAt,
  TODAY,
} from '../../support/attendance.ts';
import { createClass, listNotificationTypes } from '../../support/school.ts';
import { clock, getEmails } from '../../support/server.ts';

let school;
beforeEach(async () => {
  school = await createAttendanceSchool();
});

const getMonth = (month) => readBody(school.parent.get(`/children/${school.childId}/attendance?month=${month}`));
const listAbsentDates = async () =>
  (await getMonth('2027-03')).days.filter((day) => day.status === 'absent').map((day) => day.date);

describe('an absence report', () => {
  it('shows on the register', async () => {
    await reportAbsence(school, { note: 'Fever' });

    expect(await getRegisterItem(school)).toMatchObject({
      status: 'absent',
      source: 'guardian',
      reason: 'sick',
      note: 'Fever',
    });
  });

  it('prevents the auto-absent notice', async () => {
    await reportAbsence(school);

    await runAutoAbsentAt('09:00');

    expect(await listNotificationTypes(school.parent)).toEqual([]);
  });

  it('takes precedence over an automatic mark', async () => {
    await runAutoAbsentAt('09:00');

    await reportAbsence(school);

    expect(await getRegisterItem(school)).toMatchObject({ source: 'guardian', isAutomatic: false });
  });

  it('does not replace the mark of a teacher', async () => {
    await markChild(school);

    await readBody(reportAbsence(school));

    expect(await getRegisterItem(school)).toMatchObject({ status: 'present', reason: null });
  });

  it('supplies the reason for the absent mark of a teacher', async () => {
    await reportAbsence(school);

    await markChild(school, { status: 'absent' });

    expect(await getRegisterItem(school)).toMatchObject({ source: 'staff', reason: 'sick' });
  });

  it('covers only the school days of its range', async () => {
    await reportAbsence(school, { startDate: '2027-03-19', endDate: '2027-03-23' });

    expect(await listAbsentDates()).toEqual(['2027-03-19', '2027-03-23']);
  });

  it('follows a child who moves before its date', async () => {
    await reportAbsence(school, { startDate: '2027-03-04' });
    const classId = await createClass(school.principal);

    await school.principal.patch(`/children/${school.childId}`, { classId });

    expect(await getRegisterItem({ ...school, classId }, '2027-03-04')).toMatchObject({ source: 'guardian' });
  });

  it('for a later date is part of the staff Home', async () => {
    await reportAbsence(school, { startDate: '2027-03-04' });

    const { attendance } = await readBody(school.teacher.get('/home/staff'));

    expect(attendance.reportedAbsences).toMatchObject([{ childId: school.childId, date: '2027-03-04' }]);
  });

  it('is e-mailed to the teacher without its reason', async () => {
    await reportAbsence(school, { note: 'Fever' });

    const [email] = await getEmails(school.teacher.email);

    expect(email.subject).toBe('Carli will be absent');
    expect(email.text).not.toMatch(/sick|fever/i);
  });

  it.each([
    [{ startDate: '2027-03-01' }, { path: 'startDate', code: 'date_in_past' }],
    [{ endDate: '2027-03-01' }, { path: 'endDate', code: 'date_order' }],
    [{ endDate: '2028-03-01' }, { path: 'endDate', code: 'too_long' }],
    [{ reason: null }, { path: 'reason', code: 'invalid' }],
  ])('of %j is refused with %j', async (overrides, expectedError) => {
    expect((await reportAbsence(school, overrides)).body.details.fields).toEqual([expectedError]);
  });

  it('is refused for a weekend', async () => {
    expect(formatError(await reportAbsence(school, { startDate: '2027-03-06' }))).toBe('409 NO_SCHOOL_DAYS');
  });

  it('is refused for a child who has left', async () => {
    await school.principal.patch(`/children/${school.childId}`, { status: 'archived', leavingDate: '2027-03-01' });

    expect(formatError(await reportAbsence(school))).toBe('409 CHILD_NOT_ENROLLED');
  });

  it('is refused from a staff member who is not a guardian', async () => {
    expect(formatError(await reportAbsence({ ...school, parent: school.teacher }))).toBe('404 NOT_FOUND');
  });

  it.each([
    [TODAY, []],
    ['2027-03-03', [TODAY]],
    ['2027-03-09', [TODAY, '2027-03-03']],
  ])('withdrawn on %s keeps the dates %j', async (date, expectedDates) => {
    const { id } = await readBody(reportAbsence(school, { endDate: '2027-03-03' }));
    clock.setTime(`${date}T08:10:00+02:00`);

    await readBody(school.parent.delete(`/absence-reports/${id}`));

    expect(await listAbsentDates()).toEqual(expectedDates);
  });
});

describe('the month of a child', () => {
  it('counts late as attended', async () => {
    await markDates(school, { '2027-02-01': 'present', '2027-02-02': 'late', '2027-02-03': 'absent' });

    expect(await getMonth('2027-02')).toMatchObject({ counts: { present: 1, late: 1, absent: 1 }, rate: 67 });
  });

  it('lists a future absence without counting it', async () => {
    await reportAbsence(school, { startDate: '2027-03-04' });

    expect(await getMonth('2027-03')).toMatchObject({ rate: null, openReports: [{ startDate: '2027-03-04' }] });
  });
});

it('shows the status of today on the family Home', async () => {
  await markChild(school, { time: '07:42' });

  const { children } = await readBody(school.parent.get('/home/family'));

  expect(children[0].attendance).toMatchObject({ date: TODAY, status: 'present', time: '07:42' });
});
