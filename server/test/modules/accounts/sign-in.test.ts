import { describe, expect, it, vi } from 'vitest';

import { anonymous, createApiClient, formatError } from '../../support/api-client.ts';
import {
  buildRegistration,
  createEmailAddress,
  createUser,
  PASSWORD,
  registerPrincipal,
} from '../../support/school.ts';
import { clock, dependencies, queryRows } from '../../support/server.ts';

const signIn = (email, password = PASSWORD, schoolId?) => anonymous.post('/auth/login', { email, password, schoolId });

describe('registration', () => {
  it('starts a 14-day trial with no children', async () => {
    const principal = await registerPrincipal();

    const response = await principal.get('/home/staff');

    expect(response.body).toMatchObject({ plan: 'trial', trialDaysLeft: 14, childCount: 0 });
  });

  it('stores an Argon2 hash', async () => {
    const principal = await registerPrincipal();

    const [row] = await queryRows('select password_hash from users where id = $1', [principal.id]);

    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });

  it('creates one school for concurrent requests with one address', async () => {
    const registration = buildRegistration();

    const responses = await Promise.all([1, 2].map(() => anonymous.post('/auth/register', registration)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('accepts the address of a teacher at another school', async () => {
    const { email } = await createUser(await registerPrincipal());

    expect((await anonymous.post('/auth/register', buildRegistration({ email }))).status).toBe(200);
  });
});

describe('sign-in', () => {
  it('ignores case and surrounding spaces in the address', async () => {
    const { email } = await registerPrincipal();

    expect((await signIn(` ${email.toUpperCase()} `)).status).toBe(200);
  });

  it('answers a wrong password like an unknown address', async () => {
    const { email } = await registerPrincipal();

    const responses = [await signIn(email, 'wrong'), await signIn(createEmailAddress())];

    expect(responses.map(formatError)).toEqual(['401 INVALID_CREDENTIALS', '401 INVALID_CREDENTIALS']);
  });

  it('signs in to the chosen school when the credentials match two', async () => {
    const { email } = await registerPrincipal({ schoolName: 'Aloe' });
    await createUser(await registerPrincipal({ schoolName: 'Baobab' }), { email });
    const { schools } = (await signIn(email)).body.details;

    const { token } = (await signIn(email, PASSWORD, schools[1].id)).body;

    expect((await createApiClient(token).get('/me')).body.schoolName).toBe('Baobab');
  });

  it('blocks an account after ten failures', async () => {
    const { email } = await registerPrincipal();
    await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'wrong')));

    expect(formatError(await signIn(email))).toBe('429 RATE_LIMITED');
  });

  it('does not count successful sign-ins', async () => {
    const { email } = await registerPrincipal();
    for (let attempt = 0; attempt < 10; attempt++) await signIn(email);

    expect((await signIn(email)).status).toBe(200);
  });

  it('blocks an IP address that fails across accounts', async () => {
    await queryRows('delete from rate_limits');
    vi.spyOn(dependencies.settings, 'addressAttemptLimit', 'get').mockReturnValue(2);
    await signIn(createEmailAddress());
    await signIn(createEmailAddress());

    expect(formatError(await signIn(createEmailAddress()))).toBe('429 RATE_LIMITED');
  });
});

describe('access token', () => {
  it('expires after 30 days', async () => {
    const principal = await registerPrincipal();
    await principal.get('/me').expect(200);

    clock.setTime('2027-04-01T08:01:00+02:00');

    expect(formatError(await principal.get('/me'))).toBe('401 UNAUTHENTICATED');
  });

  it('outlasts the original once renewed', async () => {
    const principal = await registerPrincipal();
    clock.setTime('2027-03-30T08:00:00+02:00');

    const { token } = (await principal.post('/auth/renew')).body;

    clock.setTime('2027-04-20T08:00:00+02:00');
    expect((await createApiClient(token).get('/me')).status).toBe(200);
  });
});
