import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { getTranslator } from '../../i18n/translator.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { refreshPhotoConsent } from '../consents/queries.ts';
import { erasePeople } from '../erasure/service.ts';
import { type NotificationEvent, notifyPrincipals } from '../notifications/delivery.ts';
import { getOutputLanguage } from '../schools/language-policy.ts';
import { lockSchool } from '../schools/queries.ts';
import { countActivePrincipals } from '../staff/queries.ts';
import { enqueueConfirmation } from './confirmation.ts';
import { findRequest, type RequestWithRequester, setCompletionDate } from './queries.ts';
import type { RequesterChild } from './schemas.ts';
import { listRequesterChildren } from './service.ts';

interface PrincipalDecision {
  principal: CurrentUser;
  childIds: string[];
}

async function getCompletableRequest(
  { database }: Dependencies,
  schoolId: string,
  requestId: string,
): Promise<RequestWithRequester> {
  const request = await findRequest(database, schoolId, requestId);
  if (!request) throw new NotFoundError('requestId', requestId);
  if (request.completionDate) {
    throw new ApiError('INVALID_TRANSITION', `requestId=${requestId} has completionDate=${request.completionDate}`);
  }
  const { id, role, status } = request.requester;
  if (role === 'principal' && status === 'active' && (await countActivePrincipals(database, schoolId)) === 1) {
    throw new ApiError('LAST_PRINCIPAL', `userId=${id} is the school's only active principal`);
  }
  return request;
}

function assertErasable(children: RequesterChild[], childIds: string[]): void {
  for (const childId of childIds) {
    const child = children.find(({ id }) => id === childId);
    if (!child) throw new NotFoundError('childId', childId);
    if (!child.isErasable) throw new ApiError('CHILD_STILL_ENROLLED', `childId=${childId} is not archived`);
  }
}

/** The job passes no `decision`, and so covers the children who are erased by default. */
export function completeDeletionRequest(
  dependencies: Dependencies,
  schoolId: string,
  requestId: string,
  decision?: PrincipalDecision,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    const school = await lockSchool(database, schoolId);
    const { requester } = await getCompletableRequest(transaction, schoolId, requestId);
    const children = await listRequesterChildren(transaction, requester);
    assertErasable(children, decision?.childIds ?? []);
    const erasedChildren = children.filter((child) => decision?.childIds.includes(child.id) ?? child.isErasedByDefault);
    const remainingChildren = children.filter((child) => !erasedChildren.includes(child));

    const completionDate = getSchoolDate(clock.getTime());
    const t = getTranslator(getOutputLanguage(school, (decision?.principal ?? requester).language));
    const { hasRetainedHours } = await erasePeople(
      transaction,
      { schoolId, requestId, completionDate },
      { user: requester, children: erasedChildren, placeholder: t('privacy.erasedName') },
    );
    const remainingChildIds = remainingChildren.map((child) => child.id);
    await refreshPhotoConsent(database, remainingChildIds);
    await setCompletionDate(database, requestId, completionDate);

    const actorId = decision?.principal.id;
    await recordAuditEvents(transaction, { schoolId, id: actorId ?? null }, [
      ...erasedChildren.map(({ id }) => ({ action: 'child_erased' as const, childId: id, refId: requestId })),
      { action: 'deletion_completed', refId: requestId },
    ]);
    const missingGuardianEvents = remainingChildren
      .filter((child) => child.status === 'active' && !child.hasOtherGuardian)
      .map(({ id }): NotificationEvent => ({ schoolId, notificationType: 'guardian_missing', refId: id, childId: id }));
    await notifyPrincipals(transaction, [
      { schoolId, notificationType: 'deletion_completed', refId: requestId, actorId },
      ...missingGuardianEvents,
    ]);
    await enqueueConfirmation(transaction, {
      requester,
      completionDate,
      erasedChildren,
      remainingChildren,
      hasRetainedHours,
    });
  });
}
