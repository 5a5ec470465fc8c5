import { expect } from '@playwright/test';

import { findButton, restartApp, setAppVisibility, waitUntilIdle } from '../support/actions';
import { API_URL } from '../support/addresses';
import { createMorningSchool } from '../support/attendance';
import { test } from '../support/fixtures';

async function openHome(openApp) {
  const page = await openApp((await createMorningSchool()).teacher, null);
  await page.clock.install();
  await page.goto('/home');
  await findButton(page, 'Finish Sunbirds').waitFor();
  await waitUntilIdle(page);
  return page;
}

async function recordStatusesForTwoMinutes(page) {
  const statuses = new Set();
  page.on('response', (response) => statuses.add(response.status()));
  await page.clock.fastForward('02:00');
  await waitUntilIdle(page);
  return [...statuses];
}

test('every unchanged poll is a 304', async ({ openApp }) => {
  const page = await openHome(openApp);

  expect(await recordStatusesForTwoMinutes(page)).toEqual([304]);
});

test('polling stops in the background', async ({ openApp }) => {
  const page = await openHome(openApp);

  await setAppVisibility(page, 'hidden');

  expect(await recordStatusesForTwoMinutes(page)).toEqual([]);
});

test('Home draws from the cache while no request is answered', async ({ openApp }) => {
  const page = await openHome(openApp);
  await page.route(`${API_URL}/**`, () => undefined);

  await restartApp(page);

  await expect(findButton(page, 'Finish Sunbirds')).toBeVisible({ timeout: 15_000 });
});
