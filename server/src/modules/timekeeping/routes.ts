import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { userParamsSchema } from '../staff/schemas.ts';
import { addClockEvent, correctClockEvent } from './correction-service.ts';
import { exportPayrollCsv, getPayroll, getTimesheet } from './payroll-service.ts';
import {
  clockEventChangeSchema,
  clockEventParamsSchema,
  clockEventRemovalSchema,
  createdClockEventSchema,
  newClockEventSchema,
  payPeriodSchema,
  payrollSchema,
  timesheetSchema,
} from './schemas.ts';

const CORRECTION_ACCESS = { roles: ['principal'], isProfessional: true } as const;

export function registerTimekeepingRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/payroll',
    { operationId: 'getPayroll', roles: ['principal'], query: payPeriodSchema, response: payrollSchema },
    ({ user, query }) => getPayroll(dependencies, user.schoolId, query),
  );
  router.get(
    '/payroll/csv',
    { operationId: 'exportPayrollCsv', roles: ['principal'], query: payPeriodSchema, response: 'file' },
    ({ user, query }) => exportPayrollCsv(dependencies, user, query),
  );
  router.get(
    '/staff/:userId/timesheet',
    {
      operationId: 'getTimesheet',
      roles: STAFF_ROLES,
      params: userParamsSchema,
      query: payPeriodSchema,
      response: timesheetSchema,
    },
    ({ user, params, query }) => getTimesheet(dependencies, user, params.userId, query),
  );
  router.post(
    '/staff/:userId/clock-events',
    {
      ...CORRECTION_ACCESS,
      operationId: 'addClockEvent',
      params: userParamsSchema,
      body: newClockEventSchema,
      response: createdClockEventSchema,
    },
    ({ user, params, body }) => addClockEvent(dependencies, user, params.userId, body),
  );
  router.patch(
    '/clock-events/:clockEventId',
    {
      ...CORRECTION_ACCESS,
      operationId: 'correctClockEvent',
      params: clockEventParamsSchema,
      body: clockEventChangeSchema,
    },
    ({ user, params, body }) => correctClockEvent(dependencies, user, params.clockEventId, body),
  );
  router.post(
    '/clock-events/:clockEventId/remove',
    {
      ...CORRECTION_ACCESS,
      operationId: 'removeClockEvent',
      params: clockEventParamsSchema,
      body: clockEventRemovalSchema,
    },
    ({ user, params, body }) => correctClockEvent(dependencies, user, params.clockEventId, body),
  );
}
