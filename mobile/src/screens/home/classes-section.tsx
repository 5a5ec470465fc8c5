import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSummary } from '@/api/types';
import { RowCard } from '@/components/card';
import { SectionHeading } from '@/components/section-heading';

import { ClassRow } from '../classes/class-row';

export function ClassesSection({ classes }: { classes: ClassSummary[] }): ReactNode {
  const { t } = useTranslation();
  if (classes.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t('classes.title')}
        action={{ label: t('register.listTitle'), onPress: () => router.push('/registers') }}
      />
      <RowCard>
        {classes.map((schoolClass) => (
          <ClassRow key={schoolClass.id} schoolClass={schoolClass} />
        ))}
      </RowCard>
    </>
  );
}
