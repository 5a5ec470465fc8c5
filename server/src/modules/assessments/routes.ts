import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES, STAFF_ROLES } from '../../lib/enums.ts';
import { generatedTextSchema, languageChoiceSchema } from '../ai/schemas.ts';
import { childParamsSchema } from '../children/schemas.ts';
import { classParamsSchema } from '../classes/schemas.ts';
import { reportParamsSchema } from '../reports/schemas.ts';
import { getChildProgress } from './child-progress-service.ts';
import { getClassRatings, startClassAssessments } from './class-rating-service.ts';
import { generateComment } from './comment-service.ts';
import { listAssessments } from './list-service.ts';
import { getClassAssessments, getTermProgress } from './progress-service.ts';
import {
  assessmentFilterSchema,
  assessmentListSchema,
  assessmentSchema,
  childProgressSchema,
  classAssessmentsSchema,
  classRatingQuerySchema,
  classRatingsSchema,
  commentChangesSchema,
  newAssessmentSchema,
  newClassAssessmentsSchema,
  ratingChangesSchema,
  termProgressSchema,
  termQuerySchema,
} from './schemas.ts';
import { getAssessment, saveComments, saveRatings, startAssessment } from './service.ts';

export function registerAssessmentRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/assessments',
    { operationId: 'listAssessments', roles: ALL_ROLES, query: assessmentFilterSchema, response: assessmentListSchema },
    ({ user, query }) => listAssessments(dependencies, user, query),
  );
  router.post(
    '/assessments',
    { operationId: 'startAssessment', roles: STAFF_ROLES, body: newAssessmentSchema, response: assessmentSchema },
    ({ user, body }) => startAssessment(dependencies, user, body),
  );
  router.get(
    '/assessments/:reportId',
    { operationId: 'getAssessment', roles: ALL_ROLES, params: reportParamsSchema, response: assessmentSchema },
    ({ user, params }) => getAssessment(dependencies, user, params.reportId),
  );
  router.patch(
    '/assessments/:reportId',
    { operationId: 'saveComments', roles: STAFF_ROLES, params: reportParamsSchema, body: commentChangesSchema },
    ({ user, params, body }) => saveComments(dependencies, user, params.reportId, body),
  );
  router.post(
    '/assessments/:reportId/ratings',
    { operationId: 'saveRatings', roles: STAFF_ROLES, params: reportParamsSchema, body: ratingChangesSchema },
    ({ user, params, body }) => saveRatings(dependencies, user, params.reportId, body),
  );
  router.post(
    '/assessments/:reportId/generate-comment',
    {
      operationId: 'generateComment',
      roles: STAFF_ROLES,
      isProfessional: true,
      params: reportParamsSchema,
      body: languageChoiceSchema,
      response: generatedTextSchema,
    },
    ({ user, params, body }) => generateComment(dependencies, user, params.reportId, body.language),
  );
  router.get(
    '/assessment-progress',
    { operationId: 'getTermProgress', roles: STAFF_ROLES, query: termQuerySchema, response: termProgressSchema },
    ({ user, query }) => getTermProgress(dependencies, user, query),
  );
  router.get(
    '/classes/:classId/assessments',
    {
      operationId: 'getClassAssessments',
      roles: STAFF_ROLES,
      params: classParamsSchema,
      query: termQuerySchema,
      response: classAssessmentsSchema,
    },
    ({ user, params, query }) => getClassAssessments(dependencies, user, params.classId, query),
  );
  router.post(
    '/classes/:classId/assessments',
    {
      operationId: 'startClassAssessments',
      roles: STAFF_ROLES,
      params: classParamsSchema,
      body: newClassAssessmentsSchema,
    },
    ({ user, params, body }) => startClassAssessments(dependencies, user, params.classId, body),
  );
  router.get(
    '/classes/:classId/ratings',
    {
      operationId: 'getClassRatings',
      roles: STAFF_ROLES,
      params: classParamsSchema,
      query: classRatingQuerySchema,
      response: classRatingsSchema,
    },
    ({ user, params, query }) => getClassRatings(dependencies, user, params.classId, query),
  );
  router.get(
    '/children/:childId/progress',
    { operationId: 'getChildProgress', roles: STAFF_ROLES, params: childParamsSchema, response: childProgressSchema },
    ({ user, params }) => getChildProgress(dependencies, user, params.childId),
  );
}
