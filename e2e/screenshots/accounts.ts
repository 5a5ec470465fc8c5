import { fillFields, findText, tapButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { createEmailAddress, createInvite, createUser, PASSWORD, registerPrincipal } from '../support/api';
import { defineRouteScene, defineScene } from '../support/scenes';

async function submitCredentials(page, strings, email) {
  await fillFields(page, { [strings.common.email]: email, [strings.auth.password]: PASSWORD });
  await tapButton(page, strings.auth.signIn);
}

defineRouteScene('sign-in', null, '/sign-in');
defineRouteScene('forgot-password', null, '/forgot-password');
defineRouteScene('reset-password', null, '/reset-password?token=0');
defineRouteScene('invite-expired', null, '/invite?token=0');
defineRouteScene('not-found', null, '/unknown');
defineRouteScene('account', 'parent', '/account');
defineRouteScene('change-password', 'parent', '/account/password');

defineScene('sign-in-saving', async ({ openAs, strings }) => {
  const page = await openAs(null, '/sign-in');
  await page.route(`${API_URL}/auth/login`, () => undefined);
  await submitCredentials(page, strings, createEmailAddress());
  return page;
});

defineScene('sign-in-refused', async ({ openAs, strings }) => {
  const page = await openAs(null, '/sign-in');
  await submitCredentials(page, strings, createEmailAddress());
  await findText(page, strings.errors.codes.INVALID_CREDENTIALS).waitFor();
  return page;
});

defineScene('sign-in-school-choice', async ({ openAs, strings }) => {
  const { email } = await registerPrincipal();
  await createUser(await registerPrincipal({ schoolName: 'Baobab Nursery' }), { email });
  const page = await openAs(null, '/sign-in');
  await submitCredentials(page, strings, email);
  await page.getByRole('dialog').waitFor();
  return page;
});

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

defineScene('reset-password-expired', async ({ openAs, strings }) => {
  const page = await openAs(null, '/reset-password?token=0');
  await fillFields(page, { [strings.auth.newPassword]: PASSWORD });
  await tapButton(page, strings.auth.saveAndSignIn);
  await findText(page, strings.auth.resetInvalidTitle).waitFor();
  return page;
});

defineScene('account-details-invalid', async ({ openAs, strings }) => {
  const page = await openAs('parent', '/account');
  await tapButton(page, strings.common.phone);
  await page.getByRole('textbox', { name: strings.common.phone }).fill('082 555');
  await tapButton(page, strings.common.save);
  await findText(page, strings.errors.fields.invalid_phone).waitFor();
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
