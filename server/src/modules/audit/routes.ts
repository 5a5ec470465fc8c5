import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { auditFilterSchema, auditListSchema } from './schemas.ts';
import { listAuditEntries } from './service.ts';

export function registerAuditRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/audit-entries',
    { operationId: 'listAuditEntries', roles: ['principal'], query: auditFilterSchema, response: auditListSchema },
    ({ user, query }) => listAuditEntries(dependencies, user, query),
  );
}
