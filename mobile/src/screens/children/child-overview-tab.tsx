import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { SelectRow } from '@/components/select-row';
import { useUpdateChild } from '@/hooks/use-children';
import { useClasses } from '@/hooks/use-classes';
import { useFormatters } from '@/hooks/use-language';
import { showErrorToast } from '@/store/toast';

import { ChildProgressSection } from '../assessments/child-progress-section';
import { AGE_BAND_APPEARANCES } from '../classes/age-bands';
import { createClassOptions } from '../classes/class-options';
import { GuardiansSection } from '../guardians/guardians-section';

export function ChildOverviewTab({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const classes = useClasses().data;
  const updateChild = useUpdateChild(child.id);
  return (
    <>
      <GuardiansSection child={child} />
      <ChildProgressSection childId={child.id} />
      <SectionHeading
        title={t('children.details')}
        action={{ label: t('common.edit'), onPress: () => router.push(`/children/${child.id}/edit`) }}
      />
      <RowCard>
        {classes && child.status === 'active' && (
          <SelectRow
            {...AGE_BAND_APPEARANCES[child.ageBand]}
            title={t('classes.class')}
            options={createClassOptions(t, classes)}
            value={child.classId}
            isLoading={updateChild.isPending}
            onChange={(classId) => updateChild.mutate({ classId }, { onError: showErrorToast })}
          />
        )}
        <Row icon={Cake} tone="accent" title={t('children.dateOfBirth')} subtitle={formatDate(child.dateOfBirth)} />
        <Row icon={CalendarCheck} title={t('children.enrolmentDate')} subtitle={formatDate(child.enrolmentDate)} />
      </RowCard>
    </>
  );
}
