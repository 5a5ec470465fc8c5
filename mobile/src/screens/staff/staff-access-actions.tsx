import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffMember } from '@/api/types';
import { Button } from '@/components/button';
import { ErrorBanner } from '@/components/form/error-banner';
import { useRevokeInvite } from '@/hooks/use-invites';
import { useUpdateStaffMember } from '@/hooks/use-staff';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { ResendInviteButton } from '../invites/resend-invite-button';

export function StaffAccessActions({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const updateMember = useUpdateStaffMember(member.id);
  const revokeInvite = useRevokeInvite();

  function confirmRevocation(): void {
    requestConfirmation({
      title: t('invites.revokeTitle', { name: member.name }),
      message: t('invites.revokeMessage'),
      confirmLabel: t('invites.revoke'),
      isDestructive: true,
      onConfirm: () => revokeInvite.mutate(member.id, { onSuccess: navigateBack, onError: showErrorToast }),
    });
  }

  function confirmDeactivation(): void {
    requestConfirmation({
      title: t('staff.deactivateTitle', { name: member.name }),
      message: t(member.isGuardian ? 'staff.deactivateGuardianMessage' : 'staff.deactivateMessage'),
      confirmLabel: t('staff.deactivate'),
      isDestructive: true,
      onConfirm: () => updateMember.mutate({ status: 'deactivated' }),
    });
  }

  if (member.status === 'invited') {
    return (
      <>
        <ResendInviteButton invitee={member} />
        <Button
          variant="dangerTonal"
          label={t('invites.revoke')}
          isLoading={revokeInvite.isPending}
          onPress={confirmRevocation}
        />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={updateMember.error} />
      {member.status === 'active' ? (
        <Button
          variant="dangerTonal"
          label={t('staff.deactivate')}
          isLoading={updateMember.isPending}
          onPress={confirmDeactivation}
        />
      ) : (
        <Button
          label={t('staff.reactivate')}
          isLoading={updateMember.isPending}
          onPress={() => updateMember.mutate({ status: 'active' })}
        />
      )}
    </>
  );
}
