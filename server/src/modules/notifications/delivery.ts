import { splitIntoInsertBatches } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import { groupBy } from '../../lib/group-by.ts';
import { notificationEmailJob, notificationPushJob } from './jobs.ts';
import {
  insertNotifications,
  type NewNotification,
  selectClassStaffIds,
  selectGuardianIds,
  selectPrincipalIds,
  selectRecipientIds,
} from './queries.ts';

export interface NotificationEvent extends Pick<
  NewNotification,
  'schoolId' | 'notificationType' | 'refId' | 'childId' | 'params' | 'deduplicationKey'
> {
  /** The user who caused the event, and so is not notified of it. */
  actorId?: string;
}

type AddressedEvent = NotificationEvent & { userId: string };

function addressEvent(event: NotificationEvent, recipients: { userId: string }[] = []): AddressedEvent[] {
  return recipients.map(({ userId }) => ({ ...event, userId }));
}

/** Inserts the bell rows and enqueues their e-mail and push. Call it inside the business transaction. */
async function deliverNotifications(
  { database, clock, pushSender }: Dependencies,
  audience: NewNotification['audience'],
  events: AddressedEvent[],
): Promise<void> {
  const createdAt = clock.getTime();
  const rows = events
    .filter((event) => event.userId !== event.actorId)
    .map((event) => ({ ...event, audience, createdAt }));
  for (const batch of splitIntoInsertBatches(rows)) {
    const payloads = await insertNotifications(database, batch);
    await enqueueJobs(database, notificationEmailJob, payloads);
    if (pushSender) await enqueueJobs(database, notificationPushJob, payloads);
  }
}

export function notifyStaff(transaction: Dependencies, events: AddressedEvent[]): Promise<void> {
  return deliverNotifications(transaction, 'staff', events);
}

export async function notifyPrincipals(transaction: Dependencies, events: NotificationEvent[]): Promise<void> {
  const schoolIds = events.map((event) => event.schoolId);
  const principalsBySchool = groupBy(await selectPrincipalIds(transaction.database, schoolIds), (row) => row.schoolId);
  const addressedEvents = events.flatMap((event) => addressEvent(event, principalsBySchool.get(event.schoolId)));
  await deliverNotifications(transaction, 'principal', addressedEvents);
}

export async function notifyGuardians(
  transaction: Dependencies,
  events: (NotificationEvent & { childId: string })[],
): Promise<void> {
  const childIds = events.map((event) => event.childId);
  const guardiansByChild = groupBy(await selectGuardianIds(transaction.database, childIds), (row) => row.childId);
  const addressedEvents = events.flatMap((event) => addressEvent(event, guardiansByChild.get(event.childId)));
  await deliverNotifications(transaction, 'guardian', addressedEvents);
}

/** Notifies the active staff members who are assigned to each event's class. */
export async function notifyClassStaff(
  transaction: Dependencies,
  events: (NotificationEvent & { classId: string })[],
): Promise<void> {
  const schoolIds = events.map((event) => event.schoolId);
  const staffByClass = groupBy(await selectClassStaffIds(transaction.database, schoolIds), (row) => row.classId);
  await notifyStaff(
    transaction,
    events.flatMap((event) => addressEvent(event, staffByClass.get(event.classId))),
  );
}

/** Notifies only the guardians who have the notification whose `deduplicationKey` is `correctedKey`. */
export async function notifyGuardiansOfCorrection(
  transaction: Dependencies,
  events: (NotificationEvent & { childId: string; correctedKey: string })[],
): Promise<void> {
  const childIds = [...new Set(events.map((event) => event.childId))];
  const keys = events.map((event) => event.correctedKey);
  const recipientsByKey = groupBy(
    await selectRecipientIds(transaction.database, childIds, keys),
    (row) => row.deduplicationKey,
  );
  const addressedEvents = events.flatMap((event) => addressEvent(event, recipientsByKey.get(event.correctedKey)));
  await deliverNotifications(transaction, 'guardian', addressedEvents);
}
