import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { yearParamsSchema } from '../schools/schemas.ts';
import { calendarYearSchema, closureParamsSchema, closureSchema, newClosureSchema } from './schemas.ts';
import { createClosure, deleteClosure, getCalendarYear } from './service.ts';

export function registerCalendarRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/school/calendar/:year',
    { operationId: 'getCalendarYear', roles: STAFF_ROLES, params: yearParamsSchema, response: calendarYearSchema },
    ({ user, params }) => getCalendarYear(dependencies, user, params.year),
  );
  router.post(
    '/school/closures',
    { operationId: 'createClosure', roles: ['principal'], body: newClosureSchema, response: closureSchema },
    ({ user, body }) => createClosure(dependencies, user, body),
  );
  router.delete(
    '/school/closures/:closureId',
    { operationId: 'deleteClosure', roles: ['principal'], params: closureParamsSchema },
    ({ user, params }) => deleteClosure(dependencies, user, params.closureId),
  );
}
