import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { claimClientId } from '../../src/db/idempotence.ts';
import { runInTransaction } from '../../src/dependencies.ts';
import { readBody } from '../support/api-client.ts';
import { registerPrincipal } from '../support/school.ts';
import { dependencies } from '../support/server.ts';

it('rolls back a cached prepared query with the transaction that ran it', async () => {
  const { id: schoolId } = await readBody((await registerPrincipal()).get('/school'));
  const clientId = randomUUID();
  await runInTransaction(dependencies, ({ database }) => claimClientId(database, schoolId, randomUUID()));

  const failedTransaction = runInTransaction(dependencies, async ({ database }) => {
    await claimClientId(database, schoolId, clientId);
    throw new Error('Rollback');
  });

  await expect(failedTransaction).rejects.toThrow('Rollback');
  expect(await claimClientId(dependencies.database, schoolId, clientId)).toBe(true);
});
