import { expect, it } from 'vitest';

import { parseConfig } from '../src/config.ts';

it.each(['DATABASE_URL', 'JWT_SECRET', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIRECTORY'])(
  'has no default for %s',
  (variableName) => {
    expect(() => parseConfig({})).toThrow(variableName);
  },
);
