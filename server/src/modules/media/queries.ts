import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { media, type MediaRow } from '../../db/tables/media.ts';

export async function findMedia(database: Database, schoolId: string, mediaId: string): Promise<MediaRow | undefined> {
  const [row] = await database
    .select()
    .from(media)
    .where(and(eq(media.schoolId, schoolId), eq(media.id, mediaId)));
  return row;
}

export async function selectMedia(database: Database, schoolId: string, mediaIds: string[]): Promise<MediaRow[]> {
  if (mediaIds.length === 0) return [];
  return database
    .select()
    .from(media)
    .where(and(eq(media.schoolId, schoolId), inArray(media.id, mediaIds)));
}

/** Returns undefined if `values.id` is in use. */
export async function insertMedia(
  database: Database,
  values: typeof media.$inferInsert,
): Promise<MediaRow | undefined> {
  const [row] = await database.insert(media).values(values).onConflictDoNothing().returning();
  return row;
}

export function deleteMediaRows(database: Database, mediaIds: string[]): Promise<{ storageKey: string }[]> {
  return database.delete(media).where(inArray(media.id, mediaIds)).returning({ storageKey: media.storageKey });
}
