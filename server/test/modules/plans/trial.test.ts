import { expect, it } from 'vitest';

import { formatError } from '../../support/api-client.ts';
import { listNotificationTypes, registerPrincipal } from '../../support/school.ts';
import { clock, runJobs } from '../../support/server.ts';

it.each([
  ['2027-03-15T21:59:00Z', { plan: 'trial', trialDaysLeft: 1 }],
  ['2027-03-15T22:00:00Z', { plan: 'standard', trialDaysLeft: 0 }],
])('ends at South African midnight: at %s it is %o', async (time, expectedStatus) => {
  const principal = await registerPrincipal();

  clock.setTime(time);

  expect((await principal.get('/school')).body).toMatchObject(expectedStatus);
});

it('notifies the principal once three days before and once on the day', async () => {
  const principal = await registerPrincipal();

  for (const day of [12, 13, 14, 16, 17]) {
    clock.setTime(`2027-03-${day}T00:00:00+02:00`);
    await runJobs();
  }

  expect(await listNotificationTypes(principal)).toEqual(['trial_ended', 'trial_ending']);
});

it('leaves a school that chose Professional on that plan', async () => {
  const principal = await registerPrincipal();
  await principal.patch('/school', { plan: 'professional' });

  clock.setTime('2027-03-17T00:00:00+02:00');
  await runJobs();

  expect((await principal.get('/school')).body.plan).toBe('professional');
});

it('cannot be chosen again', async () => {
  const principal = await registerPrincipal();

  expect(formatError(await principal.patch('/school', { plan: 'trial' }))).toBe('400 VALIDATION_FAILED');
});
