import { expect } from '@playwright/test';

import * as af from '../../mobile/src/i18n/af';
import * as en from '../../mobile/src/i18n/en';
import { signInToDemoSchool } from './api';
import { test } from './fixtures';
import { applyFontScale } from './font-scale';
import { listSeriousViolations, listTextDefects } from './screen-checks';

const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 740 },
];
const LAYOUT_DELAY_MS = 250;
const LARGE_FONT_SCALE = 1.3;

export const STRINGS_BY_LANGUAGE = { en, af };

/**
 * Captures `screenshots/<name>.<width>.png` for each viewport, and `<name>.large-text.png` for the last one.
 * A text defect or a serious axe-core violation fails the test once it ends.
 */
export async function captureScreen(page, name, viewports = PHONE_VIEWPORTS) {
  const defects = await listSeriousViolations(page);
  async function captureVariant(variant) {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
    defects.push(...(await listTextDefects(page)).map((defect) => `${variant}: ${defect}`));
  }
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await captureVariant(viewport.width);
  }
  await applyFontScale(page, LARGE_FONT_SCALE);
  await captureVariant('large-text');
  expect.soft(defects, name).toEqual([]);
}

/**
 * Captures a screen in each language. `arrange` returns the page, and receives `openAs(userOrDemoRole, path)`, the
 * app's `strings` in that language, and `language`.
 */
export function defineScene(name, arrange, { viewports = PHONE_VIEWPORTS, isLoading = false } = {}) {
  for (const [language, strings] of Object.entries(STRINGS_BY_LANGUAGE)) {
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
      if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
      await captureScreen(page, `${name}.${language}`, viewports);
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
