import { subMinutes } from 'date-fns/subMinutes';

import type { PickupRow } from '../../db/tables/pickups.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { findMedia } from '../media/queries.ts';
import { readThumbnail } from '../media/renditions.ts';
import { findPerson } from '../pickup-people/queries.ts';
import { isStaffCaller, type PickupCaller } from './caller.ts';
import { notifyOfVoidedPickup } from './notifications.ts';
import { findPickup, selectLoggedPickups, selectLoggedRefusals, setPickupVoided } from './queries.ts';
import type { LogEntry } from './schemas.ts';

/** Longer than the window in which a repeated scan returns the same pickup. */
const KIOSK_ACCESS_MINUTES = 10;

async function getPickup(
  { database, clock }: Dependencies,
  caller: PickupCaller,
  pickupId: string,
): Promise<PickupRow> {
  const pickup = await findPickup(database, caller.schoolId, pickupId);
  if (pickup && (isStaffCaller(caller) || pickup.occurredAt > subMinutes(clock.getTime(), KIOSK_ACCESS_MINUTES))) {
    return pickup;
  }
  throw new NotFoundError('pickupId', pickupId);
}

/** Voiding a pickup again changes nothing and alerts nobody. */
export function voidPickup(dependencies: Dependencies, caller: PickupCaller, pickupId: string): Promise<void> {
  const now = dependencies.clock.getTime();
  return runInTransaction(dependencies, async (transaction) => {
    const pickup = await getPickup(transaction, caller, pickupId);
    if (pickup.voidedAt) return;
    if (pickup.date !== getSchoolDate(now)) {
      throw new ApiError('INVALID_TRANSITION', `pickupId=${pickupId} can be voided only on date=${pickup.date}`);
    }
    await setPickupVoided(transaction.database, pickupId, now);
    await notifyOfVoidedPickup(transaction, pickup);
  });
}

/** Returns the photo of the person who collected. */
export async function getPickupPhoto(
  dependencies: Dependencies,
  caller: PickupCaller,
  pickupId: string,
): Promise<FileResponse> {
  const { database } = dependencies;
  const { schoolId, personId } = await getPickup(dependencies, caller, pickupId);
  const person = personId ? await findPerson(database, schoolId, 'id', personId) : undefined;
  const photo = person?.photoMediaId ? await findMedia(database, schoolId, person.photoMediaId) : undefined;
  if (!photo) throw new NotFoundError('pickupId', pickupId);
  return readThumbnail(dependencies, photo);
}

/** Returns the pickups and refusals of `date`, newest first. */
export async function getPickupLog(
  { database, clock }: Dependencies,
  { schoolId }: CurrentUser,
  date = getSchoolDate(clock.getTime()),
): Promise<{ items: LogEntry[] }> {
  const isToday = date === getSchoolDate(clock.getTime());
  const [pickups, refusals] = await Promise.all([
    selectLoggedPickups(database, schoolId, date),
    selectLoggedRefusals(database, schoolId, date),
  ]);
  const items = [
    ...pickups.map((row) => ({ ...row, outcome: row.voidedAt ? ('voided' as const) : ('collected' as const) })),
    ...refusals.map((row) => ({ ...row, outcome: row.reason })),
  ]
    .map((row) => ({
      ...row,
      recorderName: row.staffName ?? row.kioskName,
      canVoid: isToday && row.outcome === 'collected',
    }))
    .sort((first, second) => second.occurredAt.getTime() - first.occurredAt.getTime());
  return { items };
}
