import { randomUUID } from 'node:crypto';

import { claimClientId } from '../../db/idempotence.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, FieldError, NotFoundError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { getChild } from '../children/service.ts';
import { MEDIA_PURPOSE_RULES } from './purposes.ts';
import { findMedia, insertMedia } from './queries.ts';
import { readThumbnail } from './renditions.ts';
import type { Media, MediaQuery, UploadFields } from './schemas.ts';
import { buildMediaUrl, readMediaFile } from './storage.ts';

export async function uploadMedia(
  dependencies: Dependencies,
  user: CurrentUser,
  { purpose, clientId, childId }: UploadFields,
  file: Buffer,
): Promise<Media> {
  const rules = MEDIA_PURPOSE_RULES[purpose];
  if (!rules.uploadRoles.includes(user.role)) {
    throw new ApiError('FORBIDDEN', `role=${user.role} may not upload purpose=${purpose}`);
  }
  if (childId) await getChild(dependencies, user, childId);
  const { schoolId } = user;
  const id = clientId ?? randomUUID();
  const { content, contentType } = await rules.processFile(file);

  await runInTransaction(dependencies, async (transaction) => {
    const { database, mediaStore, clock } = transaction;
    if (!(await claimClientId(database, schoolId, id))) return;
    const storageKey = await mediaStore.saveFile(schoolId, content);
    const media = await insertMedia(database, {
      id,
      schoolId,
      purpose,
      childId,
      uploaderId: user.id,
      contentType,
      storageKey,
      createdAt: clock.getTime(),
    });
    if (!media) throw new FieldError('clientId', 'invalid', `clientId=${id} is in use`);
    await rules.attachFile(transaction, user, media);
  });
  return { id, url: buildMediaUrl(id) };
}

export async function getMediaFile(
  dependencies: Dependencies,
  user: CurrentUser,
  mediaId: string,
  { size }: MediaQuery = {},
): Promise<FileResponse> {
  const media = await findMedia(dependencies.database, user.schoolId, mediaId);
  if (!media || !(await MEDIA_PURPOSE_RULES[media.purpose].canRead(dependencies, user, media))) {
    throw new NotFoundError('mediaId', mediaId);
  }
  return size === 'thumbnail' ? readThumbnail(dependencies, media) : readMediaFile(dependencies, media);
}
