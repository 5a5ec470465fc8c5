import { fillFields, tapButton } from '../support/actions';
import { defineRouteScene, defineScene, findDemoId } from '../support/scenes';

const getChildPath = async () => `/children/${await findDemoId('/children', { firstName: 'Ben' })}`;

defineRouteScene('children', 'principal', '/children');
defineRouteScene('class', 'principal', async () => `/classes/${await findDemoId('/classes', { name: 'Meerkats' })}`);
defineRouteScene('class-form', 'principal', '/classes/new');
defineRouteScene('child-profile', 'principal', getChildPath);
defineRouteScene('child-form', 'principal', async () => `${await getChildPath()}/edit`);
defineRouteScene('invite-guardian', 'principal', async () => `${await getChildPath()}/invite`);
defineRouteScene('staff', 'principal', '/staff');
defineRouteScene(
  'staff-member',
  'principal',
  async () => `/staff/${await findDemoId('/staff', { name: 'Pieter Marais' })}`,
);
defineRouteScene('invite-staff', 'principal', '/staff/invite');
defineRouteScene('settings', 'principal', '/settings');
defineRouteScene('plan', 'principal', '/settings/plan');
defineRouteScene('term-dates', 'principal', '/settings/terms/2027');

defineScene('child-search', async ({ openAs, strings }) => {
  const page = await openAs('teacher', '/children');
  await fillFields(page, { [strings.children.search]: 'zu' });
  return page;
});

defineScene('guardian-sheet', async ({ openAs }) => {
  const page = await openAs('principal', await getChildPath());
  await tapButton(page, 'Kevin Naidoo');
  return page;
});

defineScene('invite-sent', async ({ openAs, strings }) => {
  const page = await openAs('principal', `/staff/${await findDemoId('/staff', { status: 'invited' })}`);
  await tapButton(page, strings.invites.resend);
  await page.getByRole('dialog').waitFor();
  return page;
});
