import { chooseOption, disconnectApi, findText, pickDateTime, tapButton, tapTab } from '../support/actions';
import { registerPrincipal, signInToDemoSchool } from '../support/api';
import { createMorningSchool, prepareDemoMorning } from '../support/attendance';
import { scanCode } from '../support/pickup';
import { defineRouteScene, defineScene, findDemoId } from '../support/scenes';
import { addClockEvent, createKioskSchool, enterDigits, lockKiosk, TEACHER_PIN, WRONG_PIN } from '../support/staff';

const SMALL_PHONE = { width: 360, height: 740 };
const LANDSCAPE_TABLET = { width: 1180, height: 820 };
const KIOSK_VIEWPORTS = [LANDSCAPE_TABLET, { width: 800, height: 1280 }, { width: 740, height: 360 }, SMALL_PHONE];
/** Shows the whole of a screen that scrolls. */
const TALL_VIEWPORTS = [{ width: 360, height: 1300 }];

const findStaffId = (name) => findDemoId('/staff', { name });
const getStaffPath = async () => `/staff/${await findStaffId('Lerato Sithebe')}`;
const getHoursPath = async () => `/hours/${await findStaffId('Elna Venter')}`;
const getPendingLeavePath = async () => `/leave/${await findDemoId('/leave', { status: 'pending' })}`;

async function createStandardSchool() {
  const school = await createKioskSchool();
  await school.principal.patch('/school', { plan: 'standard' });
  return school;
}

async function startDemoKiosk() {
  await prepareDemoMorning();
  return (await signInToDemoSchool('principal')).post('/kiosks', { name: 'Side gate' });
}

for (const [name, role, getPath] of [
  ['staff-home-principal', 'principal', () => '/home'],
  ['staff-home-teacher', 'teacher', () => '/home'],
  ['staff-ratios', 'principal', () => '/ratios'],
  ['staff-profile', 'principal', getStaffPath],
]) {
  defineScene(
    name,
    async ({ openAs }) => {
      await prepareDemoMorning();
      return openAs(role, await getPath());
    },
    { viewports: TALL_VIEWPORTS },
  );
}

for (const [name, role, getPath] of [
  ['staff-ratio-rules', 'principal', () => '/settings/ratio-rules'],
  ['staff-kiosks', 'principal', () => '/kiosks'],
  ['staff-profile-own', 'teacher', async () => `/profile/${await findStaffId('Pieter Marais')}`],
  ['staff-leave-own', 'teacher', () => '/leave'],
  ['staff-leave-request', 'principal', getPendingLeavePath],
  ['staff-schedule-own', 'teacher', () => '/schedule'],
  ['staff-payroll', 'principal', () => '/payroll'],
  ['staff-hours', 'principal', getHoursPath],
]) {
  defineRouteScene(name, role, () => prepareDemoMorning().then(getPath));
}

defineScene('staff-schedule', ({ openAs }) => prepareDemoMorning().then(() => openAs('principal', '/schedule')), {
  viewports: [LANDSCAPE_TABLET, SMALL_PHONE],
});
defineScene('staff-leave-empty', async ({ openAs }) => openAs(await registerPrincipal(), '/leave'));

defineScene('staff-leave-all', async ({ openAs, strings }) => {
  const page = await openAs('principal', '/leave');
  await tapTab(page, strings.leave.tabs.all);
  await findText(page, 'Fatima Adams').waitFor();
  return page;
});

for (const [name, getPath, listButtonLabels] of [
  ['staff-badge', getStaffPath, ({ staff }) => [staff.badge.title]],
  ['staff-qualification', getStaffPath, () => ['First aid']],
  ['staff-employment', getStaffPath, ({ staff }) => [staff.employment.title]],
  ['staff-pin-invalid', getStaffPath, ({ staff, common }) => [staff.pin.title, common.save]],
  ['staff-leave-balances', getStaffPath, ({ leave }) => [leave.adjust]],
  ['staff-leave-decline', getPendingLeavePath, ({ leave }) => [leave.decline]],
  ['staff-leave-invalid', () => '/leave/new', ({ leave }) => [leave.send]],
  ['staff-ratio-move', () => '/ratios', () => ['Thandi Mokoena']],
  ['staff-shift', () => '/schedule', () => ['Elna Venter']],
  ['staff-pay-period', () => '/payroll', ({ payroll }) => [payroll.chooseDates]],
  ['staff-hours-invalid', getHoursPath, ({ payroll, common }) => [payroll.addTime, common.save]],
  ['kiosk-start', () => '/kiosks', ({ kiosk }) => [kiosk.useThisDevice]],
]) {
  defineScene(name, async ({ openAs, strings }) => {
    await prepareDemoMorning();
    const page = await openAs('principal', await getPath());
    for (const label of listButtonLabels(strings)) await tapButton(page, label);
    return page;
  });
}

