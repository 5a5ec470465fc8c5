import { disconnectApi, findText, restartApp } from '../support/actions';
import { defineScene } from '../support/scenes';

defineScene('offline-children', async ({ openAs, strings }) => {
  const page = await openAs('teacher', '/children');
  await findText(page, 'Meerkats').waitFor();
  await disconnectApi(page);
  await restartApp(page);
  await findText(page, strings.outbox.offline).waitFor();
  return page;
});
