import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '@/api/types';
import { Chips } from '@/components/chips';
import { SpaceBetween } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

import { RATING_APPEARANCES } from './ratings';

interface AreaNavigationProps {
  assessment: Assessment;
  hasPendingWrites: boolean;
  areaIndex: number;
  onSelectArea: (areaIndex: number) => void;
}

export function AreaNavigation({
  assessment: { areas, ratedCount, skillCount },
  hasPendingWrites,
  areaIndex,
  onSelectArea,
}: AreaNavigationProps): ReactNode {
  const { t } = useTranslation();
  const allSkills = areas.flatMap((area) => area.skills);
  const segments = RATING_APPEARANCES.map(({ value, tone }) => ({
    tone,
    count: allSkills.filter((skill) => skill.rating === value).length,
  })).reverse();
  const areaOptions = areas.map(({ name, skills }, index) => ({
    value: index,
    label: `${name} ${skills.filter((skill) => skill.rating).length}/${skills.length}`,
  }));
  return (
    <>
      <View style={styles.progress}>
        <SpaceBetween>
          <Text variant="caption" color="textSecondary">
            {t('assessments.ratedCount', { ratedCount, skillCount })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(hasPendingWrites ? 'outbox.savedOnPhone' : 'outbox.saved')}
          </Text>
        </SpaceBetween>
        <ProgressBar segments={segments} total={skillCount} />
      </View>
      <Chips options={areaOptions} value={areaIndex} onChange={onSelectArea} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6, paddingHorizontal: spacing.tiny } });
