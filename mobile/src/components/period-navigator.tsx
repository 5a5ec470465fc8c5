import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/use-language';
import { addMonthsToMonth } from '@/lib/dates';
import { sizes } from '@/theme';

import type { ButtonAction } from './button';
import { IconButton } from './icon-button';
import { SpaceBetween } from './layout';
import { Text } from './text';

export function PeriodNavigator({
  title,
  previous,
  next,
}: {
  title: string;
  previous: ButtonAction;
  next?: ButtonAction;
}): ReactNode {
  return (
    <SpaceBetween>
      <IconButton {...previous} variant="plain" icon={ChevronLeft} />
      <Text role="heading" variant="rowTitle" isCentered>
        {title}
      </Text>
      <View style={styles.next}>{next && <IconButton {...next} variant="plain" icon={ChevronRight} />}</View>
    </SpaceBetween>
  );
}

/** Months are `YYYY-MM`. */
export function MonthNavigator({
  month,
  lastMonth,
  onChange,
}: {
  month: string;
  lastMonth?: string;
  onChange: (month: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <PeriodNavigator
      title={formatDate(month, 'month')}
      previous={{ label: t('common.previousMonth'), onPress: () => onChange(addMonthsToMonth(month, -1)) }}
      next={
        month === lastMonth
          ? undefined
          : { label: t('common.nextMonth'), onPress: () => onChange(addMonthsToMonth(month, 1)) }
      }
    />
  );
}

const styles = StyleSheet.create({ next: { width: sizes.touchTarget } });
