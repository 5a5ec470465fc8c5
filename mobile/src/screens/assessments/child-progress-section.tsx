import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaProgress, ChildTermProgress } from '@/api/types';
import { Card } from '@/components/card';
import { LabelledBar } from '@/components/labelled-bar';
import { SectionHeading } from '@/components/section-heading';
import { QuerySection } from '@/components/states/query-content';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useChildProgress } from '@/hooks/use-assessments';
import { spacing } from '@/theme';

const COMPARED_TERM_COUNT = 4;

function AreaBar({
  label,
  progress: { achievedCount, emergingCount, skillCount },
}: {
  label: string;
  progress: AreaProgress;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <LabelledBar
      label={label}
      valueText={t('assessments.achievedCount', { achievedCount, skillCount })}
      segments={[
        { tone: 'success', count: achievedCount },
        { tone: 'warning', count: emergingCount },
      ]}
      total={skillCount}
    />
  );
}

/** One card per area, with a bar for each recent term, oldest first. */
function TermComparison({ terms }: { terms: ChildTermProgress[] }): ReactNode {
  const { t } = useTranslation();
  const bars = terms
    .slice(0, COMPARED_TERM_COUNT)
    .flatMap(({ year, term, areas }) =>
      areas.map((progress) => ({ label: t('common.termOfYear', { term, year }), progress })),
    );
  const areaNames = [...new Set(bars.map(({ progress }) => progress.name))];
  return areaNames.map((areaName) => (
    <Card key={areaName}>
      <Text variant="rowTitle">{areaName}</Text>
      {bars
        .filter(({ progress }) => progress.name === areaName)
        .reverse()
        .map((bar) => (
          <AreaBar key={bar.label} {...bar} />
        ))}
    </Card>
  ));
}

function ChildProgress({ terms }: { terms: ChildTermProgress[] }): ReactNode {
  const { t } = useTranslation();
  const [isComparing, setIsComparing] = useState(false);
  const [latestTerm] = terms;
  if (!latestTerm) return null;
  const toggleAction = {
    label: t(isComparing ? 'assessments.latestTerm' : 'assessments.compareTerms'),
    onPress: () => setIsComparing(!isComparing),
  };
  return (
    <>
      <SectionHeading
        title={isComparing ? t('assessments.progress') : t('assessments.termProgress', { term: latestTerm.term })}
        action={terms.length > 1 ? toggleAction : undefined}
      />
      {isComparing ? (
        <TermComparison terms={terms} />
      ) : (
        <Card>
          {latestTerm.areas.map((progress) => (
            <AreaBar key={progress.area} label={progress.name} progress={progress} />
          ))}
          <View aria-hidden style={styles.legend}>
            <Tag tone="success" label={t('assessments.ratings.achieved')} />
            <Tag tone="warning" label={t('assessments.ratings.emerging')} />
          </View>
        </Card>
      )}
    </>
  );
}

/** Shows nothing until the child has a rating. */
export function ChildProgressSection({ childId }: { childId: string }): ReactNode {
  return <QuerySection query={useChildProgress(childId)}>{(terms) => <ChildProgress terms={terms} />}</QuerySection>;
}

const styles = StyleSheet.create({ legend: { flexDirection: 'row', gap: spacing.small } });
