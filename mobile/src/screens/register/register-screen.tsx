import { selectionAsync } from 'expo-haptics';
import { router, useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { DateButton } from '@/components/date-button';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { QueryContent } from '@/components/states/query-content';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { markChildren, useRegister } from '@/hooks/use-register';
import { getSchoolDate } from '@/lib/clock';
import { showErrorToast } from '@/store/toast';

import { RegisterList } from './register-list';

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getSchoolDate(useCurrentTime());
  const params = useLocalSearchParams<{ classId: string; date?: string }>();
  const date = params.date && params.date < today ? params.date : today;
  const reference = { classId: params.classId, date };
  const query = useRegister(reference);
  const isReadOnly = useIsReadOnlyPlan();
  // An automatic mark only says that nobody marked the child, so a register taken after the cut-off takes no more taps.
  // A collected child is skipped, as a present mark would say that the child is back.
  const remainingItems =
    query.data?.items.filter(
      (item) => !item.pickup && (item.status === null || (item.isAutomatic && date === today)),
    ) ?? [];
  const isWholeClass = remainingItems.length === query.data?.items.length;

  function markRemainingPresent(): void {
    void selectionAsync();
    markChildren(reference, remainingItems, { status: 'present' }).catch(showErrorToast);
  }

  const header = (
    <Header
      title={query.data?.className ?? t('register.title')}
      subtitle={date === today ? `${t('common.today')}, ${formatDate(date, 'dayMonth')}` : formatDate(date, 'weekday')}
      action={
        <DateButton
          label={t('register.chooseDate')}
          date={date}
          maximumDate={today}
          onChange={(selectedDate) => router.setParams({ date: selectedDate })}
        />
      }
    />
  );
  const footer = !isReadOnly && !query.data?.closedDay && remainingItems.length > 0 && (
    <Button
      icon={CheckCheck}
      label={isWholeClass ? t('register.markAll') : t('register.markRest', { count: remainingItems.length })}
      onPress={markRemainingPresent}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query}>
        {(register) => (
          <RegisterList key={date} register={register} isReadOnly={isReadOnly} onRefresh={query.refetch} />
        )}
      </QueryContent>
    </Screen>
  );
}
