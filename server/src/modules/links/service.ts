import { randomBytes } from 'node:crypto';

import { addHours } from 'date-fns/addHours';

import type { LinkPurpose, UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { encryptPayload } from '../../jobs/payload-encryption.ts';
import { enqueueJobs } from '../../jobs/queue.ts';
import { linkEmailJob } from './jobs.ts';
import { findLinkRecipient, type LinkRecipient, upsertLinkTokens } from './queries.ts';
import { buildLinkUrl } from './urls.ts';

const LIFETIME_HOURS: Record<LinkPurpose, number> = { invite: 14 * 24, 'reset-password': 1 };

/** Creates a single-use link for each of `users`, and enqueues the e-mails that carry them. */
export async function sendLinks(
  { database, clock, settings }: Dependencies,
  users: UserRow[],
  purpose: LinkPurpose,
): Promise<{ token: string; url: string }[]> {
  // Hexadecimal, because chat apps drop a trailing `-` or `_` from a link.
  const links = users.map((user) => ({ user, token: randomBytes(20).toString('hex') }));
  await upsertLinkTokens(database, links, purpose, addHours(clock.getTime(), LIFETIME_HOURS[purpose]));
  const payloads = await Promise.all(
    links.map(async ({ token }) => ({ purpose, encryptedToken: await encryptPayload(token, settings.jwtSecret) })),
  );
  await enqueueJobs(database, linkEmailJob, payloads);
  return links.map(({ user, token }) => ({ token, url: buildLinkUrl(settings, user.language, purpose, token) }));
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
