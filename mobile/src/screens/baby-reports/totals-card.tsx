import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BabyEntryType, BabyTotals } from '@/api/types';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

import { ENTRY_APPEARANCES } from './entry-appearances';
import { HealthNoteTag } from './health-note-tag';
import { formatDuration } from './report-text';

function Total({ type, figure, unit }: { type: BabyEntryType; figure: string | number; unit: string }): ReactNode {
  return (
    <View accessible style={styles.total}>
      <IconTile {...ENTRY_APPEARANCES[type]} />
      <Text variant="rowTitle" isCentered style={styles.figure}>
        {figure}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {unit}
      </Text>
    </View>
  );
}

export function TotalsCard({ totals }: { totals: BabyTotals }): ReactNode {
  const { t } = useTranslation();
  const { feedCount, milkVolumeMl, sleepMinutes, nappyCount, lastMood, healthNoteCount } = totals;
  return (
    <Card>
      <View style={styles.row}>
        <Total type="feed" figure={feedCount} unit={t('babyReports.units.feed', { count: feedCount })} />
        <Total type="sleep" figure={formatDuration(t, sleepMinutes)} unit={t('babyReports.units.sleep')} />
        <Total type="nappy" figure={nappyCount} unit={t('babyReports.units.nappy', { count: nappyCount })} />
        <Total
          type="mood"
          figure={lastMood ? t(`babyReports.moods.${lastMood}`) : '–'}
          unit={t('babyReports.units.mood')}
        />
      </View>
      {(milkVolumeMl > 0 || healthNoteCount > 0) && (
        <View style={styles.row}>
          {milkVolumeMl > 0 && (
            <Tag {...ENTRY_APPEARANCES.feed} label={t('babyReports.milkVolume', { milkVolumeMl })} />
          )}
          {healthNoteCount > 0 && <HealthNoteTag totals={totals} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.tiny },
  total: { flexGrow: 1, minWidth: 60, alignItems: 'center' },
  figure: { paddingTop: 6 },
});
