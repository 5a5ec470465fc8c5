import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { type ReportReference, useDiscardReport } from '@/hooks/use-reports';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

/** Deletes the draft after a confirmation, and leaves its editor. */
export function DiscardDraftButton({ report }: { report: ReportReference }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useDiscardReport(report);
  const label = t('reports.deleteDraft');

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('reports.deleteDraftTitle'),
      message: t('reports.deleteDraftMessage'),
      confirmLabel: label,
      isDestructive: true,
      onConfirm: () => mutate(undefined, { onSuccess: navigateBack, onError: showErrorToast }),
    });
  }

  return <Button variant="dangerTonal" icon={Trash} label={label} isLoading={isPending} onPress={confirmDeletion} />;
}
