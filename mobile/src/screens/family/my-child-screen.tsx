import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/screen/header';

import { FamilyReportsTab } from './family-reports-tab';
import { FamilyScreen } from './family-screen';

export function MyChildScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FamilyScreen header={<TabHeader title={t('tabs.myChild')} />} skeleton="list">
      {(child) => <FamilyReportsTab child={child} />}
    </FamilyScreen>
  );
}
