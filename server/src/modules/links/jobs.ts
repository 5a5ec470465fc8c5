import type { LinkPurpose } from '../../db/tables/users.ts';
import { decryptPayload } from '../../jobs/payload-encryption.ts';
import type { QueuedJob } from '../../jobs/queue.ts';
import { sendSchoolEmail } from '../notifications/email.ts';
import { formatLinkMessage } from './message.ts';
import { findLinkRecipient } from './queries.ts';
import { buildLinkUrl } from './urls.ts';

export const linkEmailJob: QueuedJob<{ purpose: LinkPurpose; encryptedToken: string }> = {
  name: 'send_link_email',
  async run(dependencies, { purpose, encryptedToken }) {
    const { database, settings, clock } = dependencies;
    const token = await decryptPayload(encryptedToken, settings.jwtSecret);
    const recipient = await findLinkRecipient(database, purpose, token, clock.getTime());
    if (!recipient) return;
    const url = buildLinkUrl(settings, recipient.user.language, purpose, token);
    await sendSchoolEmail(dependencies, recipient.school, recipient.user, formatLinkMessage(recipient, purpose, url));
  },
};
