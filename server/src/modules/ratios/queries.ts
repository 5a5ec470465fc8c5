import { and, eq, lte, not, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically } from '../../db/expressions.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { classes } from '../../db/tables/classes.ts';
import { clockEvents } from '../../db/tables/clock-events.ts';
import { classAssignments } from '../../db/tables/staff.ts';
import { users } from '../../db/tables/users.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { isActiveStaff } from '../staff/profile-queries.ts';
import { orderedEventTimes } from '../timekeeping/queries.ts';

export interface StaffPresence {
  userId: string;
  name: string;
  usualClassId: string | null;
  classId: string | null;
  className: string | null;
  clockTimes: string[];
}

const getStaffPresenceQuery = cachePreparedQuery((database) => {
  const schoolId = sql.placeholder('schoolId');
  const date = sql.placeholder('date');
  const isEventOfToday = and(
    eq(clockEvents.schoolId, schoolId),
    eq(clockEvents.userId, users.id),
    eq(clockEvents.date, date),
    lte(clockEvents.occurredAt, sql.placeholder('now')),
  );
  const currentClassId = sql`case when ${classAssignments.userId} is null
    then ${users.classId} else ${classAssignments.classId} end`;
  return database
    .select({
      userId: users.id,
      name: users.name,
      usualClassId: users.classId,
      classId: classes.id,
      className: classes.name,
      clockTimes: sql<string[]>`(select ${orderedEventTimes} from ${clockEvents} where ${isEventOfToday})`,
    })
    .from(users)
    .leftJoin(classAssignments, and(eq(classAssignments.userId, users.id), eq(classAssignments.date, date)))
    .leftJoin(classes, and(eq(classes.id, currentClassId), not(classes.isArchived)))
    .where(and(eq(users.schoolId, schoolId), isActiveStaff))
    .orderBy(collateAlphabetically(users.name), users.id)
    .prepare('select_staff_presence');
});

/** Returns the active staff, each with their class and clock times on the date of `now`. */
export function selectStaffPresence(database: Database, schoolId: string, now: Date): Promise<StaffPresence[]> {
  return getStaffPresenceQuery(database).execute({ schoolId, date: getSchoolDate(now), now });
}

export async function upsertClassAssignment(
  database: Database,
  row: typeof classAssignments.$inferSelect,
): Promise<void> {
  await database
    .insert(classAssignments)
    .values(row)
    .onConflictDoUpdate({ target: [classAssignments.userId, classAssignments.date], set: row });
}
