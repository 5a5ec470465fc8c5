import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffHome } from '@/api/types';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';

import { openAssessment } from '../assessments/assessment-row';
import { REPORT_STATUS_APPEARANCES } from '../reports/report-status-tag';

export function ReturnedSection({ home }: { home: StaffHome }): ReactNode {
  const { t } = useTranslation();
  if (home.returnedAssessments.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('home.returnedToYou')} />
      <RowCard>
        {home.returnedAssessments.map((assessment) => (
          <Row
            key={assessment.id}
            {...REPORT_STATUS_APPEARANCES.returned}
            title={assessment.childName}
            subtitle={assessment.returnReason ?? undefined}
            onPress={() => openAssessment(assessment)}
          />
        ))}
      </RowCard>
    </>
  );
}
