import { subDays } from 'date-fns/subDays';

import type { MediaRow } from '../../db/tables/media.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { FieldError, NotFoundError } from '../../http/errors.ts';
import { ALL_ROLES } from '../../lib/enums.ts';
import { isStaff } from '../accounts/roles.ts';
import { selectChildrenByIds } from '../children/queries.ts';
import { normalizePhoto } from '../media/images.ts';
import { findMedia } from '../media/queries.ts';
import { deleteMedia } from '../media/storage.ts';
import { findPerson, selectUnattachedPhotoIds } from './queries.ts';

/** A photo is uploaded when it is chosen, and attached when its form is saved. */
const ATTACHMENT_PERIOD_DAYS = 1;

async function isAttached({ database }: Dependencies, { id, schoolId }: MediaRow): Promise<boolean> {
  return (await findPerson(database, schoolId, 'photoMediaId', id)) !== undefined;
}

/** The photo shows an adult, so it needs no photo consent for the child. */
export const pickupPhotoRules = {
  uploadRoles: ALL_ROLES,
  processFile: normalizePhoto,
  attachFile(_transaction: Dependencies, _user: CurrentUser, { childId }: MediaRow): Promise<void> {
    if (!childId) throw new FieldError('childId', 'required', 'purpose=pickup_photo needs a childId');
    return Promise.resolve();
  },
  async canRead(dependencies: Dependencies, user: CurrentUser, photo: MediaRow): Promise<boolean> {
    if (photo.uploaderId !== user.id) return isStaff(user) && isAttached(dependencies, photo);
    return (
      photo.childId !== null && (await selectChildrenByIds(dependencies.database, user, [photo.childId])).length > 0
    );
  },
};

/** Throws a 404 error unless `user` uploaded the photo for this child and no person has it. */
export async function assertPhotoAttachable(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  photoMediaId: string,
): Promise<void> {
  const photo = await findMedia(dependencies.database, user.schoolId, photoMediaId);
  const isOwnUpload = photo?.purpose === 'pickup_photo' && photo.childId === childId && photo.uploaderId === user.id;
  if (!isOwnUpload || (await isAttached(dependencies, photo))) throw new NotFoundError('photoMediaId', photoMediaId);
}

export function deleteUnattachedPickupPhotos(dependencies: Dependencies): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const uploadedBefore = subDays(transaction.clock.getTime(), ATTACHMENT_PERIOD_DAYS);
    await deleteMedia(transaction, await selectUnattachedPhotoIds(transaction.database, uploadedBefore));
  });
}
