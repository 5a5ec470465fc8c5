import { readFileSync } from 'node:fs';

import type { LinkPurpose } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { FileResponse } from '../../http/route-definition.ts';
import { getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { type MessageContent, renderMessageHtml } from '../../lib/message-html.ts';
import { formatLinkMessage } from './message.ts';
import { findLinkRecipient } from './queries.ts';

const LOGO_URL = `data:image/svg+xml;base64,${readFileSync(new URL('../../../data/dassie.svg', import.meta.url), 'base64')}`;
const PLATFORMS = ['android', 'ios'] as const;

interface LinkPageRequest {
  language: Language;
  target: LinkPurpose | 'notifications';
  token?: string;
}

async function getPageContent(
  { database, clock, settings }: Dependencies,
  { language, target, token = '' }: LinkPageRequest,
): Promise<MessageContent> {
  const t = getTranslator(language);
  const createContent = (page: 'notifications' | 'expired', appPath: string): MessageContent => ({
    title: t(`links.${page}.title`),
    body: t(`links.${page}.body`),
    action: { label: t('links.openApp'), url: settings.appLinkPrefix + appPath },
  });
  if (target === 'notifications') return createContent('notifications', target);
  const recipient = await findLinkRecipient(database, target, token, clock.getTime());
  if (!recipient) return createContent('expired', '');
  return formatLinkMessage(recipient, target, `${settings.appLinkPrefix}${target}?token=${token}`);
}

/** Mail and chat apps link only to https, so this page forwards to the app's own scheme. It uses up no token. */
export async function renderLinkPage(dependencies: Dependencies, request: LinkPageRequest): Promise<FileResponse> {
  const { language } = request;
  const content = await getPageContent(dependencies, request);
  const t = getTranslator(language);
  const footerLinks = PLATFORMS.flatMap((platform) => {
    const url = dependencies.settings.installUrls[platform];
    return url ? [{ label: t(`links.install.${platform}`), url }] : [];
  });
  const html = renderMessageHtml({
    ...content,
    language,
    senderName: 'Dassie',
    logoUrl: LOGO_URL,
    footer: t('links.installHint'),
    footerLinks,
  });
  return { content: Buffer.from(html), contentType: 'text/html' };
}
