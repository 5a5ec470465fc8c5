import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { hasRow } from '../../db/expressions.ts';
import { children } from '../../db/tables/children.ts';
import { media } from '../../db/tables/media.ts';
import { observations } from '../../db/tables/observations.ts';
import { pickupPeople } from '../../db/tables/pickups.ts';
import { reportPdfs, reports } from '../../db/tables/reports.ts';

/** Unlike `lockChildRows`, also blocks the insertion of any row that refers to the child. */
export async function lockChildForDeletion(database: Database, childId: string): Promise<void> {
  await database.select({ id: children.id }).from(children).where(eq(children.id, childId)).for('update');
}

/** Deletes every row about the child, most of them by cascade, and returns the files that those rows owned. */
export async function deleteChildRows(database: Database, childId: string): Promise<{ storageKey: string }[]> {
  // These two tables refer to `media`.
  await database.delete(observations).where(eq(observations.childId, childId));
  await database.delete(pickupPeople).where(eq(pickupPeople.childId, childId));
  const mediaFiles = await database
    .delete(media)
    .where(eq(media.childId, childId))
    .returning({ storageKey: media.storageKey });
  const pdfFiles = await database
    .delete(reportPdfs)
    .where(hasRow(reports, and(eq(reports.id, reportPdfs.reportId), eq(reports.childId, childId))))
    .returning({ storageKey: reportPdfs.storageKey });
  await database.delete(children).where(eq(children.id, childId));
  return [...mediaFiles, ...pdfFiles];
}
