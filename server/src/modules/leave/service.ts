import { createPage, type Page } from '../../db/pagination.ts';
import type { LeaveRow } from '../../db/tables/leave.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { validateDateRange } from '../calendar/date-range.ts';
import { loadSchoolCalendar } from '../calendar/service.ts';
import { markNotificationsRead } from '../notifications/service.ts';
import { canSeeEmployee, getEmployee, runWithEmployeeLock } from '../staff/employee-service.ts';
import type { Employee } from '../staff/profile-queries.ts';
import { getLeaveBalances, saveLeaveBalances } from './balance-service.ts';
import { countLeaveDays } from './entitlement.ts';
import { notifyOfLeaveStatus } from './notifications.ts';
import {
  findLeave,
  insertLeave,
  type NamedLeave,
  selectLeavePage,
  selectOverlappingLeave,
  updateLeaveRow,
} from './queries.ts';
import type { Leave, LeaveAction, LeaveFilter, LeavePeriod, LeavePreview, NewLeave } from './schemas.ts';

const MAX_RANGE_DAYS = 366;

/** Only a principal can cancel approved leave that has started, as that returns days that may have been taken. */
function listAllowedActions(user: CurrentUser, { status, startDate }: LeaveRow, today: string): LeaveAction[] {
  const isPrincipal = user.role === 'principal';
  if (status === 'pending') return isPrincipal ? ['approve', 'decline', 'cancel'] : ['cancel'];
  return status === 'approved' && (isPrincipal || startDate > today) ? ['cancel'] : [];
}

async function getLeaveRow({ database }: Dependencies, user: CurrentUser, leaveId: string): Promise<NamedLeave> {
  const leave = await findLeave(database, user.schoolId, leaveId);
  if (!leave || !canSeeEmployee(user, leave.userId)) throw new NotFoundError('leaveId', leaveId);
  return leave;
}

export async function getLeave(dependencies: Dependencies, user: CurrentUser, leaveId: string): Promise<Leave> {
  const leave = await getLeaveRow(dependencies, user, leaveId);
  const balances = await getLeaveBalances(dependencies, await getEmployee(dependencies, user, leave.userId));
  const today = getSchoolDate(dependencies.clock.getTime());
  return { ...leave, balance: balances[leave.type], allowedActions: listAllowedActions(user, leave, today) };
}

export async function listLeave(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: LeaveFilter,
): Promise<Page<NamedLeave>> {
  if (filter.userId) await getEmployee(dependencies, user, filter.userId);
  const userId = user.role === 'principal' ? filter.userId : user.id;
  return createPage(await selectLeavePage(dependencies.database, user.schoolId, { ...filter, userId }));
}

async function computeDeduction(
  dependencies: Dependencies,
  { school }: CurrentUser,
  employee: Employee,
  period: LeavePeriod,
): Promise<LeavePreview> {
  validateDateRange(period, MAX_RANGE_DAYS);
  const dayCount = countLeaveDays(await loadSchoolCalendar(dependencies, school), period);
  const balance = (await getLeaveBalances(dependencies, employee))[period.type];
  return { dayCount, balance, remainingBalance: balance - dayCount };
}

function assertSufficientBalance({ dayCount, balance }: LeavePreview): void {
  if (dayCount > balance) {
    throw new ApiError('LEAVE_BALANCE_EXCEEDED', `dayCount=${dayCount} exceeds balance=${balance}`);
  }
}

export async function previewLeave(
  dependencies: Dependencies,
  user: CurrentUser,
  period: LeavePeriod,
): Promise<LeavePreview> {
  return computeDeduction(dependencies, user, await getEmployee(dependencies, user, user.id), period);
}

export function requestLeave(dependencies: Dependencies, user: CurrentUser, newLeave: NewLeave): Promise<Leave> {
  const { id: userId, schoolId } = user;
  const rangeText = `startDate=${newLeave.startDate} to endDate=${newLeave.endDate}`;
  return runWithEmployeeLock(dependencies, user, userId, async (transaction, employee) => {
    const { database, clock } = transaction;
    const deduction = await computeDeduction(transaction, user, employee, newLeave);
    const { dayCount } = deduction;
    if (dayCount === 0) throw new ApiError('NO_LEAVE_DAYS', `${rangeText} has no working day`);
    const overlappingLeave = await selectOverlappingLeave(database, schoolId, newLeave, ['pending', 'approved']);
    const conflict = overlappingLeave.find((leave) => leave.userId === userId);
    if (conflict) throw new ApiError('LEAVE_OVERLAP', `${rangeText} overlaps leaveId=${conflict.id}`);
    assertSufficientBalance(deduction);

    const { id } = await insertLeave(database, { ...newLeave, schoolId, userId, dayCount, createdAt: clock.getTime() });
    const leave = await getLeave(transaction, user, id);
    await notifyOfLeaveStatus(transaction, user, leave);
    return leave;
  });
}

/** Stores the changes that `applyAction` returns, under the requester's lock, and sends the notifications. */
async function runLeaveAction(
  dependencies: Dependencies,
  user: CurrentUser,
  { leaveId, action }: { leaveId: string; action: LeaveAction },
  applyAction: (transaction: Dependencies, employee: Employee, leave: Leave) => Promise<Partial<LeaveRow>>,
): Promise<Leave> {
  const { userId } = await getLeaveRow(dependencies, user, leaveId);
  return runWithEmployeeLock(dependencies, user, userId, async (transaction, employee) => {
    const leave = await getLeave(transaction, user, leaveId);
    if (!leave.allowedActions.includes(action)) {
      throw new ApiError('INVALID_TRANSITION', `Cannot ${action} leaveId=${leaveId} with status=${leave.status}`);
    }
    await updateLeaveRow(transaction.database, leaveId, await applyAction(transaction, employee, leave));
    const updatedLeave = await getLeave(transaction, user, leaveId);
    await markNotificationsRead(transaction, user, { refId: leaveId });
    await notifyOfLeaveStatus(transaction, user, updatedLeave);
    return updatedLeave;
  });
}

async function addToBalance(
  transaction: Dependencies,
  employee: Employee,
  type: Leave['type'],
  dayCount: number,
): Promise<void> {
  const balances = await getLeaveBalances(transaction, employee);
  await saveLeaveBalances(transaction, employee, { ...balances, [type]: balances[type] + dayCount });
}

/** Counts the days again, as a public holiday may have been proclaimed since the request. */
export function approveLeave(dependencies: Dependencies, user: CurrentUser, leaveId: string): Promise<Leave> {
  return runLeaveAction(dependencies, user, { leaveId, action: 'approve' }, async (transaction, employee, leave) => {
    const deduction = await computeDeduction(transaction, user, employee, leave);
    assertSufficientBalance(deduction);
    await addToBalance(transaction, employee, leave.type, -deduction.dayCount);
    return { status: 'approved', dayCount: deduction.dayCount };
  });
}

export function declineLeave(
  dependencies: Dependencies,
  user: CurrentUser,
  leaveId: string,
  declineReason?: string | null,
): Promise<Leave> {
  return runLeaveAction(dependencies, user, { leaveId, action: 'decline' }, () =>
    Promise.resolve({ status: 'declined', declineReason }),
  );
}

export function cancelLeave(dependencies: Dependencies, user: CurrentUser, leaveId: string): Promise<Leave> {
  return runLeaveAction(dependencies, user, { leaveId, action: 'cancel' }, async (transaction, employee, leave) => {
    if (leave.status === 'approved') await addToBalance(transaction, employee, leave.type, leave.dayCount);
    return { status: 'cancelled' };
  });
}
