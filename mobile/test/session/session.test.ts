import { listClasses } from '@/api/endpoints/classes';
import { runDatabaseOperation } from '@/lib/local-database';
import { queryClient } from '@/lib/query-client';
import { enqueueWrite, outbox } from '@/outbox/outbox';
import { endSession, renewTokenIfDue, restoreSession } from '@/session/session';
import { useSessionStore } from '@/store/session';

import { mockNetworkError, mockResponse } from '../support/api-server';
import { deviceServices, signInAs } from '../support/session';

afterEach(() => endSession(deviceServices));

async function readStoredCache() {
  return JSON.stringify(
    await runDatabaseOperation((database) => database.getAllAsync('select data from cached_queries')),
  );
}

describe('token', () => {
  it.each([
    [1, false],
    [25, true],
  ])('at an age of %d hours has isRenewed=%s', async (ageHours, isRenewed) => {
    await signInAs('anna', ageHours);
    mockResponse('post', '/auth/renew', { token: 'renewed' });

    await renewTokenIfDue(deviceServices);

    expect((await deviceServices.secureStorage.getItem('accessToken')) === 'renewed').toBe(isRenewed);
  });

  it('is marked as rejected by a 401', async () => {
    await signInAs('anna');
    mockResponse('get', '/classes', { code: 'UNAUTHENTICATED' }, { status: 401 });

    await expect(listClasses()).rejects.toMatchObject({ status: 401 });

    expect(useSessionStore.getState().isTokenRejected).toBe(true);
  });

  it('survives a network failure', async () => {
    await signInAs('anna');
    mockNetworkError('get', '/classes');

    await expect(listClasses()).rejects.toMatchObject({ code: 'NETWORK_ERROR' });

    expect(useSessionStore.getState().isTokenRejected).toBe(false);
  });
});

describe('query cache', () => {
  it('is restored after a restart', async () => {
    await signInAs('anna');
    queryClient.setQueryData(['classes'], [{ name: 'Sunbirds' }]);
    queryClient.clear();

    await restoreSession(deviceServices);

    expect(queryClient.getQueryData(['classes'])).toEqual([{ name: 'Sunbirds' }]);
  });

  it('does not store a sensitive query', async () => {
    await signInAs('anna');

    await queryClient.fetchQuery({
      queryKey: ['child-record'],
      queryFn: () => '2203155123084',
      meta: { isSensitive: true },
    });

    expect(await readStoredCache()).not.toContain('2203155123084');
  });

  it('is deleted at sign-out', async () => {
    await signInAs('anna');

    await endSession(deviceServices);

    expect(await readStoredCache()).toBe('[]');
  });
});

describe('an entry that is unsent at sign-out', () => {
  it.each([
    ['another user', 'ben', 0],
    ['the same user', 'anna', 1],
  ])('gives %s (%s) entryCount=%d', async (_description, nextUserId, expectedCount) => {
    await runDatabaseOperation((database) => database.runAsync('delete from outbox_entries'));
    mockNetworkError('patch', '/assessments/1');
    await signInAs('anna');
    await enqueueWrite('editAssessment', {
      recordId: '1',
      label: 'Carli',
      payload: { comments: { commentEn: 'Good' } },
    });
    await outbox.flush();
    await endSession(deviceServices);

    await signInAs(nextUserId);

    expect(outbox.store.getState().entries).toHaveLength(expectedCount);
  });
});
