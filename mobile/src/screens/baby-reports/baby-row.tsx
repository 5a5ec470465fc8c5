import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BabyEntry, ChildSummary } from '@/api/types';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import type { BabyTimeline } from '@/hooks/use-baby-reports';
import { formatFullName } from '@/lib/names';
import { spacing, tones } from '@/theme';

import { ChildThumbnail } from '../children/child-thumbnail';
import { ReportStatusTag } from '../reports/report-status-tag';
import { ENTRY_APPEARANCES } from './entry-appearances';
import { isOpenSleep } from './report-text';

const ROUTINE_TYPES = ['feed', 'sleep', 'nappy'] as const;

/** The time of the last entry of `type`. For a sleep that is when it ended. */
function LastEntry({ type, entries }: { type: (typeof ROUTINE_TYPES)[number]; entries: BabyEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { icon: Icon, tone } = ENTRY_APPEARANCES[type];
  const entry = entries.find((candidate) => candidate.type === type);
  const isAsleep = entry !== undefined && isOpenSleep(entry);
  const text = isAsleep ? t('babyReports.asleep') : (entry?.value.endTime ?? entry?.time ?? '–');
  return (
    <View accessible role="img" aria-label={`${t(`babyReports.last.${type}`)}: ${text}`} style={styles.lastEntry}>
      <Icon size={15} color={tones[tone].foreground} />
      <Text variant={isAsleep ? 'label' : 'time'} color={isAsleep ? tone : 'textSecondary'}>
        {text}
      </Text>
    </View>
  );
}

interface BabyRowProps {
  child: ChildSummary;
  timeline: BabyTimeline;
  onPress: () => void;
}

export function BabyRow({ child, timeline: { entries, status }, onPress }: BabyRowProps): ReactNode {
  const { t } = useTranslation();
  const rowProps = { leading: <ChildThumbnail child={child} />, title: formatFullName(child), onPress };
  if (entries.length === 0) return <Row {...rowProps} subtitle={t('babyReports.noEntries')} />;
  return (
    <Row {...rowProps}>
      <View style={styles.lastEntries}>
        {ROUTINE_TYPES.map((type) => (
          <LastEntry key={type} type={type} entries={entries} />
        ))}
      </View>
      {status !== 'draft' && <ReportStatusTag status={status} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  lastEntries: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  lastEntry: { minWidth: 56, flexDirection: 'row', alignItems: 'center', gap: 3 },
});
