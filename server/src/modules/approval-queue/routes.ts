import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { approvalQueueSchema } from './schemas.ts';
import { getApprovalQueue } from './service.ts';

export function registerApprovalQueueRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/approval-queue',
    { operationId: 'getApprovalQueue', roles: ['principal'], response: approvalQueueSchema },
    ({ user }) => getApprovalQueue(dependencies, user),
  );
}
