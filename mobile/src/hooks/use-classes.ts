import { useMutation } from '@tanstack/react-query';

import { archiveClass, createClass, listClasses, updateClass } from '@/api/endpoints/classes';
import type { ClassSummary, NewClass } from '@/api/types';

import type { Mutation, ScreenQuery } from './types';
import { selectListItem, useScreenQuery } from './use-screen-query';

export function useClasses(): ScreenQuery<ClassSummary[]> {
  return useScreenQuery({ queryKey: ['classes'], queryFn: listClasses });
}

export function useClass(classId: string): ScreenQuery<ClassSummary> {
  return selectListItem(useClasses(), classId);
}

/** Creates a class if `classId` is undefined. */
export function useSaveClass(classId?: string): Mutation<NewClass> {
  return useMutation({ mutationFn: (values) => (classId ? updateClass(classId, values) : createClass(values)) });
}

export function useArchiveClass(): Mutation<string> {
  return useMutation({ mutationFn: archiveClass });
}
