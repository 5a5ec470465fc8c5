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
} from '../support/actions';
import { createTestSchool } from '../support/api';
import {
  addSignature,
  choosePhoto,
  COMPLETE_SECTIONS,
  createIncidentDraft,
  SECTIONS_BEFORE_INJURIES,
  tapBodyMap,
} from '../support/care';
import { test } from '../support/fixtures';

const RIGHT_KNEE = { x: 0.4, y: 0.74 };

async function startIncident(page) {
  await tapTab(page, 'New');
  await tapButton(page.getByRole('dialog'), 'Incident');
  await tapButton(page, 'Carli Botha');
}

async function finishSection(page, ...options) {
  for (const name of options) await page.getByRole('radio', { name, exact: true }).click();
  await tapButton(page, 'Next');
}

async function fillMinorFall(page) {
  await finishSection(page, 'Playground');
  await finishSection(page, 'Fall', 'Minor', 'No');
  await fillFields(page, { 'Account of what happened': 'Tripped on the step.' });
  await finishSection(page);
  await tapBodyMap(page, 'Front of the body', RIGHT_KNEE);
  await tapButton(page, 'Graze');
  await tapButton(page, 'Save');
  for (const name of ['knock to the head', 'lose consciousness'])
    await chooseOption(page.getByRole('radiogroup', { name }), 'No');
  await finishSection(page);
  await tapButton(page, 'Pieter Marais');
  await fillFields(page, { 'Adults present': '2', 'Children present': '18' });
  await finishSection(page);
  await tapButton(page, 'Anele Dlamini');
  await finishSection(page, 'Principal', 'Saw it happen');
  await finishSection(page, 'None needed');
  await tapButton(page, 'Next: Parent');
  await chooseOption(page, 'Told');
  await tapButton(page, 'Marli Botha');
  await finishSection(page, 'Phone call');
  await tapButton(page, 'Next: Photos');
  await tapButton(page, 'Add a photo');
  await choosePhoto(page);
  await tapButton(page, 'Next: Follow-up');
  await tapButton(page, 'Next: Signatures');
}

test('an incident goes from the wizard to the parent’s signature', async ({ openApp }) => {
  const school = await createTestSchool();
  const teacherPage = await openApp(school.teacher);
  await startIncident(teacherPage);
  await fillMinorFall(teacherPage);
  await addSignature(teacherPage, 'Sign as teacher');
  await addSignature(teacherPage, 'Sign as witness');
  await tapButton(teacherPage, 'Send for approval');
  await findText(teacherPage, 'Sent for approval.').waitFor();

  const principalPage = await openApp(school.principal, '/approve');
  await tapButton(principalPage, 'Carli Botha');
  await tapButton(principalPage, 'Approve');
  await findText(principalPage, 'Nothing is waiting for you').waitFor();

  const parentPage = await openApp(school.parent);
  await tapButton(parentPage, 'Incident to sign');
  await expect(findText(parentPage, 'Right knee')).toBeVisible();
  await expect(findButton(parentPage, 'Open the photo')).toBeVisible();
  await addSignature(parentPage, 'Sign to acknowledge');

  expect((await school.teacher.get('/incidents')).items).toMatchObject([{ status: 'acknowledged' }]);
});

test('acceptance 7: without the witness signature, submit is blocked and the section is highlighted', async ({
  openApp,
}) => {
  const school = await createTestSchool();
  const path = await createIncidentDraft(school, COMPLETE_SECTIONS);
  const page = await openApp(school.teacher, path);
  await addSignature(page, 'Sign as teacher');

  await tapButton(page, 'Send for approval');

  await expect(page.getByRole('alert')).toHaveText([
    'This signature is missing.',
    'Not sent. First finish: Signatures.',
  ]);
  await tapButton(page, 'All sections');
  await expect(findButton(page, '15. Signatures')).toContainText('Needed before you can send');
  expect((await school.teacher.get(path)).status).toBe('draft');
});

