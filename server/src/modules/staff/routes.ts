import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { getBadgePdf, issueBadge } from './badge-service.ts';
import { badgeSchema, pinBodySchema, staffProfileChangesSchema, staffProfileSchema } from './profile-schemas.ts';
import { getStaffProfile, setPin, updateStaffProfile } from './profile-service.ts';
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
  router.get(
    '/staff/:userId/profile',
    { operationId: 'getStaffProfile', roles: STAFF_ROLES, params: userParamsSchema, response: staffProfileSchema },
    ({ user, params }) => getStaffProfile(dependencies, user, params.userId),
  );
  router.patch(
    '/staff/:userId/profile',
    {
      operationId: 'updateStaffProfile',
      roles: ['principal'],
      isProfessional: true,
      params: userParamsSchema,
      body: staffProfileChangesSchema,
    },
    ({ user, params, body }) => updateStaffProfile(dependencies, user, params.userId, body),
  );
  router.put(
    '/staff/:userId/pin',
    { operationId: 'setPin', roles: STAFF_ROLES, params: userParamsSchema, body: pinBodySchema },
    ({ user, params, body }) => setPin(dependencies, user, params.userId, body.pin),
  );
  router.post(
    '/staff/:userId/badge',
    {
      operationId: 'issueBadge',
      roles: ['principal'],
      isProfessional: true,
      params: userParamsSchema,
      response: badgeSchema,
    },
    ({ user, params }) => issueBadge(dependencies, user, params.userId),
  );
  router.get(
    '/staff/:userId/badge/pdf',
    { operationId: 'getBadgePdf', roles: ['principal'], params: userParamsSchema, response: 'file' },
    ({ user, params }) => getBadgePdf(dependencies, user, params.userId),
  );
}
