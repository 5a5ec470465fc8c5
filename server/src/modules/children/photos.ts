import { getSingleRow } from '../../db/rows.ts';
import type { ChildRow } from '../../db/tables/children.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError } from '../../http/errors.ts';
import { deleteMedia } from '../media/storage.ts';
import { lockChildRows, updateChildRow } from './queries.ts';
import { getChild } from './service.ts';

export function assertPhotoConsent({ id, hasPhotoConsent }: ChildRow): void {
  if (!hasPhotoConsent) throw new ApiError('PHOTO_CONSENT_REQUIRED', `childId=${id} has hasPhotoConsent=false`);
}

/** Sets or removes the profile photo and deletes the previous file. */
export function setProfilePhoto(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  photoMediaId: string | null,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await getChild(transaction, user, childId);
    const child = getSingleRow(await lockChildRows(transaction.database, [childId]));
    await updateChildRow(transaction.database, childId, { photoMediaId });
    if (child.photoMediaId) await deleteMedia(transaction, [child.photoMediaId]);
  });
}
