import { useMutation } from '@tanstack/react-query';

import { listAssessments } from '@/api/endpoints/assessments';
import { archiveClass, createClass, listArchivedClasses, listClasses, updateClass } from '@/api/endpoints/classes';
import type { ArchivedClass, AssessmentSummary, ClassSummary, NewClass } from '@/api/types';
import { CLASSES_QUERY_KEY } from '@/lib/query-keys';

import type { Mutation, PagedQuery, ScreenQuery } from './types';
import { invalidateAccount } from './use-account';
import { selectListItem, usePagedQuery, useScreenQuery } from './use-screen-query';

export function useClasses(): ScreenQuery<ClassSummary[]> {
  return useScreenQuery({ queryKey: CLASSES_QUERY_KEY, queryFn: listClasses });
}

export function useClass(classId: string): ScreenQuery<ClassSummary> {
  return selectListItem(useClasses(), classId);
}

export function useArchivedClasses(): ScreenQuery<ArchivedClass[]> {
  return useScreenQuery({ queryKey: ['archived-classes'], queryFn: listArchivedClasses });
}

/** Returns the assessments that were started in a class, wherever their children are now. */
export function useClassReports(classId: string): PagedQuery<AssessmentSummary> {
  return usePagedQuery(['class-reports', classId], (cursor) => listAssessments({ classId, cursor }));
}

/** Creates a class if `classId` is undefined. */
export function useSaveClass(classId?: string): Mutation<NewClass> {
  return useMutation({ mutationFn: (values) => (classId ? updateClass(classId, values) : createClass(values)) });
}

export function useArchiveClass(): Mutation<string> {
  return useMutation({ mutationFn: archiveClass, onSuccess: invalidateAccount });
}
