import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { childParamsSchema } from '../children/schemas.ts';
import { guardianListSchema, guardianParamsSchema } from './schemas.ts';
import { listGuardians, unlinkGuardian } from './service.ts';

export function registerGuardianRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/children/:childId/guardians',
    { operationId: 'listGuardians', roles: STAFF_ROLES, params: childParamsSchema, response: guardianListSchema },
    ({ user, params }) => listGuardians(dependencies, user, params.childId),
  );
  router.delete(
    '/children/:childId/guardians/:userId',
    { operationId: 'unlinkGuardian', roles: ['principal'], params: guardianParamsSchema },
    ({ user, params }) => unlinkGuardian(dependencies, user, params.childId, params.userId),
  );
}
