import { expect } from '@playwright/test';

import {
  chooseOption,
  confirmDialog,
  disconnectApi,
  fillFields,
  findButton,
  findText,
  restartApp,
  tapButton,
} from '../support/actions';
import {
  createEmailAddress,
  createInvite,
  createTestSchool,
  createUser,
  getEmails,
  PASSWORD,
  registerPrincipal,
} from '../support/api';
import { test } from '../support/fixtures';

async function signIn(page, email) {
  await fillFields(page, { 'E-mail': email, Password: PASSWORD });
  await tapButton(page, 'Sign in');
}

test('acceptance 1: a newly registered school has 14 trial days left and no children', async ({ openApp }) => {
  const page = await openApp();

  await tapButton(page, 'Register a school');
  await fillFields(page, {
    'School name': 'Aloe',
    'Name and surname': 'Anele Dlamini',
    'E-mail': createEmailAddress(),
    Password: PASSWORD,
  });
  await tapButton(page, 'Start the free trial');

  await expect(findText(page, '14 trial days left')).toBeVisible();
  await expect(findButton(page, 'Children: 0')).toBeVisible();
});

test('a person with accounts at two schools chooses one at sign-in', async ({ openApp }) => {
  const { email } = await registerPrincipal();
  await createUser(await registerPrincipal({ schoolName: 'Baobab' }), { email });
  const page = await openApp();

  await signIn(page, email);
  await chooseOption(page, 'Baobab');
  await tapButton(page, 'My account');

  await expect(findText(page, 'Teacher · Baobab')).toBeVisible();
});

test('an e-mailed link resets a forgotten password', async ({ openApp }) => {
  const { email } = await registerPrincipal();
  const page = await openApp();
  await tapButton(page, 'Forgot password?');
  await fillFields(page, { 'E-mail': email });
  await tapButton(page, 'Send the link');
  await findText(page, 'Check your e-mail').waitFor();

  await page.goto((await getEmails(email))[0].text.match(/http\S+/)[0]);
  await page.getByRole('link').first().click();
  await fillFields(page, { 'New password': 'a new password' });
  await tapButton(page, 'Save and sign in');

  await expect(findText(page, 'Welcome to Dassie')).toBeVisible();
});

test('accepting an invite replaces the user who was signed in', async ({ openApp }) => {
  const { principal, childId } = await createTestSchool();
  const { inviteToken } = await createInvite(principal, { role: 'parent', name: 'Kobus Botha', childIds: [childId] });
  const page = await openApp(principal, `/invite?token=${inviteToken}`);

  await fillFields(page, { Password: PASSWORD });
  await tapButton(page, 'Join the school');

  await expect(page.getByRole('tab', { name: 'My child' })).toBeVisible();
});

test('the next user of a phone sees only their own school', async ({ openApp }) => {
  const { principal } = await createTestSchool();
  const nextUser = await registerPrincipal();
  const page = await openApp(principal);
  await tapButton(page, 'My account');
  await tapButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');

  await signIn(page, nextUser.email);

  await expect(findButton(page, 'Children: 0')).toBeVisible();
});

test('a deactivated teacher returns to sign-in', async ({ openApp }) => {
  const { principal, teacher } = await createTestSchool();
  const page = await openApp(teacher, '/children');
  await findButton(page, 'Sunbirds').waitFor();

  await principal.patch(`/staff/${teacher.id}`, { status: 'deactivated' });
  await tapButton(page, 'Notifications');

  await expect(findButton(page, 'Sign in')).toBeVisible();
});

test('a class list opens after a restart without a connection', async ({ openApp }) => {
  const page = await openApp((await createTestSchool()).teacher, '/children');
  await findButton(page, 'Sunbirds').waitFor();

  await disconnectApi(page);
  await restartApp(page);
  await tapButton(page, 'Sunbirds');

  await expect(findButton(page, 'Carli Botha')).toBeVisible();
});

test('a change of language applies at once', async ({ openApp }) => {
  const page = await openApp(await registerPrincipal(), '/account');

  await tapButton(page, 'Language');
  await chooseOption(page, 'Afrikaans');

  await expect(findText(page, 'My rekening')).toBeVisible();
});

test('the dev entry signs in to the demo school with one tap', async ({ openApp }) => {
  const page = await openApp();

  await tapButton(page, 'Principal');

  await expect(page.getByRole('tab', { name: 'Approve' })).toBeVisible();
});
