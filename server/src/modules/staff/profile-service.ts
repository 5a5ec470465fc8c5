import { hash, verify } from '@node-rs/argon2';

import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { FieldError } from '../../http/errors.ts';
import { getLeaveBalances, saveLeaveBalances } from '../leave/balance-service.ts';
import { listQualifications } from '../qualifications/service.ts';
import { lockSchool } from '../schools/queries.ts';
import { getEmployee } from './employee-service.ts';
import { type Employee, findEmployeeNumberOwnerId, lockEmployee, upsertStaffProfile } from './profile-queries.ts';
import type { StaffProfile, StaffProfileChanges } from './profile-schemas.ts';

export async function getStaffProfile(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
): Promise<StaffProfile> {
  const employee = await getEmployee(dependencies, user, userId);
  const [leaveBalances, qualifications] = await Promise.all([
    getLeaveBalances(dependencies, employee),
    listQualifications(dependencies, employee),
  ]);
  return {
    ...employee,
    hasPin: employee.pinHash !== null,
    hasBadge: employee.barcode !== null,
    leaveBalances,
    qualifications,
  };
}

export function updateStaffProfile(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
  changes: StaffProfileChanges,
): Promise<void> {
  const { schoolId } = user;
  const { employeeNumber, startDate } = changes;
  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await lockSchool(database, schoolId);
    await lockEmployee(database, schoolId, userId);
    const employee = await getEmployee(transaction, user, userId);

    const ownerId = employeeNumber && (await findEmployeeNumberOwnerId(database, schoolId, employeeNumber));
    if (ownerId && ownerId !== userId) {
      throw new FieldError('employeeNumber', 'already_used', `employeeNumber belongs to userId=${ownerId}`);
    }
    // Stores today's balances first, so that only future anniversaries of the new date add days.
    if (startDate) await saveLeaveBalances(transaction, employee, await getLeaveBalances(transaction, employee));
    await upsertStaffProfile(database, employee, changes);
  });
}

export async function setPin(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
  pin: string,
): Promise<void> {
  const employee = await getEmployee(dependencies, user, userId);
  await upsertStaffProfile(dependencies.database, employee, { pinHash: await hash(pin) });
}

export async function isCorrectPin({ pinHash }: Employee, pin: string): Promise<boolean> {
  return pinHash !== null && (await verify(pinHash, pin));
}
