import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ratios } from '@/api/types';
import { RowCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SectionHeading } from '@/components/section-heading';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { Tag } from '@/components/tag';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRatios } from '@/hooks/use-ratios';
import { useCanManageStaff } from '@/hooks/use-staff';
import { getSchoolDate } from '@/lib/clock';

import { NoClassesState } from '../classes/no-classes-state';
import { BreachBanner } from './breach-banner';
import { RatioRow } from './ratio-row';
import { RatioStaffRow } from './ratio-staff-row';

function ClassCards({ ratios: { items, unassignedStaff } }: { ratios: Ratios }): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return <NoClassesState />;
  return (
    <>
      <BreachBanner ratios={items} />
      {items.map((ratio) => (
        <RowCard key={ratio.classId}>
          <RatioRow ratio={ratio}>
            <Tag tone="neutral" label={t('ratios.limit', { limit: ratio.limit })} />
          </RatioRow>
          {ratio.staff.map((member) => (
            <RatioStaffRow key={member.userId} member={member} ratios={items} />
          ))}
        </RowCard>
      ))}
      {unassignedStaff.length > 0 && (
        <>
          <SectionHeading title={t('ratios.unassigned')} />
          <RowCard>
            {unassignedStaff.map((member) => (
              <RatioStaffRow key={member.userId} member={member} ratios={items} />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}

export function RatiosScreen(): ReactNode {
  const { t } = useTranslation();
  const canManageStaff = useCanManageStaff();
  const query = useRatios(getSchoolDate(useCurrentTime()));
  const rulesButton = canManageStaff && (
    <IconButton
      icon={SlidersHorizontal}
      label={t('ratios.rules')}
      onPress={() => router.push('/settings/ratio-rules')}
    />
  );
  return (
    <Screen header={<Header title={t('ratios.title')} subtitle={t('ratios.subtitle')} action={rulesButton} />}>
      <QueryContent query={query}>
        {(ratios) => (
          <ScrollBody onRefresh={query.refetch}>
            <ReadOnlyPlanBanner />
            <ClassCards ratios={ratios} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
