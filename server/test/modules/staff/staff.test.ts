import { expect, it } from 'vitest';

import { formatError } from '../../support/api-client.ts';
import { createClass, createTestSchool, createUser, registerPrincipal } from '../../support/school.ts';

it('applies a deactivation on the next request', async () => {
  const { principal, teacher } = await createTestSchool();

  await principal.patch(`/staff/${teacher.id}`, { status: 'deactivated' });

  expect(formatError(await teacher.get('/me'))).toBe('401 UNAUTHENTICATED');
});

it('does not revive an old token on reactivation', async () => {
  const { principal, teacher } = await createTestSchool();
  await principal.patch(`/staff/${teacher.id}`, { status: 'deactivated' });

  await principal.patch(`/staff/${teacher.id}`, { status: 'active' });

  expect(formatError(await teacher.get('/me'))).toBe('401 UNAUTHENTICATED');
});

it('applies a role change on the next request', async () => {
  const { principal, teacher } = await createTestSchool();

  await principal.patch(`/staff/${teacher.id}`, { role: 'principal' });

  expect((await teacher.get('/staff')).status).toBe(200);
});

it.each([{ role: 'teacher' }, { status: 'deactivated' }])('refuses %o for the last principal', async (changes) => {
  const principal = await registerPrincipal();

  expect(formatError(await principal.patch(`/staff/${principal.id}`, changes))).toBe('409 LAST_PRINCIPAL');
});

it('keeps one principal when two resign concurrently', async () => {
  const principal = await registerPrincipal();
  const principals = [principal, await createUser(principal, { role: 'principal' })];

  const responses = await Promise.all(principals.map((user) => user.patch(`/staff/${user.id}`, { role: 'teacher' })));

  expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
});

it('refuses a class of another school', async () => {
  const { principal, teacher } = await createTestSchool();
  const classId = await createClass(await registerPrincipal());

  expect(formatError(await principal.patch(`/staff/${teacher.id}`, { classId }))).toBe('404 NOT_FOUND');
});
