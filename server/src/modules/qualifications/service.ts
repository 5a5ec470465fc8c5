import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { addDaysToDate, getSchoolDate } from '../../lib/school-time.ts';
import { getEmployee } from '../staff/employee-service.ts';
import type { Employee } from '../staff/profile-queries.ts';
import {
  deleteQualificationRow,
  insertQualification,
  type NamedQualification,
  selectQualificationsExpiringBy,
  selectUserQualifications,
  updateQualificationRow,
} from './queries.ts';
import type { NewQualification, Qualification } from './schemas.ts';

export const EXPIRY_WARNING_DAYS = 30;

export function getExpiryStatus(expiryDate: string | null, today: string): Qualification['status'] {
  if (!expiryDate || expiryDate > addDaysToDate(today, EXPIRY_WARNING_DAYS)) return 'valid';
  return expiryDate > today ? 'expiring' : 'expired';
}

function addStatus({ clock }: Dependencies, row: NamedQualification): Qualification {
  return { ...row, status: getExpiryStatus(row.expiryDate, getSchoolDate(clock.getTime())) };
}

export async function listQualifications(dependencies: Dependencies, employee: Employee): Promise<Qualification[]> {
  const rows = await selectUserQualifications(dependencies.database, employee.schoolId, employee.id);
  return rows.map((row) => addStatus(dependencies, row));
}

/** Includes those that have already expired. */
export async function listExpiringQualifications(
  dependencies: Dependencies,
  schoolId: string,
): Promise<Qualification[]> {
  const lastDate = addDaysToDate(getSchoolDate(dependencies.clock.getTime()), EXPIRY_WARNING_DAYS);
  const rows = await selectQualificationsExpiringBy(dependencies.database, schoolId, lastDate);
  return rows.map((row) => addStatus(dependencies, row));
}

export async function createQualification(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
  values: NewQualification,
): Promise<Qualification> {
  const { schoolId, name: userName } = await getEmployee(dependencies, user, userId);
  const row = await insertQualification(dependencies.database, { ...values, schoolId, userId });
  return addStatus(dependencies, { ...row, userName });
}

export async function updateQualification(
  { database }: Dependencies,
  schoolId: string,
  qualificationId: string,
  values: NewQualification,
): Promise<void> {
  const isUpdated = await updateQualificationRow(database, schoolId, qualificationId, values);
  if (!isUpdated) throw new NotFoundError('qualificationId', qualificationId);
}

export async function deleteQualification(
  { database }: Dependencies,
  schoolId: string,
  qualificationId: string,
): Promise<void> {
  const isDeleted = await deleteQualificationRow(database, schoolId, qualificationId);
  if (!isDeleted) throw new NotFoundError('qualificationId', qualificationId);
}
