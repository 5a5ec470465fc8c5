import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { generatedTextSchema } from '../ai/schemas.ts';
import {
  newRedFlagSchema,
  redFlagChangesSchema,
  redFlagFilterSchema,
  redFlagListSchema,
  redFlagParamsSchema,
  redFlagSchema,
  suggestionRequestSchema,
} from './schemas.ts';
import {
  createRedFlag,
  deleteRedFlag,
  generateSuggestion,
  getRedFlag,
  listRedFlags,
  updateRedFlag,
} from './service.ts';

export function registerRedFlagRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/red-flags',
    { operationId: 'listRedFlags', roles: STAFF_ROLES, query: redFlagFilterSchema, response: redFlagListSchema },
    ({ user, query }) => listRedFlags(dependencies, user, query),
  );
  router.post(
    '/red-flags',
    { operationId: 'createRedFlag', roles: STAFF_ROLES, body: newRedFlagSchema, response: redFlagSchema },
    ({ user, body }) => createRedFlag(dependencies, user, body),
  );
  router.post(
    '/red-flags/generate-suggestion',
    {
      operationId: 'generateSuggestion',
      roles: STAFF_ROLES,
      isProfessional: true,
      body: suggestionRequestSchema,
      response: generatedTextSchema,
    },
    ({ user, body }) => generateSuggestion(dependencies, user, body),
  );
  router.get(
    '/red-flags/:redFlagId',
    { operationId: 'getRedFlag', roles: STAFF_ROLES, params: redFlagParamsSchema, response: redFlagSchema },
    ({ user, params }) => getRedFlag(dependencies, user, params.redFlagId),
  );
  router.patch(
    '/red-flags/:redFlagId',
    {
      operationId: 'updateRedFlag',
      roles: STAFF_ROLES,
      params: redFlagParamsSchema,
      body: redFlagChangesSchema,
      response: redFlagSchema,
    },
    ({ user, params, body }) => updateRedFlag(dependencies, user, params.redFlagId, body),
  );
  router.delete(
    '/red-flags/:redFlagId',
    { operationId: 'deleteRedFlag', roles: STAFF_ROLES, params: redFlagParamsSchema },
    ({ user, params }) => deleteRedFlag(dependencies, user, params.redFlagId),
  );
}
