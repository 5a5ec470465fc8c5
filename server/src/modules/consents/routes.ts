import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES } from '../../lib/enums.ts';
import { childParamsSchema } from '../children/schemas.ts';
import { consentChangeSchema, photoConsentSchema } from './schemas.ts';
import { getPhotoConsent, setPhotoConsent } from './service.ts';

export function registerConsentRoutes(router: ApiRouter, dependencies: Dependencies): void {
  const path = '/children/:childId/consents/photo';
  const access = { roles: ALL_ROLES, params: childParamsSchema, response: photoConsentSchema };

  router.get(path, { ...access, operationId: 'getPhotoConsent' }, ({ user, params }) =>
    getPhotoConsent(dependencies, user, params.childId),
  );
  router.put(path, { ...access, operationId: 'setPhotoConsent', body: consentChangeSchema }, ({ user, params, body }) =>
    setPhotoConsent(dependencies, user, params.childId, body),
  );
}
