import { useTranslation } from 'react-i18next';

import { type ReportReference, useDiscardReport } from '@/hooks/use-reports';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

/** `confirmDeletion` deletes the draft after a confirmation, and leaves its editor. */
export function useDraftDeletion(report: ReportReference): { confirmDeletion: () => void; isDeleting: boolean } {
  const { t } = useTranslation();
  const discardReport = useDiscardReport(report);

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('reports.deleteDraftTitle'),
      message: t('reports.deleteDraftMessage'),
      confirmLabel: t('reports.deleteDraft'),
      isDestructive: true,
      // Deleting an unsent draft unmounts its editor, which would cancel the callbacks of `mutate`.
      onConfirm: () => void discardReport.mutateAsync().then(navigateBack, showErrorToast),
    });
  }

  return { confirmDeletion, isDeleting: discardReport.isPending };
}
