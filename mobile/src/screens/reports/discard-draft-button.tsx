import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import type { ReportReference } from '@/hooks/use-reports';

import { useDraftDeletion } from './use-draft-deletion';

export function DiscardDraftButton({ report }: { report: ReportReference }): ReactNode {
  const { t } = useTranslation();
  const { confirmDeletion, isDeleting } = useDraftDeletion(report);
  return (
    <Button
      variant="dangerTonal"
      icon={Trash}
      label={t('reports.deleteDraft')}
      isLoading={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
