import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES } from '../../lib/enums.ts';
import { requestParamsSchema } from '../deletion-requests/schemas.ts';
import { exportPersonalData, exportRetainedRecords, exportSchool } from './service.ts';

export function registerExportRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get('/me/export', { operationId: 'exportPersonalData', roles: ALL_ROLES, response: 'file' }, ({ user }) =>
    exportPersonalData(dependencies, user),
  );
  router.get('/school/export', { operationId: 'exportSchool', roles: ['principal'], response: 'file' }, ({ user }) =>
    exportSchool(dependencies, user),
  );
  router.get(
    '/deletion-requests/:requestId/retained-records',
    { operationId: 'exportRetainedRecords', roles: ['principal'], params: requestParamsSchema, response: 'file' },
    ({ user, params }) => exportRetainedRecords(dependencies, user, params.requestId),
  );
}
