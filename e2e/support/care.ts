import { randomUUID } from 'node:crypto';

import { findButton, tapButton } from './actions';
import { createTestSchool } from './api';

const PHOTO_PATH = 'mobile/assets/images/icon.png';

export const SECTIONS_BEFORE_INJURIES = {
  timeAndLocation: { date: '2025-03-04', time: '10:00', location: 'playground' },
  classification: { type: 'fall', severity: 'minor', isAbuseSuspected: false },
  description: { account: 'Tripped on the step.' },
};

export const COMPLETE_SECTIONS = {
  ...SECTIONS_BEFORE_INJURIES,
  injuries: { hasNoInjury: true, hasHeadKnock: false, hasLostConsciousness: false },
  supervision: { responsibleAdult: 'Pieter Marais', adultCount: 2, childCount: 18 },
  witnesses: { witnessName: 'Anele Dlamini', role: 'principal', observation: 'saw_event' },
  firstAid: { firstAidStatus: 'none_needed' },
  guardianNotification: { guardianStatus: 'not_yet', delayReason: 'No answer' },
};

export async function createIncidentDraft({ teacher, childId }, sections) {
  return `/incidents/${(await teacher.post('/incidents', { clientId: randomUUID(), childId, sections })).id}`;
}

export async function createBabySchool() {
  const school = await createTestSchool();
  await school.principal.patch('/school', { babyAddon: true });
  await school.principal.patch(`/classes/${school.classId}`, { isBaby: true });
  return school;
}

export async function drawSignature(page) {
  const pad = page.locator('canvas');
  await pad.hover({ position: { x: 40, y: 130 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (const [index, height] of [50, 135, 80, 130].entries()) await page.mouse.move(x + 70 + 45 * index, y + height);
  await page.mouse.up();
}

export async function addSignature(page, buttonName, saveLabel = 'Save signature') {
  await tapButton(page, buttonName);
  await drawSignature(page);
  await tapButton(page, saveLabel);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function choosePhoto(page) {
  const button = findButton(page, 'Choose from this phone');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(PHOTO_PATH);
}

/** `x` and `y` are fractions of the figure's size. */
export async function tapBodyMap(page, name, { x, y }) {
  const figure = page.getByRole('img', { name });
  const { width, height } = await figure.boundingBox();
  await figure.click({ position: { x: x * width, y: y * height } });
}
