import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { generatedTextSchema } from '../ai/schemas.ts';
import { MAX_AUDIO_BYTES } from './audio.ts';
import {
  newObservationSchema,
  observationChangesSchema,
  observationFilterSchema,
  observationListSchema,
  observationParamsSchema,
  observationSchema,
  transcriptionFieldsSchema,
} from './schemas.ts';
import {
  createObservation,
  deleteObservation,
  listObservations,
  transcribeObservation,
  transcribeRecording,
  updateObservation,
} from './service.ts';

export function registerObservationRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/observations',
    {
      operationId: 'listObservations',
      roles: STAFF_ROLES,
      query: observationFilterSchema,
      response: observationListSchema,
    },
    ({ user, query }) => listObservations(dependencies, user, query),
  );
  router.post(
    '/observations',
    { operationId: 'createObservation', roles: STAFF_ROLES, body: newObservationSchema, response: observationSchema },
    ({ user, body }) => createObservation(dependencies, user, body),
  );
  router.patch(
    '/observations/:observationId',
    {
      operationId: 'updateObservation',
      roles: STAFF_ROLES,
      params: observationParamsSchema,
      body: observationChangesSchema,
      response: observationSchema,
    },
    ({ user, params, body }) => updateObservation(dependencies, user, params.observationId, body),
  );
  router.delete(
    '/observations/:observationId',
    { operationId: 'deleteObservation', roles: STAFF_ROLES, params: observationParamsSchema },
    ({ user, params }) => deleteObservation(dependencies, user, params.observationId),
  );
  router.post(
    '/observations/:observationId/transcribe',
    {
      operationId: 'transcribeObservation',
      roles: STAFF_ROLES,
      isProfessional: true,
      params: observationParamsSchema,
      response: generatedTextSchema,
    },
    ({ user, params }) => transcribeObservation(dependencies, user, params.observationId),
  );
  router.post(
    '/transcriptions',
    {
      operationId: 'transcribeRecording',
      roles: STAFF_ROLES,
      isProfessional: true,
      maxUploadBytes: MAX_AUDIO_BYTES,
      body: transcriptionFieldsSchema,
      response: generatedTextSchema,
    },
    ({ user, body, file }) => transcribeRecording(dependencies, user, body.childId, file),
  );
}
