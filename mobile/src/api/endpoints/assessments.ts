import { type Page, revalidateResource, sendRequest } from '../request';
import type {
  Assessment,
  AssessmentSummary,
  ChildTermProgress,
  ClassAssessments,
  ClassRatings,
  NewAssessment,
  NewClassAssessments,
  RatingChange,
  ReportStatus,
  TermProgress,
} from '../types';

export type CommentChanges = Partial<Pick<Assessment, 'commentEn' | 'commentAf'>>;

export function listAssessments(query: {
  childId?: string;
  classId?: string;
  status?: ReportStatus;
  cursor?: string;
}): Promise<Page<AssessmentSummary>> {
  return sendRequest('get', '/assessments', { query });
}

export function getTermProgress(term?: number): Promise<TermProgress> {
  return sendRequest('get', '/assessment-progress', { query: { term } });
}

export function getClassAssessments(classId: string, term?: number): Promise<ClassAssessments> {
  return revalidateResource('/classes/{classId}/assessments', { path: { classId }, query: { term } });
}

export function startAssessment(body: NewAssessment): Promise<Assessment> {
  return sendRequest('post', '/assessments', { body });
}

export function getAssessment(reportId: string): Promise<Assessment> {
  return sendRequest('get', '/assessments/{reportId}', { path: { reportId } });
}

export function saveRatings(reportId: string, clientId: string, ratings: RatingChange[]): Promise<void> {
  return sendRequest('post', '/assessments/{reportId}/ratings', { path: { reportId }, body: { clientId, ratings } });
}

export function saveComments(reportId: string, clientId: string, comments: CommentChanges): Promise<void> {
  return sendRequest('patch', '/assessments/{reportId}', { path: { reportId }, body: { clientId, ...comments } });
}

export function getClassRatings(classId: string, templateId: string, term?: number): Promise<ClassRatings> {
  return sendRequest('get', '/classes/{classId}/ratings', { path: { classId }, query: { templateId, term } });
}

export function startClassAssessments(classId: string, body: NewClassAssessments): Promise<void> {
  return sendRequest('post', '/classes/{classId}/assessments', { path: { classId }, body });
}

export async function getChildProgress(childId: string): Promise<ChildTermProgress[]> {
  return (await sendRequest('get', '/children/{childId}/progress', { path: { childId } })).items;
}
