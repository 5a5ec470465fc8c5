import type { LinkPurpose } from '../../db/tables/users.ts';
import { getTranslator } from '../../i18n/translator.ts';
import type { MessageContent } from '../../lib/message-html.ts';
import type { LinkRecipient } from './queries.ts';

export function formatLinkMessage({ user, school }: LinkRecipient, purpose: LinkPurpose, url: string): MessageContent {
  const t = getTranslator(user.language);
  const values = { name: user.name, schoolName: school.name };
  return {
    title: t(`links.${purpose}.title`, values),
    body: t(`links.${purpose}.body`, values),
    action: { label: t(`links.${purpose}.action`), url },
  };
}
