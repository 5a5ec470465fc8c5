import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES, STAFF_ROLES } from '../../lib/enums.ts';
import { childParamsSchema } from '../children/schemas.ts';
import { classParamsSchema } from '../classes/schemas.ts';
import { createContact, deleteContact, updateContact } from './contact-service.ts';
import { exportEmergencyList } from './export-service.ts';
import {
  contactParamsSchema,
  contactSchema,
  custodyNoteSchema,
  emergencyChangesSchema,
  newContactSchema,
  profileListSchema,
  profileSchema,
} from './schemas.ts';
import { getEmergencyProfile, listEmergencyProfiles, setCustodyNote, updateEmergencyDetails } from './service.ts';

export function registerEmergencyRoutes(router: ApiRouter, dependencies: Dependencies): void {
  const childAccess = { roles: ALL_ROLES, params: childParamsSchema };
  const contactAccess = { roles: ALL_ROLES, params: contactParamsSchema };

  router.get(
    '/emergency-profiles',
    { operationId: 'listEmergencyProfiles', roles: ALL_ROLES, response: profileListSchema },
    ({ user }) => listEmergencyProfiles(dependencies, user),
  );
  router.get(
    '/children/:childId/emergency-profile',
    { ...childAccess, operationId: 'getEmergencyProfile', response: profileSchema },
    ({ user, params }) => getEmergencyProfile(dependencies, user, params.childId),
  );
  router.patch(
    '/children/:childId/emergency-profile',
    { ...childAccess, operationId: 'updateEmergencyDetails', body: emergencyChangesSchema },
    ({ user, params, body }) => updateEmergencyDetails(dependencies, user, params.childId, body),
  );
  router.post(
    '/children/:childId/emergency-contacts',
    { ...childAccess, operationId: 'createEmergencyContact', body: newContactSchema, response: contactSchema },
    ({ user, params, body }) => createContact(dependencies, user, params.childId, body),
  );
  router.put(
    '/emergency-contacts/:contactId',
    { ...contactAccess, operationId: 'updateEmergencyContact', body: newContactSchema },
    ({ user, params, body }) => updateContact(dependencies, user, params.contactId, body),
  );
  router.delete(
    '/emergency-contacts/:contactId',
    { ...contactAccess, operationId: 'deleteEmergencyContact' },
    ({ user, params }) => deleteContact(dependencies, user, params.contactId),
  );
  router.put(
    '/children/:childId/custody-note',
    { operationId: 'setCustodyNote', roles: STAFF_ROLES, params: childParamsSchema, body: custodyNoteSchema },
    ({ user, params, body }) => setCustodyNote(dependencies, user, params.childId, body.text),
  );
  router.get(
    '/classes/:classId/emergency-list/pdf',
    { operationId: 'exportEmergencyList', roles: STAFF_ROLES, params: classParamsSchema, response: 'file' },
    ({ user, params }) => exportEmergencyList(dependencies, user, params.classId),
  );
}
