import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { selectSchoolAccounts } from '../accounts/queries.ts';
import { sendLinks } from '../links/service.ts';
import { lockSchool } from '../schools/queries.ts';
import { selectUninvitedGuardians, type UninvitedGuardian } from './queries.ts';

export async function listUnsentInvites(
  { database }: Dependencies,
  schoolId: string,
): Promise<{ items: UninvitedGuardian[] }> {
  return { items: await selectUninvitedGuardians(database, schoolId) };
}

/** Skips a guardian who was invited meanwhile, so a repeated request sends nothing. */
export function sendUnsentInvites(
  dependencies: Dependencies,
  schoolId: string,
  userIds: string[] | undefined,
): Promise<{ sentCount: number }> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    await lockSchool(database, schoolId);
    const accountIds = new Set((await selectSchoolAccounts(database, schoolId)).map(({ id }) => id));
    const unknownId = userIds?.find((userId) => !accountIds.has(userId));
    if (unknownId) throw new NotFoundError('userId', unknownId);

    const guardians = (await selectUninvitedGuardians(database, schoolId)).filter(
      ({ id }) => userIds?.includes(id) ?? true,
    );
    await sendLinks(transaction, guardians, 'invite');
    return { sentCount: guardians.length };
  });
}
