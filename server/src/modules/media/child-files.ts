import type { MediaRow } from '../../db/tables/media.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { FieldError } from '../../http/errors.ts';
import { assertBabyReportsEnabled } from '../baby-reports/permissions.ts';
import { assertPhotoConsent, setProfilePhoto } from '../children/photos.ts';
import { type Child, selectChildrenByIds } from '../children/queries.ts';
import { getChild } from '../children/service.ts';
import { assertProfessionalFeatures } from '../plans/plan.ts';
import { canReadAttachment } from '../reports/attachments.ts';

function getChildOfFile(dependencies: Dependencies, user: CurrentUser, { childId, purpose }: MediaRow): Promise<Child> {
  if (!childId) throw new FieldError('childId', 'required', `purpose=${purpose} needs a childId`);
  return getChild(dependencies, user, childId);
}

export async function attachProfilePhoto(transaction: Dependencies, user: CurrentUser, media: MediaRow): Promise<void> {
  const child = await getChildOfFile(transaction, user, media);
  assertPhotoConsent(child);
  await setProfilePhoto(transaction, user, child.id, media.id);
}

// A later write attaches each of these files to its report, so the upload itself is only checked.

export async function acceptBabyPhoto(transaction: Dependencies, user: CurrentUser, media: MediaRow): Promise<void> {
  const child = await getChildOfFile(transaction, user, media);
  assertPhotoConsent(child);
  assertBabyReportsEnabled(user.school, child);
}

/** Incident evidence needs no photo consent. */
export async function acceptIncidentPhoto(
  transaction: Dependencies,
  user: CurrentUser,
  media: MediaRow,
): Promise<void> {
  await getChildOfFile(transaction, user, media);
  assertProfessionalFeatures(user.school, transaction.clock.getTime());
}

/** Allowed on every plan, as a guardian can still sign on Standard. */
export async function acceptSignature(transaction: Dependencies, user: CurrentUser, media: MediaRow): Promise<void> {
  await getChildOfFile(transaction, user, media);
}

export async function canReadChildPhotos(
  { database }: Dependencies,
  user: CurrentUser,
  { childId }: MediaRow,
): Promise<boolean> {
  const [child] = childId ? await selectChildrenByIds(database, user, [childId]) : [];
  return child?.hasPhotoConsent ?? false;
}

export async function canReadBabyPhoto(
  dependencies: Dependencies,
  user: CurrentUser,
  media: MediaRow,
): Promise<boolean> {
  return (await canReadChildPhotos(dependencies, user, media)) && canReadAttachment(dependencies, user, media);
}
