import { expect, it, vi } from 'vitest';

import { anonymous, formatError } from '../support/api-client.ts';
import { registerPrincipal } from '../support/school.ts';
import { dependencies } from '../support/server.ts';

it('answers an unknown route with a JSON error', async () => {
  expect(formatError(await anonymous.get('/unknown'))).toBe('404 NOT_FOUND');
});

it('refuses malformed JSON', async () => {
  expect(formatError(await anonymous.post('/auth/login').type('json').send('{"email":'))).toBe('400 VALIDATION_FAILED');
});

it('refuses a body over 1 MB', async () => {
  const response = await anonymous.post('/auth/login', { email: 'a'.repeat(1_100_000) });

  expect(formatError(response)).toBe('413 PAYLOAD_TOO_LARGE');
});

it.each([
  ['empty', ' ', 'required'],
  ['over-long', 'a'.repeat(101), 'too_long'],
  ['NUL-containing', 'a\0b', 'invalid'],
])('names the field and the reason for an %s name', async (_description, name, code) => {
  const principal = await registerPrincipal();

  const response = await principal.patch('/me', { name });

  expect(response.body.details.fields).toEqual([{ path: 'name', code }]);
});

it('refuses a PATCH without a known field', async () => {
  const principal = await registerPrincipal();

  expect(formatError(await principal.patch('/me', { role: 'parent' }))).toBe('400 VALIDATION_FAILED');
});

it('hides the message of an unexpected error', async () => {
  vi.spyOn(dependencies.pool, 'query').mockRejectedValueOnce(new Error('secret'));
  vi.spyOn(dependencies.logger, 'error').mockReturnValue();

  const response = await anonymous.get('/health');

  expect(response.body).toEqual({ code: 'INTERNAL_ERROR', message: 'Unexpected server error' });
});
