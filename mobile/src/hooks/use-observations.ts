import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { deleteObservation, listObservations } from '@/api/endpoints/observations';
import type { Observation } from '@/api/types';
import type { LocalFile } from '@/device/device-services';
import { getCurrentTime } from '@/lib/clock';
import { getObservationsQueryKey, type ObservationContent, upsertItem } from '@/outbox/operations/observations';
import { enqueueUpload, enqueueWrite } from '@/outbox/outbox';

import type { Mutation, PagedQuery } from './types';
import { useAccount } from './use-account';
import { usePendingWrites } from './use-outbox';
import { usePagedQuery } from './use-screen-query';

export type ListedObservation = ObservationContent & { isEditable: boolean; isPending?: boolean };

export function useObservations(childId: string): PagedQuery<Observation> {
  return usePagedQuery(getObservationsQueryKey(childId), (cursor) => listObservations(childId, cursor));
}

/** Returns `observations` with this phone's pending writes applied. */
export function useWithPendingObservations(childId: string, observations: Observation[] = []): ListedObservation[] {
  const pendingCreations = usePendingWrites('createObservation', childId);
  const pendingEdits = usePendingWrites('editObservation', childId);
  return [...pendingCreations, ...pendingEdits].reduce<ListedObservation[]>(
    (items, content) => upsertItem(items, { ...content, isEditable: true, isPending: true }),
    observations,
  );
}

export function useAddObservation(
  childId: string,
  childName: string,
): (text: string, recording?: LocalFile) => Promise<void> {
  const authorName = useAccount().data?.name ?? '';
  const write = { recordId: childId, label: childName };
  return async (text, recording) => {
    const audioMediaId = recording
      ? await enqueueUpload(recording, { ...write, fields: { purpose: 'observation_audio', childId } })
      : null;
    const id = randomUUID();
    const payload = { id, childId, authorName, text, audioMediaId, createdAt: getCurrentTime().toISOString() };
    await enqueueWrite('createObservation', { ...write, clientId: id, payload });
  };
}

export function editObservation(payload: ObservationContent, childName: string): Promise<void> {
  return enqueueWrite('editObservation', { recordId: payload.childId, label: childName, payload });
}

export function useDeleteObservation(observationId: string): Mutation {
  return useMutation({ mutationFn: () => deleteObservation(observationId) });
}
