import { and, desc, eq, getTableColumns, gte, isNull, lt, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { media } from '../../db/tables/media.ts';
import { type ObservationRow, observations } from '../../db/tables/observations.ts';
import { users } from '../../db/tables/users.ts';
import { parseSchoolDateTime } from '../../lib/school-time.ts';
import type { ObservationFilter } from './schemas.ts';

export interface AuthoredObservation extends ObservationRow {
  authorName: string;
}

/** Returns the newest observation first. */
function selectObservations(
  database: Database,
  schoolId: string,
  condition: SQL | undefined,
  limit?: number,
): Promise<AuthoredObservation[]> {
  const query = database
    .select({ ...getTableColumns(observations), authorName: users.name })
    .from(observations)
    .innerJoin(users, eq(users.id, observations.authorId))
    .where(and(eq(observations.schoolId, schoolId), condition))
    .orderBy(desc(observations.sequenceNumber));
  return limit ? query.limit(limit) : query;
}

export async function findObservation(
  database: Database,
  schoolId: string,
  observationId: string,
): Promise<AuthoredObservation | undefined> {
  const [observation] = await selectObservations(database, schoolId, eq(observations.id, observationId));
  return observation;
}

export function selectObservationPage(
  database: Database,
  schoolId: string,
  { childId, cursor }: ObservationFilter,
): Promise<AuthoredObservation[]> {
  const condition = and(
    eq(observations.childId, childId),
    cursor ? lt(observations.sequenceNumber, cursor) : undefined,
  );
  return selectObservations(database, schoolId, condition, PAGE_SIZE + 1);
}

export function selectYearObservations(
  database: Database,
  schoolId: string,
  childId: string,
  year: number,
): Promise<AuthoredObservation[]> {
  const condition = and(
    eq(observations.childId, childId),
    gte(observations.createdAt, parseSchoolDateTime(`${year}-01-01`, '00:00')),
    lt(observations.createdAt, parseSchoolDateTime(`${year + 1}-01-01`, '00:00')),
  );
  return selectObservations(database, schoolId, condition);
}

/** Returns false if the id or the recording belongs to another observation. */
export async function insertObservation(
  database: Database,
  values: typeof observations.$inferInsert,
): Promise<boolean> {
  return (await database.insert(observations).values(values).onConflictDoNothing()).rowCount === 1;
}

export async function updateObservationText(database: Database, observationId: string, text: string): Promise<void> {
  await database.update(observations).set({ text }).where(eq(observations.id, observationId));
}

export async function deleteObservationRow(database: Database, observationId: string): Promise<void> {
  await database.delete(observations).where(eq(observations.id, observationId));
}

export async function selectUnattachedAudioIds(database: Database, uploadedBefore: Date): Promise<string[]> {
  const rows = await database
    .select({ id: media.id })
    .from(media)
    .leftJoin(observations, eq(observations.audioMediaId, media.id))
    .where(and(eq(media.purpose, 'observation_audio'), lt(media.createdAt, uploadedBefore), isNull(observations.id)));
  return rows.map((row) => row.id);
}
