import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { templateListSchema, templateParamsSchema, templateSchema } from './schemas.ts';
import { getTemplate, listTemplates } from './service.ts';

export function registerTemplateRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/templates',
    { operationId: 'listTemplates', roles: STAFF_ROLES, response: templateListSchema },
    ({ user }) => listTemplates(dependencies, user),
  );
  router.get(
    '/templates/:templateId',
    { operationId: 'getTemplate', roles: STAFF_ROLES, params: templateParamsSchema, response: templateSchema },
    ({ user, params }) => getTemplate(dependencies, user, params.templateId),
  );
}
