import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { personParamsSchema } from '../pickup-people/schemas.ts';
import { logPickupByLookup, scanPickupCode } from './scan-service.ts';
import { logQuerySchema, logSchema, pickupParamsSchema, scanResultSchema, scanSchema } from './schemas.ts';
import { getPickupLog, getPickupPhoto, voidPickup } from './service.ts';

export function registerPickupRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/pickups',
    { operationId: 'getPickupLog', roles: STAFF_ROLES, query: logQuerySchema, response: logSchema },
    ({ user, query }) => getPickupLog(dependencies, user, query.date),
  );
  router.post(
    '/pickups',
    { operationId: 'logPickupByLookup', roles: STAFF_ROLES, body: personParamsSchema, response: scanResultSchema },
    ({ user, body }) => logPickupByLookup(dependencies, user, body.personId),
  );
  router.post(
    '/pickups/scan',
    { operationId: 'scanPickupCode', roles: STAFF_ROLES, body: scanSchema, response: scanResultSchema },
    ({ user, body }) => scanPickupCode(dependencies, user, body.qrToken),
  );
  router.post(
    '/pickups/:pickupId/void',
    { operationId: 'voidPickup', roles: STAFF_ROLES, params: pickupParamsSchema },
    ({ user, params }) => voidPickup(dependencies, user, params.pickupId),
  );

  router.post(
    '/kiosk/pickups/scan',
    { operationId: 'scanPickupCodeAtKiosk', roles: 'kiosk', body: scanSchema, response: scanResultSchema },
    ({ kiosk, body }) => scanPickupCode(dependencies, kiosk, body.qrToken),
  );
  router.post(
    '/kiosk/pickups/:pickupId/void',
    { operationId: 'voidPickupAtKiosk', roles: 'kiosk', params: pickupParamsSchema },
    ({ kiosk, params }) => voidPickup(dependencies, kiosk, params.pickupId),
  );
  router.get(
    '/kiosk/pickups/:pickupId/photo',
    { operationId: 'getPickupPhoto', roles: 'kiosk', params: pickupParamsSchema, response: 'file' },
    ({ kiosk, params }) => getPickupPhoto(dependencies, kiosk, params.pickupId),
  );
}
