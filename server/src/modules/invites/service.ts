import { getSingleRow } from '../../db/rows.ts';
import type { UserRow } from '../../db/tables/users.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { findUser, findUserByEmail, insertUser, updateUserRow } from '../accounts/queries.ts';
import { isStaff } from '../accounts/roles.ts';
import { getOpenClass } from '../classes/service.ts';
import { hasGuardianLinks } from '../guardians/queries.ts';
import { linkGuardian } from '../guardians/service.ts';
import { getLinkRecipient, sendLinks } from '../links/service.ts';
import { runWithinPlanLimit } from '../plans/service.ts';
import { lockSchool } from '../schools/queries.ts';
import { upsertStaffProfile } from '../staff/profile-queries.ts';
import { needsInviteLink } from './queries.ts';
import type { Invite, InvitePreview, NewInvite } from './schemas.ts';
import { withdrawInvitedAccount } from './withdrawal.ts';

type InviteeProfile = Omit<NewInvite, 'childIds' | 'relation'>;

async function sendInvite(transaction: Dependencies, invitee: UserRow): Promise<Invite> {
  const { token, url } = getSingleRow(await sendLinks(transaction, [invitee], 'invite'));
  return { userId: invitee.id, inviteToken: token, inviteUrl: url };
}

/** Creates the account for `profile.email`, or reuses the one that the school has. */
async function saveInvitee(
  { database, clock }: Dependencies,
  schoolId: string,
  profile: InviteeProfile,
): Promise<UserRow> {
  const account = await findUserByEmail(database, schoolId, profile.email);
  if (!account) {
    return insertUser(database, { ...profile, schoolId, status: 'invited', createdAt: clock.getTime() });
  }
  // The account predates this employment, so its creation date cannot serve as the start date.
  if (isStaff(profile)) await upsertStaffProfile(database, account, { startDate: getSchoolDate(clock.getTime()) });
  if (account.status === 'deactivated') {
    return updateUserRow(database, account.id, { classId: null, ...profile, status: 'invited' });
  }
  if (!isStaff(profile)) return account;
  if (isStaff(account)) throw new ApiError('EMAIL_IN_USE', `email belongs to the staff member userId=${account.id}`);
  return updateUserRow(database, account.id, { role: profile.role, classId: profile.classId });
}

export function createInvite(
  dependencies: Dependencies,
  user: CurrentUser,
  { childIds = [], relation = 'guardian', ...profile }: NewInvite,
): Promise<Invite> {
  return runWithinPlanLimit(dependencies, user.schoolId, 'teachers', async (transaction) => {
    if (profile.classId) await getOpenClass(transaction, user, profile.classId);
    const invitee = await saveInvitee(transaction, user.schoolId, profile);
    const needsLink = await needsInviteLink(transaction.database, invitee.id, transaction.clock.getTime());
    if (childIds.length > 0) await linkGuardian(transaction, user, invitee, childIds, relation);
    return needsLink ? sendInvite(transaction, invitee) : { userId: invitee.id, inviteToken: null, inviteUrl: null };
  });
}

async function getInvitee({ database }: Dependencies, schoolId: string, userId: string): Promise<UserRow> {
  const invitee = await findUser(database, schoolId, userId);
  if (!invitee) throw new NotFoundError('userId', userId);
  if (invitee.status !== 'invited')
    throw new ApiError('INVITE_NOT_OPEN', `userId=${userId} has status=${invitee.status}`);
  return invitee;
}

/** Replaces the previous link. An expired teacher invite counts towards the plan limit again. */
export function resendInvite(dependencies: Dependencies, schoolId: string, userId: string): Promise<Invite> {
  return runWithinPlanLimit(dependencies, schoolId, 'teachers', async (transaction) =>
    sendInvite(transaction, await getInvitee(transaction, schoolId, userId)),
  );
}

/** Revokes a staff invite. A guardian stays invited as a parent, until `unlinkGuardian` removes their last child. */
export function revokeInvite(dependencies: Dependencies, schoolId: string, userId: string): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await lockSchool(database, schoolId);
    const invitee = await getInvitee(transaction, schoolId, userId);
    if (!isStaff(invitee)) throw new ApiError('INVITE_NOT_OPEN', `userId=${userId} has role=${invitee.role}`);
    if (await hasGuardianLinks(database, userId)) {
      await updateUserRow(database, userId, { role: 'parent', classId: null });
    } else {
      await withdrawInvitedAccount(transaction, invitee);
    }
  });
}

export async function previewInvite(dependencies: Dependencies, inviteToken: string): Promise<InvitePreview> {
  const { user, school } = await getLinkRecipient(dependencies, 'invite', inviteToken);
  return { ...user, schoolName: school.name };
}
