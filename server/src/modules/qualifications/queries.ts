import { and, between, eq, getTableColumns, lte, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import { getSingleRow } from '../../db/rows.ts';
import { type SchoolRow, schools } from '../../db/tables/schools.ts';
import { type QualificationRow, qualifications } from '../../db/tables/staff.ts';
import { users } from '../../db/tables/users.ts';
import type { DateRange } from '../../lib/school-time.ts';
import type { PreparableQuery } from '../accounts/viewer.ts';
import { isActiveStaff } from '../staff/profile-queries.ts';
import type { NewQualification } from './schemas.ts';

export type NamedQualification = QualificationRow & { userName: string };

const qualificationColumns = { ...getTableColumns(qualifications), userName: users.name };

function selectQualifications(
  database: Database,
  schoolId: string | Placeholder,
  condition: SQL | undefined,
): PreparableQuery<NamedQualification> {
  return database
    .select(qualificationColumns)
    .from(qualifications)
    .innerJoin(users, eq(users.id, qualifications.userId))
    .where(and(eq(qualifications.schoolId, schoolId), condition))
    .orderBy(qualifications.expiryDate, qualifications.name);
}

export function selectUserQualifications(
  database: Database,
  schoolId: string,
  userId: string,
): Promise<NamedQualification[]> {
  return selectQualifications(database, schoolId, eq(qualifications.userId, userId));
}

const getExpiringQualificationsQuery = cachePreparedQuery((database) => {
  const isExpiring = and(isActiveStaff, lte(qualifications.expiryDate, sql.placeholder('date')));
  return selectQualifications(database, sql.placeholder('schoolId'), isExpiring).prepare(
    'select_expiring_qualifications',
  );
});

export function selectQualificationsExpiringBy(
  database: Database,
  schoolId: string,
  date: string,
): Promise<NamedQualification[]> {
  return getExpiringQualificationsQuery(database).execute({ schoolId, date });
}

/** Covers the active staff of every school. */
export function selectAllQualificationsExpiringIn(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<(NamedQualification & { school: SchoolRow })[]> {
  return database
    .select({ ...qualificationColumns, school: schools })
    .from(qualifications)
    .innerJoin(users, eq(users.id, qualifications.userId))
    .innerJoin(schools, eq(schools.id, qualifications.schoolId))
    .where(and(isActiveStaff, between(qualifications.expiryDate, startDate, endDate)));
}

export async function insertQualification(
  database: Database,
  values: typeof qualifications.$inferInsert,
): Promise<QualificationRow> {
  return getSingleRow(await database.insert(qualifications).values(values).returning());
}

function isQualification(schoolId: string, qualificationId: string): SQL | undefined {
  return and(eq(qualifications.schoolId, schoolId), eq(qualifications.id, qualificationId));
}

/** Returns whether the qualification exists. */
export async function updateQualificationRow(
  database: Database,
  schoolId: string,
  qualificationId: string,
  values: NewQualification,
): Promise<boolean> {
  const result = await database.update(qualifications).set(values).where(isQualification(schoolId, qualificationId));
  return result.rowCount === 1;
}

/** Returns whether the qualification existed. */
export async function deleteQualificationRow(
  database: Database,
  schoolId: string,
  qualificationId: string,
): Promise<boolean> {
  const result = await database.delete(qualifications).where(isQualification(schoolId, qualificationId));
  return result.rowCount === 1;
}
