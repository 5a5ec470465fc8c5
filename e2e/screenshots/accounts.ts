import { tapButton } from '../support/actions';
import { createEmailAddress, createInvite, registerPrincipal } from '../support/api';
import { defineRouteScene, defineScene } from '../support/scenes';

defineRouteScene('sign-in', null, '/sign-in');
defineRouteScene('forgot-password', null, '/forgot-password');
defineRouteScene('reset-password', null, '/reset-password?token=0');
defineRouteScene('invite-expired', null, '/invite?token=0');
defineRouteScene('not-found', null, '/unknown');
defineRouteScene('account', 'parent', '/account');
defineRouteScene('change-password', 'parent', '/account/password');

defineScene('register-school-invalid', async ({ openAs, strings }) => {
  const page = await openAs(null, '/register-school');
  await tapButton(page, strings.auth.startTrial);
  return page;
});

defineScene('forgot-password-sent', async ({ openAs, strings }) => {
  const page = await openAs(null, `/forgot-password?email=${createEmailAddress()}`);
  await tapButton(page, strings.auth.sendResetLink);
  return page;
});

defineScene('invite', async ({ openAs, language }) => {
  const { inviteToken } = await createInvite(await registerPrincipal(), { language });
  return openAs(null, `/invite?token=${inviteToken}`);
});

defineScene('sign-out-dialog', async ({ openAs, strings }) => {
  const page = await openAs('parent', '/account');
  await tapButton(page, strings.account.signOut);
  return page;
});
