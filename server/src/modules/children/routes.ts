import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES, STAFF_ROLES } from '../../lib/enums.ts';
import { setProfilePhoto } from './photos.ts';
import {
  childChangesSchema,
  childFilterSchema,
  childListSchema,
  childParamsSchema,
  childRecordSchema,
  childSummarySchema,
  newChildSchema,
} from './schemas.ts';
import { createChild, getChild, getChildRecord, listChildren, updateChild } from './service.ts';

export function registerChildRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/children',
    { operationId: 'listChildren', roles: ALL_ROLES, query: childFilterSchema, response: childListSchema },
    ({ user, query }) => listChildren(dependencies, user, query),
  );
  router.post(
    '/children',
    { operationId: 'createChild', roles: STAFF_ROLES, body: newChildSchema, response: childSummarySchema },
    ({ user, body }) => createChild(dependencies, user, body),
  );
  router.get(
    '/children/:childId',
    { operationId: 'getChildRecord', roles: ALL_ROLES, params: childParamsSchema, response: childRecordSchema },
    ({ user, params }) => getChildRecord(dependencies, user, params.childId),
  );
  router.get(
    '/children/:childId/summary',
    { operationId: 'getChildSummary', roles: ALL_ROLES, params: childParamsSchema, response: childSummarySchema },
    ({ user, params }) => getChild(dependencies, user, params.childId),
  );
  router.patch(
    '/children/:childId',
    {
      operationId: 'updateChild',
      roles: STAFF_ROLES,
      params: childParamsSchema,
      body: childChangesSchema,
      response: childSummarySchema,
    },
    ({ user, params, body }) => updateChild(dependencies, user, params.childId, body),
  );
  router.delete(
    '/children/:childId/photo',
    { operationId: 'removeProfilePhoto', roles: ALL_ROLES, params: childParamsSchema },
    ({ user, params }) => setProfilePhoto(dependencies, user, params.childId, null),
  );
}
