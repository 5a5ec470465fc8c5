import type { QueryKey } from '@tanstack/react-query';

import type { ClassRegister } from '@/api/types';

import { queryClient } from './query-client';
import { deleteCachedQueries } from './query-persistence';

/** Each day adds a register per class, and every cached one is parsed when the app starts. */
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export function getRegisterQueryKey({ classId, date }: Pick<ClassRegister, 'classId' | 'date'>): QueryKey {
  return ['register', classId, date];
}

/** Skips a register whose cached copy changed after `requestTime`, as the response may lack that change. */
export function cacheRegisters(registers: ClassRegister[], requestTime: number): void {
  for (const register of registers) {
    const queryKey = getRegisterQueryKey(register);
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (updatedAt < requestTime) queryClient.setQueryData(queryKey, register);
  }
  deleteCachedQueries({
    queryKey: ['register'],
    type: 'inactive',
    predicate: ({ state }) => state.dataUpdatedAt < requestTime - MAX_AGE_MS,
  }).catch(console.warn);
}
