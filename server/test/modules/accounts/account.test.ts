import { describe, expect, it } from 'vitest';

import { anonymous, createApiClient, formatError } from '../../support/api-client.ts';
import {
  createEmailAddress,
  createUser,
  PASSWORD,
  registerPrincipal,
  requestResetToken,
} from '../../support/school.ts';
import { clock, getEmails } from '../../support/server.ts';

const resetPassword = (resetToken) => anonymous.post('/auth/reset-password', { resetToken, password: 'new password' });

describe('account', () => {
  it('omits the password hash', async () => {
    expect(await registerPrincipal()).not.toHaveProperty('passwordHash');
  });

  it.each(['082 123 4567', '821234567', '+27 (0)82 123 4567'])('normalises the phone number %s', async (phone) => {
    const principal = await registerPrincipal();

    expect((await principal.patch('/me', { phone })).body.phone).toBe('+27821234567');
  });

  it('refuses an incomplete phone number', async () => {
    const principal = await registerPrincipal();

    const response = await principal.patch('/me', { phone: '082 123 45' });

    expect(response.body.details.fields).toEqual([{ path: 'phone', code: 'invalid_phone' }]);
  });
});

describe('password reset', () => {
  it('sets the new password', async () => {
    const { email } = await registerPrincipal();

    await resetPassword(await requestResetToken(email));

    expect((await anonymous.post('/auth/login', { email, password: 'new password' })).status).toBe(200);
  });

  it('revokes earlier access tokens', async () => {
    const principal = await registerPrincipal();

    await resetPassword(await requestResetToken(principal.email));

    expect(formatError(await principal.get('/me'))).toBe('401 UNAUTHENTICATED');
  });

  it('accepts a token once, also concurrently', async () => {
    const resetToken = await requestResetToken((await registerPrincipal()).email);

    const responses = await Promise.all([resetPassword(resetToken), resetPassword(resetToken)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('refuses a token after one hour', async () => {
    const resetToken = await requestResetToken((await registerPrincipal()).email);

    clock.setTime('2027-03-02T09:01:00+02:00');

    expect(formatError(await resetPassword(resetToken))).toBe('400 LINK_INVALID');
  });

  it('sends one link per school', async () => {
    const { email } = await registerPrincipal({ schoolName: 'Aloe' });
    await createUser(await registerPrincipal({ schoolName: 'Baobab' }), { email });

    await anonymous.post('/auth/forgot-password', { email });

    const subjects = (await getEmails(email)).map((sentEmail) => sentEmail.subject);
    expect(subjects.sort()).toEqual(['Choose a new password for Aloe', 'Choose a new password for Baobab']);
  });

  it('does not reveal that an address is unknown', async () => {
    expect((await anonymous.post('/auth/forgot-password', { email: createEmailAddress() })).status).toBe(204);
  });
});

describe('password change', () => {
  it('requires the current password', async () => {
    const principal = await registerPrincipal();

    const response = await principal.put('/me/password', { currentPassword: 'wrong', password: 'new password' });

    expect(response.body.details.fields).toEqual([{ path: 'currentPassword', code: 'wrong_password' }]);
  });

  it('leaves only the returned token valid', async () => {
    const principal = await registerPrincipal();

    const { token } = (await principal.put('/me/password', { currentPassword: PASSWORD, password: 'new password' }))
      .body;

    expect((await principal.get('/me')).status).toBe(401);
    expect((await createApiClient(token).get('/me')).status).toBe(200);
  });
});
