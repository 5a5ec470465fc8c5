import { describe, expect, it } from 'vitest';

import { anonymous, formatError, listItems } from '../../support/api-client.ts';
import { startAssessment } from '../../support/assessments.ts';
import {
  buildInvite,
  createChild,
  createEmailAddress,
  createInvite,
  createTestSchool,
  PASSWORD,
  registerPrincipal,
} from '../../support/school.ts';
import { clock, getEmails, queryRows } from '../../support/server.ts';

const acceptInvite = (inviteToken) => anonymous.post('/auth/accept-invite', { inviteToken, password: PASSWORD });
const openLink = (url) => anonymous.get(url.replace('https://dassie.example', ''));

describe('invite link', () => {
  it('is e-mailed in the language of the invitee', async () => {
    const email = createEmailAddress();

    const { inviteUrl } = await createInvite(await registerPrincipal(), { email, language: 'af' });

    expect(await getEmails(email)).toMatchObject([
      { subject: 'Sunflower nooi jou na Dassie', text: expect.stringContaining(inviteUrl) },
    ]);
  });

  it('is a page that opens the app', async () => {
    const { inviteUrl, inviteToken } = await createInvite(await registerPrincipal());

    expect((await openLink(inviteUrl)).text).toContain(`href="dassie://invite?token=${inviteToken}"`);
  });

  it('escapes the school name on its page', async () => {
    const { inviteUrl } = await createInvite(await registerPrincipal({ schoolName: '<b>Tom & Co</b>' }));

    expect((await openLink(inviteUrl)).text).toContain('&lt;b&gt;Tom &amp; Co&lt;/b&gt; has invited you');
  });

  it('has its token in no table in plain text', async () => {
    const { inviteToken } = await createInvite(await registerPrincipal());

    const rows = [
      await queryRows('select * from link_tokens'),
      await queryRows('select * from graphile_worker._private_jobs'),
    ];

    expect(JSON.stringify(rows)).not.toContain(inviteToken);
  });

  it('works once', async () => {
    const { inviteToken } = await createInvite(await registerPrincipal());
    await acceptInvite(inviteToken);

    expect(formatError(await acceptInvite(inviteToken))).toBe('400 LINK_INVALID');
  });

  it('expires after 14 days', async () => {
    const { inviteToken } = await createInvite(await registerPrincipal());

    clock.setTime('2027-03-16T08:01:00+02:00');

    expect(formatError(await acceptInvite(inviteToken))).toBe('400 LINK_INVALID');
  });

  it('explains an expired link in the language of the invitee', async () => {
    const { inviteUrl } = await createInvite(await registerPrincipal(), { language: 'af' });

    clock.setTime('2027-03-17T08:00:00+02:00');

    expect((await openLink(inviteUrl)).text).toContain('Hierdie skakel werk nie meer nie');
  });

  it('is replaced by a resend', async () => {
    const principal = await registerPrincipal();
    const invite = await createInvite(principal);

    const resentInvite = (await principal.post(`/invites/${invite.userId}/resend`)).body;

    expect((await acceptInvite(invite.inviteToken)).status).toBe(400);
    expect((await acceptInvite(resentInvite.inviteToken)).status).toBe(200);
  });

  it('stops working when revoked', async () => {
    const principal = await registerPrincipal();
    const { userId, inviteToken } = await createInvite(principal);

    await principal.delete(`/invites/${userId}`);

    expect(formatError(await acceptInvite(inviteToken))).toBe('400 LINK_INVALID');
  });

  it('cannot be issued for an active account', async () => {
    const { principal, teacher } = await createTestSchool();

    expect(formatError(await principal.post(`/invites/${teacher.id}/resend`))).toBe('409 INVITE_NOT_OPEN');
  });
});

describe('inviting an existing address', () => {
  it('links a second child to the same account', async () => {
    const { principal, parent, classId } = await createTestSchool();
    const siblingId = await createChild(principal, classId);

    const invite = await createInvite(principal, { role: 'parent', email: parent.email, childIds: [siblingId] });

    expect(invite).toEqual({ userId: parent.id, inviteToken: null, inviteUrl: null });
    expect(await listItems(parent, '/children')).toHaveLength(2);
  });

  it('sends a new link to a parent whose invite has expired', async () => {
    const { principal, classId, childId } = await createTestSchool();
    const invitee = { role: 'parent', email: createEmailAddress() };
    await createInvite(principal, { ...invitee, childIds: [childId] });
    clock.setTime('2027-03-17T08:00:00+02:00');

    const invite = await createInvite(principal, { ...invitee, childIds: [await createChild(principal, classId)] });

    expect((await acceptInvite(invite.inviteToken)).status).toBe(200);
  });

  it('keeps an open link valid when a second child is linked', async () => {
    const { principal, classId, childId } = await createTestSchool();
    const invitee = { role: 'parent', email: createEmailAddress() };
    const { inviteToken } = await createInvite(principal, { ...invitee, childIds: [childId] });

    await createInvite(principal, { ...invitee, childIds: [await createChild(principal, classId)] });

    expect((await acceptInvite(inviteToken)).status).toBe(200);
  });

  it('keeps a guardian linked when their staff invite is revoked twice', async () => {
    const { principal, childId } = await createTestSchool();
    const { userId } = await createInvite(principal, { childIds: [childId] });

    await principal.delete(`/invites/${userId}`);
    await principal.delete(`/invites/${userId}`);

    const guardians = await listItems(principal, `/children/${childId}/guardians`);
    expect(guardians.map(({ id }) => id)).toContain(userId);
  });

  it('makes a teacher a guardian without changing the role', async () => {
    const { principal, teacher, childId } = await createTestSchool();

    await createInvite(principal, { role: 'parent', email: teacher.email, childIds: [childId] });

    expect((await teacher.get('/me')).body).toMatchObject({ role: 'teacher', isGuardian: true });
  });

  it('makes a parent a teacher', async () => {
    const { principal, parent } = await createTestSchool();

    await createInvite(principal, { role: 'teacher', email: parent.email });

    expect((await parent.get('/me')).body).toMatchObject({ role: 'teacher', isGuardian: true });
  });

  it('refuses a second staff invite', async () => {
    const { principal, teacher } = await createTestSchool();

    expect(formatError(await principal.post('/invites', buildInvite({ email: teacher.email })))).toBe(
      '409 EMAIL_IN_USE',
    );
  });

  it('keeps a former teacher on record when the new invite is revoked', async () => {
    const school = await createTestSchool();
    const { principal, teacher } = school;
    await startAssessment(school);
    await principal.patch(`/staff/${teacher.id}`, { status: 'deactivated' });
    await createInvite(principal, { email: teacher.email });

    await principal.delete(`/invites/${teacher.id}`);

    expect(await listItems(principal, '/staff')).toContainEqual(
      expect.objectContaining({ id: teacher.id, status: 'deactivated' }),
    );
  });
});
