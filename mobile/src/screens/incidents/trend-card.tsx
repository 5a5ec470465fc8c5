import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthlyIncidentSummary } from '@/api/types';
import { Card } from '@/components/card';
import { ColumnChart } from '@/components/column-chart';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';

interface TrendCardProps {
  summary: MonthlyIncidentSummary;
  onSelectMonth: (month: string) => void;
}

export function TrendCard({ summary, onSelectMonth }: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const columns = summary.trend.map(({ month, incidentCount }) => ({
    key: month,
    label: formatDate(month, 'shortMonth'),
    value: incidentCount,
    accessibilityLabel: `${formatDate(month, 'month')}: ${t('incidents.count', { count: incidentCount })}`,
  }));
  return (
    <Card>
      <Text variant="title">{t('incidents.count', { count: summary.incidentCount })}</Text>
      <ColumnChart columns={columns} selectedKey={summary.month} onSelect={onSelectMonth} />
    </Card>
  );
}
