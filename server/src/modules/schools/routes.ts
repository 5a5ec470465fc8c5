import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { closeSchool, reopenSchool } from './closing-service.ts';
import { setLogo } from './logo.ts';
import {
  schoolChangesSchema,
  schoolClosingSchema,
  schoolSchema,
  termDatesSchema,
  yearParamsSchema,
} from './schemas.ts';
import { getSchool, setTermDates, updateSchool } from './service.ts';
import { getTermDates } from './terms.ts';

export function registerSchoolRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get('/school', { operationId: 'getSchool', roles: STAFF_ROLES, response: schoolSchema }, ({ user }) =>
    getSchool(dependencies, user.school),
  );
  router.patch(
    '/school',
    { operationId: 'updateSchool', roles: ['principal'], body: schoolChangesSchema, response: schoolSchema },
    ({ user, body }) => updateSchool(dependencies, user.school, body),
  );
  router.post(
    '/school/close',
    { operationId: 'closeSchool', roles: ['principal'], isAllowedWhenClosed: true, body: schoolClosingSchema },
    ({ user, body }) => closeSchool(dependencies, user, body.schoolName),
  );
  router.post(
    '/school/reopen',
    { operationId: 'reopenSchool', roles: ['principal'], isAllowedWhenClosed: true },
    ({ user }) => reopenSchool(dependencies, user),
  );
  router.delete('/school/logo', { operationId: 'removeLogo', roles: ['principal'] }, ({ user }) =>
    setLogo(dependencies, user.schoolId, null),
  );
  router.get(
    '/school/terms/:year',
    { operationId: 'getTermDates', roles: STAFF_ROLES, params: yearParamsSchema, response: termDatesSchema },
    ({ user, params }) => ({ terms: getTermDates(user.school, params.year) }),
  );
  router.put(
    '/school/terms/:year',
    { operationId: 'setTermDates', roles: ['principal'], params: yearParamsSchema, body: termDatesSchema },
    ({ user, params, body }) => setTermDates(dependencies, user.schoolId, params.year, body.terms),
  );
}
