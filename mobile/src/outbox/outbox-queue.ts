import { createStore } from 'zustand';

import { isRejection, type RequestErrorCode } from '@/api/request-error';

import type { BatchSender, EntryResult, OutboxEntry, OutboxStorage } from './types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Keeps a request near 50 kB, which a weak connection can send within the request timeout. */
const MAX_BATCH_SIZE = 200;

interface OutboxDependencies {
  storage: OutboxStorage;
  sendEntry: (entry: OutboxEntry) => Promise<void>;
  /** By operation. Consecutive entries of such an operation are sent together, and not by `sendEntry`. */
  batchSenders?: Record<string, BatchSender>;
  /** Called for an entry that was sent or discarded. */
  onEntryDeleted?: (clientId: string) => void;
  onRejected?: (errorCode: RequestErrorCode) => void;
  onDrained: () => void;
}

/** A persistent queue of one user's writes, sent in order and at least once each. */
export class OutboxQueue {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

  private userId: string | null = null;
  private activeFlush: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private batchSize = MAX_BATCH_SIZE;

  constructor(private readonly dependencies: OutboxDependencies) {}

  async open(userId: string): Promise<void> {
    this.store.setState({ entries: await this.dependencies.storage.loadEntries(userId) });
    this.userId = userId;
  }

  /** Stops sending. The entries stay in storage until the same user opens the queue again. */
  close(): void {
    this.userId = null;
    clearTimeout(this.retryTimer);
    this.store.setState({ entries: [] });
  }

  /** `newEntries` are in `store` at once. The promise resolves when all are stored, and rejects if none could be. */
  async addEntries(newEntries: OutboxEntry[]): Promise<void> {
    if (!this.userId) throw new Error(`Cannot add entryCount=${newEntries.length} to a closed outbox`);
    if (newEntries.length === 0) return;
    this.updateEntries((entries) => [...entries, ...newEntries]);
    try {
      await this.dependencies.storage.insertEntries(this.userId, newEntries);
    } catch (error) {
      this.removeFromStore(newEntries.map((entry) => entry.clientId));
      throw error;
    }
    void this.flush();
  }

  async retryEntries(clientIds: string[]): Promise<void> {
    await this.setErrorCode(clientIds, null);
    await this.flush();
  }

  async deleteEntries(clientIds: string[]): Promise<void> {
    await this.dependencies.storage.deleteEntries(clientIds);
    this.removeFromStore(clientIds);
    for (const clientId of clientIds) this.dependencies.onEntryDeleted?.(clientId);
  }

  /** Resolves when no entry is pending, or when a send failed and its retry is scheduled. */
  flush(): Promise<void> {
    if (!this.activeFlush && this.listPendingEntries().length > 0) this.activeFlush = this.sendPendingEntries();
    return this.activeFlush ?? Promise.resolve();
  }

  private async sendPendingEntries(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      // Each request reads the store again, so nothing is sent after `close`.
      for (let [entry] = this.listPendingEntries(); entry; [entry] = this.listPendingEntries()) {
        const sendBatch = this.dependencies.batchSenders?.[entry.operation];
        const results = await (sendBatch
          ? this.sendNextBatch(entry.operation, sendBatch)
          : this.sendSingleEntry(entry));
        await this.applyResults(results);
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
      this.dependencies.onDrained();
    } catch {
      this.scheduleRetry();
    } finally {
      this.activeFlush = null;
    }
  }

  private async sendSingleEntry(entry: OutboxEntry): Promise<EntryResult[]> {
    try {
      await this.dependencies.sendEntry(entry);
      return [{ clientId: entry.clientId }];
    } catch (error) {
      if (!isRejection(error)) throw error;
      return [{ clientId: entry.clientId, errorCode: error.code }];
    }
  }

  /** If the server refuses the whole request, the batch is halved until the entry at fault is alone. */
  private async sendNextBatch(operation: string, sendBatch: BatchSender): Promise<EntryResult[]> {
    const candidates = this.listPendingEntries().slice(0, this.batchSize);
    const endIndex = candidates.findIndex((entry) => entry.operation !== operation);
    const batch = endIndex === -1 ? candidates : candidates.slice(0, endIndex);
    this.batchSize = MAX_BATCH_SIZE;
    try {
      const results = await sendBatch(batch);
      if (results.length !== batch.length)
        throw new Error(`resultCount=${results.length} differs from entryCount=${batch.length}`);
      return results;
    } catch (error) {
      if (!isRejection(error)) throw error;
      // A 403 is about the user's role or plan, so it applies to every entry.
      if (batch.length === 1 || error.status === 403)
        return batch.map(({ clientId }) => ({ clientId, errorCode: error.code }));
      this.batchSize = Math.ceil(batch.length / 2);
      return [];
    }
  }

  private async applyResults(results: EntryResult[]): Promise<void> {
    for (const errorCode of new Set(results.map((result) => result.errorCode))) {
      const clientIds = results.filter((result) => result.errorCode === errorCode).map((result) => result.clientId);
      if (errorCode) {
        await this.setErrorCode(clientIds, errorCode);
        this.dependencies.onRejected?.(errorCode);
      } else {
        await this.deleteEntries(clientIds);
      }
    }
  }

  private scheduleRetry(): void {
    if (!this.userId) return;
    this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private listPendingEntries(): OutboxEntry[] {
    return this.store.getState().entries.filter((entry) => entry.errorCode === null);
  }

  private async setErrorCode(clientIds: string[], errorCode: RequestErrorCode | null): Promise<void> {
    await this.dependencies.storage.setErrorCode(clientIds, errorCode);
    const changedIds = new Set(clientIds);
    this.updateEntries((entries) =>
      entries.map((entry) => (changedIds.has(entry.clientId) ? { ...entry, errorCode } : entry)),
    );
  }

  private removeFromStore(clientIds: string[]): void {
    const removedIds = new Set(clientIds);
    this.updateEntries((entries) => entries.filter((entry) => !removedIds.has(entry.clientId)));
  }

  private updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]): void {
    this.store.setState(({ entries }) => ({ entries: update(entries) }));
  }
}
