import { and, eq, getTableColumns, inArray, isNotNull, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { collateAlphabetically, isAnyOf } from '../../db/expressions.ts';
import { staffProfiles } from '../../db/tables/staff.ts';
import { type UserRow, users } from '../../db/tables/users.ts';
import { STAFF_ROLES } from '../../lib/enums.ts';
import { SCHOOL_TIME_ZONE_NAME } from '../../lib/school-time.ts';

type ProfileFields = Omit<typeof staffProfiles.$inferSelect, 'userId' | 'schoolId'>;

/** A user with the fields of their staff profile. */
export interface Employee extends UserRow, ProfileFields {
  startDate: string;
}

const hasStaffRole = inArray(users.role, STAFF_ROLES);

/** A condition on `users`. */
export const isActiveStaff = and(hasStaffRole, eq(users.status, 'active'));

/** A person who left the staff and remains a parent keeps their profile, and so their hours and leave. */
const isPastOrPresentStaff = or(hasStaffRole, isNotNull(staffProfiles.userId));

function selectEmployees(database: Database, schoolId: string, condition: SQL | undefined): Promise<Employee[]> {
  const { employeeNumber, startDate, pinHash, barcode } = staffProfiles;
  return database
    .select({
      ...getTableColumns(users),
      employeeNumber,
      pinHash,
      barcode,
      startDate: sql<string>`coalesce(${startDate}, (${users.createdAt} at time zone ${SCHOOL_TIME_ZONE_NAME})::date)`,
    })
    .from(users)
    .leftJoin(staffProfiles, eq(staffProfiles.userId, users.id))
    .where(and(eq(users.schoolId, schoolId), condition))
    .orderBy(collateAlphabetically(users.name), users.id);
}

/** Returns the active staff and the users of `userIds`. */
export function selectPayrollEmployees(database: Database, schoolId: string, userIds: string[]): Promise<Employee[]> {
  return selectEmployees(database, schoolId, or(isActiveStaff, isAnyOf(users.id, userIds)));
}

export function selectActiveEmployees(database: Database, schoolId: string): Promise<Employee[]> {
  return selectEmployees(database, schoolId, isActiveStaff);
}

export async function findEmployee(
  database: Database,
  schoolId: string,
  userId: string,
): Promise<Employee | undefined> {
  const [employee] = await selectEmployees(database, schoolId, and(eq(users.id, userId), isPastOrPresentStaff));
  return employee;
}

export async function findEmployeeNumberOwnerId(
  database: Database,
  schoolId: string,
  employeeNumber: string,
): Promise<string | undefined> {
  const [row] = await database
    .select({ userId: staffProfiles.userId })
    .from(staffProfiles)
    .where(and(eq(staffProfiles.schoolId, schoolId), eq(staffProfiles.employeeNumber, employeeNumber)));
  return row?.userId;
}

export async function insertStaffProfileIfMissing(
  database: Database,
  { id: userId, schoolId }: UserRow,
): Promise<void> {
  await database.insert(staffProfiles).values({ userId, schoolId }).onConflictDoNothing();
}

export async function upsertStaffProfile(
  database: Database,
  { id: userId, schoolId }: UserRow,
  changes: Partial<ProfileFields>,
): Promise<void> {
  await database
    .insert(staffProfiles)
    .values({ ...changes, userId, schoolId })
    .onConflictDoUpdate({ target: staffProfiles.userId, set: changes });
}

/** Serialises the changes to one person's clock events and leave until the transaction ends. */
export async function lockEmployee(database: Database, schoolId: string, userId: string): Promise<void> {
  await database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.schoolId, schoolId), eq(users.id, userId)))
    .for('no key update');
}
