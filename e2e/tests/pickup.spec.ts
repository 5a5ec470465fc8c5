import { expect } from '@playwright/test';

import {
  chooseOption,
  confirmDialog,
  disconnectApi,
  fillFields,
  findButton,
  findText,
  reconnectApi,
  restartApp,
  tapButton,
  tapTab,
  waitUntilIdle,
} from '../support/actions';
import { getEmails } from '../support/api';
import { createMorningSchool, findMarkButton } from '../support/attendance';
import { choosePhoto } from '../support/care';
import { test } from '../support/fixtures';
import { createPickupSchool, denyCamera, ID_NUMBER, scanCode } from '../support/pickup';

/** Opens only `path`, then restarts the app without a connection. */
async function openOffline(openApp, user, path) {
  const page = await openApp(user, null);
  const response = page.waitForResponse((candidate) => candidate.url().endsWith('/emergency-profiles'));
  await page.goto(path);
  await (await response).finished();
  await findText(page, 'Sunbirds').waitFor();
  await waitUntilIdle(page);
  await disconnectApi(page);
  await restartApp(page);
  return page;
}

test('acceptance 10: the code of a deactivated pickup person is not authorised', async ({ openApp }) => {
  const { parent, teacher, person } = await createPickupSchool();
  const parentPage = await openApp(parent, '/my-child?tab=pickup');
  await tapButton(parentPage, 'Nomsa Zulu');
  await tapButton(parentPage, 'Deactivate');
  await confirmDialog(parentPage, 'Deactivate');
  await findText(parentPage, 'This person’s code is deactivated.').waitFor();
  const teacherPage = await openApp(teacher, '/home');

  await tapTab(teacherPage, 'New');
  await tapButton(teacherPage, 'Scan pickup');
  await scanCode(teacherPage, person.qrToken);

  await expect(teacherPage.getByRole('heading', { name: 'Not authorised' })).toBeVisible();
});

test('a parent adds a person with a photo and shares their code', async ({ openApp }) => {
  const { parent, teacher, childId } = await createMorningSchool();
  const page = await openApp(parent, '/pickup');

  await tapButton(page, 'Add a person');
  await fillFields(page, { 'Name and surname': 'Sipho Dube', Cellphone: '082 123 4567' });
  await tapButton(page, 'Relation to the child');
  await chooseOption(page, 'Driver');
  await tapButton(page, 'Add a photo');
  await choosePhoto(page);
  await findButton(page, 'Change the photo').waitFor();
  await tapButton(page, 'Save');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share the code')]);

  expect(download.suggestedFilename()).toBe('Pickup code.png');
  expect((await teacher.get(`/children/${childId}/pickup-people`)).items.at(-1)).toMatchObject({
    name: 'Sipho Dube',
    relation: 'driver',
    photoUrl: expect.any(String),
  });
});

test('a scan without a connection is undecided until it is tried again', async ({ openApp }) => {
  const { teacher, person } = await createPickupSchool();
  const page = await openApp(teacher, '/pickups/scan');
  await findText(page, 'Scan the pickup code').waitFor();
  await disconnectApi(page);

  await scanCode(page, person.qrToken);
  await page.getByRole('heading', { name: 'No connection' }).waitFor();
  await reconnectApi(page);
  await tapButton(page, 'Try again');

  await expect(findText(page, 'Grandparent · ID ends in 3084')).toBeVisible();
});

test('without the camera, a teacher looks a person up and reports that it is someone else', async ({ openApp }) => {
  const { teacher, principal } = await createPickupSchool();
  const page = await openApp(teacher, null);
  await denyCamera(page);
  await page.goto('/pickups/scan');

  for (const name of ['Look up by child', 'Carli Botha', 'Nomsa Zulu']) await tapButton(page, name);
  await confirmDialog(page, 'Log the pickup');
  await tapButton(page, 'This is someone else');
  await confirmDialog(page, 'Cancel and alert');
  await findText(page, 'have been alerted').waitFor();

  expect(await getEmails(principal.email)).toContainEqual(
    expect.objectContaining({ subject: 'Pickup alert: someone else came for Carli' }),
  );
});

test('a collected child is marked as back on the register', async ({ openApp }) => {
  const { teacher, person, registerPath } = await createPickupSchool();
  await teacher.post('/pickups/scan', { qrToken: person.qrToken });
  const page = await openApp(teacher, registerPath);
  await findText(page, /Collected 07:3\d/).waitFor();

  await findMarkButton(page, 'Present', 'Carli').click();
  await tapButton(page, 'Mark as back at school');

  await expect
    .poll(async () => (await teacher.get(registerPath)).items[0])
    .toMatchObject({ status: 'present', pickup: null });
});

test('a parent’s own code is one tap from Home after a cold start without a connection', async ({ openApp }) => {
  const { parent } = await createMorningSchool();
  const page = await openOffline(openApp, parent, '/today');

  await tapTab(page, 'Pickup');

  await expect(page.getByRole('img', { name: 'Pickup code of Marli Botha' })).toBeVisible();
});

test('the class emergency list opens after a cold start without a connection', async ({ openApp }) => {
  const { parent, teacher, childId } = await createMorningSchool();
  await parent.patch(`/children/${childId}/emergency-profile`, { allergies: 'Peanuts' });
  await parent.post(`/children/${childId}/emergency-contacts`, {
    name: 'Hester Botha',
    relation: 'grandparent',
    phone: '083 765 4321',
  });
  const page = await openOffline(openApp, teacher, '/home');

  await tapTab(page, 'More');
  await tapButton(page, 'Emergency list');

  await expect(findText(page, 'Peanuts')).toBeVisible();
  await expect(findButton(page, 'Phone Hester Botha')).toBeVisible();
});

test('an ID number that a parent saved is gone from the phone after a restart', async ({ openApp }) => {
  const { parent } = await createMorningSchool();
  const page = await openApp(parent, '/my-child?tab=emergency');
  await tapButton(page, 'Medical aid and ID');
  await fillFields(page, { 'ID or passport number': ID_NUMBER });
  await tapButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await tapButton(page, 'Medical aid and ID');
  await expect(page.getByRole('textbox', { name: 'ID or passport number' })).toHaveValue(ID_NUMBER);

  await disconnectApi(page);
  await restartApp(page);
  await tapButton(page, 'Medical aid and ID');

  await expect(page.getByRole('dialog')).toContainText('This needs a connection');
});
