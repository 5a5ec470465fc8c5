import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { createDateParams } from '../../i18n/notification-text.ts';
import { notifyPrincipals, notifyStaff } from '../notifications/delivery.ts';
import type { Leave } from './schemas.ts';

/** Announces the request's current status to everyone but `actor`. Omits the type, which can be a medical detail. */
export async function notifyOfLeaveStatus(
  transaction: Dependencies,
  actor: CurrentUser,
  { id, userId, userName, status, startDate, dayCount }: Leave,
): Promise<void> {
  const notificationType = status === 'pending' ? 'leave_requested' : (`leave_${status}` as const);
  const event = {
    schoolId: actor.schoolId,
    actorId: actor.id,
    userId,
    notificationType,
    refId: id,
    params: { ...createDateParams(startDate), userName, dayCount },
    deduplicationKey: `${notificationType}:${id}`,
  } as const;
  await notifyStaff(transaction, [event]);
  if (status === 'pending' || status === 'cancelled') await notifyPrincipals(transaction, [event]);
}
