import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useResendInvite } from '@/hooks/use-invites';
import { showErrorToast } from '@/store/toast';

import { type Invitee, InviteSentSheet } from './invite-sent-sheet';

export function ResendInviteButton({
  invitee,
}: {
  invitee: Invitee & { id: string; isInviteUnsent?: boolean };
}): ReactNode {
  const { t } = useTranslation();
  const resendInvite = useResendInvite();
  const inviteUrl = resendInvite.data?.inviteUrl;
  return (
    <>
      <Button
        icon={Send}
        label={t(invitee.isInviteUnsent ? 'invites.send' : 'invites.resend')}
        isLoading={resendInvite.isPending}
        onPress={() => resendInvite.mutate(invitee.id, { onError: showErrorToast })}
      />
      {inviteUrl && <InviteSentSheet invitee={invitee} inviteUrl={inviteUrl} onClose={resendInvite.reset} />}
    </>
  );
}
