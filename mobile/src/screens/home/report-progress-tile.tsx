import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffHome } from '@/api/types';
import { StatTile } from '@/components/stat-tile';

export function ReportProgressTile({ home, onOpen }: { home: StaffHome; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const { approvedCount, expectedCount } = home.reportCounts;
  return (
    <StatTile
      icon={ClipboardCheck}
      tone="success"
      value={approvedCount}
      label={t('home.reportsDone', { expectedCount })}
      onPress={onOpen}
    />
  );
}
