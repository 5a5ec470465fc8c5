import { useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassRatings } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ErrorBanner } from '@/components/form/error-banner';
import { Columns } from '@/components/layout';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { QueryScreen } from '@/components/states/query-content';
import { Text } from '@/components/text';
import { useClassRatings, useStartClassAssessments } from '@/hooks/use-assessments';
import { navigateBack } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

import { NoChildrenState } from '../children/no-children-state';
import { ClassRatingList } from './class-rating-list';
import { SkillNavigator } from './skill-navigator';

interface ClassRatingProps {
  classId: string;
  templateId: string;
  classRatings: ClassRatings;
}

function StartAssessmentsCard({
  classId,
  templateId,
  classRatings: { children, year, term },
}: ClassRatingProps): ReactNode {
  const { t } = useTranslation();
  const startAssessments = useStartClassAssessments(classId);
  return (
    <Card>
      <Text>{t('assessments.unstartedCount', { count: children.filter((child) => !child.assessment).length })}</Text>
      <ErrorBanner error={startAssessments.error} />
      <Button
        variant="tonal"
        icon={UsersRound}
        label={t('assessments.startForClass')}
        isLoading={startAssessments.isPending}
        onPress={() => startAssessments.mutate({ templateId, year, term })}
      />
    </Card>
  );
}

/** Returns the first skill that some editable assessment has not rated, so that a teacher resumes there. */
function findResumeIndex({ skills, children }: ClassRatings): number {
  const isUnfinished = (index: number): boolean =>
    children.some(({ assessment }) => !assessment || (assessment.isEditable && !assessment.ratings[index]));
  return Math.max(
    0,
    skills.findIndex((_skill, index) => isUnfinished(index)),
  );
}

function ClassRating({ onRefresh, ...props }: ClassRatingProps & { onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { className, templateName, term, skills, children } = props.classRatings;
  const [selectedIndex, setSelectedIndex] = useState(() => findResumeIndex(props.classRatings));
  const lastIndex = skills.length - 1;
  const skillIndex = Math.min(selectedIndex, lastIndex);
  const skillId = skills[skillIndex]?.id;
  const nextAction =
    skillIndex < lastIndex
      ? { icon: ArrowRight, label: t('assessments.nextSkill'), onPress: () => setSelectedIndex(skillIndex + 1) }
      : { icon: Check, label: t('common.done'), onPress: navigateBack };
  const header = (
    <>
      <Header title={className} subtitle={joinDetails(templateName, t('common.term', { term }))} />
      <SkillNavigator skills={skills} skillIndex={skillIndex} onSelect={setSelectedIndex} />
    </>
  );
  const footer = (
    <Columns>
      <Button
        variant="secondary"
        icon={ArrowLeft}
        label={t('assessments.previousSkill')}
        isDisabled={skillIndex === 0}
        onPress={() => setSelectedIndex(skillIndex - 1)}
      />
      <Button {...nextAction} />
    </Columns>
  );
  return (
    <Screen header={header} footer={footer}>
      {skillId && (
        <ClassRatingList
          key={skillId}
          childRatings={children}
          skillId={skillId}
          skillIndex={skillIndex}
          header={children.some((child) => !child.assessment) && <StartAssessmentsCard {...props} />}
          empty={children.length === 0 && <NoChildrenState classId={props.classId} />}
          onRefresh={onRefresh}
        />
      )}
    </Screen>
  );
}

export function ClassRatingScreen(): ReactNode {
  const { classId, templateId, term } = useLocalSearchParams<{ classId: string; templateId: string; term?: string }>();
  const query = useClassRatings(classId, templateId, term ? Number(term) : undefined);
  return (
    <QueryScreen query={query}>
      {(classRatings) => (
        <ClassRating classId={classId} templateId={templateId} classRatings={classRatings} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}
