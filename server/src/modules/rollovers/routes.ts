import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { newRolloverSchema, rolloverPreviewSchema, rolloverSchema } from './schemas.ts';
import { previewRollover, runRollover } from './service.ts';

export function registerRolloverRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.get(
    '/rollovers/preview',
    { operationId: 'previewRollover', roles: ['principal'], response: rolloverPreviewSchema },
    ({ user }) => previewRollover(dependencies, user),
  );
  router.post(
    '/rollovers',
    {
      operationId: 'runRollover',
      roles: ['principal'],
      isProfessional: true,
      body: newRolloverSchema,
      response: rolloverSchema,
    },
    ({ user, body }) => runRollover(dependencies, user, body),
  );
}
