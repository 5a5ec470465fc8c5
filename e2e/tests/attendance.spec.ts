import { expect } from '@playwright/test';

import {
  chooseOption,
  disconnectApi,
  fillFields,
  findButton,
  findText,
  pickDateTime,
  reconnectApi,
  restartApp,
  tapButton,
  waitUntilIdle,
} from '../support/actions';
import { getEmails } from '../support/api';
import { createMorningSchool, findMarkButton, SCHOOL_DATE, setSchoolTime } from '../support/attendance';
import { test } from '../support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Longer than the register's poll interval. */
const SYNC_OPTIONS = { timeout: 25_000 };

async function listStatuses({ teacher, registerPath }) {
  return (await teacher.get(registerPath)).items.map((item) => item.status);
}

test('acceptance 6: an unmarked child is marked absent at 09:00 and the parent is told', async ({ openApp }) => {
  const { parent } = await createMorningSchool();

  await setSchoolTime('09:00');

  expect(await getEmails(parent.email)).toContainEqual(
    expect.objectContaining({ subject: 'Carli has not been marked present' }),
  );
  const page = await openApp(parent, '/notifications');
  await tapButton(page, 'Carli has not been marked present');
  await expect(findButton(page, 'Tuesday 2 March: Absent (automatic)')).toBeVisible();
});

test('acceptance 11: marks made in airplane mode appear on a second device', async ({ openApp }) => {
  const { teacher, principal, registerPath } = await createMorningSchool(['Ben']);
  const principalPage = await openApp(principal, registerPath);
  await findText(principalPage, 'Not marked 2').waitFor();
  const teacherPage = await openApp(teacher, registerPath);
  await findText(teacherPage, 'Not marked 2').waitFor();

  await teacherPage.context().setOffline(true);
  await findMarkButton(teacherPage, 'Absent', 'Ben').click();
  await findMarkButton(teacherPage, 'Late', 'Carli').click();
  await findText(teacherPage, '2 changes are saved on this phone').waitFor();
  await teacherPage.context().setOffline(false);

  await expect(findMarkButton(principalPage, 'Late', 'Carli')).toBeChecked(SYNC_OPTIONS);
  await expect(findMarkButton(principalPage, 'Absent', 'Ben')).toBeChecked();
});

test('a class of 25 with 2 absent takes 4 taps from Home, and the rest are one request', async ({ openApp }) => {
  const school = await createMorningSchool(['Ben', ...Array.from({ length: 23 }, (_name, index) => `Neo ${index}`)]);
  const page = await openApp(school.teacher, '/home');
  const presentRequest = page.waitForRequest((request) => request.postData()?.includes('"present"'), { timeout: 0 });

  await tapButton(page, 'Finish Sunbirds before 09:00');
  await findMarkButton(page, 'Absent', 'Ben').click();
  await findMarkButton(page, 'Absent', 'Carli').click();
  await tapButton(page, 'Mark the other 23 present');

  expect((await presentRequest).postDataJSON().marks.filter((mark) => mark.status === 'present')).toHaveLength(23);
  await expect.poll(() => listStatuses(school)).toEqual(['absent', 'absent', ...Array(23).fill('present')]);
});

test('a teacher who only opened Home takes the register offline after a restart on the next day', async ({
  openApp,
}) => {
  const school = await createMorningSchool();
  await school.principal.patch(`/children/${school.childId}`, { allergies: 'Peanuts' });
  const page = await openApp(school.teacher, '/home');
  await findButton(page, 'Finish Sunbirds').waitFor();
  await waitUntilIdle(page);
  await disconnectApi(page);
  await setSchoolTime('07:35', '2027-03-03');
  await page.clock.setSystemTime(Date.now() + DAY_MS);

  await restartApp(page);
  await tapButton(page, 'Finish Sunbirds');
  await expect(findText(page, 'Today, 3 March')).toBeVisible();
  await expect(findText(page, 'Peanuts')).toBeVisible();
  await tapButton(page, 'Mark everyone present');
  await reconnectApi(page);

  await expect.poll(() => listStatuses(school), SYNC_OPTIONS).toEqual(['present']);
});

test('a rejected mark is listed with its reason, and the marks behind it are saved', async ({ openApp }) => {
  const school = await createMorningSchool(['Dineo', 'Emma']);
  const page = await openApp(school.teacher, school.registerPath);
  await findText(page, 'Not marked 3').waitFor();
  await disconnectApi(page);
  await tapButton(page, 'Mark everyone present');

  await school.principal.patch(`/children/${school.childId}`, { status: 'archived', leavingDate: '2027-03-01' });
  await reconnectApi(page);
  await findText(page, '1 change could not be saved.').click(SYNC_OPTIONS);

  await expect(findText(page, 'The child is not enrolled on that date.')).toBeVisible();
  expect(await listStatuses(school)).toEqual(['present', 'present']);
});

test('a late mark on a past date asks for the time', async ({ openApp }) => {
  const { principal, childId, registerPath } = await createMorningSchool();
  await principal.patch(`/children/${childId}`, { enrolmentDate: '2027-02-01' });
  const page = await openApp(principal, registerPath);
  await findText(page, 'Today, 2 March').waitFor();

  await pickDateTime(page, 'Choose a date', '2027-03-01');
  await findText(page, 'Monday 1 March').waitFor();
  await findMarkButton(page, 'Late', 'Carli').click();
  await pickDateTime(page, 'Arrived at', '08:40');
  await tapButton(page, 'Save');

  await expect
    .poll(() => principal.get(`${registerPath}?date=2027-03-01`))
    .toMatchObject({ items: [{ status: 'late', time: '08:40' }] });
});

test('a parent reports an absence from Today', async ({ openApp }) => {
  const { parent } = await createMorningSchool();
  const page = await openApp(parent, '/today');

  await tapButton(page, 'Report an absence');
  await chooseOption(page, 'Sick');
  await tapButton(page, 'Tell the school');

  await expect(findText(page, 'Carli is absent today')).toBeVisible();
});

test('a closure that the principal adds closes the register', async ({ openApp }) => {
  const { principal, registerPath } = await createMorningSchool();
  const page = await openApp(principal, '/settings/calendar');

  await tapButton(page, 'Add a closure');
  await fillFields(page, { Name: 'Burst pipe' });
  await pickDateTime(page, 'First day', SCHOOL_DATE);
  await pickDateTime(page, 'Last day', SCHOOL_DATE);
  await tapButton(page, 'Save');

  await expect.poll(() => principal.get(registerPath)).toMatchObject({ closedDay: { name: 'Burst pipe' } });
});
