import { useMutation } from '@tanstack/react-query';

import { createClosure, deleteClosure, getCalendarYear } from '@/api/endpoints/calendar';
import type { CalendarYear, NewClosure } from '@/api/types';

import type { Mutation, ScreenQuery } from './types';
import { useScreenQuery } from './use-screen-query';

export function useCalendarYear(year: number): ScreenQuery<CalendarYear> {
  return useScreenQuery({ queryKey: ['calendar-year', year], queryFn: () => getCalendarYear(year) });
}

export function useCreateClosure(): Mutation<NewClosure> {
  return useMutation({ mutationFn: createClosure });
}

export function useDeleteClosure(): Mutation<string> {
  return useMutation({ mutationFn: deleteClosure });
}
