import { confirmDialog, disconnectApi, findText, restartApp, tapButton } from '../support/actions';
import { createTestSchool, signInToDemoSchool } from '../support/api';
import { prepareDemoAfternoon, setSchoolTime } from '../support/attendance';
import { createPickupSchool, denyCamera, scanCode } from '../support/pickup';
import { defineRouteScene, defineScene, findDemoId } from '../support/scenes';

function findChildId(firstName) {
  return findDemoId('/children', { firstName });
}

/** Returns the person as the demo parent sees them on Carli's list. */
async function findPerson(name) {
  const parent = await signInToDemoSchool('parent');
  const { items } = await parent.get(`/children/${await findChildId('Carli')}/pickup-people`);
  return items.find((person) => person.name === name);
}

async function getPersonPath(name) {
  const { childId, id } = await findPerson(name);
  return `/pickup-people/${childId}/${id}`;
}

async function prepareLog() {
  await prepareDemoAfternoon();
  return '/pickups';
}

defineRouteScene('pickup-own-code', 'parent', '/pickup');
defineRouteScene('pickup-family', 'parent', async () => `/family/pickup/${await findChildId('Carli')}`);
defineRouteScene('pickup-person', 'parent', () => getPersonPath('Hester Botha'));
defineRouteScene('pickup-person-form', 'parent', async () => `${await getPersonPath('Hester Botha')}/edit`);
defineRouteScene('pickup-guardian', 'principal', () => getPersonPath('Marli Botha'));
defineRouteScene('pickup-profile', 'principal', async () => `/children/${await findChildId('Ben')}?tab=pickup`);
defineRouteScene('pickup-lookup', 'teacher', async () => `/pickups/lookup/${await findChildId('Ben')}`);
defineRouteScene('pickup-log', 'teacher', prepareLog);
defineRouteScene('pickup-log-empty', 'teacher', '/pickups?date=2026-01-05');
defineRouteScene('emergency-family', 'parent', '/my-child?tab=emergency');
defineRouteScene(
  'emergency-list',
  'teacher',
  async () => `/emergency-list?classId=${await findDemoId('/classes', { name: 'Meerkats' })}`,
);
defineRouteScene('emergency-child', 'teacher', async () => `/children/${await findChildId('Ben')}?tab=emergency`);
defineRouteScene('pickup-person-inactive', 'parent', () => getPersonPath('Vusi Mthembu'));
defineRouteScene('pickup-lookup-child', 'teacher', '/pickups/lookup');
defineRouteScene('pickup-register', 'teacher', prepareDemoAfternoon);

defineScene('pickup-today', async ({ openAs }) => {
  // On a past date, the afternoon triggers no automatic marks in the demo school.
  await setSchoolTime('14:05', '2026-03-03');
  const { teacher, parent, childId } = await createTestSchool();
  const { qrToken } = await parent.post(`/children/${childId}/pickup-people`, { name: 'Hester Botha' });
  await teacher.post('/pickups/scan', { qrToken });
  return openAs(parent, '/today');
});

defineScene('pickup-withdrawn', async ({ openAs }) => {
  const { principal, parent, childId } = await createPickupSchool();
  const [guardian] = (await principal.get(`/children/${childId}/pickup-people`)).items;
  await principal.patch(`/pickup-people/${guardian.id}`, { isActive: false });
  return openAs(parent, '/pickup');
});

for (const [name, role, getPath, getLabel] of [
  ['emergency-health', 'parent', () => '/my-child?tab=emergency', (strings) => strings.common.edit],
  ['emergency-contact', 'parent', () => '/my-child?tab=emergency', () => 'Hester Botha'],
  ['emergency-identity', 'parent', () => '/my-child?tab=emergency', (strings) => strings.emergency.identity],
  [
    'emergency-custody',
    'teacher',
    async () => `/children/${await findChildId('Carli')}?tab=pickup`,
    (strings) => strings.emergency.addCustodyNote,
  ],
  [
    'pickup-person-invalid',
    'parent',
    async () => `/pickup-people/${await findChildId('Carli')}/new`,
    (strings) => strings.common.save,
  ],
  ['pickup-log-entry', 'teacher', prepareLog, () => 'Carli Botha Hester Botha'],
]) {
  defineScene(name, async ({ openAs, strings }) => {
    const page = await openAs(role, await getPath());
    await tapButton(page, getLabel(strings));
    return page;
  });
}

defineRouteScene('pickup-scanner', 'teacher', '/pickups/scan');

defineScene('pickup-camera-denied', async ({ openAs }) => {
  const page = await openAs('teacher', null);
  await denyCamera(page);
  await page.goto('/pickups/scan');
  return page;
});

defineScene('pickup-authorised', async ({ openAs }) => {
  // A repeat of the seeded scan, which logs nothing new.
  await prepareDemoAfternoon('12:33');
  const page = await openAs('teacher', '/pickups/scan');
  await scanCode(page, (await findPerson('Hester Botha')).qrToken);
  await findText(page, 'Carli Botha').waitFor();
  return page;
});

defineScene('pickup-warnings', async ({ openAs, strings }) => {
  await prepareDemoAfternoon('14:05');
  const teacher = await signInToDemoSchool('teacher');
  const [guardian] = (await teacher.get(`/children/${await findChildId('Ben')}/pickup-people`)).items;
  await teacher.post('/pickups', { personId: guardian.id });
  await prepareDemoAfternoon('14:20');
  const page = await openAs('teacher', `/pickups/lookup/${guardian.childId}`);
  await tapButton(page, guardian.name);
  await confirmDialog(page, strings.pickups.confirm);
  await findText(page, strings.pickups.earlierToday).waitFor();
  return page;
});

defineScene('pickup-refused', async ({ openAs, strings }) => {
  const page = await openAs('teacher', '/pickups/scan');
  await scanCode(page, 'unknown');
  await findText(page, strings.pickups.notAuthorised).waitFor();
  return page;
});

defineScene('pickup-no-connection', async ({ openAs, strings }) => {
  const page = await openAs('teacher', '/pickups/scan');
  await findText(page, strings.pickups.scanTitle).waitFor();
  await disconnectApi(page);
  await scanCode(page, 'unknown');
  await findText(page, strings.pickups.noConnectionTitle).waitFor();
  return page;
});

defineScene('pickup-lookup-offline', async ({ openAs, strings }) => {
  const page = await openAs('teacher', `/pickups/lookup/${await findChildId('Carli')}`);
  await findText(page, 'Hester Botha').waitFor();
  await disconnectApi(page);
  await restartApp(page);
  await findText(page, strings.pickups.noConnectionMessage).waitFor();
  return page;
});

defineScene('pickup-voided', async ({ openAs, strings }) => {
  const { teacher, person } = await createPickupSchool();
  const page = await openAs(teacher, '/pickups/scan');
  await scanCode(page, person.qrToken);
  await tapButton(page, strings.pickups.void.label);
  await confirmDialog(page, strings.pickups.void.confirm);
  await findText(page, strings.pickups.void.done).waitFor();
  return page;
});

defineScene('pickup-staff-required', async ({ openAs, strings }) => {
  const { principal, teacher, childId, person } = await createPickupSchool();
  await principal.put(`/children/${childId}/custody-note`, { text: 'Court order on file.' });
  await principal.post('/invites', {
    role: 'parent',
    name: teacher.name,
    email: teacher.email,
    language: 'en',
    childIds: [childId],
  });
  const page = await openAs(teacher, '/pickups/scan');
  await scanCode(page, person.qrToken);
  await findText(page, strings.pickups.staffRequiredTitle).waitFor();
  return page;
});
