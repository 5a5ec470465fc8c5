import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import {
  archivedClassListSchema,
  classChangesSchema,
  classListSchema,
  classParamsSchema,
  classSchema,
  newClassSchema,
} from './schemas.ts';
import { archiveClass, createClass, listArchivedClasses, listClasses, updateClass } from './service.ts';

export function registerClassRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get('/classes', { operationId: 'listClasses', roles: STAFF_ROLES, response: classListSchema }, ({ user }) =>
    listClasses(dependencies, user),
  );
  router.get(
    '/classes/archived',
    { operationId: 'listArchivedClasses', roles: STAFF_ROLES, response: archivedClassListSchema },
    ({ user }) => listArchivedClasses(dependencies, user),
  );
  router.post(
    '/classes',
    { operationId: 'createClass', roles: ['principal'], body: newClassSchema, response: classSchema },
    ({ user, body }) => createClass(dependencies, user, body),
  );
  router.patch(
    '/classes/:classId',
    {
      operationId: 'updateClass',
      roles: ['principal'],
      params: classParamsSchema,
      body: classChangesSchema,
      response: classSchema,
    },
    ({ user, params, body }) => updateClass(dependencies, user, params.classId, body),
  );
  router.delete(
    '/classes/:classId',
    { operationId: 'archiveClass', roles: ['principal'], params: classParamsSchema },
    ({ user, params }) => archiveClass(dependencies, user, params.classId),
  );
}
