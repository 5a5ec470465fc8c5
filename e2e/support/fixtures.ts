import { expect, test as baseTest } from '@playwright/test';

import { API_URL, APP_URL } from './addresses';
import { anonymous } from './api';

/** Counts open requests and unanswered messages to the worker in which the browser runs SQLite. */
function countPendingOperations() {
  window.pendingOperationCount = 0;
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      window.pendingOperationCount++;
      this.addEventListener('loadend', () => setTimeout(() => window.pendingOperationCount--));
      super.send(body);
    }
  };
  window.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener('message', () => window.pendingOperationCount--);
    }

    postMessage(...parameters) {
      window.pendingOperationCount++;
      super.postMessage(...parameters);
    }
  };
}

export const test = baseTest.extend({
  /** Opens the app in a browser context of its own, signed in as `user` if one is given. */
  openApp: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (user?, path = '/', contextOptions = {}) => {
      const localStorage = [
        { name: 'apiUrl', value: API_URL },
        ...(user ? [{ name: 'accessToken', value: user.token }] : []),
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      await context.addInitScript(countPendingOperations);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      page.on('console', (message) => {
        // Chromium itself logs each refused or failed request.
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
          pageErrors.push(message.text());
      });
      if (path) await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    await anonymous.put('/dev/clock', { now: null });
    expect(pageErrors).toEqual([]);
  },
});
