import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { createClassListTemplate, exportClassList } from './export-service.ts';
import { importClassList, previewImport } from './import-service.ts';
import { listUnsentInvites, sendUnsentInvites } from './invite-service.ts';
import {
  importPreviewSchema,
  importRequestSchema,
  importResultSchema,
  inviteSelectionSchema,
  MAX_FILE_BYTES,
  sentInvitesSchema,
  unsentInviteListSchema,
} from './schemas.ts';

const IMPORT_REQUEST = { roles: ['principal'], maxUploadBytes: MAX_FILE_BYTES, body: importRequestSchema } as const;

export function registerClassListRoutes(router: ApiRouter, dependencies: Dependencies): void {
  router.post(
    '/children/import/preview',
    { ...IMPORT_REQUEST, operationId: 'previewImport', response: importPreviewSchema },
    ({ user, file, body }) => previewImport(dependencies, user, file, body.options),
  );
  router.post(
    '/children/import',
    { ...IMPORT_REQUEST, operationId: 'importClassList', response: importResultSchema },
    ({ user, file, body }) => importClassList(dependencies, user, file, body.options),
  );
  router.get(
    '/class-list/template',
    { operationId: 'getClassListTemplate', roles: ['principal'], response: 'file' },
    ({ user }) => Promise.resolve(createClassListTemplate(user)),
  );
  router.get(
    '/class-list/csv',
    { operationId: 'exportClassList', roles: ['principal'], response: 'file' },
    ({ user }) => exportClassList(dependencies, user),
  );
  router.get(
    '/unsent-invites',
    { operationId: 'listUnsentInvites', roles: ['principal'], response: unsentInviteListSchema },
    ({ user }) => listUnsentInvites(dependencies, user.schoolId),
  );
  router.post(
    '/unsent-invites/send',
    {
      operationId: 'sendUnsentInvites',
      roles: ['principal'],
      body: inviteSelectionSchema,
      response: sentInvitesSchema,
    },
    ({ user, body }) => sendUnsentInvites(dependencies, user.schoolId, body.userIds),
  );
}
