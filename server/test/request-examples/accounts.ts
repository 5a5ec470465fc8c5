import {
  buildInvite,
  buildRegistration,
  createEmailAddress,
  createInvite,
  createParent,
  PASSWORD,
  requestResetToken,
} from '../support/school.ts';

const inviteParent = ({ principal, childId }) => createInvite(principal, { role: 'parent', childIds: [childId] });

export default {
  getHealth: () => ({}),
  registerSchool: () => ({ body: buildRegistration() }),
  signIn: ({ teacher }) => ({ body: { email: teacher.email, password: PASSWORD } }),
  renewAccessToken: () => ({}),
  requestPasswordReset: () => ({ body: { email: createEmailAddress() } }),
  async resetPassword({ principal, childId }) {
    const { email } = await createParent(principal, [childId]);
    return { body: { resetToken: await requestResetToken(email), password: PASSWORD } };
  },
  getAccount: () => ({}),
  updateAccount: () => ({ body: { phone: '082 123 4567' } }),
  changePassword: async ({ principal, childId }) => ({
    caller: await createParent(principal, [childId]),
    body: { currentPassword: PASSWORD, password: PASSWORD },
  }),

  createInvite: ({ childId }) => ({ body: buildInvite({ role: 'parent', childIds: [childId] }) }),
  resendInvite: async (school) => ({ params: { userId: (await inviteParent(school)).userId } }),
  revokeInvite: async ({ principal }) => ({
    params: { userId: (await createInvite(principal, { role: 'principal' })).userId },
  }),
  previewInvite: async (school) => ({ body: { inviteToken: (await inviteParent(school)).inviteToken } }),
  acceptInvite: async (school) => ({
    body: { inviteToken: (await inviteParent(school)).inviteToken, password: PASSWORD },
  }),
  getLinkPage: async (school) => ({
    params: { language: 'en', target: 'invite' },
    query: { token: (await inviteParent(school)).inviteToken },
  }),
};