test('a blocked submit opens the first missing section', async ({ openApp }) => {
  const school = await createTestSchool();
  const page = await openApp(school.teacher, await createIncidentDraft(school, { ...COMPLETE_SECTIONS, firstAid: {} }));
  await tapButton(page, 'All sections');
  await tapButton(page, '15. Signatures');

  await tapButton(page, 'Send for approval');

  await expect(page.getByRole('heading', { name: 'First aid' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText([
    'Please fill this in.',
    'Not sent. First finish: First aid, Signatures.',
  ]);
});

test('Next points out an unanswered question that is out of view', async ({ openApp }) => {
  const school = await createTestSchool();
  const path = await createIncidentDraft(school, {
    ...COMPLETE_SECTIONS,
    classification: { type: 'fall', severity: 'minor' },
  });
  const page = await openApp(school.teacher, path, { viewport: { width: 360, height: 640 } });

  await tapButton(page, 'Next');

  await expect(page.getByRole('alert')).toBeInViewport();
});

test('a draft started without a signal survives a restart and is sent on reconnection', async ({ openApp }) => {
  const school = await createTestSchool();
  const page = await openApp(school.teacher, null);
  await Promise.all([page.waitForResponse(/incident-form/), page.waitForResponse(/children\?/), page.goto('/')]);
  await disconnectApi(page);
  await startIncident(page);
  await finishSection(page, 'Playground');
  await findText(page, '2 changes are saved on this phone').waitFor();
  await tapButton(page, 'Save and close');

  await restartApp(page);
  await tapButton(page, 'Carli Botha');
  await expect(findText(page, '4 of 15')).toBeVisible();
  await reconnectApi(page);

  await expect
    .poll(async () => (await school.teacher.get('/incidents')).items)
    .toMatchObject([{ location: 'playground' }]);
});

test('a draft started without a signal can be deleted without one', async ({ openApp }) => {
  const { teacher, childId } = await createTestSchool();
  const page = await openApp(teacher, `/children/${childId}?tab=incidents`);
  await findButton(page, 'No incidents').waitFor();
  await disconnectApi(page);
  await tapButton(page, 'New');

  await tapButton(page, 'All sections');
  await tapButton(page, 'Delete draft');
  await confirmDialog(page, 'Delete draft');

  await expect(findButton(page, 'No incidents')).toBeVisible();
  await expect(findText(page, /changes? (is|are) saved on this phone/)).toBeHidden();
});

test('a body-map point lands on the same body part on a small phone and on a tablet', async ({ openApp }) => {
  const school = await createTestSchool();
  const path = await createIncidentDraft(school, SECTIONS_BEFORE_INJURIES);
  const page = await openApp(school.teacher, path, { viewport: { width: 360, height: 740 } });
  await tapBodyMap(page, 'Front of the body', RIGHT_KNEE);
  await tapButton(page.getByRole('dialog'), 'Save');

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(page.getByRole('img', { name: 'Front of the body' })).toHaveCSS('height', '472px');
  await tapBodyMap(page, 'Front of the body', RIGHT_KNEE);
  await tapButton(page.getByRole('dialog'), 'Save');

  const expectedPoint = {
    bodyPart: 'right_knee',
    x: expect.closeTo(RIGHT_KNEE.x, 1),
    y: expect.closeTo(RIGHT_KNEE.y, 1),
  };
  await expect
    .poll(async () => (await school.teacher.get(path)).bodyPoints)
    .toMatchObject([expectedPoint, expectedPoint]);
});

test('suspected abuse replaces the offer to phone a guardian with the Form 22 duty', async ({ openApp }) => {
  const school = await createTestSchool();
  await school.parent.patch('/me', { phone: '082 123 4567' });
  const page = await openApp(
    school.teacher,
    await createIncidentDraft(school, { ...SECTIONS_BEFORE_INJURIES, classification: { isAbuseSuspected: false } }),
  );
  await expect(findButton(page, 'Phone Marli Botha')).toBeVisible();

  await chooseOption(page, 'Yes');

  await expect(findText(page, 'Form 22 is your own duty')).toBeVisible();
  await expect(findButton(page, 'Phone Marli Botha')).toHaveCount(0);
});
