import { API_URL } from '../support/addresses';
import {
  anonymous,
  createEmailAddress,
  createInvite,
  createRatedAssessment,
  createTestSchool,
  getEmails,
  registerPrincipal,
} from '../support/api';
import { defineScene } from '../support/scenes';

/** Each function causes an e-mail in `language`, and returns its address. */
const EMAIL_SENDERS = {
  async invite(language) {
    const email = createEmailAddress();
    await createInvite(await registerPrincipal(), { email, language });
    return email;
  },
  async reset(language) {
    const { email } = await registerPrincipal({ language });
    await anonymous.post('/auth/forgot-password', { email });
    return email;
  },
  async notification(language) {
    const school = await createTestSchool();
    await school.principal.patch('/me', { language });
    await school.teacher.post(`${await createRatedAssessment(school)}/submit`);
    return school.principal.email;
  },
  async erasure(language) {
    const { principal, parent } = await createTestSchool();
    await parent.patch('/me', { language });
    const { id } = await parent.post('/deletion-requests');
    await principal.post(`/deletion-requests/${id}/complete`, { childIds: [] });
    return parent.email;
  },
};

for (const [name, sendEmail] of Object.entries(EMAIL_SENDERS)) {
  defineScene(`email-${name}`, async ({ openAs, language }) => {
    const emails = await getEmails(await sendEmail(language));
    const page = await openAs(null, null);
    await page.setContent(emails.at(-1).html);
    return page;
  });
}

defineScene('link-invite', async ({ openAs, language }) =>
  openAs(null, (await createInvite(await registerPrincipal(), { language })).inviteUrl),
);
defineScene('link-expired', ({ openAs, language }) => openAs(null, `${API_URL}/links/${language}/invite`));
defineScene('link-notifications', ({ openAs, language }) => openAs(null, `${API_URL}/links/${language}/notifications`));
