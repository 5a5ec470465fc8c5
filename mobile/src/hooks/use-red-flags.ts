import { useMutation } from '@tanstack/react-query';

import {
  createRedFlag,
  deleteRedFlag,
  getRedFlag,
  listRedFlags,
  type RedFlagFilter,
  updateRedFlag,
} from '@/api/endpoints/red-flags';
import type { NewRedFlag, RedFlag, RedFlagChanges } from '@/api/types';
import { queryClient } from '@/lib/query-client';

import type { Mutation, PagedQuery, ScreenQuery } from './types';
import { usePagedQuery, useScreenQuery } from './use-screen-query';

export function useRedFlags(filter: RedFlagFilter): PagedQuery<RedFlag> {
  return usePagedQuery(['red-flags', filter], (cursor) => listRedFlags(filter, cursor));
}

export function useRedFlag(redFlagId: string): ScreenQuery<RedFlag> {
  return useScreenQuery({ queryKey: ['red-flag', redFlagId], queryFn: () => getRedFlag(redFlagId) });
}

function cacheRedFlag(redFlag: RedFlag): void {
  queryClient.setQueryData(['red-flag', redFlag.id], redFlag);
}

export function useCreateRedFlag(): Mutation<NewRedFlag, RedFlag> {
  return useMutation({ mutationFn: createRedFlag, onSuccess: cacheRedFlag });
}

export function useUpdateRedFlag(redFlagId: string): Mutation<RedFlagChanges, RedFlag> {
  return useMutation({ mutationFn: (changes) => updateRedFlag(redFlagId, changes), onSuccess: cacheRedFlag });
}

export function useDeleteRedFlag(redFlagId: string): Mutation {
  return useMutation({ mutationFn: () => deleteRedFlag(redFlagId) });
}