for (const route of ['schedule', 'ratios', 'payroll']) {
  defineScene(`staff-${route}-standard`, async ({ openAs }) =>
    openAs((await createStandardSchool()).principal, `/${route}`),
  );
}

defineScene('staff-schedule-seven-days', async ({ openAs }) => {
  const { principal, teacher } = await createMorningSchool();
  await principal.patch('/school', { openWeekdays: [1, 2, 3, 4, 5, 6, 7] });
  for (const date of ['2027-03-23', '2027-03-27']) {
    await principal.put(`/staff/${teacher.id}/shifts/${date}`, { startTime: '08:00', endTime: '13:00' });
  }
  return openAs(principal, '/schedule?date=2027-03-22');
});

defineScene('staff-hours-day', async ({ openAs }) => {
  const school = await createMorningSchool();
  for (const time of ['07:00', '15:10']) await addClockEvent(school, school.teacher, '2027-03-01', time);
  return openAs(school.principal, `/hours/${school.teacher.id}?date=2027-03-01`);
});

defineScene('staff-leave-new', async ({ openAs, strings }) => {
  const page = await openAs('teacher', '/leave/new');
  await pickDateTime(page, strings.common.firstDay, '2027-03-22');
  await pickDateTime(page, strings.common.lastDay, '2027-03-26');
  return page;
});

defineScene('kiosk-names', async ({ openAs }) => openAs(await startDemoKiosk(), '/'), { viewports: KIOSK_VIEWPORTS });

defineScene(
  'kiosk-pin',
  async ({ openAs }) => {
    const page = await openAs((await createKioskSchool()).kiosk, '/');
    await tapButton(page, 'Pieter Marais');
    await enterDigits(page, TEACHER_PIN);
    await tapButton(page, 'Anele Dlamini');
    await enterDigits(page, '90');
    return page;
  },
  { viewports: KIOSK_VIEWPORTS },
);

for (const permission of ['granted', 'denied']) {
  defineScene(
    `kiosk-camera-${permission}`,
    async ({ openAs, strings }) => {
      const page = await openAs(await startDemoKiosk(), '/');
      await page.evaluate((value) => localStorage.setItem('cameraPermission', value), permission);
      await chooseOption(page, strings.kiosk.methods.barcode);
      return page;
    },
    { viewports: KIOSK_VIEWPORTS },
  );
}

defineScene('kiosk-locked', async ({ openAs }) => {
  const page = await openAs(await startDemoKiosk(), '/');
  await lockKiosk(page);
  await page.getByRole('timer').waitFor();
  return page;
});

defineScene('kiosk-offline', async ({ openAs, strings }) => {
  const page = await openAs(await startDemoKiosk(), null);
  await disconnectApi(page);
  await page.goto('/');
  await findText(page, strings.kiosk.offlineTitle).waitFor();
  return page;
});

defineScene('kiosk-exit', async ({ openAs, strings }) => {
  const page = await openAs(await startDemoKiosk(), '/');
  await tapButton(page, strings.kiosk.exit);
  return page;
});

defineScene('kiosk-wrong-pin', async ({ openAs, strings }) => {
  const page = await openAs(await startDemoKiosk(), '/');
  await tapButton(page, 'Elna Venter');
  await enterDigits(page, WRONG_PIN);
  await findText(page, strings.kiosk.mismatches.pin).waitFor();
  return page;
});

defineScene(
  'kiosk-unknown-badge',
  async ({ openAs, strings }) => {
    const page = await openAs(await startDemoKiosk(), '/');
    await chooseOption(page, strings.kiosk.methods.barcode);
    await scanCode(page, 'unknown');
    await findText(page, strings.kiosk.mismatches.barcode).waitFor();
    return page;
  },
  { viewports: KIOSK_VIEWPORTS },
);

defineScene('kiosk-standard', async ({ openAs }) => openAs((await createStandardSchool()).kiosk, '/'));
defineScene('kiosk-pickup', async ({ openAs }) => openAs(await startDemoKiosk(), '/kiosk/pickup'), {
  viewports: KIOSK_VIEWPORTS,
});
