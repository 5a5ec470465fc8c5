import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES } from '../../lib/enums.ts';
import { childParamsSchema } from '../children/schemas.ts';
import {
  newPersonSchema,
  personChangesSchema,
  personListSchema,
  personParamsSchema,
  personRecordSchema,
  personSummarySchema,
} from './schemas.ts';
import { createPerson, getCodeImage, getPersonRecord, listPeople, replaceCode, updatePerson } from './service.ts';

export function registerPickupPeopleRoutes(router: ApiRouter, dependencies: Dependencies): void {
  const childAccess = { roles: ALL_ROLES, params: childParamsSchema };
  const personAccess = { roles: ALL_ROLES, params: personParamsSchema };

  router.get(
    '/children/:childId/pickup-people',
    { ...childAccess, operationId: 'listPickupPeople', response: personListSchema },
    ({ user, params }) => listPeople(dependencies, user, params.childId),
  );
  router.post(
    '/children/:childId/pickup-people',
    { ...childAccess, operationId: 'createPickupPerson', body: newPersonSchema, response: personSummarySchema },
    ({ user, params, body }) => createPerson(dependencies, user, params.childId, body),
  );
  router.get(
    '/pickup-people/:personId',
    { ...personAccess, operationId: 'getPickupPersonRecord', response: personRecordSchema },
    ({ user, params }) => getPersonRecord(dependencies, user, params.personId),
  );
  router.patch(
    '/pickup-people/:personId',
    { ...personAccess, operationId: 'updatePickupPerson', body: personChangesSchema, response: personSummarySchema },
    ({ user, params, body }) => updatePerson(dependencies, user, params.personId, body),
  );
  router.post(
    '/pickup-people/:personId/replace-code',
    { ...personAccess, operationId: 'replacePickupCode', response: personSummarySchema },
    ({ user, params }) => replaceCode(dependencies, user, params.personId),
  );
  router.get(
    '/pickup-people/:personId/code-image',
    { ...personAccess, operationId: 'getPickupCodeImage', response: 'file' },
    ({ user, params }) => getCodeImage(dependencies, user, params.personId),
  );
}
