import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES } from '../../lib/enums.ts';
import { mediaParamsSchema, mediaQuerySchema, mediaSchema, uploadFieldsSchema } from './schemas.ts';
import { getMediaFile, uploadMedia } from './service.ts';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

export function registerMediaRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.post(
    '/media',
    {
      operationId: 'uploadMedia',
      roles: ALL_ROLES,
      maxUploadBytes: MAX_UPLOAD_BYTES,
      body: uploadFieldsSchema,
      response: mediaSchema,
    },
    ({ user, body, file }) => uploadMedia(dependencies, user, body, file),
  );
  router.get(
    '/media/:mediaId',
    { operationId: 'getMedia', roles: ALL_ROLES, params: mediaParamsSchema, query: mediaQuerySchema, response: 'file' },
    ({ user, params, query }) => getMediaFile(dependencies, user, params.mediaId, query),
  );
}
