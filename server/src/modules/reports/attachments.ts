import type { MediaRow } from '../../db/tables/media.ts';
import type { ReportRow } from '../../db/tables/reports.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { FieldError, NotFoundError } from '../../http/errors.ts';
import { selectMedia } from '../media/queries.ts';
import { deleteMedia } from '../media/storage.ts';
import { isMediaInVisibleReport, selectAttachedMediaIds } from './attachment-queries.ts';
import { updateReportRow } from './queries.ts';

export interface Attachment {
  mediaId: string;
  purpose: MediaRow['purpose'];
}

/** Attaching a file shows it to the report's readers, so it must be the user's own unused upload for that child. */
async function assertAttachable(
  { database }: Dependencies,
  user: CurrentUser,
  childId: string,
  attachments: Attachment[],
): Promise<void> {
  const mediaIds = attachments.map(({ mediaId }) => mediaId);
  const files = await selectMedia(database, user.schoolId, mediaIds);
  const attachedIds = await selectAttachedMediaIds(database, childId, mediaIds);
  for (const { mediaId, purpose } of attachments) {
    const file = files.find(({ id }) => id === mediaId);
    const isOwnUpload = file?.purpose === purpose && file.childId === childId && file.uploaderId === user.id;
    if (!isOwnUpload || attachedIds.includes(mediaId)) throw new NotFoundError('mediaId', mediaId);
  }
}

/** Deletes those of `mediaIds` that no report shows. */
export async function deleteUnattachedMedia(
  transaction: Dependencies,
  childId: string,
  mediaIds: string[],
): Promise<void> {
  const attachedIds = await selectAttachedMediaIds(transaction.database, childId, mediaIds);
  const unattachedIds = mediaIds.filter((mediaId) => !attachedIds.includes(mediaId));
  if (unattachedIds.length > 0) await deleteMedia(transaction, unattachedIds);
}

/** Replaces the files of a locked report. A removed file is deleted unless another version shows it. */
export async function setAttachments(
  transaction: Dependencies,
  user: CurrentUser,
  report: ReportRow,
  attachments: Attachment[],
): Promise<void> {
  const mediaIds = attachments.map(({ mediaId }) => mediaId);
  const repeatedId = mediaIds.find((mediaId, index) => mediaIds.indexOf(mediaId) !== index);
  if (repeatedId) throw new FieldError('mediaId', 'invalid', `mediaId=${repeatedId} is attached twice`);

  const addedAttachments = attachments.filter(({ mediaId }) => !report.mediaIds.includes(mediaId));
  const removedIds = report.mediaIds.filter((mediaId) => !mediaIds.includes(mediaId));
  if (addedAttachments.length === 0 && removedIds.length === 0) return;
  await assertAttachable(transaction, user, report.childId, addedAttachments);
  await updateReportRow(transaction.database, report.id, { mediaIds });
  await deleteUnattachedMedia(transaction, report.childId, removedIds);
}

/** A file has the readers of the reports that show it. Until one does, only its uploader can read it. */
export async function canReadAttachment(
  { database }: Dependencies,
  user: CurrentUser,
  { id, childId, uploaderId }: MediaRow,
): Promise<boolean> {
  if (!childId) return false;
  if (await isMediaInVisibleReport(database, user, childId, id)) return true;
  return uploaderId === user.id && (await selectAttachedMediaIds(database, childId, [id])).length === 0;
}
