import { API_URL } from './addresses';

/** Screens lower in the navigation stack stay in the DOM, so every locator is limited to what is shown. */
export function findText(scope, text) {
  return scope.getByText(text).and(scope.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first();
}

/** Matches the start of the accessible name, which for a row continues with its subtitle. */
export function findButton(scope, name) {
  return scope.getByRole('button', { name: new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`) }).first();
}

export function tapButton(scope, name) {
  return findButton(scope, name).click();
}

export function tapTab(page, name) {
  return page.getByRole('tab', { name }).first().click();
}

export function chooseOption(scope, name) {
  return scope.getByRole('radio', { name }).first().click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
}

export async function pickDateTime(page, label, value) {
  await tapButton(page, label);
  const picker = page.getByRole('dialog', { name: label }).last();
  await picker.locator('input').fill(value);
  await picker.getByRole('button').last().click();
}

export function confirmDialog(page, name) {
  return tapButton(page.getByRole('alertdialog'), name);
}

/** Makes the API unreachable while the app itself can still be reloaded, as on a phone without a signal. */
export function disconnectApi(page) {
  return page.route(`${API_URL}/**`, (route) => route.abort());
}

export function reconnectApi(page) {
  return page.unroute(`${API_URL}/**`);
}

/** Waits until the app has no request in flight and no write to its local database pending. */
export function waitUntilIdle(page) {
  return page.waitForFunction(() => window.pendingOperationCount === 0);
}

export async function restartApp(page) {
  await waitUntilIdle(page);
  await page.reload();
}

/** Sends the app to the background (`hidden`) or the foreground (`visible`). */
export function setAppVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
