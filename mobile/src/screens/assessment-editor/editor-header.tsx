import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assessment } from '@/api/types';
import { MenuButton } from '@/components/menu-button';
import { Header } from '@/components/screen/header';
import { joinDetails } from '@/lib/text';

import { useDraftDeletion } from '../reports/use-draft-deletion';

export function EditorHeader({
  assessment: { id, childName, templateName, term, allowedActions },
}: {
  assessment: Assessment;
}): ReactNode {
  const { t } = useTranslation();
  const { confirmDeletion } = useDraftDeletion({ reportType: 'assessments', reportId: id });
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
