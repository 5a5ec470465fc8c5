import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError } from '../../http/errors.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { lockChildRows } from '../children/queries.ts';
import { getChild } from '../children/service.ts';
import { isLinkedGuardian } from '../guardians/queries.ts';
import { insertConsentDecision, refreshPhotoConsent, selectConsentDecisions } from './queries.ts';
import type { ConsentChange, PhotoConsent } from './schemas.ts';

export async function getPhotoConsent(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
): Promise<PhotoConsent> {
  const child = await getChild(dependencies, user, childId);
  const history = await selectConsentDecisions(dependencies.database, childId);
  const decisionsInEffect = history.filter((decision) => decision.isInEffect);
  return {
    isGranted: child.hasPhotoConsent,
    ownAnswer: decisionsInEffect.find(({ isPaper, userId }) => !isPaper && userId === user.id)?.isGranted ?? null,
    paperAnswer: decisionsInEffect.find(({ isPaper }) => isPaper)?.isGranted ?? null,
    history,
  };
}

export function setPhotoConsent(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  change: ConsentChange,
): Promise<PhotoConsent> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    const { schoolId } = await getChild(transaction, user, childId);
    const isGuardian = await isLinkedGuardian(database, user.id, childId);
    const { isGranted, isPaper = !isGuardian } = change;
    const isPermitted = isPaper ? user.role === 'principal' : isGuardian;
    if (!isPermitted) {
      throw new ApiError(
        'FORBIDDEN',
        `role=${user.role} may not record isPaper=${String(isPaper)} for childId=${childId}`,
      );
    }

    await lockChildRows(database, [childId]);
    await insertConsentDecision(database, {
      schoolId,
      childId,
      userId: user.id,
      isPaper,
      isGranted,
      createdAt: clock.getTime(),
    });
    await refreshPhotoConsent(database, [childId]);
    const action = isGranted ? 'photo_consent_granted' : 'photo_consent_refused';
    await recordAuditEvents(transaction, user, [{ action, childId }]);
    return getPhotoConsent(transaction, user, childId);
  });
}
