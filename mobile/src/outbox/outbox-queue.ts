import { createStore } from 'zustand';

import { isRejection, type RequestErrorCode } from '@/api/request-error';

import type { OutboxEntry, OutboxStorage } from './types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface OutboxDependencies {
  storage: OutboxStorage;
  sendEntry: (entry: OutboxEntry) => Promise<void>;
  /** Called for an entry that was sent or discarded. */
  onEntryDeleted?: (clientId: string) => void;
  onDrained: () => void;
}

/** A persistent queue of one user's writes, sent in order and at least once each. */
export class OutboxQueue {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

  private userId: string | null = null;
  private activeFlush: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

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

  /** The entry is in `store` at once. The promise resolves when it is stored, and rejects if it cannot be. */
  async addEntry(entry: OutboxEntry): Promise<void> {
    if (!this.userId) throw new Error(`Cannot add operation=${entry.operation} to a closed outbox`);
    this.updateEntries((entries) => [...entries, entry]);
    try {
      await this.dependencies.storage.insertEntry(this.userId, entry);
    } catch (error) {
      this.removeFromStore(entry.clientId);
      throw error;
    }
    void this.flush();
  }

  async retryEntry(clientId: string): Promise<void> {
    await this.setErrorCode(clientId, null);
    await this.flush();
  }

  async deleteEntry(clientId: string): Promise<void> {
    await this.dependencies.storage.deleteEntry(clientId);
    this.removeFromStore(clientId);
    this.dependencies.onEntryDeleted?.(clientId);
  }

  /** Resolves when no entry is pending, or when a send failed and its retry is scheduled. */
  flush(): Promise<void> {
    if (!this.activeFlush && this.findPendingEntry()) this.activeFlush = this.sendPendingEntries();
    return this.activeFlush ?? Promise.resolve();
  }

  private async sendPendingEntries(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      for (let entry = this.findPendingEntry(); entry; entry = this.findPendingEntry()) {
        await this.sendOrReject(entry);
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
      this.dependencies.onDrained();
    } catch {
      this.scheduleRetry();
    } finally {
      this.activeFlush = null;
    }
  }

  private async sendOrReject(entry: OutboxEntry): Promise<void> {
    try {
      await this.dependencies.sendEntry(entry);
      await this.deleteEntry(entry.clientId);
    } catch (error) {
      if (!isRejection(error)) throw error;
      await this.setErrorCode(entry.clientId, error.code);
    }
  }

  private scheduleRetry(): void {
    if (!this.userId) return;
    this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private findPendingEntry(): OutboxEntry | undefined {
    return this.store.getState().entries.find((entry) => entry.errorCode === null);
  }

  private async setErrorCode(clientId: string, errorCode: RequestErrorCode | null): Promise<void> {
    await this.dependencies.storage.setErrorCode(clientId, errorCode);
    this.updateEntries((entries) =>
      entries.map((entry) => (entry.clientId === clientId ? { ...entry, errorCode } : entry)),
    );
  }

  private removeFromStore(clientId: string): void {
    this.updateEntries((entries) => entries.filter((entry) => entry.clientId !== clientId));
  }

  private updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]): void {
    this.store.setState(({ entries }) => ({ entries: update(entries) }));
  }
}
