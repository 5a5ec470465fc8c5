import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/request-error';
import type { ReportDocument } from '@/api/types';
import { Button } from '@/components/button';
import { ErrorBanner } from '@/components/form/error-banner';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Columns } from '@/components/layout';
import { type ReportReference, useApproveReport, useReturnReport } from '@/hooks/use-reports';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { getFirstName } from '@/lib/names';
import { navigateBack } from '@/lib/navigation';
import { showErrorToast, showToast } from '@/store/toast';

const MAX_REASON_LENGTH = 1000;

interface ApprovalActionsProps {
  report: ReportReference;
  document: Pick<ReportDocument, 'authorName' | 'allowedActions'>;
}

function ReturnSheet({ report, document, onClose }: ApprovalActionsProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const returnReport = useReturnReport(report);
  const form = useForm({ defaultValues: { reason: '' } });
  const name = getFirstName(document.authorName);

  async function sendReason({ reason }: { reason: string }): Promise<void> {
    await returnReport.mutateAsync(reason);
    showToast(t('reports.returnedToast', { name }));
    navigateBack();
  }

  return (
    <FormSheet
      form={form}
      title={t('reports.returnTitle', { name })}
      submitLabel={t('reports.return')}
      onSubmit={sendReason}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={t('reports.returnReason')}
        hint={t('reports.returnHint')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
    </FormSheet>
  );
}

export function ApprovalActions({ report, document }: ApprovalActionsProps): ReactNode {
  const { t } = useTranslation();
  const approveReport = useApproveReport(report);
  const [isReturning, setIsReturning] = useState(false);

  function handleApproved(): void {
    showToast(t('reports.approvedToast'));
    navigateBack();
  }

  /** After another user's transition, the refetched report removes these actions and their error banner. */
  function handleError(error: Error): void {
    if (!hasErrorCode(error, 'INVALID_TRANSITION')) return;
    showErrorToast(error);
    void refetchActiveQueries();
  }

  return (
    <>
      <ErrorBanner error={approveReport.error} />
      <Columns>
        <Button
          variant="secondary"
          icon={Undo}
          label={t('reports.return')}
          isDisabled={approveReport.isPending || !document.allowedActions.includes('return')}
          onPress={() => setIsReturning(true)}
        />
        <Button
          icon={Check}
          label={t('reports.approve')}
          isLoading={approveReport.isPending}
          onPress={() => approveReport.mutate(undefined, { onSuccess: handleApproved, onError: handleError })}
        />
      </Columns>
      {isReturning && <ReturnSheet report={report} document={document} onClose={() => setIsReturning(false)} />}
    </>
  );
}
