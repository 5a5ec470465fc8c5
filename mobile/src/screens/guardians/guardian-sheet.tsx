import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary, Guardian } from '@/api/types';
import { Button } from '@/components/button';
import { ContactRows } from '@/components/contact-rows';
import { Sheet } from '@/components/sheet';
import { useIsPrincipal } from '@/hooks/use-account';
import { useUnlinkGuardian } from '@/hooks/use-children';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { ResendInviteButton } from '../invites/resend-invite-button';

export function GuardianSheet({
  child,
  guardian,
  onClose,
}: {
  child: ChildSummary;
  guardian: Guardian;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isPrincipal = useIsPrincipal();
  const unlinkGuardian = useUnlinkGuardian(child.id);

  function confirmUnlink(): void {
    requestConfirmation({
      title: t('guardians.unlinkTitle', { name: guardian.name }),
      message: t('guardians.unlinkMessage', { childName: child.firstName }),
      confirmLabel: t('guardians.unlink'),
      isDestructive: true,
      onConfirm: () => unlinkGuardian.mutate(guardian.id, { onSuccess: onClose, onError: showErrorToast }),
    });
  }

  return (
    <Sheet
      title={guardian.name}
      subtitle={joinDetails(t(`guardians.relations.${guardian.relation}`), t(`common.languages.${guardian.language}`))}
      onClose={onClose}
    >
      <ContactRows person={guardian} />
      {isPrincipal && guardian.status === 'invited' && <ResendInviteButton invitee={guardian} />}
      {isPrincipal && (
        <Button
          variant="dangerTonal"
          icon={Unlink}
          label={t('guardians.unlink')}
          isLoading={unlinkGuardian.isPending}
          onPress={confirmUnlink}
        />
      )}
    </Sheet>
  );
}
