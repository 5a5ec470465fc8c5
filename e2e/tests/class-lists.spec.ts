import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { chooseOption, confirmDialog, findText, tapButton, tapTab } from '../support/actions';
import { createEmailAddress, createTestSchool, getEmails, registerPrincipal } from '../support/api';
import { findMarkButton, setSchoolTime } from '../support/attendance';
import { createYearEndSchool, pickClassList, pickWorkbook } from '../support/class-lists';
import { test } from '../support/fixtures';

test('a new school imports its class list and invites the parent later', async ({ openApp }) => {
  await setSchoolTime('07:30');
  const principal = await registerPrincipal();
  const email = createEmailAddress();
  const page = await openApp(principal, '/children');

  await test.step('preview the file', async () => {
    await tapButton(page, 'Import a class list');
    await pickClassList(page, 'Choose a file', [
      'Naam;Van;Usuku;Klas;Ouer;E-pos',
      `Ann;Nel;03/04/2022;Owls;Elna Nel;${email}`,
      `Ben;Nel;25/11/2021;Owls;Elna Nel;${email}`,
      'Cara;Dube;31/02/2022;Owls;;',
    ]);
    await expect(findText(page, 'We found no column for: Date of birth.')).toBeVisible();
  });

  await test.step('correct a column and the age group', async () => {
    await tapButton(page, 'Columns');
    await tapButton(page, 'C · Usuku');
    await chooseOption(page, 'Date of birth');
    await tapButton(page, 'Save');
    await expect(findText(page, 'Column C · Date of birth: There is no such date as “31/02/2022”.')).toBeVisible();
    await tapButton(page, 'Owls');
    await chooseOption(page, 'Grade R');
  });

  await test.step('import', async () => {
    await tapButton(page, 'Import 2 children');
    await tapButton(page, 'Done');
    expect((await principal.get('/classes')).items).toMatchObject([
      { name: 'Owls', ageBand: 'grade_r', childCount: 2 },
    ]);
    expect(await getEmails(email)).toEqual([]);
  });

  await test.step('see the parent’s status', async () => {
    await tapButton(page, 'Owls');
    await tapButton(page, 'Ann Nel');
    await expect(findText(page, 'Guardian · Not invited yet')).toBeVisible();
  });

  await test.step('send the invite', async () => {
    await page.goto('/children');
    await tapButton(page, '1 parent is not invited yet.');
    await tapButton(page, 'Send 1 invite');
    await findText(page, 'No invites left to send').waitFor();
    expect(await getEmails(email)).toHaveLength(1);
  });
});

test('a workbook is imported one sheet after another', async ({ openApp }) => {
  const principal = await registerPrincipal();
  const page = await openApp(principal, '/children/import');
  await pickWorkbook(page, 'Choose a file');

  await tapButton(page, 'Import 1 child');
  await tapButton(page, 'The file also has the sheet “Owls”.');
  await findText(page, 'René Fourie').waitFor();
  await tapButton(page, 'Import 1 child');
  await findText(page, '1 child added').waitFor();

  expect((await principal.get('/children')).items).toMatchObject([{ className: 'Meerkats' }, { className: 'Owls' }]);
});

test('the exported list has nothing new to import', async ({ openApp }) => {
  const page = await openApp((await createTestSchool()).principal, '/more');
  await tapButton(page, 'Import or export children');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export the current list');

  await pickClassList(page, 'Choose a file', [await readFile(await (await download).path(), 'utf8')]);

  await expect(findText(page, '1 already added')).toBeVisible();
});

test('a principal keeps a young child back and starts the new year', async ({ openApp }) => {
  const { principal } = await createYearEndSchool();
  const page = await openApp(principal, '/more');
  await tapButton(page, 'Year-end rollover');

  await tapButton(page, 'Keep back');
  await tapButton(page, 'Start 2028');
  await confirmDialog(page, 'Start 2028');

  await expect(findText(page, 'Ready for 2028')).toBeVisible();
  expect((await principal.get('/children')).items).toMatchObject([
    { firstName: 'Ben', className: 'Owls' },
    { firstName: 'Mia', className: 'Meerkats' },
  ]);
});

test('a teacher opens last year’s register after the rollover', async ({ openApp }) => {
  const { principal, teacher } = await createYearEndSchool();
  await principal.post('/rollovers', { fromYear: 2027 });
  await setSchoolTime('07:30', '2027-12-10');
  const page = await openApp(teacher);

  await tapTab(page, 'Children');
  await tapButton(page, 'Past classes');
  await tapButton(page, 'Meerkats');
  await tapButton(page, 'Register');

  await expect(findMarkButton(page, 'Present', 'Ben')).toBeChecked();
});
