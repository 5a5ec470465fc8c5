import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttendanceDashboard } from '@/api/types';
import { Card } from '@/components/card';
import { ColumnChart } from '@/components/column-chart';
import { MonthNavigator } from '@/components/period-navigator';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';
import { addMonthsToMonth } from '@/lib/dates';
import { spacing } from '@/theme';

function TrendTag({ month, rateChange }: { month: string; rateChange: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const values = { count: Math.abs(rateChange), month: formatDate(addMonthsToMonth(month, -1), 'shortMonth') };
  if (rateChange > 0) return <Tag tone="success" icon={TrendingUp} label={t('attendance.rateUp', values)} />;
  if (rateChange < 0) return <Tag tone="warning" icon={TrendingDown} label={t('attendance.rateDown', values)} />;
  return <Tag tone="neutral" icon={MoveRight} label={t('attendance.rateUnchanged', { month: values.month })} />;
}

interface RateCardProps {
  dashboard: AttendanceDashboard;
  currentMonth: string;
  onSelectMonth: (month: string) => void;
}

export function RateCard({
  dashboard: { month, months, rate, rateChange },
  currentMonth,
  onSelectMonth,
}: RateCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const columns = months.map((column) => ({
    key: column.month,
    label: formatDate(column.month, 'shortMonth'),
    value: column.rate,
    accessibilityLabel: `${formatDate(column.month, 'month')}: ${column.rate === null ? t('attendance.emptyTitle') : `${column.rate}%`}`,
  }));
  return (
    <Card style={styles.card}>
      <MonthNavigator month={month} lastMonth={currentMonth} onChange={onSelectMonth} />
      {rate !== null && (
        <View style={styles.figure}>
          <Text variant="figure">{`${rate}%`}</Text>
          {rateChange !== null && <TrendTag month={month} rateChange={rateChange} />}
        </View>
      )}
      {columns.some((column) => column.value !== null) && (
        <ColumnChart columns={columns} maxValue={100} selectedKey={month} onSelect={onSelectMonth} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingTop: spacing.small, paddingBottom: spacing.gap },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
