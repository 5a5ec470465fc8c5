import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { userParamsSchema } from '../staff/schemas.ts';
import { classAssignmentSchema, ratiosSchema } from './schemas.ts';
import { assignClassForToday, getRatios } from './service.ts';

export function registerRatioRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get('/ratios', { operationId: 'getRatios', roles: STAFF_ROLES, response: ratiosSchema }, ({ user }) =>
    getRatios(dependencies, user),
  );
  router.put(
    '/staff/:userId/class-today',
    {
      operationId: 'assignClassForToday',
      roles: ['principal'],
      isProfessional: true,
      params: userParamsSchema,
      body: classAssignmentSchema,
    },
    ({ user, params, body }) => assignClassForToday(dependencies, user, params.userId, body.classId),
  );
}
