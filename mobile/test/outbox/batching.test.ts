import { randomUUID } from 'expo-crypto';
import fc from 'fast-check';

import { RequestError } from '@/api/request-error';
import { OutboxQueue } from '@/outbox/outbox-queue';
import { sqliteOutboxStorage } from '@/outbox/sqlite-storage';

import { buildEntry } from '../support/outbox';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const buildMark = (label) => buildEntry(label, { operation: 'mark' });
const acceptEntries = async (entries) => entries.map(({ clientId }) => ({ clientId }));
const getBatchSizes = (sendRequest) => sendRequest.mock.calls.map(([entries]) => entries.length);

/** `sendRequest` receives the entries of each request. Only the operation `mark` is batched. */
async function openQueue(sendRequest, userId = randomUUID()) {
  const queue = new OutboxQueue({
    storage: sqliteOutboxStorage,
    sendEntry: (entry) => sendRequest([entry]),
    batchSenders: { mark: sendRequest },
    onDrained: jest.fn(),
  });
  await queue.open(userId);
  return queue;
}

/** Returns the entries that remain. */
async function sendEntries(sendRequest, entries) {
  const queue = await openQueue(sendRequest);
  await queue.addEntries(entries);
  await queue.flush();
  return queue.store.getState().entries;
}

it('batches only consecutive entries of one operation', async () => {
  const sendRequest = jest.fn(acceptEntries);

  await sendEntries(sendRequest, [buildMark('a'), buildMark('b'), buildEntry('c'), buildEntry('d'), buildMark('e')]);

  expect(getBatchSizes(sendRequest)).toEqual([2, 1, 1, 1]);
});

it('sends 1,000 entries in five requests', async () => {
  const sendRequest = jest.fn(acceptEntries);

  await sendEntries(
    sendRequest,
    Array.from({ length: 1000 }, () => buildMark('a')),
  );

  expect(getBatchSizes(sendRequest)).toEqual([200, 200, 200, 200, 200]);
});

it('isolates the entry for which a whole request is refused', async () => {
  const sendRequest = async (entries) => {
    if (entries.some((entry) => entry.label === 'c')) throw new RequestError('VALIDATION_FAILED', 400);
    return acceptEntries(entries);
  };

  const remainingEntries = await sendEntries(sendRequest, ['a', 'b', 'c', 'd', 'e'].map(buildMark));

  expect(remainingEntries).toMatchObject([{ label: 'c', errorCode: 'VALIDATION_FAILED' }]);
});

it('does not split a batch that the plan forbids', async () => {
  const sendRequest = jest.fn().mockRejectedValue(new RequestError('PLAN_UPGRADE_REQUIRED', 403));

  await sendEntries(sendRequest, ['a', 'b', 'c'].map(buildMark));

  expect(getBatchSizes(sendRequest)).toEqual([3]);
});

it('sends no part of a refused batch after another user signs in', async () => {
  const sendRequest = jest.fn(async () => {
    queue.close();
    await queue.open(randomUUID());
    throw new RequestError('VALIDATION_FAILED', 400);
  });
  const queue = await openQueue(sendRequest);

  await queue.addEntries(['a', 'b'].map(buildMark));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getBatchSizes(sendRequest)).toEqual([2]);
});

/** Applies each `clientId` once, as the server does, and fails each request as the next of `faults` says. */
function createFaultyServer(faults) {
  const appliedIds = new Set();
  const acknowledgedIds = new Set();
  const resentIds = [];
  const remainingFaults = [...faults];

  async function sendRequest(entries) {
    resentIds.push(...entries.map((entry) => entry.clientId).filter((clientId) => acknowledgedIds.has(clientId)));
    const fault = remainingFaults.shift();
    if (fault === 'disconnected') throw new RequestError('NETWORK_ERROR');
    if (typeof fault === 'number') throw new RequestError('INTERNAL_ERROR', fault);
    if (entries.some(({ label }) => label === 'malformed')) throw new RequestError('VALIDATION_FAILED', 400);

    for (const { clientId, label } of entries) if (label === 'valid') appliedIds.add(clientId);
    if (fault === 'responseLost') throw new RequestError('NETWORK_ERROR');
    // The request stays in flight until the app restarts.
    if (fault === 'unanswered') return new Promise(() => undefined);
    for (const { clientId } of entries) acknowledgedIds.add(clientId);
    return entries.map(({ clientId, label }) => ({ clientId, errorCode: label === 'valid' ? undefined : 'NOT_FOUND' }));
  }

  return { sendRequest, appliedIds, resentIds, clearFaults: () => remainingFaults.splice(0) };
}

it('loses nothing, applies nothing twice and keeps order under random faults and restarts', async () => {
  const entryArbitrary = fc.constantFrom(
    ['mark', 'valid'],
    ['mark', 'valid'],
    ['mark', 'rejected'],
    ['mark', 'malformed'],
    ['test', 'valid'],
    ['test', 'malformed'],
  );
  const stepArbitrary = fc.oneof(
    fc.array(entryArbitrary, { minLength: 1, maxLength: 6 }),
    fc.constantFrom('restart', 'wait'),
  );
  const faultArbitrary = fc.constantFrom(null, null, 'disconnected', 'responseLost', 'unanswered', 401, 429, 503);

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 3, maxLength: 15 }),
    fc.array(faultArbitrary, { minLength: 10, maxLength: 40 }),
    async (steps, faults) => {
      const userId = randomUUID();
      const server = createFaultyServer(faults);
      const addedEntries = [];
      let queue = await openQueue(server.sendRequest, userId);

      async function runStep(step) {
        if (step === 'restart') {
          queue.close();
          queue = await openQueue(server.sendRequest, userId);
          void queue.flush();
        } else if (step !== 'wait') {
          const entries = step.map(([operation, label]) => buildEntry(label, { operation }));
          addedEntries.push(...entries);
          await queue.addEntries(entries);
        }
        await jest.advanceTimersByTimeAsync(step === 'wait' ? 5000 : 0);
      }

      for (const step of steps) await runStep(step);
      server.clearFaults();
      await runStep('restart');
      await queue.flush();

      const validIds = addedEntries.filter((entry) => entry.label === 'valid').map((entry) => entry.clientId);
      const invalidEntries = addedEntries.filter((entry) => entry.label !== 'valid');
      expect([...server.appliedIds]).toEqual(validIds);
      expect(server.resentIds).toEqual([]);
      expect(await sqliteOutboxStorage.loadEntries(userId)).toEqual(
        invalidEntries.map((entry) => ({ ...entry, errorCode: expect.any(String) })),
      );
    },
  );

  await fc.assert(property, { seed: 20270302, numRuns: 200 });
});
