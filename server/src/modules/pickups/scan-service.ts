import { subMinutes } from 'date-fns/subMinutes';

import type { PickupRefusalRow, PickupRow } from '../../db/tables/pickups.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { canAccessCustodyNote } from '../emergency/permissions.ts';
import { selectGuardiansOfChildren } from '../guardians/queries.ts';
import { buildThumbnailUrl } from '../media/storage.ts';
import { findPerson, type Person } from '../pickup-people/queries.ts';
import { isQrToken } from '../pickup-people/tokens.ts';
import { isStaffCaller, type PickupCaller } from './caller.ts';
import { notifyOfPickup } from './notifications.ts';
import { insertPickup, insertRefusal, lockScannedChild, type ScannedChild, selectPickupsOfChild } from './queries.ts';
import type { LoggedPickup, ScanResult } from './schemas.ts';

const REPEAT_WINDOW_MINUTES = 5;
const ID_SUFFIX_LENGTH = 4;

/** The columns that a pickup and a refusal share. */
type Attempt = Pick<PickupRow, 'schoolId' | 'method' | 'staffId' | 'kioskName' | 'date' | 'occurredAt'>;

function createAttempt({ clock }: Dependencies, caller: PickupCaller, method: Attempt['method']): Attempt {
  const occurredAt = clock.getTime();
  const recorder = isStaffCaller(caller)
    ? { staffId: caller.id, kioskName: null }
    : { staffId: null, kioskName: caller.name };
  return { ...recorder, schoolId: caller.schoolId, method, date: getSchoolDate(occurredAt), occurredAt };
}

function getPersonColumns({ id, name, childId }: Person): Pick<PickupRow, 'childId' | 'personId' | 'personName'> {
  return { childId, personId: id, personName: name };
}

/** The result names nobody, as whoever holds the code can see the screen. */
async function refuseAttempt(
  { database }: Dependencies,
  attempt: Attempt,
  reason: PickupRefusalRow['reason'],
  person?: Person,
): Promise<ScanResult> {
  await insertRefusal(database, { ...attempt, ...(person && getPersonColumns(person)), reason });
  return { isAuthorised: false, isStaffRequired: reason === 'staff_required', pickup: null };
}

async function canReleaseChild(
  { database }: Dependencies,
  caller: PickupCaller,
  child: ScannedChild,
): Promise<boolean> {
  if (child.custodyNote === null) return true;
  return isStaffCaller(caller) && canAccessCustodyNote(caller, await selectGuardiansOfChildren(database, [child.id]));
}

async function logPickup(transaction: Dependencies, attempt: Attempt, person: Person): Promise<PickupRow> {
  const pickup = await insertPickup(transaction.database, { ...attempt, ...getPersonColumns(person) });
  await notifyOfPickup(transaction, pickup);
  return pickup;
}

/** A kiosk's token cannot read `/media`, and its screen faces the public. */
function describeParticipants(
  caller: PickupCaller,
  pickupId: string,
  { name, relation, photoMediaId, idNumber }: Person,
  { custodyNote, ...child }: ScannedChild,
): Pick<LoggedPickup, 'person' | 'child' | 'custodyNote'> {
  if (isStaffCaller(caller)) {
    const photoUrl = photoMediaId && buildThumbnailUrl(photoMediaId);
    const idNumberSuffix = idNumber?.slice(-ID_SUFFIX_LENGTH) ?? null;
    return { person: { name, relation, photoUrl, idNumberSuffix }, child, custodyNote };
  }
  const photoUrl = photoMediaId && `/kiosk/pickups/${pickupId}/photo`;
  return {
    person: { name, relation, photoUrl, idNumberSuffix: null },
    child: { ...child, photoUrl: null },
    custodyNote: null,
  };
}

function releaseChild(
  dependencies: Dependencies,
  caller: PickupCaller,
  attempt: Attempt,
  person: Person,
): Promise<ScanResult> {
  const { date, occurredAt } = attempt;
  return runInTransaction(dependencies, async (transaction) => {
    const child = await lockScannedChild(transaction.database, person.childId);
    if (!person.isActive) return refuseAttempt(transaction, attempt, 'inactive_code', person);
    if (child.status === 'archived') return refuseAttempt(transaction, attempt, 'child_archived', person);

    const todaysPickups = await selectPickupsOfChild(transaction.database, child.id, date);
    const hasVoidedPickup = todaysPickups.some((row) => row.personId === person.id && row.voidedAt !== null);
    // Without the first condition, someone whom staff turned away could use the same code at the kiosk.
    if ((hasVoidedPickup && !isStaffCaller(caller)) || !(await canReleaseChild(transaction, caller, child))) {
      return refuseAttempt(transaction, attempt, 'staff_required', person);
    }

    const validPickups = todaysPickups.filter((row) => row.voidedAt === null);
    const repeatWindowStart = subMinutes(occurredAt, REPEAT_WINDOW_MINUTES);
    const pickup =
      validPickups.find((row) => row.personId === person.id && row.occurredAt > repeatWindowStart) ??
      (await logPickup(transaction, attempt, person));
    const earlierPickup = validPickups.find((row) => row.id !== pickup.id) ?? null;
    return {
      isAuthorised: true,
      isStaffRequired: false,
      pickup: { ...pickup, ...describeParticipants(caller, pickup.id, person, child), earlierPickup, hasVoidedPickup },
    };
  });
}

export async function scanPickupCode(
  dependencies: Dependencies,
  caller: PickupCaller,
  qrToken: string,
): Promise<ScanResult> {
  const attempt = createAttempt(dependencies, caller, 'scan');
  const person = isQrToken(qrToken) && (await findPerson(dependencies.database, caller.schoolId, 'qrToken', qrToken));
  return person
    ? releaseChild(dependencies, caller, attempt, person)
    : refuseAttempt(dependencies, attempt, 'unknown_code');
}

/** Applies the rules of a scan to a person whom a staff member chose from the child's list. */
export async function logPickupByLookup(
  dependencies: Dependencies,
  user: CurrentUser,
  personId: string,
): Promise<ScanResult> {
  const person = await findPerson(dependencies.database, user.schoolId, 'id', personId);
  if (!person) throw new NotFoundError('personId', personId);
  return releaseChild(dependencies, user, createAttempt(dependencies, user, 'lookup'), person);
}
