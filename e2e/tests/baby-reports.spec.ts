import { expect } from '@playwright/test';

import {
  confirmDialog,
  disconnectApi,
  fillFields,
  findButton,
  findText,
  pickDateTime,
  reconnectApi,
  tapButton,
} from '../support/actions';
import { anonymous } from '../support/api';
import { choosePhoto, createBabySchool } from '../support/care';
import { test } from '../support/fixtures';

test.beforeEach(() => anonymous.put('/dev/clock', { now: '2026-03-03T14:00:00+02:00' }));

function openTimeline(openApp, { teacher, childId }) {
  return openApp(teacher, `/children/${childId}/baby-report`);
}

test('acceptance 12: without photo consent the photo button is disabled', async ({ openApp }) => {
  const page = await openTimeline(openApp, await createBabySchool());

  await expect(findButton(page, 'Photo')).toBeDisabled();
  await expect(findText(page, 'Carli’s parents have not given photo consent.')).toBeVisible();
});

test('a baby report written without a signal reaches the parent after approval', async ({ openApp }) => {
  const school = await createBabySchool();
  const parentPage = await openApp(school.parent, '/my-child?tab=consents');
  await parentPage.getByRole('radio', { name: 'Allow', exact: true }).click();
  await findText(parentPage, 'Consent given').waitFor();

  const page = await openTimeline(openApp, school);
  await findButton(page, 'Health').waitFor();
  await disconnectApi(page);
  await tapButton(page, 'Health');
  await fillFields(page, { 'Temperature in °C': '37,9' });
  await tapButton(page, 'Save');
  await tapButton(page, 'Photo');
  await choosePhoto(page);
  await findButton(page, 'Open the photo').waitFor();
  await reconnectApi(page);
  await tapButton(page, 'Send for approval');
  await findText(page, 'Waiting for approval').waitFor();

  const principalPage = await openApp(school.principal, '/approve');
  await tapButton(principalPage, 'Select all');
  await tapButton(principalPage, 'Approve 1 selected');
  await findText(principalPage, 'Nothing is waiting for you').waitFor();

  await parentPage.goto('/today');
  await findText(parentPage, 'Health note: 37.9 °C').click();
  await expect(findButton(parentPage, 'Open the photo')).toBeVisible();
});

test('a wet nappy takes 4 taps from Home', async ({ openApp }) => {
  const { teacher } = await createBabySchool();
  const page = await openApp(teacher);

  for (const buttonName of ['Baby reports', 'Carli Botha', 'Nappy', 'Save']) await tapButton(page, buttonName);

  await expect
    .poll(async () => (await teacher.get('/baby-days/2026-03-03')).items)
    .toMatchObject([{ entries: [{ value: { condition: 'wet' } }] }]);
});

test('a sleep is started, ended and deleted', async ({ openApp }) => {
  const school = await createBabySchool();
  const page = await openTimeline(openApp, school);
  await tapButton(page, 'Sleep');
  await tapButton(page, 'Save');
  // The form has a "Woke up at" button until it closes.
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await tapButton(page, 'Woke up');

  await findText(page, 'Slept').click();
  await tapButton(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await expect
    .poll(async () => (await school.teacher.get('/baby-days/2026-03-03')).items)
    .toMatchObject([{ entries: [] }]);
});

test('a sleep that ends before it starts gets a message at the field', async ({ openApp }) => {
  const page = await openTimeline(openApp, await createBabySchool());
  await tapButton(page, 'Sleep');
  await pickDateTime(page, 'Fell asleep', '13:00');
  await pickDateTime(page, 'Woke up at', '12:30');

  await tapButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('This must be after the start time.');
});
