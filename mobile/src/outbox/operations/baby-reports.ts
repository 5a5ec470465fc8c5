import type { QueryKey } from '@tanstack/react-query';

import { addBabyEntry, deleteBabyEntry, replaceBabyEntry } from '@/api/endpoints/baby-reports';
import type { BabyEntry, BabyReport } from '@/api/types';
import { applyWriteToCache } from '@/lib/query-client';

import type { OutboxEntry } from '../types';

const SENDERS = { add: addBabyEntry, replace: replaceBabyEntry, delete: deleteBabyEntry };

export interface BabyEntryWrite {
  action: keyof typeof SENDERS;
  childId: string;
  date: string;
  entry: BabyEntry;
}

export function getBabyDayQueryKey(date: string): QueryKey {
  return ['baby-day', date];
}

export async function sendBabyEntryWrite({
  clientId,
  payload: { action, childId, date, entry },
}: OutboxEntry<BabyEntryWrite>): Promise<void> {
  const { report } = await SENDERS[action]({ clientId, childId, date }, entry);
  await applyWriteToCache<BabyReport[]>(getBabyDayQueryKey(date), (reports) => [
    ...reports.filter((otherReport) => otherReport.childId !== childId),
    report,
  ]);
}
