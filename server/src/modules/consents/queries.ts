import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { children } from '../../db/tables/children.ts';
import { type PhotoConsentRow, photoConsents } from '../../db/tables/photo-consents.ts';
import { users } from '../../db/tables/users.ts';
import { lockChildRows } from '../children/queries.ts';
import { isGuardianOfChild } from '../children/visibility.ts';

const isByCurrentGuardian = isGuardianOfChild(photoConsents.userId, photoConsents.childId);
const isInEffect = sql<boolean>`(${photoConsents.isLatest} and (${photoConsents.isPaper} or ${isByCurrentGuardian}))`;

/** Returns the newest decision first. */
export function selectConsentDecisions(
  database: Database,
  childId: string,
): Promise<(PhotoConsentRow & { userName: string; isInEffect: boolean })[]> {
  return database
    .select({ ...getTableColumns(photoConsents), userName: users.name, isInEffect })
    .from(photoConsents)
    .innerJoin(users, eq(users.id, photoConsents.userId))
    .where(eq(photoConsents.childId, childId))
    .orderBy(desc(photoConsents.sequenceNumber));
}

/** Adds a decision in place of that guardian's previous one, or of the previous paper form. */
export async function insertConsentDecision(
  database: Database,
  values: typeof photoConsents.$inferInsert,
): Promise<void> {
  const { childId, userId, isPaper } = values;
  await database
    .update(photoConsents)
    .set({ isLatest: false })
    .where(
      and(
        eq(photoConsents.childId, childId),
        eq(photoConsents.isPaper, isPaper),
        isPaper ? undefined : eq(photoConsents.userId, userId),
      ),
    );
  await database.insert(photoConsents).values(values);
}

/** Call it after a decision or a guardian link changes. Consent needs at least one grant and no refusal. */
export async function refreshPhotoConsent(database: Database, childIds: string[]): Promise<void> {
  // The update starts after the lock is held, so it sees a concurrent transaction's decision.
  await lockChildRows(database, childIds);
  const isGrantedByAll = database
    .select({ isGranted: sql`bool_and(${photoConsents.isGranted})` })
    .from(photoConsents)
    .where(and(eq(photoConsents.childId, children.id), isInEffect));
  await database
    .update(children)
    .set({ hasPhotoConsent: sql`coalesce(${isGrantedByAll}, false)` })
    .where(inArray(children.id, childIds));
}
