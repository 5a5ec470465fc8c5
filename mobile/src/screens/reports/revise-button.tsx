import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { type ReportReference, useReviseReport } from '@/hooks/use-reports';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

export function ReviseButton({ report }: { report: ReportReference }): ReactNode {
  const { t } = useTranslation();
  const reviseReport = useReviseReport(report);

  function confirmRevision(): void {
    requestConfirmation({
      title: t('reports.reviseTitle'),
      message: t('reports.reviseMessage'),
      confirmLabel: t('reports.revise'),
      onConfirm: () =>
        reviseReport.mutate(undefined, {
          onSuccess: ({ id }) => router.replace(`/${report.reportType}/${id}`),
          onError: showErrorToast,
        }),
    });
  }

  return <IconButton icon={FilePen} label={t('reports.revise')} onPress={confirmRevision} />;
}
