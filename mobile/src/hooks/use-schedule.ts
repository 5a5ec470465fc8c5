import { useMutation } from '@tanstack/react-query';

import { copyPreviousWeek, deleteShift, getSchedule, setShift } from '@/api/endpoints/schedule';
import type { Schedule, Shift } from '@/api/types';

import type { Mutation, ScreenQuery } from './types';
import { useScreenQuery } from './use-screen-query';

export function useSchedule(monday: string): ScreenQuery<Schedule> {
  return useScreenQuery({ queryKey: ['schedule', monday], queryFn: () => getSchedule(monday) });
}

export function useSetShift(userId: string, date: string): Mutation<Shift> {
  return useMutation({ mutationFn: (shift) => setShift(userId, date, shift) });
}

export function useDeleteShift(userId: string, date: string): Mutation {
  return useMutation({ mutationFn: () => deleteShift(userId, date) });
}

export function useCopyPreviousWeek(): Mutation<string, number> {
  return useMutation({ mutationFn: copyPreviousWeek });
}
