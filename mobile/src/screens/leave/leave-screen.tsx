import { router, useLocalSearchParams } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Leave } from '@/api/types';
import { Banner } from '@/components/banner';
import { RowCard } from '@/components/card';
import { ProfileHeading } from '@/components/profile-heading';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-language';
import { useLeave } from '@/hooks/use-leave';
import { getSchoolDate } from '@/lib/clock';

import { LeaveActions } from './leave-actions';
import { LEAVE_STATUS_APPEARANCES, LEAVE_TYPE_APPEARANCES } from './leave-appearances';

function LeaveDetails({ leave }: { leave: Leave }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatDecimal } = useFormatters();
  const requestDate = formatDate(getSchoolDate(new Date(leave.createdAt)));
  return (
    <>
      <ProfileHeading name={leave.userName} details={t('leave.requestedOn', { date: requestDate })} />
      <Banner
        {...LEAVE_STATUS_APPEARANCES[leave.status]}
        title={t(`leave.statuses.${leave.status}`)}
        message={leave.declineReason ?? t(`leave.statusHints.${leave.status}`)}
      />
      <RowCard>
        <Row
          icon={CalendarRange}
          title={t('leave.workingDays', { count: leave.dayCount })}
          subtitle={formatDateRange(leave)}
          onPress={() => router.push(`/schedule?date=${leave.startDate}`)}
        />
        <Row
          {...LEAVE_TYPE_APPEARANCES[leave.type]}
          title={t(`leave.types.${leave.type}`)}
          subtitle={t('leave.currentBalance', { balance: formatDecimal(leave.balance) })}
          onPress={() => router.push(`/profile/${leave.userId}`)}
        />
        {leave.note && <Row icon={MessageSquare} tone="neutral" title={t('leave.note')} subtitle={leave.note} />}
      </RowCard>
    </>
  );
}

export function LeaveScreen(): ReactNode {
  const { t } = useTranslation();
  const { leaveId } = useLocalSearchParams<{ leaveId: string }>();
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const query = useLeave(leaveId);
  const footer = query.data && !isReadOnlyPlan && <LeaveActions key={query.data.status} leave={query.data} />;
  return (
    <Screen header={<Header title={t('leave.requestTitle')} />} footer={footer}>
      <QueryContent query={query} skeleton="profile">
        {(leave) => (
          <ScrollBody onRefresh={query.refetch}>
            <ReadOnlyPlanBanner />
            <LeaveDetails leave={leave} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
