import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { setPasswordFromLink } from '../accounts/password-service.ts';
import { accessTokenSchema } from '../accounts/schemas.ts';
import { userParamsSchema } from '../staff/schemas.ts';
import {
  inviteAcceptanceSchema,
  invitePreviewSchema,
  inviteSchema,
  inviteTokenSchema,
  newInviteSchema,
} from './schemas.ts';
import { createInvite, previewInvite, resendInvite, revokeInvite } from './service.ts';

export function registerInviteRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.post(
    '/invites',
    { operationId: 'createInvite', roles: ['principal'], body: newInviteSchema, response: inviteSchema },
    ({ user, body }) => createInvite(dependencies, user, body),
  );
  router.post(
    '/invites/:userId/resend',
    { operationId: 'resendInvite', roles: ['principal'], params: userParamsSchema, response: inviteSchema },
    ({ user, params }) => resendInvite(dependencies, user.schoolId, params.userId),
  );
  router.delete(
    '/invites/:userId',
    { operationId: 'revokeInvite', roles: ['principal'], params: userParamsSchema },
    ({ user, params }) => revokeInvite(dependencies, user.schoolId, params.userId),
  );
  router.post(
    '/auth/preview-invite',
    { operationId: 'previewInvite', roles: 'public', body: inviteTokenSchema, response: invitePreviewSchema },
    ({ body }) => previewInvite(dependencies, body.inviteToken),
  );
  router.post(
    '/auth/accept-invite',
    { operationId: 'acceptInvite', roles: 'public', body: inviteAcceptanceSchema, response: accessTokenSchema },
    ({ body }) => setPasswordFromLink(dependencies, 'invite', body.inviteToken, body.password),
  );
}
