import { expect, it } from 'vitest';

import { createLogger } from '../../src/lib/logger.ts';

it('logs an error and its cause without their messages', () => {
  const lines = [];
  const logger = createLogger('info', { write: (line) => lines.push(line) });
  const error = new Error('params: 2203155123084', { cause: new Error('Key (id_number)=(2203155123084)') });

  logger.error({ error }, 'Request failed');

  expect(lines).toEqual([expect.not.stringContaining('2203155123084')]);
});
