import { hashKey } from '@tanstack/react-query';

import { saveMarks } from '@/api/endpoints/attendance';
import type { ClassRegister, NewMark } from '@/api/types';
import { applyWriteToCache } from '@/lib/query-client';
import { applyMarks } from '@/lib/register';
import { getRegisterQueryKey } from '@/lib/register-cache';

import type { EntryResult, OutboxEntry } from '../types';

export type QueuedMark = NewMark & { classId: string };

export async function sendMarks(entries: OutboxEntry<QueuedMark>[]): Promise<EntryResult[]> {
  const marks = entries.map((entry) => entry.payload);
  const results = await saveMarks(marks);
  const acceptedIds = new Set(results.filter((result) => !result.errorCode).map((result) => result.clientId));
  const acceptedMarks = marks.filter((mark) => acceptedIds.has(mark.clientId));
  const queryKeys = new Map(acceptedMarks.map(getRegisterQueryKey).map((queryKey) => [hashKey(queryKey), queryKey]));
  for (const queryKey of queryKeys.values()) {
    await applyWriteToCache<ClassRegister>(queryKey, (register) =>
      applyMarks(register, acceptedMarks, { isPending: false }),
    );
  }
  return results;
}
