import type { Dependencies } from '../../dependencies.ts';
import { issueAccessToken } from '../../http/access-token.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES } from '../../lib/enums.ts';
import { changePassword, requestPasswordReset, setPasswordFromLink } from './password-service.ts';
import {
  accessTokenSchema,
  accountChangesSchema,
  accountSchema,
  credentialsSchema,
  passwordChangeSchema,
  passwordResetSchema,
  registrationSchema,
  resetRequestSchema,
} from './schemas.ts';
import { getAccount, updateAccount } from './service.ts';
import { registerSchool, signIn } from './sign-in-service.ts';

export function registerAccountRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.post(
    '/auth/register',
    { operationId: 'registerSchool', roles: 'public', body: registrationSchema, response: accessTokenSchema },
    ({ body, ipAddress }) => registerSchool(dependencies, body, ipAddress),
  );
  router.post(
    '/auth/login',
    { operationId: 'signIn', roles: 'public', body: credentialsSchema, response: accessTokenSchema },
    ({ body, ipAddress }) => signIn(dependencies, body, ipAddress),
  );
  router.post(
    '/auth/renew',
    { operationId: 'renewAccessToken', roles: ALL_ROLES, isAllowedWhenClosed: true, response: accessTokenSchema },
    ({ user }) => issueAccessToken(dependencies, user),
  );
  router.post(
    '/auth/forgot-password',
    { operationId: 'requestPasswordReset', roles: 'public', body: resetRequestSchema },
    ({ body, ipAddress }) => requestPasswordReset(dependencies, body.email, ipAddress),
  );
  router.post(
    '/auth/reset-password',
    { operationId: 'resetPassword', roles: 'public', body: passwordResetSchema, response: accessTokenSchema },
    ({ body }) => setPasswordFromLink(dependencies, 'reset-password', body.resetToken, body.password),
  );
  router.get('/me', { operationId: 'getAccount', roles: ALL_ROLES, response: accountSchema }, ({ user }) =>
    getAccount(dependencies, user),
  );
  router.patch(
    '/me',
    {
      operationId: 'updateAccount',
      roles: ALL_ROLES,
      isAllowedWhenClosed: true,
      body: accountChangesSchema,
      response: accountSchema,
    },
    ({ user, body }) => updateAccount(dependencies, user, body),
  );
  router.put(
    '/me/password',
    {
      operationId: 'changePassword',
      roles: ALL_ROLES,
      isAllowedWhenClosed: true,
      body: passwordChangeSchema,
      response: accessTokenSchema,
    },
    ({ user, body, ipAddress }) => changePassword(dependencies, user, body, ipAddress),
  );
}
