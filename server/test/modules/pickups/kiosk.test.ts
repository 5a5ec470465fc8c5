import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { addPerson, ID_NUMBER, listOutcomes, scanCode, setCustodyNote } from '../../support/pickup.ts';
import { createTestSchool, listNotificationTypes, registerPrincipal } from '../../support/school.ts';
import { setSchoolTime, startKiosk, WRONG_PIN } from '../../support/staff.ts';

const STAFF_REQUIRED = { isAuthorised: false, isStaffRequired: true, pickup: null };

let school;
let kiosk;
let person;

function scanAtKiosk() {
  return readBody(kiosk.post('/kiosk/pickups/scan', { qrToken: person.qrToken }));
}

beforeEach(async () => {
  school = await createTestSchool();
  kiosk = await startKiosk(school.principal);
  const photo = await uploadPhoto(school.parent, school.childId, 'pickup_photo');
  person = await addPerson(school, { idNumber: ID_NUMBER, photoMediaId: photo.id });
});

it.each(['professional', 'standard'])('logs a pickup under the kiosk’s name on plan=%s', async (plan) => {
  await readBody(school.principal.patch('/school', { plan }));

  await scanAtKiosk();

  expect(await listItems(school.teacher, '/pickups')).toMatchObject([
    { outcome: 'collected', recorderName: 'Front door' },
  ]);
});

it('logs a pickup while the kiosk is locked', async () => {
  await Promise.all(Array.from({ length: 5 }, () => kiosk.post('/kiosk/exit', { pin: WRONG_PIN })));

  expect((await scanAtKiosk()).isAuthorised).toBe(true);
});

it('shows no part of the ID number', async () => {
  expect((await scanAtKiosk()).pickup.person.idNumberSuffix).toBeNull();
});

it('serves the person’s photo to the kiosk', async () => {
  const { pickup } = await scanAtKiosk();

  expect((await kiosk.get(pickup.person.photoUrl)).type).toBe('image/jpeg');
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
  const { pickup } = await scanAtKiosk();

  await readBody(kiosk.post(`/kiosk/pickups/${pickup.id}/void`));

  expect(await listOutcomes(school)).toEqual(['voided']);
  expect(await listNotificationTypes(school.principal)).toEqual(['pickup_alert']);
});

describe.each([
  ['get', 'photo'],
  ['post', 'void'],
])('%s %s', (method, action) => {
  let path;

  beforeEach(async () => {
    path = `/kiosk/pickups/${(await scanAtKiosk()).pickup.id}/${action}`;
  });

  it('is refused after 10 minutes', async () => {
    setSchoolTime('08:11');

    expect(formatError(await kiosk[method](path))).toBe('404 NOT_FOUND');
  });

  it('is refused to another school’s kiosk', async () => {
    const otherKiosk = await startKiosk(await registerPrincipal());

    expect(formatError(await otherKiosk[method](path))).toBe('404 NOT_FOUND');
  });
});
