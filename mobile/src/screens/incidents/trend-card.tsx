import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonthlyIncidentSummary } from '@/api/types';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormatters } from '@/hooks/use-language';
import { colors, radii, spacing } from '@/theme';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

interface TrendCardProps {
  summary: MonthlyIncidentSummary;
  onSelectMonth: (month: string) => void;
}

export function TrendCard({ summary, onSelectMonth }: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const maxCount = Math.max(1, ...summary.trend.map(({ incidentCount }) => incidentCount));
  return (
    <Card>
      <Text variant="title">{t('incidents.count', { count: summary.incidentCount })}</Text>
      <View style={styles.columns}>
        {summary.trend.map(({ month, incidentCount }) => (
          <Touchable
            key={month}
            aria-label={`${formatDate(month, 'month')}: ${t('incidents.count', { count: incidentCount })}`}
            style={styles.column}
            onPress={() => onSelectMonth(month)}
          >
            <Text variant="label" isCentered>
              {incidentCount}
            </Text>
            <View
              style={[
                styles.bar,
                month === summary.month && styles.selectedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * incidentCount) / maxCount) },
              ]}
            />
            <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
              {formatDate(month, 'shortMonth')}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.tiny, paddingHorizontal: spacing.tiny },
  bar: { borderRadius: radii.tiny, backgroundColor: colors.inputBorder },
  selectedBar: { backgroundColor: colors.primary },
});
