import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/chips';
import { TabHeader } from '@/components/screen/header';

import { FamilyAttendanceTab } from '../attendance/family-attendance';
import { FamilyBabyReportsTab } from '../baby-reports/family-baby-reports-tab';
import { FamilyConsentsTab } from '../consents/consent-tabs';
import { FamilyEmergencyTab } from '../emergency/emergency-tabs';
import { FamilyIncidentsTab } from '../incidents/family-incidents-tab';
import { FamilyPickupTab } from '../pickup-people/family-pickup';
import { FamilyReportsTab } from './family-reports-tab';
import { FamilyScreen } from './family-screen';

/** Each tab renders the screen's body. */
const TABS = {
  reports: FamilyReportsTab,
  attendance: FamilyAttendanceTab,
  incidents: FamilyIncidentsTab,
  babyReports: FamilyBabyReportsTab,
  consents: FamilyConsentsTab,
  emergency: FamilyEmergencyTab,
  pickup: FamilyPickupTab,
};

const TAB_NAMES = Object.keys(TABS) as (keyof typeof TABS)[];

export function MyChildScreen(): ReactNode {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const tabName = TAB_NAMES.find((name) => name === tab) ?? 'reports';
  const Tab = TABS[tabName];
  const tabChips = (
    <Chips
      options={TAB_NAMES.map((value) => ({ value, label: t(`children.tabs.${value}`) }))}
      value={tabName}
      onChange={(name) => router.setParams({ tab: name })}
    />
  );
  return (
    <FamilyScreen header={<TabHeader title={t('tabs.myChild')} />} tabs={tabChips} skeleton="list">
      {(child) => <Tab child={child} />}
    </FamilyScreen>
  );
}
