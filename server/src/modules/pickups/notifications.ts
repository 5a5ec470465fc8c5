import type { PickupRow } from '../../db/tables/pickups.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { NotificationType } from '../../i18n/notification-text.ts';
import { getSchoolTime } from '../../lib/school-time.ts';
import { type NotificationEvent, notifyGuardians, notifyPrincipals } from '../notifications/delivery.ts';

/** Has no `actorId`: a guardian whose own code was used is told too, as someone else may hold a copy. */
function buildEvent(
  { id, schoolId, childId, personName, occurredAt }: PickupRow,
  notificationType: NotificationType,
): NotificationEvent & { childId: string } {
  return {
    schoolId,
    childId,
    notificationType,
    refId: childId,
    params: { personName, time: getSchoolTime(occurredAt) },
    deduplicationKey: `${notificationType}:${id}`,
  };
}

export function notifyOfPickup(transaction: Dependencies, pickup: PickupRow): Promise<void> {
  return notifyGuardians(transaction, [buildEvent(pickup, 'pickup_logged')]);
}

export async function notifyOfVoidedPickup(transaction: Dependencies, pickup: PickupRow): Promise<void> {
  await notifyGuardians(transaction, [buildEvent(pickup, 'pickup_voided')]);
  await notifyPrincipals(transaction, [buildEvent(pickup, 'pickup_alert')]);
}
