import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import {
  newTemplateSchema,
  templateChangesSchema,
  templateListSchema,
  templateParamsSchema,
  templateSchema,
} from './schemas.ts';
import { createTemplate, deleteTemplate, getTemplate, listTemplates, updateTemplate } from './service.ts';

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
  router.post(
    '/templates',
    { operationId: 'createTemplate', roles: STAFF_ROLES, body: newTemplateSchema, response: templateSchema },
    ({ user, body }) => createTemplate(dependencies, user, body),
  );
  router.patch(
    '/templates/:templateId',
    {
      operationId: 'updateTemplate',
      roles: STAFF_ROLES,
      params: templateParamsSchema,
      body: templateChangesSchema,
      response: templateSchema,
    },
    ({ user, params, body }) => updateTemplate(dependencies, user, params.templateId, body),
  );
  router.delete(
    '/templates/:templateId',
    { operationId: 'deleteTemplate', roles: STAFF_ROLES, params: templateParamsSchema },
    ({ user, params }) => deleteTemplate(dependencies, user, params.templateId),
  );
}
