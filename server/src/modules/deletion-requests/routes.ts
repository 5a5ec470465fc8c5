import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES } from '../../lib/enums.ts';
import { completeDeletionRequest } from './completion-service.ts';
import {
  completionSchema,
  deletionStatusSchema,
  ownRequestSchema,
  requestFilterSchema,
  requestListSchema,
  requestParamsSchema,
  requestSchema,
} from './schemas.ts';
import {
  getDeletionRequest,
  getDeletionStatus,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletionRequest,
} from './service.ts';

export function registerDeletionRequestRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.post(
    '/deletion-requests',
    { operationId: 'requestDeletion', roles: ALL_ROLES, response: ownRequestSchema },
    ({ user }) => requestDeletion(dependencies, user),
  );
  router.get(
    '/me/deletion-request',
    { operationId: 'getDeletionStatus', roles: ALL_ROLES, response: deletionStatusSchema },
    ({ user }) => getDeletionStatus(dependencies, user),
  );
  router.delete(
    '/me/deletion-request',
    { operationId: 'withdrawDeletionRequest', roles: ALL_ROLES, isAllowedWhenClosed: true },
    ({ user }) => withdrawDeletionRequest(dependencies, user),
  );
  router.get(
    '/deletion-requests',
    {
      operationId: 'listDeletionRequests',
      roles: ['principal'],
      query: requestFilterSchema,
      response: requestListSchema,
    },
    ({ user, query }) => listDeletionRequests(dependencies, user, query),
  );
  router.get(
    '/deletion-requests/:requestId',
    { operationId: 'getDeletionRequest', roles: ['principal'], params: requestParamsSchema, response: requestSchema },
    ({ user, params }) => getDeletionRequest(dependencies, user, params.requestId),
  );
  router.post(
    '/deletion-requests/:requestId/complete',
    {
      operationId: 'completeDeletionRequest',
      roles: ['principal'],
      params: requestParamsSchema,
      body: completionSchema,
    },
    ({ user, params, body }) =>
      completeDeletionRequest(dependencies, user.schoolId, params.requestId, { principal: user, ...body }),
  );
}
