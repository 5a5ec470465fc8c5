import { and, arrayContains, arrayOverlaps, eq, inArray, lt, not, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { hasRow } from '../../db/expressions.ts';
import { media } from '../../db/tables/media.ts';
import { reports } from '../../db/tables/reports.ts';
import { type UserRow } from '../../db/tables/users.ts';
import { isStaff } from '../accounts/roles.ts';
import { isPublishedVersion, isReportVisibleTo } from './queries.ts';

/** Returns those of `mediaIds` that any report about the child shows. */
export async function selectAttachedMediaIds(
  database: Database,
  childId: string,
  mediaIds: string[],
): Promise<string[]> {
  if (mediaIds.length === 0) return [];
  const rows = await database
    .select({ mediaIds: reports.mediaIds })
    .from(reports)
    .where(and(eq(reports.childId, childId), arrayOverlaps(reports.mediaIds, mediaIds)));
  return mediaIds.filter((mediaId) => rows.some((row) => row.mediaIds.includes(mediaId)));
}

/** Returns the files, of every school, that were uploaded for a report and that no report shows. */
export async function selectUnattachedMediaIds(database: Database, uploadedBefore: Date): Promise<string[]> {
  const isAttached = hasRow(
    reports,
    and(eq(reports.childId, media.childId), sql`${media.id} = any(${reports.mediaIds})`),
  );
  const rows = await database
    .select({ id: media.id })
    .from(media)
    .where(
      and(
        inArray(media.purpose, ['baby_photo', 'incident_photo', 'signature']),
        lt(media.createdAt, uploadedBefore),
        not(isAttached),
      ),
    );
  return rows.map((row) => row.id);
}

/** A parent loses a file that a correction removed. */
export async function isMediaInVisibleReport(
  database: Database,
  user: UserRow,
  childId: string,
  mediaId: string,
): Promise<boolean> {
  const rows = await database
    .select({ id: reports.id })
    .from(reports)
    .where(
      and(
        eq(reports.childId, childId),
        arrayContains(reports.mediaIds, [mediaId]),
        isReportVisibleTo(user),
        isStaff(user) ? undefined : isPublishedVersion,
      ),
    );
  return rows.length > 0;
}
