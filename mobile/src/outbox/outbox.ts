import { randomUUID } from 'expo-crypto';

import { RequestError } from '@/api/request-error';
import type { LocalFile } from '@/device/device-services';
import { getCurrentTime } from '@/lib/clock';
import { refetchInvalidatedQueries, refreshPlanAfterRejection } from '@/lib/query-client';

import { BATCH_OPERATIONS, type OperationName, OUTBOX_OPERATIONS, type PayloadOf } from './operations';
import { deleteRetainedFile, retainFile, type UploadPayload } from './operations/uploads';
import { OutboxQueue } from './outbox-queue';
import { sqliteOutboxStorage } from './sqlite-storage';
import type { BatchSender, OutboxEntry } from './types';

interface Write<Name extends OperationName> {
  recordId: string;
  label: string;
  payload: PayloadOf<Name>;
  /** Pass it for a write that creates a record: it becomes that record's id. */
  clientId?: string;
}

export const outbox = new OutboxQueue({
  storage: sqliteOutboxStorage,
  // `enqueueWrite` guarantees that an entry's payload has the type of its operation.
  sendEntry: (entry) =>
    OUTBOX_OPERATIONS[entry.operation as keyof typeof OUTBOX_OPERATIONS](entry as OutboxEntry<never>),
  batchSenders: BATCH_OPERATIONS as Record<keyof typeof BATCH_OPERATIONS, BatchSender>,
  onRejected: refreshPlanAfterRejection,
  onEntryDeleted: deleteRetainedFile,
  onDrained: refetchInvalidatedQueries,
});

/** Stores all of `writes` before any is sent, so that a batch operation sends them in one request. */
export function enqueueWrites<Name extends OperationName>(operation: Name, writes: Write<Name>[]): Promise<void> {
  const createdAt = getCurrentTime().toISOString();
  return outbox.addEntries(
    writes.map(({ clientId = randomUUID(), ...write }) => ({
      ...write,
      clientId,
      operation,
      createdAt,
      errorCode: null,
    })),
  );
}

export function enqueueWrite<Name extends OperationName>(operation: Name, write: Write<Name>): Promise<void> {
  return enqueueWrites(operation, [write]);
}

/** Queues `file` for `POST /media`. Returns its media id, to which a later write can refer. */
export async function enqueueUpload(
  file: LocalFile,
  { fields, ...write }: { recordId: string; label: string; fields: UploadPayload['fields'] },
): Promise<string> {
  const clientId = randomUUID();
  await retainFile(clientId, file);
  await enqueueWrite('uploadFile', { ...write, clientId, payload: { fields, mimeType: file.mimeType } });
  return clientId;
}

function getRecordEntries(recordId: string): OutboxEntry[] {
  return outbox.store.getState().entries.filter((entry) => entry.recordId === recordId);
}

/** Sends the queue, and throws if a write to `recordId` is still unsent. */
export async function flushRecordWrites(recordId: string): Promise<void> {
  await outbox.flush();
  const [unsentEntry] = getRecordEntries(recordId);
  if (unsentEntry) throw new RequestError(unsentEntry.errorCode ? 'WRITES_REJECTED' : 'NETWORK_ERROR');
}

export async function discardRecordWrites(recordId: string): Promise<void> {
  await outbox.deleteEntries(getRecordEntries(recordId).map((entry) => entry.clientId));
}
