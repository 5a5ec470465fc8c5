import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assessment } from '@/api/types';
import { MenuButton } from '@/components/menu-button';
import { Header } from '@/components/screen/header';
import { useDiscardReport } from '@/hooks/use-reports';
import { navigateBack } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

export function EditorHeader({
  assessment: { id, childName, templateName, term, allowedActions },
}: {
  assessment: Assessment;
}): ReactNode {
  const { t } = useTranslation();
  const discardReport = useDiscardReport({ reportType: 'assessments', reportId: id });

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('reports.deleteDraftTitle'),
      message: t('reports.deleteDraftMessage'),
      confirmLabel: t('reports.deleteDraft'),
      isDestructive: true,
      onConfirm: () => discardReport.mutate(undefined, { onSuccess: navigateBack, onError: showErrorToast }),
    });
  }

  const menu = (
    <MenuButton
      title={templateName}
      items={[
        { title: t('reports.preview'), icon: FileText, onPress: () => router.push(`/reports/assessments/${id}`) },
        allowedActions.includes('discard') && {
          title: t('reports.deleteDraft'),
          icon: Trash,
          tone: 'error',
          onPress: confirmDeletion,
        },
      ]}
    />
  );
  return <Header title={childName} subtitle={joinDetails(templateName, t('common.term', { term }))} action={menu} />;
}
