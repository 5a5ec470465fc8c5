import { and, eq, inArray, not, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { hasRow } from '../../db/expressions.ts';
import { guardianLinks } from '../../db/tables/children.ts';
import { clockCorrections, clockEvents } from '../../db/tables/clock-events.ts';
import { deletionRequests } from '../../db/tables/deletions.ts';
import { kioskFailures } from '../../db/tables/kiosks.ts';
import { leaveBalances, leaveRequests } from '../../db/tables/leave.ts';
import { media } from '../../db/tables/media.ts';
import { notifications } from '../../db/tables/notifications.ts';
import { photoConsents } from '../../db/tables/photo-consents.ts';
import { pickupPeople, pickupRefusals, pickups } from '../../db/tables/pickups.ts';
import { reports } from '../../db/tables/reports.ts';
import { classAssignments, qualifications, shifts, staffProfiles } from '../../db/tables/staff.ts';
import { linkTokens, type UserRow, users } from '../../db/tables/users.ts';
import { isAttachedToReport } from '../exports/school-selections.ts';

/** The rows that are deleted with an account. Every other reference to it remains, and names the anonymised account. */
export const USER_OWNED_ROWS: { column: PgColumn; condition?: SQL }[] = [
  { column: classAssignments.userId },
  { column: clockCorrections.userId },
  { column: clockEvents.userId },
  { column: guardianLinks.userId },
  { column: kioskFailures.userId },
  { column: leaveBalances.userId },
  { column: leaveRequests.userId },
  { column: linkTokens.userId },
  { column: notifications.userId },
  // A paper form is a guardian's decision, which the user only recorded.
  { column: photoConsents.userId, condition: not(photoConsents.isPaper) },
  { column: pickupPeople.guardianId },
  { column: qualifications.userId },
  { column: shifts.userId },
  { column: staffProfiles.userId },
];

const NAME_PARAMETERS = ['authorName', 'guardianName', 'userName'];

/** Blocks the insertion of any row that refers to the user until the transaction ends. */
export async function lockUserForErasure(database: Database, userId: string): Promise<void> {
  await database.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
}

/** A guardian can enter an ID number on their own pickup row. */
export async function selectOwnIdNumbers(database: Database, userId: string): Promise<(string | null)[]> {
  const rows = await database
    .select({ idNumber: pickupPeople.idNumber })
    .from(pickupPeople)
    .where(and(eq(pickupPeople.guardianId, userId), pickupPeople.isGuardian));
  return rows.map((row) => row.idNumber);
}

function isPickupPersonOf(userId: string, personId: PgColumn): SQL {
  return hasRow(pickupPeople, and(eq(pickupPeople.id, personId), eq(pickupPeople.guardianId, userId)));
}

/** Matches by record where one exists, so that a notification with a former name is found too. */
async function deleteNotificationsNaming(database: Database, { id, schoolId, name }: UserRow): Promise<void> {
  const { refId, childId, params } = notifications;
  const isNamedPickup = and(eq(pickups.childId, childId), eq(pickups.personName, sql`${params} ->> 'personName'`));
  const isAboutUser = or(
    eq(refId, id),
    hasRow(leaveRequests, and(eq(leaveRequests.id, refId), eq(leaveRequests.userId, id))),
    hasRow(deletionRequests, and(eq(deletionRequests.id, refId), eq(deletionRequests.userId, id))),
    hasRow(pickups, and(isNamedPickup, isPickupPersonOf(id, pickups.personId))),
    ...NAME_PARAMETERS.map((parameterName) => sql`${params} ->> ${parameterName}::text = ${name}`),
  );
  await database.delete(notifications).where(and(eq(notifications.schoolId, schoolId), isAboutUser));
}

/** Deletes the rows that belong to `user`, and returns the files that those rows owned. */
export async function deleteUserRows(
  database: Database,
  user: UserRow,
  placeholder: string,
): Promise<{ storageKey: string }[]> {
  await deleteNotificationsNaming(database, user);
  for (const table of [pickups, pickupRefusals]) {
    await database.update(table).set({ personName: placeholder }).where(isPickupPersonOf(user.id, table.personId));
  }
  for (const { column, condition } of USER_OWNED_ROWS) {
    await database.delete(column.table).where(and(eq(column, user.id), condition));
  }
  return database
    .delete(media)
    .where(
      and(
        eq(media.schoolId, user.schoolId),
        eq(media.uploaderId, user.id),
        inArray(media.purpose, ['pickup_photo', 'signature']),
        not(hasRow(pickupPeople, eq(pickupPeople.photoMediaId, media.id))),
        not(isAttachedToReport(eq(reports.schoolId, user.schoolId))),
      ),
    )
    .returning({ storageKey: media.storageKey });
}
