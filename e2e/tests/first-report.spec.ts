import { expect } from '@playwright/test';

import { chooseOption, fillFields, findButton, findText, pickDateTime, tapButton, tapTab } from '../support/actions';
import { createEmailAddress, getEmails, PASSWORD } from '../support/api';
import { test } from '../support/fixtures';

async function joinFromEmail(openApp, address, labels) {
  const [email] = await getEmails(address);
  const page = await openApp(null, email.text.match(/http\S+/)[0]);
  await page.getByRole('link').first().click();
  await fillFields(page, { [labels.password]: PASSWORD });
  await tapButton(page, labels.join);
  return page;
}

async function openNotification(page, title) {
  await page.goto('/');
  await tapButton(page, 'Notifications, 1 unread');
  await tapButton(page, title);
}

test('a new school takes its first report from a teacher to an Afrikaans parent', async ({ openApp }) => {
  const [teacherEmail, parentEmail] = [createEmailAddress(), createEmailAddress()];
  const principal = await openApp();

  await test.step('register the school', async () => {
    await tapButton(principal, 'Register a school');
    await fillFields(principal, {
      'School name': 'Aloe',
      'Name and surname': 'Anele Dlamini',
      'E-mail': createEmailAddress(),
      Password: PASSWORD,
    });
    await tapButton(principal, 'Start the free trial');
  });

  await test.step('add a class and invite its teacher', async () => {
    await tapButton(principal, 'Add a class');
    await fillFields(principal, { 'Class name': 'Sunbirds' });
    await chooseOption(principal, 'Grade R');
    await tapButton(principal, 'Save');
    await tapButton(principal, 'Invite a teacher');
    await fillFields(principal, { 'Name and surname': 'Pieter Marais', 'E-mail': teacherEmail });
    await tapButton(principal, 'Class');
    await chooseOption(principal, 'Sunbirds');
    await tapButton(principal, 'Send invite');
    await tapButton(principal, 'Done');
  });

  await test.step('add a child and invite the parent', async () => {
    await tapButton(principal, 'Add a child');
    await fillFields(principal, { 'First name': 'Carli', Surname: 'Botha' });
    await pickDateTime(principal, 'Date of birth', '2021-07-15');
    await tapButton(principal, 'Save');
    await tapButton(principal, 'Invite');
    await fillFields(principal, { 'Name and surname': 'Marli Botha', 'E-mail': parentEmail });
    await chooseOption(principal, 'Afrikaans');
    await chooseOption(principal, 'Mother');
    await tapButton(principal, 'Send invite');
    await tapButton(principal, 'Done');
    await expect(findText(principal, 'Mother · Invite sent')).toBeVisible();
  });

  const teacher = await joinFromEmail(openApp, teacherEmail, { password: 'Password', join: 'Join the school' });

  await test.step('assess and submit', async () => {
    await tapTab(teacher, 'Assess');
    await tapButton(teacher, 'Sunbirds');
    await tapButton(teacher, 'Carli Botha');
    await tapButton(teacher, 'Grade R Mathematics');
    await chooseOption(teacher, 'Achieved');
    await fillFields(teacher, {
      'Comment in English': 'Carli counts well.',
      'Comment in Afrikaans': 'Carli tel mooi.',
    });
    await tapButton(teacher, 'Send for approval');
    await expect(findButton(teacher, 'Carli Botha 1 waiting')).toBeVisible();
  });

  await test.step('return and resubmit', async () => {
    await openNotification(principal, 'Carli’s report needs your approval');
    await tapButton(principal, 'Return');
    await fillFields(principal, { 'What should change?': 'Rate the patterns too.' });
    await tapButton(principal, 'Return');
    await expect(findText(principal, 'Returned to Pieter.')).toBeVisible();

    await openNotification(teacher, 'Carli’s report was returned');
    await expect(findText(teacher, 'Rate the patterns too.')).toBeVisible();
    await tapTab(teacher, 'Patterns');
    await chooseOption(teacher, 'Emerging');
    await tapButton(teacher, 'Send for approval');
    await expect(findText(teacher, 'Sent for approval.')).toBeVisible();
  });

  await test.step('approve', async () => {
    await principal.goto('/approve');
    await tapButton(principal, 'Carli Botha');
    await tapButton(principal, 'Approve');
    await expect(findText(principal, 'Nothing is waiting for you')).toBeVisible();
  });

  const parent = await joinFromEmail(openApp, parentEmail, { password: 'Wagwoord', join: 'Sluit by die skool aan' });
  await tapButton(parent, 'Graad R Wiskunde');
  const download = parent.waitForEvent('download');
  await tapButton(parent, 'Deel PDF');

  expect((await download).suggestedFilename()).toMatch(/^Carli Botha Graad R Wiskunde Kwartaal \d \d{4}\.pdf$/);
});
