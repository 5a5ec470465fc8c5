import { expect, it } from 'vitest';

import { anonymous, listItems, readBody } from '../../support/api-client.ts';
import { buildChildCsv, buildCsv, CLASS_LIST, importFile, previewFile } from '../../support/class-lists.ts';
import { createEmailAddress, createTestSchool, PASSWORD, registerPrincipal } from '../../support/school.ts';
import { clock, getEmails, runJobs } from '../../support/server.ts';

async function importFamily() {
  const principal = await registerPrincipal();
  const email = createEmailAddress();
  const guardian = { Parent: 'Elna Nel', Email: email };
  await importFile(principal, buildChildCsv(guardian, { ...guardian, Email: email.toUpperCase() }));
  const [child] = await listItems(principal, '/children');
  return { principal, email, guardiansPath: `/children/${child.id}/guardians` };
}

it('sends no invite at import', async () => {
  const { principal, email, guardiansPath } = await importFamily();

  expect(await getEmails(email)).toEqual([]);
  expect(await listItems(principal, guardiansPath)).toMatchObject([{ status: 'invited', isInviteUnsent: true }]);
});

it('gives an imported guardian a pickup code', async () => {
  const { principal } = await importFamily();
  const [child] = await listItems(principal, '/children');

  const people = await listItems(principal, `/children/${child.id}/pickup-people`);

  expect(people).toMatchObject([{ name: 'Elna Nel', isGuardian: true }]);
});

it('sends the unsent invite when the same address is invited from a child’s profile', async () => {
  const { principal, email } = await importFamily();
  const [child] = await listItems(principal, '/children');

  await principal.post('/invites', { role: 'parent', name: 'Elna Nel', email, language: 'en', childIds: [child.id] });

  expect(await getEmails(email)).toHaveLength(1);
});

it('sends each unsent invite once', async () => {
  const { principal, email } = await importFamily();

  await Promise.all([1, 2].map(() => readBody(principal.post('/unsent-invites/send'))));

  expect(await getEmails(email)).toHaveLength(1);
});

it('gives siblings one guardian account', async () => {
  const { principal, email } = await importFamily();

  const [invite, ...otherInvites] = await listItems(principal, '/unsent-invites');

  expect([invite.email, invite.childNames.length, otherInvites]).toEqual([email, 2, []]);
});

it('sends a link with which the guardian can join', async () => {
  const { principal, email, guardiansPath } = await importFamily();
  await principal.post('/unsent-invites/send');
  const inviteToken = (await getEmails(email))[0].text.match(/token=(\w+)/)[1];

  await anonymous.post('/auth/accept-invite', { inviteToken, password: PASSWORD });

  expect(await listItems(principal, guardiansPath)).toMatchObject([{ status: 'active', isInviteUnsent: false }]);
});

it('does not count an expired invite as unsent', async () => {
  const { principal, guardiansPath } = await importFamily();
  await principal.post('/unsent-invites/send');

  clock.setTime('2027-03-20T08:00:00+02:00');
  await runJobs();

  expect(await listItems(principal, guardiansPath)).toMatchObject([{ hasOpenInvite: false, isInviteUnsent: false }]);
});

it('invites only the chosen guardians', async () => {
  const principal = await registerPrincipal();
  await importFile(principal, buildCsv(CLASS_LIST));
  const [chosenInvite, ...otherInvites] = await listItems(principal, '/unsent-invites');

  await principal.post('/unsent-invites/send', { userIds: [chosenInvite.id] });

  expect(await listItems(principal, '/unsent-invites')).toEqual(otherInvites);
});

it('links a new child to an existing account', async () => {
  const { principal, parent } = await createTestSchool();

  await importFile(principal, buildChildCsv({ Parent: parent.name, Email: parent.email }));

  expect(await listItems(parent, '/children')).toHaveLength(2);
});

it('does not link a deactivated account', async () => {
  const { principal, teacher } = await createTestSchool();
  await readBody(principal.patch(`/staff/${teacher.id}`, { status: 'deactivated' }));

  const { rows } = await previewFile(principal, buildChildCsv({ Parent: teacher.name, Email: teacher.email }));

  expect(rows).toMatchObject([{ guardians: [], warnings: [{ code: 'guardian_deactivated' }] }]);
});
