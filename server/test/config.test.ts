import { expect, it } from 'vitest';

import { parseConfig } from '../src/config.ts';

it.each(['DATABASE_URL', 'JWT_SECRET', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIRECTORY'])(
  'has no default for %s',
  (variableName) => {
    expect(() => parseConfig({})).toThrow(variableName);
  },
);

it('refuses a trusted proxy that is no address or subnet', () => {
  expect(() => parseConfig({ TRUSTED_PROXIES: '10.0.0.0/8, true' })).toThrow('TRUSTED_PROXIES[1]');
});
