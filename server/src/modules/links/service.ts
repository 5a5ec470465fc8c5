import { randomBytes } from 'node:crypto';

import { addHours } from 'date-fns';

import type { LinkPurpose, UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { encryptPayload } from '../../jobs/payload-encryption.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import { linkEmailJob } from './jobs.ts';
import { findLinkRecipient, type LinkRecipient, upsertLinkToken } from './queries.ts';
import { buildLinkUrl } from './urls.ts';

const LIFETIME_HOURS: Record<LinkPurpose, number> = { invite: 14 * 24, 'reset-password': 1 };

/** Creates a single-use link for `user` and enqueues the e-mail that carries it. */
export async function sendLink(
  { database, clock, settings }: Dependencies,
  user: UserRow,
  purpose: LinkPurpose,
): Promise<{ token: string; url: string }> {
  // Hexadecimal, because chat apps drop a trailing `-` or `_` from a link.
  const token = randomBytes(20).toString('hex');
  await upsertLinkToken(database, user, purpose, token, addHours(clock.getTime(), LIFETIME_HOURS[purpose]));
  const encryptedToken = await encryptPayload(token, settings.jwtSecret);
  await enqueueJobs(database, linkEmailJob, [{ purpose, encryptedToken }]);
  return { token, url: buildLinkUrl(settings, user.language, purpose, token) };
}

export async function getLinkRecipient(
  { database, clock }: Dependencies,
  purpose: LinkPurpose,
  token: string,
): Promise<LinkRecipient> {
  const recipient = await findLinkRecipient(database, purpose, token, clock.getTime());
  if (!recipient) throw new ApiError('LINK_INVALID', `The token for purpose=${purpose} is unknown, used or expired`);
  return recipient;
}
