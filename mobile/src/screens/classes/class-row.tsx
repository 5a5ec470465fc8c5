import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSummary } from '@/api/types';
import { Row, type RowProps } from '@/components/row';
import { Tag } from '@/components/tag';
import { getSchoolYear } from '@/lib/clock';
import { joinDetails } from '@/lib/text';

import { AGE_BAND_APPEARANCES } from './age-bands';

export function ClassRow({ schoolClass, ...rowProps }: { schoolClass: ClassSummary } & Partial<RowProps>): ReactNode {
  const { t } = useTranslation();
  const { id, name, ageBand, year, childCount, isOwnClass } = schoolClass;
  return (
    <Row
      {...AGE_BAND_APPEARANCES[ageBand]}
      title={name}
      subtitle={joinDetails(
        t(`classes.ageBands.${ageBand}`),
        year !== getSchoolYear() && String(year),
        t('children.count', { count: childCount }),
      )}
      trailing={isOwnClass ? <Tag tone="primary" label={t('classes.yours')} /> : undefined}
      onPress={() => router.push(`/classes/${id}`)}
      {...rowProps}
    />
  );
}
