import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { createObservation, updateObservation } from '@/api/endpoints/observations';
import type { Page } from '@/api/request';
import { hasErrorCode } from '@/api/request-error';
import type { Assessment, NewObservation, Observation } from '@/api/types';
import { applyWriteToCache, queryClient } from '@/lib/query-client';

import type { OutboxEntry } from '../types';

/** An observation as a write leaves it. The entry's `recordId` is the child's id. */
export type ObservationContent = Pick<
  Observation,
  'id' | 'childId' | 'authorName' | 'text' | 'audioMediaId' | 'createdAt'
>;

export function getObservationsQueryKey(childId: string): QueryKey {
  return ['observations', childId];
}

function replaceItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.map((other) => (other.id === item.id ? item : other));
}

/** Replaces the item with the same id, or else adds `item` at the start. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id) ? replaceItem(items, item) : [item, ...items];
}

async function cacheObservation(observation: Observation, isNew: boolean): Promise<void> {
  const { childId, year, term } = observation;
  queryClient.setQueriesData<Assessment>({ queryKey: ['assessment'] }, (assessment) =>
    assessment?.childId === childId && assessment.year === year && assessment.term === term
      ? { ...assessment, observations: upsertItem(assessment.observations, observation) }
      : undefined,
  );
  await applyWriteToCache<InfiniteData<Page<Observation>>>(getObservationsQueryKey(childId), (data) => ({
    ...data,
    pages: data.pages.map((page, index) => ({
      ...page,
      items: isNew && index === 0 ? upsertItem(page.items, observation) : replaceItem(page.items, observation),
    })),
  }));
}

/** If the server rejected the recording, which is then listed under unsent changes, the text is still saved. */
async function createWithTextFallback(newObservation: NewObservation): Promise<Observation> {
  try {
    return await createObservation(newObservation);
  } catch (error) {
    if (!hasErrorCode(error, 'NOT_FOUND') || !newObservation.audioMediaId || !newObservation.text) throw error;
    return createObservation({ ...newObservation, audioMediaId: undefined });
  }
}

export async function sendNewObservation({ payload }: OutboxEntry<ObservationContent>): Promise<void> {
  const { id, childId, text, audioMediaId, createdAt } = payload;
  const newObservation = { clientId: id, childId, text, audioMediaId: audioMediaId ?? undefined, createdAt };
  await cacheObservation(await createWithTextFallback(newObservation), true);
}

export async function sendObservationEdit({ clientId, payload }: OutboxEntry<ObservationContent>): Promise<void> {
  await cacheObservation(await updateObservation(payload.id, clientId, payload.text), false);
}
