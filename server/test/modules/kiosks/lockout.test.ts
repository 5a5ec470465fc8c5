import { expect, it } from 'vitest';

import { formatError, readBody } from '../../support/api-client.ts';
import {
  createKioskSchool,
  enterTeacherPin,
  issueBadge,
  PRINCIPAL_PIN,
  setSchoolTime,
  startKiosk,
  WRONG_PIN,
} from '../../support/staff.ts';

/** The failures are against the teacher, at 09:00. */
async function createSchoolWithFailures(failureCount) {
  const school = await createKioskSchool();
  setSchoolTime('09:00');
  for (let index = 0; index < failureCount; index++) await enterTeacherPin(school, WRONG_PIN);
  return school;
}

function enterDailyCode({ kiosk, teacher }, dailyCode) {
  return kiosk.post('/kiosk/clock-events', { method: 'code', userId: teacher.id, dailyCode });
}

async function getDailyCode({ principal }) {
  return (await readBody(principal.get('/kiosks'))).dailyCode;
}

it.each([
  [3, '403 INVALID_PIN'],
  [4, '429 KIOSK_LOCKED'],
])('answers a wrong PIN after %d failures with %s', async (failureCount, expectedError) => {
  const school = await createSchoolWithFailures(failureCount);

  expect(formatError(await enterTeacherPin(school, WRONG_PIN))).toBe(expectedError);
});

it.each([
  ['09:04:45', 429],
  ['09:05:30', 200],
])('answers a correct PIN at %s after a lock at 09:00 with status=%d', async (time, expectedStatus) => {
  const school = await createSchoolWithFailures(5);
  setSchoolTime(time);

  expect((await enterTeacherPin(school)).status).toBe(expectedStatus);
});

it('reports the end of the lock to the kiosk', async () => {
  const { kiosk } = await createSchoolWithFailures(5);

  expect((await readBody(kiosk.get('/kiosk'))).lockedUntil).toContain('2027-03-02T07:05');
});

it('refuses a badge while locked', async () => {
  const school = await createSchoolWithFailures(5);
  const barcode = await issueBadge(school);

  const response = await school.kiosk.post('/kiosk/clock-events', { method: 'barcode', barcode });

  expect(formatError(response)).toBe('429 KIOSK_LOCKED');
});

it('refuses the exit PIN while locked', async () => {
  const { kiosk } = await createSchoolWithFailures(5);

  expect(formatError(await kiosk.post('/kiosk/exit', { pin: PRINCIPAL_PIN }))).toBe('429 KIOSK_LOCKED');
});

it('leaves another kiosk unlocked', async () => {
  const school = await createSchoolWithFailures(5);

  const response = await enterTeacherPin({ ...school, kiosk: await startKiosk(school.principal) });

  expect(response.status).toBe(200);
});

it('counts a wrong exit PIN', async () => {
  const { kiosk } = await createSchoolWithFailures(4);

  expect(formatError(await kiosk.post('/kiosk/exit', { pin: WRONG_PIN }))).toBe('429 KIOSK_LOCKED');
});

it('counts a wrong daily code', async () => {
  const school = await createSchoolWithFailures(4);
  const wrongCode = (await getDailyCode(school)) === '000000' ? '000001' : '000000';

  expect(formatError(await enterDailyCode(school, wrongCode))).toBe('429 KIOSK_LOCKED');
});

it('does not count an unknown barcode', async () => {
  const { kiosk } = await createSchoolWithFailures(4);

  const response = await kiosk.post('/kiosk/clock-events', { method: 'barcode', barcode: '6001234567890' });

  expect(formatError(response)).toBe('403 INVALID_PIN');
});

it('does not count failures older than 15 minutes', async () => {
  const school = await createSchoolWithFailures(4);
  setSchoolTime('09:16');

  expect(formatError(await enterTeacherPin(school, WRONG_PIN))).toBe('403 INVALID_PIN');
});

it('clears a person’s failures on their correct PIN', async () => {
  const school = await createSchoolWithFailures(4);

  await readBody(enterTeacherPin(school));

  expect(formatError(await enterTeacherPin(school, WRONG_PIN))).toBe('403 INVALID_PIN');
});

it('keeps a person’s failures on someone else’s correct PIN', async () => {
  const school = await createSchoolWithFailures(4);
  const credentials = { method: 'pin', userId: school.principal.id, pin: PRINCIPAL_PIN };

  await readBody(school.kiosk.post('/kiosk/clock-events', credentials));

  expect(formatError(await enterTeacherPin(school, WRONG_PIN))).toBe('429 KIOSK_LOCKED');
});

it('keeps a person’s failures on a correct daily code', async () => {
  const school = await createSchoolWithFailures(4);

  await readBody(enterDailyCode(school, await getDailyCode(school)));

  expect(formatError(await enterTeacherPin(school, WRONG_PIN))).toBe('429 KIOSK_LOCKED');
});

it('holds the limit against parallel attempts', async () => {
  const school = await createKioskSchool();

  const responses = await Promise.all(Array.from({ length: 8 }, () => enterTeacherPin(school, WRONG_PIN)));

  expect(responses.map((response) => response.status).sort()).toEqual([403, 403, 403, 403, 429, 429, 429, 429]);
});
