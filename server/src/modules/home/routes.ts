import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES, STAFF_ROLES } from '../../lib/enums.ts';
import { getFamilyHome } from './family-home.ts';
import { familyHomeSchema, staffHomeSchema } from './schemas.ts';
import { getStaffHome } from './staff-home.ts';

export function registerHomeRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/home/staff',
    { operationId: 'getStaffHome', roles: STAFF_ROLES, response: staffHomeSchema },
    ({ user }) => getStaffHome(dependencies, user),
  );
  router.get(
    '/home/family',
    { operationId: 'getFamilyHome', roles: ALL_ROLES, response: familyHomeSchema },
    ({ user }) => getFamilyHome(dependencies, user),
  );
}
