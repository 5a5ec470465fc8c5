import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { childParamsSchema } from '../children/schemas.ts';
import { getChild } from '../children/service.ts';
import { aiServicesSchema, writingLanguagesSchema } from './schemas.ts';
import { getAiServices, getWritingLanguages } from './service.ts';

export function registerAiRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get('/ai/services', { operationId: 'getAiServices', roles: STAFF_ROLES, response: aiServicesSchema }, () =>
    getAiServices(dependencies),
  );
  router.get(
    '/children/:childId/writing-languages',
    {
      operationId: 'getWritingLanguages',
      roles: STAFF_ROLES,
      params: childParamsSchema,
      response: writingLanguagesSchema,
    },
    async ({ user, params }) =>
      getWritingLanguages(dependencies, user, await getChild(dependencies, user, params.childId)),
  );
}
