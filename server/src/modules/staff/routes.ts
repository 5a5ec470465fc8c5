import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { staffChangesSchema, staffListSchema, userParamsSchema } from './schemas.ts';
import { listStaff, updateStaffMember } from './service.ts';

export function registerStaffRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get('/staff', { operationId: 'listStaff', roles: ['principal'], response: staffListSchema }, ({ user }) =>
    listStaff(dependencies, user.schoolId),
  );
  router.patch(
    '/staff/:userId',
    { operationId: 'updateStaffMember', roles: ['principal'], params: userParamsSchema, body: staffChangesSchema },
    ({ user, params, body }) => updateStaffMember(dependencies, user, params.userId, body),
  );
}
