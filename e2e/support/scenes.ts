import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import * as af from '../../mobile/src/i18n/af';
import * as en from '../../mobile/src/i18n/en';
import { signInToDemoSchool } from './api';
import { test } from './fixtures';

const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 740 },
];
const LAYOUT_DELAY_MS = 300;

async function listSeriousViolations(page) {
  // React Native's scroll views are scrolled by touch, and have no keyboard focus to test.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
}

/**
 * Captures `screenshots/<name>.<language>.<width>.png` and checks the screen with axe-core. `arrange` returns the page,
 * and receives `openAs(userOrDemoRole, path)`, the app's `strings` in that language, and `language`.
 */
export function defineScene(name, arrange, { viewports = PHONE_VIEWPORTS, isLoading = false } = {}) {
  for (const [language, strings] of Object.entries({ en, af })) {
    test(`${name}.${language}`, async ({ openApp }) => {
      async function openAs(userOrRole, path) {
        const user = typeof userOrRole === 'string' ? await signInToDemoSchool(userOrRole) : userOrRole;
        await user?.patch?.('/me', { language });
        return openApp(user, path, {
          locale: `${language}-ZA`,
          viewport: viewports[0],
          deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        });
      }
      const page = await arrange({ openAs, strings, language });
      await expect(page.getByRole('heading').or(page.getByRole('progressbar')).first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(isLoading ? 1 : 0);

      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `screenshots/${name}.${language}.${viewport.width}.png` });
      }
      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
}

/** A scene that only opens a route. `path` may be an async function that returns it. */
export function defineRouteScene(name, role, path) {
  defineScene(name, async ({ openAs }) => openAs(role, typeof path === 'string' ? path : await path()));
}

/** Returns the id of the first item of a demo school's list that has every field of `fields`. */
export async function findDemoId(path, fields) {
  const { items } = await (await signInToDemoSchool('principal')).get(path);
  return items.find((item) => Object.entries(fields).every(([name, value]) => item[name] === value)).id;
}
