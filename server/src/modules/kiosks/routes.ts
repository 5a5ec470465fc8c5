import type { Dependencies } from '../../dependencies.ts';
import { issueKioskToken } from '../../http/access-token.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { accessTokenSchema } from '../accounts/schemas.ts';
import { pinBodySchema } from '../staff/profile-schemas.ts';
import { submitClockEvent } from './clock-service.ts';
import {
  clockConfirmationSchema,
  clockCredentialsSchema,
  kioskOverviewSchema,
  kioskParamsSchema,
  kioskStateSchema,
  newKioskSchema,
} from './schemas.ts';
import { exitKiosk, getKioskOverview, getKioskState, revokeKiosk, startKiosk } from './service.ts';

export function registerKioskRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/kiosks',
    { operationId: 'getKioskOverview', roles: ['principal'], response: kioskOverviewSchema },
    ({ user }) => getKioskOverview(dependencies, user.schoolId),
  );
  router.post(
    '/kiosks',
    { operationId: 'startKiosk', roles: ['principal'], body: newKioskSchema, response: accessTokenSchema },
    ({ user, body }) => startKiosk(dependencies, user, body.name),
  );
  router.delete(
    '/kiosks/:kioskId',
    { operationId: 'revokeKiosk', roles: ['principal'], params: kioskParamsSchema },
    ({ user, params }) => revokeKiosk(dependencies, user.schoolId, params.kioskId),
  );

  router.get('/kiosk', { operationId: 'getKioskState', roles: 'kiosk', response: kioskStateSchema }, ({ kiosk }) =>
    getKioskState(dependencies, kiosk),
  );
  router.post(
    '/kiosk/clock-events',
    {
      operationId: 'submitClockEvent',
      roles: 'kiosk',
      isProfessional: true,
      body: clockCredentialsSchema,
      response: clockConfirmationSchema,
    },
    ({ kiosk, body }) => submitClockEvent(dependencies, kiosk, body),
  );
  router.post(
    '/kiosk/renew',
    { operationId: 'renewKioskToken', roles: 'kiosk', response: accessTokenSchema },
    ({ kiosk }) => issueKioskToken(dependencies, kiosk.id),
  );
  router.post('/kiosk/exit', { operationId: 'exitKiosk', roles: 'kiosk', body: pinBodySchema }, ({ kiosk, body }) =>
    exitKiosk(dependencies, kiosk, body.pin),
  );
}
