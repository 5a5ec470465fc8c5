import type { UserRow } from '../../db/tables/users.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { GuardianRelation } from '../../lib/enums.ts';
import { findUser } from '../accounts/queries.ts';
import { isStaff } from '../accounts/roles.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { getChild, getChildren } from '../children/service.ts';
import { refreshPhotoConsent } from '../consents/queries.ts';
import { withdrawInvitedAccount } from '../invites/withdrawal.ts';
import { issueGuardianCodes } from '../pickup-people/guardian-codes.ts';
import { deactivateGuardianCodes } from '../pickup-people/queries.ts';
import { lockSchool } from '../schools/queries.ts';
import { deleteGuardianLink, hasGuardianLinks, selectGuardians, upsertGuardianLinks } from './queries.ts';
import type { Guardian } from './schemas.ts';

export async function listGuardians(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
): Promise<{ items: Guardian[] }> {
  await getChild(dependencies, user, childId);
  return { items: await selectGuardians(dependencies.database, childId, dependencies.clock.getTime()) };
}

export async function linkGuardian(
  transaction: Dependencies,
  user: CurrentUser,
  guardian: UserRow,
  childIds: string[],
  relation: GuardianRelation,
): Promise<void> {
  const distinctChildIds = (await getChildren(transaction, user, childIds)).map((child) => child.id);
  await upsertGuardianLinks(transaction.database, guardian, distinctChildIds, relation);
  await refreshPhotoConsent(transaction.database, distinctChildIds);
  await issueGuardianCodes(
    transaction,
    distinctChildIds.map((childId) => ({ schoolId: guardian.schoolId, childId, userId: guardian.id })),
  );
  await recordAuditEvents(
    transaction,
    user,
    distinctChildIds.map((childId) => ({ action: 'guardian_linked', childId, refId: guardian.id })),
  );
}

export function unlinkGuardian(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  guardianId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await lockSchool(database, user.schoolId);
    const guardian = await findUser(database, user.schoolId, guardianId);
    if (!guardian || !(await deleteGuardianLink(database, childId, guardianId)))
      throw new NotFoundError('userId', guardianId);
    await refreshPhotoConsent(database, [childId]);
    // `refreshPhotoConsent` took the child's row lock, so a person who was added concurrently is deactivated too.
    await deactivateGuardianCodes(database, { childId, guardianId }, 'unlinked');
    await recordAuditEvents(transaction, user, [{ action: 'guardian_unlinked', childId, refId: guardianId }]);

    if (guardian.status === 'invited' && !isStaff(guardian) && !(await hasGuardianLinks(database, guardianId))) {
      await withdrawInvitedAccount(transaction, guardian);
    }
  });
}
