import { chooseOption, disconnectApi, findText, pickDateTime, tapButton } from '../support/actions';
import { registerPrincipal, signInToDemoSchool } from '../support/api';
import { prepareDemoMorning } from '../support/attendance';
import { defineRouteScene, defineScene, findDemoId } from '../support/scenes';
import { createKioskSchool, enterDigits, lockKiosk, TEACHER_PIN } from '../support/staff';

const SMALL_PHONE = { width: 360, height: 740 };
const LANDSCAPE_TABLET = { width: 1180, height: 820 };
const KIOSK_VIEWPORTS = [LANDSCAPE_TABLET, SMALL_PHONE, { width: 800, height: 1280 }, { width: 740, height: 360 }];
/** Shows the whole of a screen that scrolls. */
const TALL_VIEWPORTS = [{ width: 360, height: 1300 }];

const getStaffPath = async () => `/staff/${await findDemoId('/staff', { name: 'Lerato Sithebe' })}`;

async function startDemoKiosk() {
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

defineRouteScene('staff-ratio-rules', 'principal', '/settings/ratio-rules');
defineRouteScene('staff-kiosks', 'principal', '/kiosks');
defineRouteScene('staff-leave-own', 'teacher', '/leave');
defineRouteScene(
  'staff-leave-request',
  'principal',
  async () => `/leave/${await findDemoId('/leave', { status: 'pending' })}`,
);
defineRouteScene('staff-schedule-own', 'teacher', '/schedule');
defineRouteScene('staff-payroll', 'principal', '/payroll');
defineRouteScene(
  'staff-hours',
  'principal',
  async () => `/hours/${await findDemoId('/staff', { name: 'Elna Venter' })}`,
);
defineScene('staff-schedule', ({ openAs }) => openAs('principal', '/schedule'), {
  viewports: [SMALL_PHONE, LANDSCAPE_TABLET],
});
defineScene('staff-leave-empty', async ({ openAs }) => openAs(await registerPrincipal(), '/leave'));

for (const [name, getLabel] of [
  ['staff-badge', (strings) => strings.staff.badge.title],
  ['staff-qualification', () => 'First aid'],
]) {
  defineScene(name, async ({ openAs, strings }) => {
    const page = await openAs('principal', await getStaffPath());
    await tapButton(page, getLabel(strings));
    return page;
  });
}

defineScene('staff-shift', async ({ openAs }) => {
  const page = await openAs('principal', '/schedule');
  await tapButton(page, 'Elna Venter');
  return page;
});

defineScene('staff-hours-day', async ({ openAs }) => {
  await prepareDemoMorning();
  const page = await openAs('principal', `/hours/${await findDemoId('/staff', { name: 'Pieter Marais' })}`);
  await findText(page, /\d\d:\d\d/).click();
  return page;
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
  defineScene(`kiosk-camera-${permission}`, async ({ openAs, strings }) => {
    const page = await openAs(await startDemoKiosk(), '/');
    await page.evaluate((value) => localStorage.setItem('cameraPermission', value), permission);
    await chooseOption(page, strings.kiosk.methods.barcode);
    return page;
  });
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
