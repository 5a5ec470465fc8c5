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
} from '../support/actions';
import { createRatedAssessment, createTestSchool } from '../support/api';
import { test } from '../support/fixtures';

test('acceptance 3: a parent sees a report only after approval, in their language', async ({ openApp }) => {
  const school = await createTestSchool();
  await school.parent.patch('/me', { language: 'af' });
  await school.teacher.post(`${await createRatedAssessment(school)}/submit`);
  const parentPage = await openApp(school.parent, '/my-child');
  await expect(findText(parentPage, 'Nog geen verslae nie')).toBeVisible();

  const principalPage = await openApp(school.principal, '/approve');
  await tapButton(principalPage, 'Carli Botha');
  await tapButton(principalPage, 'Approve');
  await findText(principalPage, 'Nothing is waiting for you').waitFor();

  await parentPage.reload();
  const pageResponse = parentPage.waitForResponse(/\/pages\/1\?language=af/);
  await tapButton(parentPage, 'Graad R Wiskunde');
  expect((await pageResponse).status()).toBe(200);
  await expect(parentPage.getByRole('img', { name: 'Bladsy 1 van' }).first()).toBeVisible();
});

test('a rating made offline survives a restart and is sent on reconnection', async ({ openApp }) => {
  const school = await createTestSchool();
  const path = await createRatedAssessment(school);
  const page = await openApp(school.teacher, path);
  await page.getByRole('radio').first().waitFor();
  await disconnectApi(page);
  await chooseOption(page, 'Emerging');
  await findText(page, '1 change is saved on this phone').waitFor();

  await restartApp(page);
  await expect(page.getByRole('radio', { name: 'Emerging' }).first()).toBeChecked();
  await reconnectApi(page);

  await expect.poll(async () => (await school.teacher.get(path)).areas[0].skills[0].rating).toBe('emerging');
});

test('a rating that the server rejects is listed with the reason', async ({ openApp }) => {
  const school = await createTestSchool();
  const path = await createRatedAssessment(school);
  const page = await openApp(school.teacher, path);
  await page.getByRole('radio').first().waitFor();
  await school.principal.post(`${path}/submit`);

  await chooseOption(page, 'Emerging');
  await findText(page, '1 change could not be saved.').click();

  await expect(findText(page, 'This report was already sent for approval')).toBeVisible();
});

test('a comment in one language is submitted after a confirmation', async ({ openApp }) => {
  const school = await createTestSchool();
  await school.parent.patch('/me', { language: 'af' });
  const path = await createRatedAssessment(school);
  const page = await openApp(school.teacher, path);

  await fillFields(page, { 'Comment in English': 'Carli counts well.' });
  await tapButton(page, 'Send for approval');
  await confirmDialog(page, 'Send anyway');

  await expect
    .poll(() => school.teacher.get(path))
    .toMatchObject({ status: 'submitted', commentEn: 'Carli counts well.' });
});

test('approving a report that was approved meanwhile shows its current actions', async ({ openApp }) => {
  const school = await createTestSchool();
  const path = await createRatedAssessment(school);
  await school.teacher.post(`${path}/submit`);
  const page = await openApp(school.principal, `/reports${path}`);
  await findButton(page, 'Approve').waitFor();
  await school.principal.post(`${path}/approve`);

  await tapButton(page, 'Approve');

  await expect(findButton(page, 'Share PDF')).toBeVisible();
});

test('a correction opens a new version in the editor', async ({ openApp }) => {
  const school = await createTestSchool();
  const path = await createRatedAssessment(school);
  await school.teacher.post(`${path}/submit`);
  await school.principal.post(`${path}/approve`);
  const page = await openApp(school.teacher, `/reports${path}`);

  await tapButton(page, 'Start a new version');
  await confirmDialog(page, 'Start a new version');

  await expect(findText(page, '1 of 34 skills rated')).toBeVisible();
});

test('a double tap zooms a page of the PDF', async ({ openApp }) => {
  const school = await createTestSchool();
  const page = await openApp(school.teacher, `/reports${await createRatedAssessment(school)}`);
  const image = page.getByRole('img', { name: 'Page 1 of' }).first();
  const { x, y, width } = await image.boundingBox();

  await page.mouse.dblclick(x + 100, y + 100, { delay: 30 });

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
});
