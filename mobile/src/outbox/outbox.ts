import { randomUUID } from 'expo-crypto';

import { RequestError } from '@/api/request-error';
import type { LocalFile } from '@/device/device-services';
import { getCurrentTime } from '@/lib/clock';
import { refetchInvalidatedQueries } from '@/lib/query-client';

import { type OperationName, OUTBOX_OPERATIONS, type PayloadOf } from './operations';
import { deleteRetainedFile, retainFile, type UploadPayload } from './operations/uploads';
import { OutboxQueue } from './outbox-queue';
import { sqliteOutboxStorage } from './sqlite-storage';
import type { OutboxEntry } from './types';

export const outbox = new OutboxQueue({
  storage: sqliteOutboxStorage,
  // `enqueueWrite` guarantees that an entry's payload has the type of its operation.
  sendEntry: (entry) => OUTBOX_OPERATIONS[entry.operation as OperationName](entry as OutboxEntry<never>),
  onEntryDeleted: deleteRetainedFile,
  onDrained: refetchInvalidatedQueries,
});

/** Pass `clientId` for a write that creates a record: it becomes that record's id. */
export function enqueueWrite<Name extends OperationName>(
  operation: Name,
  write: { recordId: string; label: string; payload: PayloadOf<Name>; clientId?: string },
): Promise<void> {
  return outbox.addEntry({
    clientId: randomUUID(),
    ...write,
    operation,
    createdAt: getCurrentTime().toISOString(),
    errorCode: null,
  });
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
  await Promise.all(getRecordEntries(recordId).map((entry) => outbox.deleteEntry(entry.clientId)));
}
