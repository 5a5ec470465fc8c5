import type { RequestErrorCode } from '@/api/request-error';

export interface OutboxEntry<Payload = unknown> {
  /** The idempotence key: the server applies each `clientId` once. */
  clientId: string;
  /** A key of `OUTBOX_OPERATIONS`. */
  operation: string;
  /** The record that the write belongs to. */
  recordId: string;
  /** Identifies the record to the user, such as a child's name. */
  label: string;
  payload: Payload;
  createdAt: string;
  /** Null while the entry is pending. Otherwise the reason for which the server rejected it. */
  errorCode: RequestErrorCode | null;
}

/** Each call takes effect after every earlier call. */
export interface OutboxStorage {
  loadEntries(userId: string): Promise<OutboxEntry[]>;
  insertEntry(userId: string, entry: OutboxEntry): Promise<unknown>;
  setErrorCode(clientId: string, errorCode: RequestErrorCode | null): Promise<unknown>;
  deleteEntry(clientId: string): Promise<unknown>;
}
