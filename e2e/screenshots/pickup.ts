import { confirmDialog, disconnectApi, findText, restartApp, tapButton } from '../support/actions';
import { signInToDemoSchool } from '../support/api';
import { setSchoolTime } from '../support/attendance';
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

async function getLatestLogPath() {
  const teacher = await signInToDemoSchool('teacher');
  for (let time = Date.now(); ; time -= 24 * 60 * 60 * 1000) {
    const path = `/pickups?date=${new Date(time).toISOString().slice(0, 10)}`;
    if ((await teacher.get(path)).items.length > 5) return path;
  }
}

async function createSchoolWithPickup() {
  const school = await createPickupSchool(['Ben']);
  await setSchoolTime('08:42');
  await school.teacher.post('/pickups/scan', { qrToken: school.person.qrToken });
  return school;
}

defineRouteScene('pickup-own-code', 'parent', '/pickup');
defineRouteScene('pickup-family', 'parent', async () => `/family/pickup/${await findChildId('Carli')}`);
defineRouteScene('pickup-person', 'parent', () => getPersonPath('Hester Botha'));
defineRouteScene('pickup-person-form', 'parent', async () => `${await getPersonPath('Hester Botha')}/edit`);
defineRouteScene('pickup-guardian', 'principal', () => getPersonPath('Marli Botha'));
defineRouteScene('pickup-profile', 'principal', async () => `/children/${await findChildId('Ben')}?tab=pickup`);
defineRouteScene('pickup-lookup', 'teacher', async () => `/pickups/lookup/${await findChildId('Ben')}`);
defineRouteScene('pickup-log', 'teacher', getLatestLogPath);
defineRouteScene('pickup-log-empty', 'teacher', '/pickups?date=2026-01-05');
defineRouteScene('emergency-family', 'parent', '/my-child?tab=emergency');
defineRouteScene(
  'emergency-list',
  'teacher',
  async () => `/emergency-list?classId=${await findDemoId('/classes', { name: 'Meerkats' })}`,
);

defineScene('pickup-today', async ({ openAs }) => openAs((await createSchoolWithPickup()).parent, '/today'));

defineScene('pickup-register', async ({ openAs }) => {
  const { teacher, registerPath } = await createSchoolWithPickup();
  return openAs(teacher, registerPath);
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
  ['pickup-log-entry', 'teacher', getLatestLogPath, () => 'Carli Botha'],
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
  const page = await openAs('teacher', '/pickups/scan');
  await scanCode(page, (await findPerson('Hester Botha')).qrToken);
  await findText(page, 'Carli Botha').waitFor();
  return page;
});

defineScene('pickup-warnings', async ({ openAs }) => {
  const { principal, teacher, childId, person } = await createSchoolWithPickup();
  await principal.put(`/children/${childId}/custody-note`, {
    text: 'Court order on file: her father may not collect her.',
  });
  await setSchoolTime('08:55');
  const page = await openAs(teacher, '/pickups/scan');
  await scanCode(page, person.qrToken);
  await findText(page, 'Court order').waitFor();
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
