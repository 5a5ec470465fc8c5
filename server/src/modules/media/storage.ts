import type { MediaRow } from '../../db/tables/media.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { enqueueJobs, type QueuedJob } from '../../jobs/queue.ts';
import { deleteMediaRows } from './queries.ts';

/** How long a file is kept without a record. A phone sends the record after its file, and may be offline in between. */
export const ATTACHMENT_PERIOD_DAYS = 30;

/** Deleting through a job keeps the file if the transaction that deleted its row rolls back. */
export const fileDeletionJob: QueuedJob<{ storageKey: string }> = {
  name: 'delete_file',
  run: ({ mediaStore }, { storageKey }) => mediaStore.deleteFile(storageKey),
};

export function buildMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

export function buildThumbnailUrl(mediaId: string): string {
  return `${buildMediaUrl(mediaId)}?size=thumbnail`;
}

export async function readMediaFile(
  { mediaStore }: Dependencies,
  { storageKey, contentType }: MediaRow,
): Promise<FileResponse> {
  return { content: await mediaStore.readFile(storageKey), contentType };
}

export async function deleteMedia({ database }: Dependencies, mediaIds: string[]): Promise<void> {
  await enqueueJobs(database, fileDeletionJob, await deleteMediaRows(database, mediaIds));
}
