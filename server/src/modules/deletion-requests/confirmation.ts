import type { ChildRow } from '../../db/tables/children.ts';
import type { UserRow } from '../../db/tables/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatLongDate, getTranslator } from '../../i18n/translator.ts';
import { decryptPayload, encryptPayload } from '../../jobs/payload-encryption.ts';
import { enqueueJobs, type QueuedJob } from '../../jobs/queue.ts';
import type { MessageContent } from '../../lib/message-html.ts';
import { isStaff } from '../accounts/roles.ts';
import { sendSchoolEmail } from '../notifications/email.ts';
import { getInjuryPurgeDate, getPurgeDate } from '../retention/periods.ts';
import { findSchool } from '../schools/queries.ts';

interface DeletionOutcome {
  requester: UserRow;
  completionDate: string;
  erasedChildren: ChildRow[];
  remainingChildren: ChildRow[];
  hasRetainedHours: boolean;
}

interface Confirmation {
  recipient: Pick<UserRow, 'email' | 'language'>;
  content: MessageContent;
}

/** The account no longer has the address, so the payload carries it, encrypted. */
export const deletionConfirmationJob: QueuedJob<{ schoolId: string; encryptedConfirmation: string }> = {
  name: 'send_deletion_confirmation',
  async run(dependencies, { schoolId, encryptedConfirmation }) {
    const school = await findSchool(dependencies.database, schoolId);
    if (!school) return;
    const json = await decryptPayload(encryptedConfirmation, dependencies.settings.jwtSecret);
    const { recipient, content } = JSON.parse(json) as Confirmation;
    await sendSchoolEmail(dependencies, school, recipient, content);
  },
};

/** The text is the same whether or not a child has incidents, so it cannot reveal a restricted one. */
function formatConfirmation(outcome: DeletionOutcome): MessageContent {
  const { requester, completionDate, erasedChildren, remainingChildren, hasRetainedHours } = outcome;
  const { language } = requester;
  const t = getTranslator(language);
  const purgeDate = formatLongDate(getPurgeDate(completionDate), language);
  const erasedItems = [
    t('privacy.confirmation.erasedAccount'),
    erasedChildren.length + remainingChildren.length > 0 && t('privacy.confirmation.erasedGuardianRecords'),
    (isStaff(requester) || hasRetainedHours) && t('privacy.confirmation.erasedStaffRecords'),
    ...erasedChildren.map(({ firstName }) => t('privacy.confirmation.erasedChild', { firstName })),
  ];
  const retainedItems = [
    hasRetainedHours && t('privacy.confirmation.retainedHours', { purgeDate }),
    ...erasedChildren.map(({ firstName, dateOfBirth }) => {
      const injuryPurgeDate = formatLongDate(getInjuryPurgeDate(completionDate, dateOfBirth), language);
      return t('privacy.confirmation.retainedChild', { firstName, purgeDate, injuryPurgeDate });
    }),
    ...remainingChildren.map(({ firstName }) => t('privacy.confirmation.remainingChild', { firstName })),
    t('privacy.confirmation.remainingMentions'),
  ];
  const formatList = (heading: string, items: (string | false)[]): string =>
    [heading, ...items.filter(Boolean)].join('\n• ');
  return {
    title: t('privacy.confirmation.title'),
    body: [
      t('privacy.confirmation.introduction', { date: formatLongDate(completionDate, language) }),
      formatList(t('privacy.confirmation.erasedHeading'), erasedItems),
      formatList(t('privacy.confirmation.retainedHeading'), retainedItems),
    ].join('\n\n'),
  };
}

export async function enqueueConfirmation(
  { database, settings }: Dependencies,
  outcome: DeletionOutcome,
): Promise<void> {
  const { schoolId, email, language } = outcome.requester;
  const confirmation: Confirmation = { recipient: { email, language }, content: formatConfirmation(outcome) };
  const encryptedConfirmation = await encryptPayload(JSON.stringify(confirmation), settings.jwtSecret);
  await enqueueJobs(database, deletionConfirmationJob, [{ schoolId, encryptedConfirmation }]);
}
