import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rollover } from '@/api/types';
import { RowCard } from '@/components/card';
import { IllustratedCard } from '@/components/illustrated-card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { QuerySection } from '@/components/states/query-content';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useClasses } from '@/hooks/use-classes';
import { useFormatters } from '@/hooks/use-language';

import { createImportAction } from '../class-lists/import-action';
import { ClassRow } from '../classes/class-row';
import { ArchivedClassesRow } from '../classes/school-year-rows';

export function RolloverResult({ rollover }: { rollover: Rollover }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const classesQuery = useClasses();
  const { fromYear, date, movedCount, archivedCount } = rollover;
  return (
    <>
      <IllustratedCard
        label={formatDate(date)}
        title={t('rollover.resultTitle', { year: fromYear + 1 })}
        action={createImportAction(t)}
      >
        <Text variant="caption" color="onSolidSecondary">
          {t('rollover.resultSummary', { movedCount, archivedCount })}
        </Text>
      </IllustratedCard>
      <SectionHeading title={t('classes.title')} />
      <QuerySection query={classesQuery}>
        {(classes) => (
          <RowCard>
            {classes
              .filter(({ year }) => year > fromYear)
              .map((schoolClass) => (
                <ClassRow key={schoolClass.id} schoolClass={schoolClass}>
                  <Tag
                    tone={schoolClass.staffNames.length > 0 ? 'neutral' : 'warning'}
                    label={schoolClass.staffNames.join(', ') || t('rollover.noTeacher')}
                  />
                </ClassRow>
              ))}
          </RowCard>
        )}
      </QuerySection>
      <RowCard>
        <Row icon={IdCard} tone="accent" title={t('rollover.assignTeachers')} onPress={() => router.push('/staff')} />
        <ArchivedClassesRow />
      </RowCard>
    </>
  );
}
