import { useMutation } from '@tanstack/react-query';

import {
  getAssessment,
  getClassAssessments,
  getTermProgress,
  listAssessments,
  startAssessment,
} from '@/api/endpoints/assessments';
import type {
  Assessment,
  AssessmentSummary,
  ClassAssessments,
  NewAssessment,
  ReportStatus,
  TermProgress,
} from '@/api/types';
import { queryClient } from '@/lib/query-client';
import { applyAssessmentChanges, type AssessmentChanges, getAssessmentQueryKey } from '@/outbox/operations/assessments';
import { enqueueWrite } from '@/outbox/outbox';
import { showErrorToast } from '@/store/toast';

import type { Mutation, PagedQuery, ScreenQuery } from './types';
import { usePendingWrites } from './use-outbox';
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

export function useEditAssessment(assessmentId: string, childName: string): (changes: AssessmentChanges) => void {
  return (payload) => {
    enqueueWrite('editAssessment', { recordId: assessmentId, label: childName, payload }).catch(showErrorToast);
  };
}
