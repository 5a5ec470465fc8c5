import { expect } from '@playwright/test';

import {
  chooseOption,
  disconnectApi,
  fillFields,
  findButton,
  findText,
  restartApp,
  tapButton,
} from '../support/actions';
import { createMorningSchool } from '../support/attendance';
import { test } from '../support/fixtures';
import { createKioskSchool, enterDigits, lockKiosk, PRINCIPAL_PIN, TEACHER_PIN } from '../support/staff';

test('acceptance 8: five wrong PINs lock the kiosk for 5 minutes, also after a restart', async ({ openApp }) => {
  const page = await openApp((await createKioskSchool()).kiosk);

  await lockKiosk(page);

  await expect(page.getByRole('timer')).toHaveText(/^(5:0\d|4:\d\d)$/);
  await restartApp(page);
  await expect(findText(page, 'The kiosk is locked')).toBeVisible();
  await expect(findButton(page, 'Pieter Marais')).toBeHidden();
});

test('a device stays a kiosk from its start until a principal’s PIN is entered', async ({ openApp }) => {
  const page = await openApp((await createMorningSchool()).principal, '/kiosks');
  await tapButton(page, 'Make this device a kiosk');
  await fillFields(page, { 'New PIN': PRINCIPAL_PIN, 'Repeat the PIN': PRINCIPAL_PIN });
  await tapButton(page, 'Save');
  await tapButton(page, 'Start the kiosk');
  await findText(page, 'Tap your name').waitFor();

  await restartApp(page);
  await tapButton(page, 'Leave the kiosk');
  await enterDigits(page, PRINCIPAL_PIN);

  await expect(findButton(page, 'Sign in')).toBeVisible();
});

test('a kiosk confirms a PIN and is then ready for the next person’s badge', async ({ openApp }) => {
  const { kiosk, principal } = await createKioskSchool();
  const { barcode } = await principal.post(`/staff/${principal.id}/badge`);
  const page = await openApp(kiosk);

  await tapButton(page, 'Pieter Marais');
  await enterDigits(page, TEACHER_PIN);
  await expect(page.getByRole('alert')).toHaveText(/Welcome, Pieter MaraisClocked in at 07:3\d · Sunbirds/);
  await chooseOption(page, 'Barcode');
  await fillFields(page, { 'Type the code': barcode });
  await page.keyboard.press('Enter');

  await expect(findText(page, 'Welcome, Anele Dlamini')).toBeVisible();
});

test('a kiosk without a connection says so and confirms nothing', async ({ openApp }) => {
  const page = await openApp((await createKioskSchool()).kiosk);
  await tapButton(page, 'Pieter Marais');
  await enterDigits(page, TEACHER_PIN.slice(0, -1));

  await disconnectApi(page);
  // Holds the poll, which would otherwise race the last digit to report the lost connection.
  await page.route('**/kiosk', () => undefined);
  await enterDigits(page, TEACHER_PIN.slice(-1));

  await expect(findText(page, 'No connection')).toBeVisible();
  await expect(findText(page, 'Welcome')).toBeHidden();
});

test('a sign-in link cannot take a device out of the kiosk', async ({ openApp }) => {
  const page = await openApp((await createKioskSchool()).kiosk, '/reset-password?token=abc');

  await expect(findText(page, 'Tap your name')).toBeVisible();
});
