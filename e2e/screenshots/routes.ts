import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { expect } from '@playwright/test';

import { waitUntilIdle } from '../support/actions';
import { API_URL } from '../support/addresses';
import { createTestSchool, registerPrincipal } from '../support/api';
import { defineScene } from '../support/scenes';

const ROLES_BY_GROUP = {
  '(guardian)': 'parent',
  '(principal)': 'principal',
  '(signed-in)': 'principal',
  '(staff)': 'principal',
};
const PARAMETER_VALUES = { reportType: 'assessments', year: '2027' };

/** How each state answers every request but the account's, without which no route opens. */
const REQUEST_HANDLERS = {
  loading: () => undefined,
  error: (route) => route.fulfill({ status: 502 }),
  offline: (route) => route.abort(),
};

function listSignedInRoutes() {
  return Object.entries(ROLES_BY_GROUP).flatMap(([group, role]) =>
    readdirSync(`mobile/src/app/${group}`, { recursive: true })
      .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
      .map((fileName) => ({ role, pattern: `/${fileName.replace('(tabs)/', '').replace(/(\/index)?\.tsx$/, '')}` })),
  );
}

for (const { role, pattern } of listSignedInRoutes()) {
  const name = pattern.match(/\w+/g).join('-');
  const path = pattern.replace(/\[(\w+)\]/g, (_match, parameter) => PARAMETER_VALUES[parameter] ?? randomUUID());

  for (const [state, handleRequest] of Object.entries(REQUEST_HANDLERS)) {
    defineScene(
      `${state}/${name}`,
      async ({ openAs }) => {
        const page = await openAs(role, null);
        await page.route((url) => url.origin === API_URL && url.pathname !== '/me', handleRequest);
        await page.goto(path);
        await expect(page.getByRole('button').first()).toBeVisible();
        return page;
      },
      { isLoading: state === 'loading' },
    );
  }

  // A route with a parameter shows a record, which an empty school lacks.
  if (path === pattern) {
    defineScene(`empty/${name}`, async ({ openAs }) => {
      const page = await openAs(
        role === 'parent' ? (await createTestSchool()).parent : await registerPrincipal(),
        path,
      );
      await waitUntilIdle(page);
      return page;
    });
  }
}
