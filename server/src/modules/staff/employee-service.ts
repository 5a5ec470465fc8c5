import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { type Employee, findEmployee, lockEmployee } from './profile-queries.ts';

/** A principal sees the records of every staff member, and a teacher only their own. */
export function canSeeEmployee(user: CurrentUser, userId: string): boolean {
  return user.role === 'principal' || user.id === userId;
}

export async function getEmployee({ database }: Dependencies, user: CurrentUser, userId: string): Promise<Employee> {
  const employee = canSeeEmployee(user, userId) && (await findEmployee(database, user.schoolId, userId));
  if (!employee) throw new NotFoundError('userId', userId);
  return employee;
}

/** Runs `applyChange` in a transaction that holds the lock of a staff member whom `user` may see. */
export function runWithEmployeeLock<Result>(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
  applyChange: (transaction: Dependencies, employee: Employee) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockEmployee(transaction.database, user.schoolId, userId);
    return applyChange(transaction, await getEmployee(transaction, user, userId));
  });
}
