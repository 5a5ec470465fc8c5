import { useMutation } from '@tanstack/react-query';

import {
  createChild,
  getChildRecord,
  getChildSummary,
  listChildren,
  listGuardians,
  unlinkGuardian,
  updateChild,
} from '@/api/endpoints/children';
import type { ChildChanges, ChildRecord, ChildStatus, ChildSummary, Guardian, NewChild } from '@/api/types';
import { queryClient } from '@/lib/query-client';

import type { Mutation, ScreenQuery } from './types';
import { invalidateAccount } from './use-account';
import { useScreenQuery, useSensitiveQuery } from './use-screen-query';

export function useChildren(status: ChildStatus = 'active'): ScreenQuery<ChildSummary[]> {
  return useScreenQuery({ queryKey: ['children', status], queryFn: () => listChildren(status) });
}

/** Starts from the cached child list, so that a profile opens at once and offline. */
export function useChild(childId: string): ScreenQuery<ChildSummary> {
  return useScreenQuery({
    queryKey: ['child', childId],
    queryFn: () => getChildSummary(childId),
    initialData: () =>
      queryClient.getQueryData<ChildSummary[]>(['children', 'active'])?.find((child) => child.id === childId),
    initialDataUpdatedAt: 0,
  });
}

export function useChildRecord(childId: string): ScreenQuery<ChildRecord> {
  return useSensitiveQuery(['child-record', childId], () => getChildRecord(childId));
}

function cacheChild(child: ChildSummary): void {
  queryClient.setQueryData(['child', child.id], child);
}

export function useCreateChild(): Mutation<NewChild, ChildSummary> {
  return useMutation({ mutationFn: createChild, onSuccess: cacheChild });
}

export function useUpdateChild(childId: string): Mutation<ChildChanges, ChildSummary> {
  return useMutation({ mutationFn: (changes) => updateChild(childId, changes), onSuccess: cacheChild });
}

export function useGuardians(childId: string): ScreenQuery<Guardian[]> {
  return useScreenQuery({ queryKey: ['guardians', childId], queryFn: () => listGuardians(childId) });
}

export function useUnlinkGuardian(childId: string): Mutation<string> {
  return useMutation({ mutationFn: (userId) => unlinkGuardian(childId, userId), onSuccess: invalidateAccount });
}
