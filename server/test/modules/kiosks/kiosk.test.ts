import { describe, expect, it } from 'vitest';

import { createApiClient, formatError, listItems, readBody } from '../../support/api-client.ts';
import { registerPrincipal } from '../../support/school.ts';
import { clock } from '../../support/server.ts';
import {
  createKioskSchool,
  enterTeacherPin,
  issueBadge,
  PRINCIPAL_PIN,
  setSchoolTime,
  startKiosk,
  TEACHER_PIN,
} from '../../support/staff.ts';

describe('kiosk token', () => {
  it('is refused to a principal without a PIN', async () => {
    const principal = await registerPrincipal();

    expect(formatError(await principal.post('/kiosks', { name: 'Front door' }))).toBe('409 PIN_REQUIRED');
  });

  it('lists only the ids and names of active staff', async () => {
    const { kiosk, principal, teacher } = await createKioskSchool();
    await principal.patch(`/staff/${teacher.id}`, { status: 'deactivated' });

    expect((await readBody(kiosk.get('/kiosk'))).staff).toEqual([{ id: principal.id, name: principal.name }]);
  });

  it('stops working once a principal revokes it', async () => {
    const principal = await registerPrincipal();
    const kiosk = await startKiosk(principal);
    const [{ id }] = await listItems(principal, '/kiosks');

    await principal.delete(`/kiosks/${id}`);

    expect(formatError(await kiosk.get('/kiosk'))).toBe('401 UNAUTHENTICATED');
  });

  it.each(['professional', 'standard'])('is revoked by an exit on plan=%s', async (plan) => {
    const principal = await registerPrincipal();
    const kiosk = await startKiosk(principal);
    await principal.patch('/school', { plan });

    await readBody(kiosk.post('/kiosk/exit', { pin: PRINCIPAL_PIN }));

    expect(formatError(await kiosk.get('/kiosk'))).toBe('401 UNAUTHENTICATED');
  });

  it('refuses an exit with a teacher’s PIN', async () => {
    const { kiosk } = await createKioskSchool();

    expect(formatError(await kiosk.post('/kiosk/exit', { pin: TEACHER_PIN }))).toBe('403 INVALID_PIN');
  });

  it('outlives 30 days only if it is renewed', async () => {
    const kiosk = await startKiosk(await registerPrincipal());
    setSchoolTime('08:00', '2027-03-20');
    const renewedKiosk = createApiClient((await readBody(kiosk.post('/kiosk/renew'))).token);

    setSchoolTime('08:00', '2027-04-05');

    expect([(await kiosk.get('/kiosk')).status, (await renewedKiosk.get('/kiosk')).status]).toEqual([401, 200]);
  });
});

describe('clock events', () => {
  async function clockAt(school, time, date?) {
    setSchoolTime(time, date);
    return readBody(enterTeacherPin(school));
  }

  it('confirm the name, time and class', async () => {
    expect(await clockAt(await createKioskSchool(), '08:30')).toEqual({
      name: 'Pieter Marais',
      eventType: 'in',
      occurredAt: expect.stringContaining('2027-03-02T06:30'),
      className: 'Sunbirds',
    });
  });

  it('alternate within a date', async () => {
    const school = await createKioskSchool();

    const events = [await clockAt(school, '08:30'), await clockAt(school, '12:00'), await clockAt(school, '13:00')];

    expect(events.map((event) => event.eventType)).toEqual(['in', 'out', 'in']);
  });

  it('return the first event for a repeat within 60 seconds', async () => {
    const school = await createKioskSchool();
    const firstEvent = await clockAt(school, '08:30:00');

    expect(await clockAt(school, '08:30:45')).toEqual(firstEvent);
  });

  it('recognise a repeat across midnight', async () => {
    const school = await createKioskSchool();
    await clockAt(school, '16:00');
    const clockOut = await clockAt(school, '23:59:40');

    expect(await clockAt(school, '00:00:10', '2027-03-03')).toEqual(clockOut);
  });

  it('are stored once when two kiosks send one concurrently', async () => {
    const school = await createKioskSchool();
    const kiosks = [school.kiosk, await startKiosk(school.principal)];

    const [first, second] = await Promise.all(kiosks.map((kiosk) => readBody(enterTeacherPin({ ...school, kiosk }))));

    expect(second).toEqual(first);
  });

  it('identify a person by badge', async () => {
    const school = await createKioskSchool();
    const barcode = await issueBadge(school);

    const response = await school.kiosk.post('/kiosk/clock-events', { method: 'barcode', barcode });

    expect(response.body).toMatchObject({ name: 'Pieter Marais', eventType: 'in' });
  });

  it('refuse a badge that was replaced', async () => {
    const school = await createKioskSchool();
    const barcode = await issueBadge(school);
    await issueBadge(school);

    const response = await school.kiosk.post('/kiosk/clock-events', { method: 'barcode', barcode });

    expect(formatError(response)).toBe('403 INVALID_PIN');
  });

  it('refuse a deactivated staff member', async () => {
    const school = await createKioskSchool();
    await school.principal.patch(`/staff/${school.teacher.id}`, { status: 'deactivated' });

    expect(formatError(await enterTeacherPin(school))).toBe('404 NOT_FOUND');
  });

  it('name the field that a method lacks', async () => {
    const { kiosk, teacher } = await createKioskSchool();

    const response = await kiosk.post('/kiosk/clock-events', { method: 'code', userId: teacher.id });

    expect(response.body.details.fields).toEqual([{ path: 'dailyCode', code: 'required' }]);
  });

  it.each([
    ['2027-03-01T21:59:00Z', 200],
    ['2027-03-01T22:00:00Z', 403],
  ])('answer the daily code of 1 March at %s with status=%d', async (instant, expectedStatus) => {
    setSchoolTime('08:00', '2027-03-01');
    const { kiosk, principal, teacher } = await createKioskSchool();
    const { dailyCode } = await readBody(principal.get('/kiosks'));
    clock.setTime(instant);

    const response = await kiosk.post('/kiosk/clock-events', { method: 'code', userId: teacher.id, dailyCode });

    expect(response.status).toBe(expectedStatus);
  });
});

it('generates one six-digit daily code for concurrent requests', async () => {
  const principal = await registerPrincipal();

  const overviews = await Promise.all([readBody(principal.get('/kiosks')), readBody(principal.get('/kiosks'))]);

  expect([...new Set(overviews.map(({ dailyCode }) => dailyCode))]).toEqual([expect.stringMatching(/^\d{6}$/)]);
});
