import { disconnectApi, findText, restartApp } from '../support/actions';
import { API_URL } from '../support/addresses';
import { registerPrincipal } from '../support/api';
import { defineScene } from '../support/scenes';

for (const route of ['home', 'children', 'approve', 'staff', 'notifications', 'unsent']) {
  defineScene(`empty-${route}`, async ({ openAs }) => openAs(await registerPrincipal(), `/${route}`));
}

for (const [route, apiPath] of Object.entries({ home: '/home/staff', staff: '/staff' })) {
  defineScene(
    `loading-${route}`,
    async ({ openAs }) => {
      const page = await openAs('principal', null);
      await page.route(API_URL + apiPath, () => undefined);
      await page.goto(`/${route}`);
      return page;
    },
    { isLoading: true },
  );
}

defineScene('error-staff', async ({ openAs, strings }) => {
  const page = await openAs('principal', null);
  await page.route(`${API_URL}/staff`, (route) => route.fulfill({ status: 502 }));
  await page.goto('/staff');
  await findText(page, strings.errors.loadTitle).waitFor();
  return page;
});

defineScene('offline-children', async ({ openAs, strings }) => {
  const page = await openAs('teacher', '/children');
  await findText(page, 'Meerkats').waitFor();
  await disconnectApi(page);
  await restartApp(page);
  await findText(page, strings.outbox.offline).waitFor();
  return page;
});
