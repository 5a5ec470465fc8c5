import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import {
  chooseOption,
  confirmDialog,
  fillFields,
  findButton,
  findText,
  pickDateTime,
  tapButton,
} from '../support/actions';
import { createMorningSchool, SCHOOL_DATE } from '../support/attendance';
import { test } from '../support/fixtures';
import { addClockEvent } from '../support/staff';

test('acceptance 9: 21 children aged 3 to 4 with one staff member are a breach, until another is moved in', async ({
  openApp,
}) => {
  const school = await createMorningSchool(Array.from({ length: 20 }, (_name, index) => `Neo ${index}`));
  const { principal, teacher, classId, registerPath } = school;
  await principal.patch(`/classes/${classId}`, { ageBand: '3-4y' });
  const mark = { date: SCHOOL_DATE, status: 'present', markedAt: `${SCHOOL_DATE}T05:30:00Z` };
  const marks = (await teacher.get(registerPath)).items.map(({ childId }) => ({
    ...mark,
    childId,
    clientId: randomUUID(),
  }));
  await teacher.post('/attendance/marks', { marks });
  for (const user of [principal, teacher]) await addClockEvent(school, user, SCHOOL_DATE, '07:00');
  const page = await openApp(principal);

  await findText(page, 'Sunbirds is over its ratio').click();

  await expect(page).toHaveURL(/\/ratios$/);
  await expect(findText(page, '21 children with 1 adult. The limit is 1:20.')).toBeVisible();
  await tapButton(page, 'Anele Dlamini');
  await chooseOption(page, 'Sunbirds');
  await expect(findText(page, '21 children · 2 staff')).toBeVisible();
  await expect(findText(page, 'is over its ratio')).toBeHidden();
});

test('leave shows its day count before it is sent, and is deducted on approval', async ({ openApp }) => {
  const { principal, teacher } = await createMorningSchool();
  const teacherPage = await openApp(teacher, '/leave/new');
  await pickDateTime(teacherPage, 'First day', '2027-03-22');
  await pickDateTime(teacherPage, 'Last day', '2027-03-26');
  await expect(findText(teacherPage, '3 working days')).toBeVisible();
  await tapButton(teacherPage, 'Send the request');
  await findText(teacherPage, 'Not clocked in').waitFor();

  const principalPage = await openApp(principal);
  await tapButton(principalPage, 'Pieter Marais');
  await tapButton(principalPage, 'Approve');

  await expect(findText(principalPage, 'Days left: 12')).toBeVisible();
});

test('a shift that is added can be copied to the next week', async ({ openApp }) => {
  const page = await openApp((await createMorningSchool()).principal, '/schedule');
  await tapButton(page, 'Pieter Marais, Tuesday 2 March');
  await pickDateTime(page, 'Ends', '13:00');
  await tapButton(page, 'Save');

  await tapButton(page, 'Next week');
  await tapButton(page, 'Copy last week');
  await confirmDialog(page, 'Copy last week');

  await expect(findButton(page, 'Pieter Marais, Tuesday 9 March: 07:00–13:00')).toBeVisible();
});

test('a flagged day that is corrected is counted in the payroll file', async ({ openApp }) => {
  const school = await createMorningSchool();
  await addClockEvent(school, school.teacher, '2027-03-01', '07:30');
  const page = await openApp(school.principal, '/payroll');

  await tapButton(page, 'Pieter Marais 1 March');
  await tapButton(page.getByRole('dialog'), 'Add a missing time');
  await pickDateTime(page, 'Time', '16:00');
  await fillFields(page, { Reason: 'Forgot to clock out' });
  await tapButton(page, 'Save');
  await findText(page, 'Clocked out at 16:00').waitFor();
  await page.goBack();
  await findText(page, 'Every clock-in has a clock-out').waitFor();
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share the CSV file')]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Pieter Marais,8.5,1,0,');
});

test('a qualification is saved without an expiry date', async ({ openApp }) => {
  const { principal, teacher } = await createMorningSchool();
  const page = await openApp(principal, `/staff/${teacher.id}`);

  await tapButton(page, 'Add');
  await fillFields(page, { Name: 'ECD certificate' });
  await page.getByRole('switch').first().click();
  await tapButton(page, 'Save');

  await expect(findButton(page, 'ECD certificate Does not expire')).toBeVisible();
});

test('an edited ratio rule becomes the class’s limit', async ({ openApp }) => {
  const page = await openApp((await createMorningSchool()).principal, '/ratios');

  await tapButton(page, 'Ratio rules');
  await fillFields(page, { 'Grade R': '25' });
  await tapButton(page, 'Save');

  await expect(findText(page, 'Limit 1:25')).toBeVisible();
});

test('a leave balance accepts a decimal comma', async ({ openApp }) => {
  const { principal, teacher } = await createMorningSchool();
  const page = await openApp(principal, `/profile/${teacher.id}`);

  await tapButton(page, 'Adjust');
  await fillFields(page, { 'Annual leave': '12,5' });
  await tapButton(page, 'Save');

  await expect(findText(page, '12.5')).toBeVisible();
});
