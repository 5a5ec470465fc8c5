import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES, STAFF_ROLES } from '../../lib/enums.ts';
import { batchResultSchema, batchSchema, reportFilterSchema, reportParamsSchema } from '../reports/schemas.ts';
import { ACTION_RULES } from '../reports/state-machine.ts';
import { approveBabyReports, submitBabyReports } from './batch-service.ts';
import { addEntry, deleteEntry, replaceEntry } from './entry-service.ts';
import {
  babyDaySchema,
  babyReportListSchema,
  babyReportSchema,
  dayParamsSchema,
  entryChangeSchema,
  entryParamsSchema,
  entryResultSchema,
  entryWriteSchema,
  newEntrySchema,
} from './schemas.ts';
import { getBabyReport, listBabyReports, listReportsOfDay } from './service.ts';

function registerEntryRoutes(router: ApiRouter, dependencies: Dependencies): void {
  const access = { roles: STAFF_ROLES, response: entryResultSchema };

  router.post(
    '/baby-reports/entries',
    { ...access, operationId: 'addBabyEntry', body: newEntrySchema },
    ({ user, body }) => addEntry(dependencies, user, body),
  );
  router.put(
    '/baby-reports/entries/:entryId',
    { ...access, operationId: 'replaceBabyEntry', params: entryParamsSchema, body: entryChangeSchema },
    ({ user, params, body }) => replaceEntry(dependencies, user, params.entryId, body),
  );
  router.delete(
    '/baby-reports/entries/:entryId',
    { ...access, operationId: 'deleteBabyEntry', params: entryParamsSchema, query: entryWriteSchema },
    ({ user, params, query }) => deleteEntry(dependencies, user, params.entryId, query),
  );
}

export function registerBabyReportRoutes(router: ApiRouter, dependencies: Dependencies): void {
  registerEntryRoutes(router, dependencies);
  router.get(
    '/baby-reports',
    { operationId: 'listBabyReports', roles: ALL_ROLES, query: reportFilterSchema, response: babyReportListSchema },
    ({ user, query }) => listBabyReports(dependencies, user, query),
  );
  router.get(
    '/baby-reports/:reportId',
    { operationId: 'getBabyReport', roles: ALL_ROLES, params: reportParamsSchema, response: babyReportSchema },
    ({ user, params }) => getBabyReport(dependencies, user, params.reportId),
  );
  router.get(
    '/baby-days/:date',
    { operationId: 'listBabyReportsOfDay', roles: STAFF_ROLES, params: dayParamsSchema, response: babyDaySchema },
    ({ user, params }) => listReportsOfDay(dependencies, user, params.date),
  );
  router.post(
    '/baby-reports/submit',
    {
      operationId: 'submitBabyReports',
      roles: ACTION_RULES.submit.roles,
      body: batchSchema,
      response: batchResultSchema,
    },
    ({ user, body }) => submitBabyReports(dependencies, user, body.reportIds),
  );
  router.post(
    '/baby-reports/approve',
    {
      operationId: 'approveBabyReports',
      roles: ACTION_RULES.approve.roles,
      body: batchSchema,
      response: batchResultSchema,
    },
    ({ user, body }) => approveBabyReports(dependencies, user, body.reportIds),
  );
}
