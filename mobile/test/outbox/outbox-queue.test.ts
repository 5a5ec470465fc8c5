import { randomUUID } from 'expo-crypto';

import { RequestError } from '@/api/request-error';
import { OutboxQueue } from '@/outbox/outbox-queue';
import { sqliteOutboxStorage } from '@/outbox/sqlite-storage';

import { buildEntry } from '../support/outbox';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function openQueue(sendEntry, { userId = randomUUID(), storage = sqliteOutboxStorage } = {}) {
  const queue = new OutboxQueue({ storage, sendEntry, onDrained: jest.fn() });
  await queue.open(userId);
  return queue;
}

async function addEntries(queue, labels) {
  await Promise.all(labels.map((label) => queue.addEntries([buildEntry(label)])));
  await queue.flush();
}

const getSentLabels = (sendEntry) => sendEntry.mock.calls.map(([entry]) => entry.label);

it('sends stored entries in order after a restart', async () => {
  const offlineQueue = await openQueue(() => Promise.reject(new RequestError('NETWORK_ERROR')), { userId: 'anna' });
  await addEntries(offlineQueue, ['first', 'second', 'third']);
  offlineQueue.close();
  const sendEntry = jest.fn();

  await (await openQueue(sendEntry, { userId: 'anna' })).flush();

  expect(getSentLabels(sendEntry)).toEqual(['first', 'second', 'third']);
});

it.each([undefined, 401, 408, 429, 500, 503])('keeps an entry pending after status=%s', async (status) => {
  const queue = await openQueue(() => Promise.reject(new RequestError('INTERNAL_ERROR', status)));

  await addEntries(queue, ['first']);

  expect(queue.store.getState().entries).toMatchObject([{ errorCode: null }]);
});

it('doubles the delay between retries', async () => {
  const startTime = Date.now();
  const sendTimes = [];
  const queue = await openQueue(async () => {
    sendTimes.push(Date.now() - startTime);
    throw new RequestError('NETWORK_ERROR');
  });

  await queue.addEntries([buildEntry('first')]);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(sendTimes).toEqual([0, 1000, 3000, 7000]);
});

it('sends the entries behind a rejected one', async () => {
  const queue = await openQueue(jest.fn().mockRejectedValueOnce(new RequestError('REPORT_READ_ONLY', 409)));

  await addEntries(queue, ['first', 'second', 'third']);

  expect(queue.store.getState().entries).toMatchObject([{ label: 'first', errorCode: 'REPORT_READ_ONLY' }]);
});

it('reports an entry that cannot be stored', async () => {
  const storage = { ...sqliteOutboxStorage, insertEntries: () => Promise.reject(new Error('SQLITE_FULL')) };
  const queue = await openQueue(jest.fn(), { storage });

  await expect(addEntries(queue, ['first'])).rejects.toThrow('SQLITE_FULL');
});
