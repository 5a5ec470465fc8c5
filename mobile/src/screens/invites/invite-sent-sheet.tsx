import MailCheck from 'lucide-react-native/icons/mail-check';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewInvite } from '@/api/types';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useDeviceServices } from '@/device/environment';
import { useAccount } from '@/hooks/use-account';
import { getFirstName } from '@/lib/names';
import { showErrorToast } from '@/store/toast';

export type Invitee = Pick<NewInvite, 'name' | 'email' | 'language'>;

export function InviteSentSheet({
  invitee,
  inviteUrl,
  onClose,
}: {
  invitee: Invitee;
  inviteUrl: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useDeviceServices();
  const schoolName = useAccount().data?.schoolName;
  const name = getFirstName(invitee.name);

  function shareInvite(): void {
    shareText(t('invites.shareMessage', { lng: invitee.language, name, schoolName, inviteUrl })).catch(showErrorToast);
  }

  return (
    <Sheet title={t('invites.statuses.invited')} onClose={onClose}>
      <Banner tone="success" icon={MailCheck} message={t('invites.emailed', { email: invitee.email })} />
      <Text color="textSecondary">{t('invites.shareHint', { name })}</Text>
      <Button icon={Share} label={t('invites.shareLink')} onPress={shareInvite} />
      <Button variant="link" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
