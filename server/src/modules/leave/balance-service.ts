import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { runWithEmployeeLock } from '../staff/employee-service.ts';
import type { Employee } from '../staff/profile-queries.ts';
import { accrueBalances, OPENING_BALANCES } from './entitlement.ts';
import { findLeaveBalances, upsertLeaveBalances } from './queries.ts';
import type { LeaveBalances } from './schemas.ts';

export async function getLeaveBalances({ database, clock }: Dependencies, employee: Employee): Promise<LeaveBalances> {
  const storedBalances = await findLeaveBalances(database, employee.id);
  const balances = storedBalances ?? { ...OPENING_BALANCES, accrualDate: getSchoolDate(employee.createdAt) };
  return accrueBalances(balances, employee.startDate, getSchoolDate(clock.getTime()));
}

/** Stores today's `balances`. The transaction must hold the employee's lock. */
export function saveLeaveBalances(
  { database, clock }: Dependencies,
  { id: userId, schoolId }: Employee,
  balances: LeaveBalances,
): Promise<void> {
  return upsertLeaveBalances(database, { ...balances, userId, schoolId, accrualDate: getSchoolDate(clock.getTime()) });
}

export function adjustLeaveBalances(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
  changes: Partial<LeaveBalances>,
): Promise<void> {
  return runWithEmployeeLock(dependencies, user, userId, async (transaction, employee) =>
    saveLeaveBalances(transaction, employee, { ...(await getLeaveBalances(transaction, employee)), ...changes }),
  );
}
