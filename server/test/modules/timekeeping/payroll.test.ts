import { describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { TODAY } from '../../support/attendance.ts';
import { createInvite, createTestSchool, registerPrincipal } from '../../support/school.ts';
import { queryRows } from '../../support/server.ts';
import { addClockEvent, createKioskSchool, enterTeacherPin, setSchoolTime } from '../../support/staff.ts';

const MONDAY = '2027-03-01';
const PERIOD_QUERY = 'startDate=2027-02-01&endDate=2027-03-31';

async function getPayrollItem({ principal, teacher }, query = PERIOD_QUERY) {
  return (await listItems(principal, `/payroll?${query}`)).find((item) => item.userId === teacher.id);
}

async function listDays({ principal, teacher }) {
  return (await readBody(principal.get(`/staff/${teacher.id}/timesheet?${PERIOD_QUERY}`))).days;
}

/** Returns the ids of the added events. */
async function addClockTimes(school, date, times) {
  const eventIds = [];
  for (const time of times) eventIds.push((await readBody(addClockEvent(school, date, time))).id);
  return eventIds;
}

async function listAuditActions({ principal }) {
  const rows = await queryRows('select action from audit_entries where actor_id = $1', [principal.id]);
  return rows.map((row) => row.action);
}

describe('hours', () => {
  it('flag a missed clock-out without affecting the next day', async () => {
    const school = await createKioskSchool();

    for (const [date, time] of [
      [MONDAY, '07:30'],
      [TODAY, '07:30'],
      [TODAY, '16:00'],
    ]) {
      setSchoolTime(time, date);
      await readBody(enterTeacherPin(school));
    }

    expect(await listDays(school)).toMatchObject([
      { date: TODAY, hours: 8.5, unpairedTime: null },
      { date: MONDAY, hours: 0, unpairedTime: '07:30' },
    ]);
    expect(await getPayrollItem(school)).toMatchObject({ totalHours: 8.5, unpairedCount: 1 });
  });

  it('keep the events on either side of midnight on their own dates', async () => {
    const school = await createTestSchool();
    await addClockTimes(school, MONDAY, ['00:00', '01:30']);
    await addClockTimes(school, '2027-02-28', ['23:59']);

    expect(await getPayrollItem(school)).toMatchObject({
      totalHours: 1.5,
      unpairedEvents: [{ date: '2027-02-28', time: '23:59' }],
    });
  });

  it('are rounded once, after the minutes are summed', async () => {
    const school = await createTestSchool();

    for (const date of ['2027-02-22', '2027-02-23', '2027-02-24'])
      await addClockTimes(school, date, ['07:00', '07:20']);

    expect((await getPayrollItem(school)).totalHours).toBe(1);
  });

  it('cover only the dates of the range', async () => {
    const school = await createTestSchool();
    for (const date of ['2027-02-28', MONDAY, TODAY]) await addClockTimes(school, date, ['06:00', '07:00']);

    expect((await getPayrollItem(school, `startDate=${MONDAY}&endDate=${MONDAY}`)).totalHours).toBe(1);
  });

  it.each([{ status: 'deactivated' }, { role: 'parent' }])('remain after a change to %o', async (changes) => {
    const school = await createTestSchool();
    await addClockTimes(school, MONDAY, ['07:00', '15:00']);

    await readBody(school.principal.patch(`/staff/${school.teacher.id}`, changes));

    expect((await getPayrollItem(school)).totalHours).toBe(8);
    expect(await listDays(school)).toHaveLength(1);
  });

  it('of a colleague are hidden from a teacher', async () => {
    const { principal, teacher } = await createTestSchool();

    expect(formatError(await teacher.get(`/staff/${principal.id}/timesheet?${PERIOD_QUERY}`))).toBe('404 NOT_FOUND');
  });
});

describe('correction', () => {
  it('turns a lone afternoon event into the clock-out when the clock-in is added', async () => {
    const school = await createTestSchool();

    await addClockTimes(school, MONDAY, ['16:00', '07:30']);

    expect((await listDays(school))[0].events).toMatchObject([
      { time: '07:30', eventType: 'in' },
      { time: '16:00', eventType: 'out' },
    ]);
  });

  it('changes the hours and keeps the earlier time with the reason', async () => {
    const school = await createTestSchool();
    const [eventId] = await addClockTimes(school, MONDAY, ['08:00', '15:00']);

    await school.principal.patch(`/clock-events/${eventId}`, { time: '07:00', reason: 'Opened the gate' });

    const [day] = await listDays(school);
    expect(day.hours).toBe(8);
    expect(day.corrections.at(-1)).toMatchObject({ previousTime: '08:00', time: '07:00', reason: 'Opened the gate' });
  });

  it('keeps the record of a removed event', async () => {
    const school = await createTestSchool();
    const [eventId] = await addClockTimes(school, MONDAY, ['08:00']);

    await school.principal.post(`/clock-events/${eventId}/remove`, { reason: 'Wrong person' });

    expect(await listDays(school)).toMatchObject([
      { events: [], corrections: [{}, { previousTime: '08:00', time: null }] },
    ]);
  });

  it.each([
    [{ reason: ' ' }, { path: 'reason', code: 'required' }],
    [{ time: '09:00' }, { path: 'time', code: 'time_in_future' }],
    [{ time: '07:00' }, { path: 'time', code: 'time_recorded' }],
  ])('with %o is refused with %o', async (overrides, expectedField) => {
    const school = await createTestSchool();
    await addClockTimes(school, TODAY, ['07:00']);
    const body = { date: TODAY, time: '07:30', reason: 'Power cut', ...overrides };

    const response = await school.principal.post(`/staff/${school.teacher.id}/clock-events`, body);

    expect(response.body.details.fields).toEqual([expectedField]);
  });

  it('is refused for someone who has not accepted their invite', async () => {
    const { principal } = await createTestSchool();
    const { userId } = await createInvite(principal);

    const response = await addClockEvent({ principal, teacher: { id: userId } }, MONDAY, '07:00');

    expect(formatError(response)).toBe('409 INVITE_NOT_ACCEPTED');
  });

  it('is audited', async () => {
    const school = await createTestSchool();

    await addClockTimes(school, MONDAY, ['07:00']);

    expect(await listAuditActions(school)).toContain('clock_event_corrected');
  });
});

describe('CSV file', () => {
  async function exportCsv({ principal }) {
    return (await principal.get(`/payroll/csv?${PERIOD_QUERY}`)).text;
  }

  it('has the employee number, decimal hours and each unpaired clock-in', async () => {
    const school = await createTestSchool();
    await school.principal.patch(`/staff/${school.teacher.id}/profile`, { employeeNumber: 'E7' });
    await addClockTimes(school, MONDAY, ['07:30', '12:00', '13:00']);

    expect(await exportCsv(school)).toContain('\r\nE7,Pieter Marais,4.5,1,1,2027-03-01 13:00\r\n');
  });

  it('can be exported on Standard', async () => {
    const school = await createTestSchool();
    await addClockTimes(school, MONDAY, ['07:00', '15:00']);

    await school.principal.patch('/school', { plan: 'standard' });

    expect(await exportCsv(school)).toContain('Pieter Marais,8,');
  });

  it('has an ASCII header in Afrikaans', async () => {
    const principal = await registerPrincipal({ language: 'af' });

    expect(await exportCsv({ principal })).toMatch(/^\uFEFFWerknemernommer,[ -~]+\r\n/);
  });

  it('keeps accents behind a byte-order mark', async () => {
    const school = await createTestSchool();
    await school.teacher.patch('/me', { name: 'Zoë Nemaṱanda' });

    expect(await exportCsv(school)).toMatch(/^\uFEFFEmployee number,.*Zoë Nemaṱanda/s);
  });

  it('keeps a name that starts with = as text', async () => {
    const school = await createTestSchool();
    await school.teacher.patch('/me', { name: '=1+1' });

    expect(await exportCsv(school)).toContain(`,"'=1+1",`);
  });

  it('is audited', async () => {
    const school = await createTestSchool();

    await exportCsv(school);

    expect(await listAuditActions(school)).toContain('payroll_exported');
  });
});
