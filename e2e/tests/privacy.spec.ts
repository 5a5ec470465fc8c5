import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { confirmDialog, fillFields, findButton, findText, tapButton, tapTab } from '../support/actions';
import { createInvite, getEmails, PASSWORD, registerPrincipal } from '../support/api';
import { test } from '../support/fixtures';
import { createSchoolWithFormerChild } from '../support/privacy';

/** Returns the ZIP file as text, in which the paths of its entries are readable. */
async function downloadArchive(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)]);
  return readFile(await download.path(), 'latin1');
}

test('the privacy notice opens before sign-up, and the form keeps its input', async ({ openApp }) => {
  const page = await openApp(null, '/register-school');
  await fillFields(page, { 'Name and surname': 'Anele Dlamini' });

  await tapButton(page, 'Privacy notice');
  await expect(findText(page, 'Your school is responsible')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByRole('textbox', { name: 'Name and surname' })).toHaveValue('Anele Dlamini');
});

test('an invite keeps its typed password while the privacy notice is open', async ({ openApp }) => {
  const { inviteToken } = await createInvite(await registerPrincipal());
  const page = await openApp(null, `/invite?token=${inviteToken}`);
  await fillFields(page, { Password: PASSWORD });

  await tapButton(page, 'Privacy notice');
  await findText(page, 'Your school is responsible').waitFor();
  await tapButton(page, 'Back');

  await expect(page.getByRole('textbox', { name: 'Password' })).toHaveValue(PASSWORD);
});

test('a parent downloads their data and asks for deletion, and the principal completes it', async ({ openApp }) => {
  const { principal, parent } = await createSchoolWithFormerChild();

  await test.step('the parent downloads and asks', async () => {
    const page = await openApp(parent, '/account');
    await tapButton(page, 'My privacy');
    expect(await downloadArchive(page, 'Download my data')).toContain('tables/children.csv');
    await tapButton(page, 'Ask for deletion');
    await confirmDialog(page, 'Send the request');
    await expect(findButton(page, 'Withdraw my request')).toBeVisible();
  });

  await test.step('the principal completes the request', async () => {
    const page = await openApp(principal, '/more');
    await tapButton(page, 'Privacy and data');
    await tapButton(page, 'Deletion requests');
    await tapButton(page, 'Marli Botha');
    await expect(page.getByRole('checkbox', { name: 'Ruan Botha' })).toBeChecked();
    await tapButton(page, 'Complete the request');
    await confirmDialog(page, 'Erase');
    expect(await downloadArchive(page, 'Download the kept records')).toContain('retained/Ruan Botha/attendance/');

    await page.goto('/audit-log');
    await tapTab(page, 'Deletions');
    await expect(findText(page, 'Child’s record erased')).toBeVisible();
  });

  expect((await getEmails(parent.email)).map((email) => email.subject)).toContain('Your information has been deleted');
});

test('a principal closes the school, exports it and reopens it', async ({ openApp }) => {
  const page = await openApp(await registerPrincipal(), '/account/privacy');

  await tapButton(page, 'Close the school');
  await expect(findText(page, 'Access ends at once')).toBeVisible();
  await tapButton(page, 'Close the school');
  await page.getByRole('textbox').fill('Aloe Preschool');
  await tapButton(page, 'Close it now');
  await expect(findText(page, 'This school is closed')).toBeVisible();
  expect(await downloadArchive(page, 'Export the whole school')).toContain('tables/audit_entries.csv');
  await tapButton(page, 'Reopen the school');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
