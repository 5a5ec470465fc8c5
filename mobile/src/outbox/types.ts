import type { RequestErrorCode } from '@/api/request-error';

export interface OutboxEntry<Payload = unknown> {
  /** The idempotence key: the server applies each `clientId` once. */
  clientId: string;
  /** A key of `OUTBOX_OPERATIONS` or `BATCH_OPERATIONS`. */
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

/** An entry without an `errorCode` was accepted. */
export interface EntryResult {
  clientId: string;
  errorCode?: RequestErrorCode;
}

/** Sends `entries` in one request, and returns a result for each. */
export type BatchSender = (entries: OutboxEntry[]) => Promise<EntryResult[]>;

/** Each call takes effect after every earlier call. */
export interface OutboxStorage {
  loadEntries(userId: string): Promise<OutboxEntry[]>;
  insertEntries(userId: string, entries: OutboxEntry[]): Promise<unknown>;
  setErrorCode(clientIds: string[], errorCode: RequestErrorCode | null): Promise<unknown>;
  deleteEntries(clientIds: string[]): Promise<unknown>;
}
