import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Chips } from '@/components/chips';
import { ProfileHeading } from '@/components/profile-heading';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QueryContent } from '@/components/states/query-content';
import { useChild } from '@/hooks/use-children';
import { useFormatters } from '@/hooks/use-language';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { formatFullName } from '@/lib/names';
import { joinDetails } from '@/lib/text';

import { ChildReportsTab } from '../assessments/child-reports-tab';
import { ChildAttendanceTab } from '../attendance/child-attendance-tab';
import { ChildConsentsTab } from '../consents/consent-tabs';
import { ChildEmergencyTab } from '../emergency/emergency-tabs';
import { ChildIncidentsTab } from '../incidents/child-incidents-tab';
import { ChildObservationsTab } from '../observations/child-observations-tab';
import { ChildPickupTab } from '../pickup-people/child-pickup-tab';
import { ChildRedFlagsTab } from '../red-flags/child-red-flags-tab';
import { ChildMenu } from './child-menu';
import { ChildOverviewTab } from './child-overview-tab';

const TABS = {
  overview: ChildOverviewTab,
  emergency: ChildEmergencyTab,
  pickup: ChildPickupTab,
  reports: ChildReportsTab,
  attendance: ChildAttendanceTab,
  observations: ChildObservationsTab,
  redFlags: ChildRedFlagsTab,
  incidents: ChildIncidentsTab,
  consents: ChildConsentsTab,
};

type TabName = keyof typeof TABS;
const TAB_NAMES = Object.keys(TABS) as TabName[];

export function ChildProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDate } = useFormatters();
  const { childId, tab } = useLocalSearchParams<{ childId: string; tab?: string }>();
  const childQuery = useChild(childId);
  const [tabName, setTabName] = useState(TAB_NAMES.find((name) => name === tab) ?? 'overview');
  const Tab = TABS[tabName];
  return (
    <Screen header={<Header action={childQuery.data && <ChildMenu child={childQuery.data} />} />}>
      <QueryContent query={childQuery} skeleton="profile">
        {(child) => (
          <ScrollBody onRefresh={refetchActiveQueries}>
            <ProfileHeading
              name={formatFullName(child)}
              photoUrl={child.photoUrl}
              details={joinDetails(
                child.className,
                formatAge(child.dateOfBirth),
                t(`common.languages.${child.language}`),
              )}
            />
            {child.leavingDate && (
              <Banner
                tone="warning"
                icon={Archive}
                message={t('children.archivedOn', { date: formatDate(child.leavingDate) })}
              />
            )}
            {child.allergies && (
              <Banner tone="error" icon={TriangleAlert} title={t('children.allergies')} message={child.allergies} />
            )}
            <Chips
              options={TAB_NAMES.map((value) => ({ value, label: t(`children.tabs.${value}`) }))}
              value={tabName}
              onChange={setTabName}
            />
            <Tab child={child} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
