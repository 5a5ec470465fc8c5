import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Leave } from '@/api/types';
import { Button } from '@/components/button';
import { ErrorBanner } from '@/components/form/error-banner';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Columns } from '@/components/layout';
import { useApproveLeave, useCancelLeave, useDeclineLeave } from '@/hooks/use-leave';
import { requestConfirmation } from '@/store/confirmation';

function DeclineSheet({ leave, onClose }: { leave: Leave; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const declineLeave = useDeclineLeave(leave.id);
  const form = useForm({ defaultValues: { reason: '' } });
  return (
    <FormSheet
      form={form}
      title={t('leave.declineTitle')}
      subtitle={leave.userName}
      submitLabel={t('leave.decline')}
      onSubmit={({ reason }) => declineLeave.mutateAsync(reason)}
      onClose={onClose}
    >
      <TextField form={form} name="reason" label={t('attendance.reason')} isOptional />
    </FormSheet>
  );
}

export function LeaveActions({ leave }: { leave: Leave }): ReactNode {
  const { t } = useTranslation();
  const approveLeave = useApproveLeave(leave.id);
  const cancelLeave = useCancelLeave(leave.id);
  const [isDeclining, setIsDeclining] = useState(false);
  const canDecide = leave.allowedActions.includes('approve');

  function confirmCancellation(): void {
    requestConfirmation({
      title: t('leave.cancelTitle'),
      message: t(leave.status === 'approved' ? 'leave.cancelApprovedMessage' : 'leave.cancelPendingMessage'),
      confirmLabel: t('leave.cancel'),
      cancelLabel: t('leave.keep'),
      isDestructive: true,
      onConfirm: cancelLeave.mutate,
    });
  }

  return (
    <>
      <ErrorBanner error={approveLeave.error ?? cancelLeave.error} />
      {canDecide && (
        <Columns>
          <Button variant="secondary" label={t('leave.decline')} onPress={() => setIsDeclining(true)} />
          <Button
            icon={Check}
            label={t('leave.approve')}
            isLoading={approveLeave.isPending}
            onPress={approveLeave.mutate}
          />
        </Columns>
      )}
      {!canDecide && leave.allowedActions.includes('cancel') && (
        <Button
          variant="dangerTonal"
          label={t('leave.cancel')}
          isLoading={cancelLeave.isPending}
          onPress={confirmCancellation}
        />
      )}
      {isDeclining && <DeclineSheet leave={leave} onClose={() => setIsDeclining(false)} />}
    </>
  );
}
