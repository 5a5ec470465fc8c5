import { beforeEach, expect, it } from 'vitest';

import { scanPickupCode } from '../../../src/modules/pickups/scan-service.ts';
import { getPickupPhoto, voidPickup } from '../../../src/modules/pickups/service.ts';
import { listItems, readBody } from '../../support/api-client.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { addPerson, ID_NUMBER, listOutcomes, scanCode, setCustodyNote, setTimeOfDay } from '../../support/pickup.ts';
import { createTestSchool, listNotificationTypes, registerPrincipal } from '../../support/school.ts';
import { dependencies } from '../../support/server.ts';

const STAFF_REQUIRED = { isAuthorised: false, isStaffRequired: true, pickup: null };

let school;
let kiosk;
let person;

async function createKioskCaller(principal) {
  return { schoolId: (await readBody(principal.get('/school'))).id, name: 'Front door' };
}

function scanAtKiosk() {
  return scanPickupCode(dependencies, kiosk, person.qrToken);
}

beforeEach(async () => {
  school = await createTestSchool();
  kiosk = await createKioskCaller(school.principal);
  const photo = await uploadPhoto(school.parent, school.childId, 'pickup_photo');
  person = await addPerson(school, { idNumber: ID_NUMBER, photoMediaId: photo.id });
});

it('logs a pickup under the kiosk’s name', async () => {
  await scanAtKiosk();

  expect(await listItems(school.teacher, '/pickups')).toMatchObject([
    { outcome: 'collected', recorderName: 'Front door' },
  ]);
});

it('shows no part of the ID number', async () => {
  expect((await scanAtKiosk()).pickup.person.idNumberSuffix).toBeNull();
});

it('serves the person’s photo through the pickup', async () => {
  const { pickup } = await scanAtKiosk();

  expect(pickup.person.photoUrl).toBe(`/kiosk/pickups/${pickup.id}/photo`);
  expect((await getPickupPhoto(dependencies, kiosk, pickup.id)).contentType).toBe('image/jpeg');
});

it('logs no pickup and shows no note for a child with a custody note', async () => {
  await setCustodyNote(school);

  expect(await scanAtKiosk()).toEqual(STAFF_REQUIRED);
  expect(await listOutcomes(school)).toEqual(['staff_required']);
});

it('asks for a staff member once the code’s pickup was voided that day', async () => {
  const { pickup } = await scanCode(school, person);
  await readBody(school.teacher.post(`/pickups/${pickup.id}/void`));

  expect(await scanAtKiosk()).toEqual(STAFF_REQUIRED);
});

it('voids a pickup and alerts the principal', async () => {
  await voidPickup(dependencies, kiosk, (await scanAtKiosk()).pickup.id);

  expect(await listOutcomes(school)).toEqual(['voided']);
  expect(await listNotificationTypes(school.principal)).toEqual(['pickup_alert']);
});

it.each(Object.entries({ getPickupPhoto, voidPickup }))('refuses %s after 10 minutes', async (_name, callService) => {
  const { pickup } = await scanAtKiosk();
  setTimeOfDay('08:11');

  await expect(callService(dependencies, kiosk, pickup.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

it.each(Object.entries({ getPickupPhoto, voidPickup }))(
  'refuses %s to another school’s kiosk',
  async (_name, callService) => {
    const { pickup } = await scanAtKiosk();
    const otherKiosk = await createKioskCaller(await registerPrincipal());

    await expect(callService(dependencies, otherKiosk, pickup.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  },
);
