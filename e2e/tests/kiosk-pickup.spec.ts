import { expect } from '@playwright/test';

import { findButton, findText, tapButton } from '../support/actions';
import { test } from '../support/fixtures';
import { scanCode } from '../support/pickup';
import { createKioskSchool } from '../support/staff';

async function scanAtKiosk(openApp) {
  const { kiosk, parent, teacher, childId } = await createKioskSchool();
  const { qrToken } = await parent.post(`/children/${childId}/pickup-people`, { name: 'Nomsa Zulu' });
  const page = await openApp(kiosk, null);
  await page.clock.install();
  await page.goto('/');
  await tapButton(page, 'Scan pickup');
  await scanCode(page, qrToken);
  await findText(page, 'Nomsa Zulu').waitFor();
  return { page, teacher };
}

test('a code that is scanned at the kiosk logs the pickup', async ({ openApp }) => {
  const { teacher } = await scanAtKiosk(openApp);

  expect((await teacher.get('/pickups')).items).toMatchObject([{ outcome: 'collected', recorderName: 'Front door' }]);
});

test('the kiosk returns to clock-in a minute after a scan', async ({ openApp }) => {
  const { page } = await scanAtKiosk(openApp);

  await page.clock.fastForward('01:00');

  await expect(findButton(page, 'Pieter Marais')).toBeVisible();
});
