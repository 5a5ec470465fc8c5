import type { SchoolRow } from '../../db/tables/schools.ts';
import type { UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getTranslator } from '../../i18n/translator.ts';
import { type MessageContent, renderMessageHtml } from '../../lib/message-html.ts';
import { readLogo } from '../schools/logo.ts';

const LOGO_CONTENT_ID = 'logo@dassie';

/** Sends an e-mail under the school's name and logo. Call it from a job, so that a failure is retried. */
export async function sendSchoolEmail(
  dependencies: Dependencies,
  school: SchoolRow,
  { email, language }: Pick<UserRow, 'email' | 'language'>,
  content: MessageContent,
): Promise<void> {
  const logo = await readLogo(dependencies, school);
  const { body, action } = content;
  const footer = action ? getTranslator(language)('links.installHint') : '';
  const senderName = school.name;
  await dependencies.mailer.sendEmail({
    to: email,
    senderName,
    subject: content.title,
    text: [body, action && `${action.label}: ${action.url}`, footer, senderName].filter(Boolean).join('\n\n'),
    html: renderMessageHtml({ ...content, language, senderName, footer, logoUrl: logo && `cid:${LOGO_CONTENT_ID}` }),
    attachments: logo ? [{ ...logo, cid: LOGO_CONTENT_ID }] : [],
  });
}
