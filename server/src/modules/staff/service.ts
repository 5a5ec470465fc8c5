import type { UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { findUser, NEXT_TOKEN_VERSION, updateUserRow } from '../accounts/queries.ts';
import { isStaff } from '../accounts/roles.ts';
import { getOpenClass } from '../classes/service.ts';
import { deleteLinkTokens } from '../links/queries.ts';
import { runWithinPlanLimit } from '../plans/service.ts';
import { insertStaffProfileIfMissing } from './profile-queries.ts';
import { countActivePrincipals, selectStaff } from './queries.ts';
import type { StaffChanges, StaffMember } from './schemas.ts';

export async function listStaff(
  { database, clock }: Dependencies,
  schoolId: string,
): Promise<{ items: StaffMember[] }> {
  return { items: await selectStaff(database, schoolId, clock.getTime()) };
}

async function getStaffMember({ database }: Dependencies, schoolId: string, userId: string): Promise<UserRow> {
  const staffMember = await findUser(database, schoolId, userId);
  if (!staffMember || !isStaff(staffMember)) throw new NotFoundError('userId', userId);
  return staffMember;
}

/** Changing `role` to `parent` removes a person from the staff and keeps their access as a guardian. */
export function updateStaffMember(
  dependencies: Dependencies,
  user: CurrentUser,
  userId: string,
  changes: StaffChanges,
): Promise<void> {
  return runWithinPlanLimit(dependencies, user.schoolId, 'teachers', async (transaction) => {
    const { database } = transaction;
    const staffMember = await getStaffMember(transaction, user.schoolId, userId);
    if (changes.status && staffMember.status === 'invited') {
      throw new ApiError('INVALID_TRANSITION', `Cannot set status=${changes.status} before the invite is accepted`);
    }
    if (changes.classId) await getOpenClass(transaction, user, changes.classId);

    if (changes.status === 'deactivated') {
      await deleteLinkTokens(database, userId);
      await updateUserRow(database, userId, { tokenVersion: NEXT_TOKEN_VERSION });
    }
    if (changes.role === 'parent') await insertStaffProfileIfMissing(database, staffMember);
    await updateUserRow(database, userId, changes.role === 'parent' ? { ...changes, classId: null } : changes);
    if ((await countActivePrincipals(database, user.schoolId)) === 0) {
      throw new ApiError('LAST_PRINCIPAL', `userId=${userId} is the school's only active principal`);
    }
  });
}
