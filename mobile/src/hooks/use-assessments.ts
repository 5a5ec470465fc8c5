import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  getAssessment,
  getChildProgress,
  getClassAssessments,
  getClassRatings,
  getTermProgress,
  listAssessments,
  startAssessment,
  startClassAssessments,
} from '@/api/endpoints/assessments';
import type {
  Assessment,
  AssessmentSummary,
  ChildTermProgress,
  ClassAssessments,
  ClassRatings,
  NewAssessment,
  NewClassAssessments,
  ReportStatus,
  TermProgress,
} from '@/api/types';
import { queryClient } from '@/lib/query-client';
import {
  applyAssessmentChanges,
  applyChangesToClass,
  type AssessmentChanges,
  CLASS_RATINGS_QUERY_KEY,
  getAssessmentQueryKey,
} from '@/outbox/operations/assessments';
import { enqueueWrite } from '@/outbox/outbox';
import { showErrorToast } from '@/store/toast';

import type { Mutation, PagedQuery, ScreenQuery } from './types';
import { usePendingWrites, useUnsentEntries } from './use-outbox';
import { usePagedQuery, useScreenQuery } from './use-screen-query';

/** `term` defaults to the current term. */
export function useTermProgress(term?: number): ScreenQuery<TermProgress> {
  return useScreenQuery({ queryKey: ['term-progress', term], queryFn: () => getTermProgress(term) });
}

export function useClassAssessments(classId: string, term?: number): ScreenQuery<ClassAssessments> {
  return useScreenQuery({
    queryKey: ['class-assessments', classId, term],
    queryFn: () => getClassAssessments(classId, term),
  });
}

export function useChildAssessments(childId: string, status?: ReportStatus): PagedQuery<AssessmentSummary> {
  return usePagedQuery(['child-assessments', childId, status], (cursor) =>
    listAssessments({ childId, status, cursor }),
  );
}

/** Returns the server's assessment with this phone's pending writes applied. */
export function useAssessment(assessmentId: string): ScreenQuery<Assessment> & { hasPendingWrites: boolean } {
  const query = useScreenQuery({
    queryKey: getAssessmentQueryKey(assessmentId),
    queryFn: () => getAssessment(assessmentId),
  });
  const pendingWrites = usePendingWrites('editAssessment', assessmentId);
  const data = query.data && pendingWrites.reduce(applyAssessmentChanges, query.data);
  return { ...query, data, hasPendingWrites: pendingWrites.length > 0 };
}

export function useStartAssessment(): Mutation<NewAssessment, Assessment> {
  return useMutation({
    mutationFn: startAssessment,
    onSuccess: (assessment) => queryClient.setQueryData(getAssessmentQueryKey(assessment.id), assessment),
  });
}

export function editAssessment(assessmentId: string, childName: string, payload: AssessmentChanges): void {
  enqueueWrite('editAssessment', { recordId: assessmentId, label: childName, payload }).catch(showErrorToast);
}

/** The function keeps its identity, so memoised rows can take it as a prop. */
export function useEditAssessment(assessmentId: string, childName: string): (changes: AssessmentChanges) => void {
  return useCallback((changes) => editAssessment(assessmentId, childName, changes), [assessmentId, childName]);
}

/** Returns the server's ratings of a class with this phone's pending writes applied. */
export function useClassRatings(classId: string, templateId: string, term?: number): ScreenQuery<ClassRatings> {
  const query = useScreenQuery({
    queryKey: [...CLASS_RATINGS_QUERY_KEY, classId, templateId, term],
    queryFn: () => getClassRatings(classId, templateId, term),
    // Each sent rating marks the cached data fresh, although a report's status may have changed.
    staleTime: 0,
  });
  const pendingEntries = useUnsentEntries().filter((entry) => entry.operation === 'editAssessment' && !entry.errorCode);
  const data =
    query.data &&
    pendingEntries.reduce(
      (ratings, { recordId, payload }) => applyChangesToClass(ratings, recordId, payload as AssessmentChanges),
      query.data,
    );
  return { ...query, data };
}

export function useStartClassAssessments(classId: string): Mutation<NewClassAssessments> {
  return useMutation({ mutationFn: (selection) => startClassAssessments(classId, selection) });
}

export function useChildProgress(childId: string): ScreenQuery<ChildTermProgress[]> {
  return useScreenQuery({ queryKey: ['child-progress', childId], queryFn: () => getChildProgress(childId) });
}
