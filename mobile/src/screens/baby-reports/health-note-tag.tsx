import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BabyTotals } from '@/api/types';
import { Tag } from '@/components/tag';

import { ENTRY_APPEARANCES } from './entry-appearances';
import { formatTemperature } from './report-text';

export function HealthNoteTag({ totals: { maxTemperature } }: { totals: BabyTotals }): ReactNode {
  const { t } = useTranslation();
  const temperatureText = maxTemperature ? `: ${formatTemperature(t, maxTemperature)}` : '';
  return <Tag {...ENTRY_APPEARANCES.health} label={t('babyReports.healthNote') + temperatureText} />;
}
