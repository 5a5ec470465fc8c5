import { disconnectApi, fillFields, findText, tapButton, tapTab } from '../support/actions';
import { API_URL } from '../support/addresses';
import { createTestSchool, registerPrincipal } from '../support/api';
import { createSchoolWithFormerChild } from '../support/privacy';
import { defineRouteScene, defineScene } from '../support/scenes';

async function createRequest({ isCompleted }) {
  const { principal, parent, formerChildId } = await createSchoolWithFormerChild();
  const path = `/deletion-requests/${(await parent.post('/deletion-requests')).id}`;
  if (isCompleted) await principal.post(`${path}/complete`, { childIds: [formerChildId] });
  return { principal, path };
}

defineRouteScene('privacy-notice', null, '/privacy-notice');
defineRouteScene('privacy-school', 'principal', '/privacy');
defineRouteScene('privacy-last-principal', 'principal', '/account/privacy');
defineRouteScene('privacy-requests', 'principal', '/deletion-requests');
defineRouteScene('privacy-audit-log', 'principal', '/audit-log');
defineRouteScene('privacy-close-school', 'principal', '/privacy/close-school');

defineScene('privacy-downloading', async ({ openAs, strings }) => {
  const page = await openAs('parent', '/account/privacy');
  await page.route(`${API_URL}/me/export`, () => undefined);
  await tapButton(page, strings.privacy.archives.personal.action);
  return page;
});

defineScene('privacy-download-failed', async ({ openAs, strings }) => {
  const { parent } = await createTestSchool();
  await parent.post('/deletion-requests');
  const page = await openAs(parent, '/account/privacy');
  await findText(page, strings.deletions.own.openTitle).waitFor();
  await disconnectApi(page);
  await tapButton(page, strings.privacy.archives.personal.action);
  await findText(page, strings.privacy.downloadFailed).waitFor();
  return page;
});

for (const status of ['open', 'completed']) {
  defineScene(`privacy-request-${status}`, async ({ openAs }) => {
    const { principal, path } = await createRequest({ isCompleted: status === 'completed' });
    return openAs(principal, path);
  });
}

defineScene('privacy-request-confirmation', async ({ openAs, strings }) => {
  const { principal, path } = await createRequest({ isCompleted: false });
  const page = await openAs(principal, path);
  await tapButton(page, strings.deletions.complete);
  return page;
});

defineScene('privacy-requests-completed', async ({ openAs, strings }) => {
  const page = await openAs((await createRequest({ isCompleted: true })).principal, '/deletion-requests');
  await tapTab(page, strings.deletions.statuses.completed);
  return page;
});

defineScene('privacy-close-invalid', async ({ openAs, strings }) => {
  const page = await openAs(await registerPrincipal(), '/privacy/close-school');
  await tapButton(page, strings.privacy.closing.title);
  await fillFields(page, { [strings.settings.schoolName]: 'Aloe' });
  await tapButton(page, strings.privacy.closing.confirm);
  await findText(page, strings.errors.fields.name_mismatch).waitFor();
  return page;
});

defineScene('privacy-school-closed', async ({ openAs }) => {
  const principal = await registerPrincipal();
  await principal.post('/school/close', { schoolName: principal.schoolName });
  return openAs(principal, '/');
});
