import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayrollItem } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { LeadFigure } from '@/components/lead-figure';
import { Row } from '@/components/row';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { Text } from '@/components/text';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { usePayroll, useSharePayroll } from '@/hooks/use-payroll';
import { getSchoolDate } from '@/lib/clock';
import type { DateRange } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { PayPeriodHeader, usePayPeriod } from './pay-period';
import { UnpairedTag } from './unpaired-tag';

/** One unpaired clock-in of a person, or without `unpairedEvent` their total. */
interface PayrollEntry {
  item: PayrollItem;
  unpairedEvent?: PayrollItem['unpairedEvents'][number];
}

function PayrollRow({
  item,
  unpairedEvent,
  range,
  today,
}: PayrollEntry & { range: DateRange; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormatters();
  const params = { ...range, userId: item.userId, date: unpairedEvent?.date };
  const rowProps = {
    leading: <Avatar name={item.name} />,
    title: item.name,
    onPress: () => router.push({ pathname: '/hours/[userId]', params }),
  };
  if (unpairedEvent) {
    return (
      <Row {...rowProps} subtitle={joinDetails(formatDate(unpairedEvent.date, 'dayMonth'), unpairedEvent.time)}>
        <UnpairedTag isToday={unpairedEvent.date === today} />
      </Row>
    );
  }
  return (
    <Row
      {...rowProps}
      subtitle={joinDetails(item.employeeNumber, t('attendance.dayCount', { count: item.dayCount }))}
      trailing={<Text variant="control">{formatHours(item.totalHours)}</Text>}
    />
  );
}

function ShareButton({ range, unpairedCount }: { range: DateRange; unpairedCount: number }): ReactNode {
  const { t } = useTranslation();
  const sharePayroll = useSharePayroll();
  const shareFile = (): void => sharePayroll.mutate(range, { onError: showErrorToast });

  function confirmSharing(): void {
    requestConfirmation({
      title: t('payroll.unpairedTitle', { count: unpairedCount }),
      message: t('payroll.unpairedMessage'),
      confirmLabel: t('payroll.shareAnyway'),
      onConfirm: shareFile,
    });
  }

  return (
    <Button
      icon={FileSpreadsheet}
      label={t('payroll.share')}
      isLoading={sharePayroll.isPending}
      onPress={unpairedCount > 0 ? confirmSharing : shareFile}
    />
  );
}

export function PayrollScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const today = getSchoolDate(useCurrentTime());
  const isReadOnlyPlan = useIsReadOnlyPlan();
  const range = usePayPeriod();
  const query = usePayroll(range);
  const items = query.data?.items ?? [];
  const unpairedEntries = items.flatMap((item) =>
    item.unpairedEvents.map((unpairedEvent) => ({ item, unpairedEvent })),
  );
  const unpairedCount = unpairedEntries.length;
  const hasEvents = unpairedCount > 0 || items.some((item) => item.dayCount > 0);
  const kioskAction = { label: t('payroll.setUpKiosk'), onPress: () => router.push('/kiosks') };
  const sections = [
    {
      title: t('payroll.toCorrect'),
      items: unpairedEntries.filter(({ unpairedEvent }) => unpairedEvent.date !== today),
    },
    { title: t('payroll.hoursPerPerson'), items: items.map((item) => ({ item })) },
    {
      title: t('payroll.notCountedYet'),
      items: unpairedEntries.filter(({ unpairedEvent }) => unpairedEvent.date === today),
    },
  ];
  return (
    <Screen
      header={<PayPeriodHeader title={t('payroll.title')} />}
      footer={hasEvents && <ShareButton range={range} unpairedCount={unpairedCount} />}
    >
      <QueryContent query={query}>
        {({ totalHours }) => (
          <ListBody<PayrollEntry>
            sections={hasEvents ? sections : []}
            getKey={({ item, unpairedEvent }) => joinDetails(item.userId, unpairedEvent?.date)}
            renderItem={(entry) => <PayrollRow {...entry} range={range} today={today} />}
            header={
              <>
                <ReadOnlyPlanBanner />
                {hasEvents && (
                  <LeadFigure
                    label={t('payroll.hoursWorked')}
                    figure={formatHours(totalHours)}
                    caption={
                      unpairedCount > 0 ? t('payroll.unpairedTitle', { count: unpairedCount }) : t('payroll.allPaired')
                    }
                  />
                )}
              </>
            }
            empty={
              <MessageState
                icon={Wallet}
                title={t('payroll.emptyTitle')}
                message={t('payroll.emptyMessage')}
                action={isReadOnlyPlan ? undefined : kioskAction}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
