import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { copyResultSchema, scheduleSchema, shiftParamsSchema, shiftSchema, weekSchema } from './schemas.ts';
import { copyPreviousWeek, deleteShift, getSchedule, setShift } from './service.ts';

export function registerScheduleRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/schedule',
    { operationId: 'getSchedule', roles: STAFF_ROLES, query: weekSchema, response: scheduleSchema },
    ({ user, query }) => getSchedule(dependencies, user, query.date),
  );
  router.post(
    '/schedule/copy-previous-week',
    {
      operationId: 'copyPreviousWeek',
      roles: ['principal'],
      isProfessional: true,
      body: weekSchema,
      response: copyResultSchema,
    },
    ({ user, body }) => copyPreviousWeek(dependencies, user, body.date),
  );
  router.put(
    '/staff/:userId/shifts/:date',
    {
      operationId: 'setShift',
      roles: ['principal'],
      isProfessional: true,
      params: shiftParamsSchema,
      body: shiftSchema,
    },
    ({ user, params, body }) => setShift(dependencies, user, params, body),
  );
  router.delete(
    '/staff/:userId/shifts/:date',
    { operationId: 'deleteShift', roles: ['principal'], isProfessional: true, params: shiftParamsSchema },
    ({ user, params }) => deleteShift(dependencies, user, params),
  );
}
