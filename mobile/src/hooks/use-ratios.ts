import { useMutation } from '@tanstack/react-query';

import { assignClassForToday, getRatios } from '@/api/endpoints/ratios';
import type { Ratios } from '@/api/types';

import type { Mutation, ScreenQuery } from './types';
import { useScreenQuery } from './use-screen-query';

const POLL_INTERVAL_MS = 15_000;

/** `today` is part of the key, so an earlier day's counts are never shown as live. */
export function useRatios(today: string): ScreenQuery<Ratios> {
  return useScreenQuery({
    queryKey: ['ratios', today],
    queryFn: getRatios,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useAssignClassForToday(userId: string): Mutation<string | null> {
  return useMutation({ mutationFn: (classId) => assignClassForToday(userId, classId) });
}
