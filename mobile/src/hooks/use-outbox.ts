import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OperationName, PayloadOf } from '@/outbox/operations';
import { outbox } from '@/outbox/outbox';
import type { OutboxEntry } from '@/outbox/types';
import { showErrorToast } from '@/store/toast';

export type UnsentEntry = OutboxEntry & { operation: OperationName };

export function useUnsentEntries(): UnsentEntry[] {
  return useStore(outbox.store, (state) => state.entries as UnsentEntry[]);
}

export function useOutboxCounts(): { pendingCount: number; rejectedCount: number } {
  const entries = useUnsentEntries();
  const pendingCount = entries.filter((entry) => entry.errorCode === null).length;
  return { pendingCount, rejectedCount: entries.length - pendingCount };
}

/** Returns the payloads of the pending writes to `recordId`, oldest first. */
export function usePendingWrites<Name extends OperationName>(operation: Name, recordId: string): PayloadOf<Name>[] {
  return useStore(
    outbox.store,
    useShallow(({ entries }) =>
      entries
        .filter((entry) => entry.operation === operation && entry.recordId === recordId && entry.errorCode === null)
        .map((entry) => entry.payload as PayloadOf<Name>),
    ),
  );
}

export function retryUnsentEntries(clientIds: string[]): void {
  outbox.retryEntries(clientIds).catch(showErrorToast);
}

export function discardUnsentEntries(clientIds: string[]): void {
  outbox.deleteEntries(clientIds).catch(showErrorToast);
}

export function sendUnsentEntries(): Promise<void> {
  return outbox.flush();
}
