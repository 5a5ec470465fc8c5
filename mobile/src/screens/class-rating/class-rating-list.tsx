import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChildRatings, Rating } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { ListBody } from '@/components/screen/list-body';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { editAssessment } from '@/hooks/use-assessments';
import { formatFullName } from '@/lib/names';
import { spacing } from '@/theme';

import { RateRestCard } from '../assessment-editor/rate-rest-card';
import { RatingControl } from '../assessment-editor/rating-control';
import { ReportStatusTag } from '../reports/report-status-tag';

/** One child's assessment, reduced to the current skill. */
type SkillEntry = NonNullable<ChildRatings['assessment']> & {
  childName: string;
  rating: Rating | null;
  hasSkill: boolean;
};

interface ClassRatingListProps {
  childRatings: ChildRatings[];
  skillId: string;
  skillIndex: number;
  header: ReactNode;
  empty: ReactNode;
  onRefresh: () => Promise<unknown>;
}

function isRatable({ isEditable, hasSkill }: SkillEntry): boolean {
  return isEditable && hasSkill;
}

function LockedRow({ entry: { childName, rating, hasSkill, status } }: { entry: SkillEntry }): ReactNode {
  const { t } = useTranslation();
  const subtitle = hasSkill ? t(`assessments.ratings.${rating ?? 'not_observed'}`) : t('assessments.skillAddedLater');
  return (
    <Row title={childName} subtitle={subtitle}>
      <ReportStatusTag status={status} />
    </Row>
  );
}

export function ClassRatingList({ childRatings, skillId, skillIndex, ...listProps }: ClassRatingListProps): ReactNode {
  const { t } = useTranslation();
  const entries = childRatings.flatMap(({ assessment, ...child }): SkillEntry[] => {
    if (!assessment) return [];
    const rating = assessment.ratings[skillIndex] ?? null;
    return [
      {
        ...assessment,
        childName: formatFullName(child),
        rating,
        hasSkill: !assessment.missingSkillIds.includes(skillId),
      },
    ];
  });
  const ratableEntries = entries.filter(isRatable);

  function rateEntries(ratedEntries: SkillEntry[], rating: Rating | null): void {
    for (const { id, childName } of ratedEntries) editAssessment(id, childName, { ratings: [{ skillId, rating }] });
  }

  return (
    <ListBody
      {...listProps}
      sections={[{ items: ratableEntries }]}
      getKey={(entry) => entry.id}
      renderItem={(entry) => (
        <View style={styles.row}>
          <Text variant="rowTitle">{entry.childName}</Text>
          <RatingControl
            label={entry.childName}
            rating={entry.rating}
            onChange={(rating) => rateEntries([entry], rating)}
          />
        </View>
      )}
      footer={
        <>
          <RateRestCard items={ratableEntries} onRate={rateEntries} />
          {entries.length > ratableEntries.length && (
            <>
              <SectionHeading title={t('assessments.notRatable')} />
              <RowCard>
                {entries
                  .filter((entry) => !isRatable(entry))
                  .map((entry) => (
                    <LockedRow key={entry.id} entry={entry} />
                  ))}
              </RowCard>
            </>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.small, paddingVertical: spacing.gap } });
