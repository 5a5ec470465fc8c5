import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { userParamsSchema } from '../staff/schemas.ts';
import { newQualificationSchema, qualificationParamsSchema, qualificationSchema } from './schemas.ts';
import { createQualification, deleteQualification, updateQualification } from './service.ts';

export function registerQualificationRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.post(
    '/staff/:userId/qualifications',
    {
      operationId: 'createQualification',
      roles: ['principal'],
      isProfessional: true,
      params: userParamsSchema,
      body: newQualificationSchema,
      response: qualificationSchema,
    },
    ({ user, params, body }) => createQualification(dependencies, user, params.userId, body),
  );
  router.put(
    '/qualifications/:qualificationId',
    {
      operationId: 'updateQualification',
      roles: ['principal'],
      isProfessional: true,
      params: qualificationParamsSchema,
      body: newQualificationSchema,
    },
    ({ user, params, body }) => updateQualification(dependencies, user.schoolId, params.qualificationId, body),
  );
  router.delete(
    '/qualifications/:qualificationId',
    {
      operationId: 'deleteQualification',
      roles: ['principal'],
      isProfessional: true,
      params: qualificationParamsSchema,
    },
    ({ user, params }) => deleteQualification(dependencies, user.schoolId, params.qualificationId),
  );
}
