import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssessmentSummary } from '@/api/types';
import { Row } from '@/components/row';
import { joinDetails } from '@/lib/text';

import { ReportStatusTag } from '../reports/report-status-tag';

/** Opens the editor for a draft, and otherwise the PDF. */
export function openAssessment({ id, allowedActions }: AssessmentSummary): void {
  router.push(allowedActions.includes('edit') ? `/assessments/${id}` : `/reports/assessments/${id}`);
}

export function AssessmentRow({
  assessment,
  onSelect = openAssessment,
}: {
  assessment: AssessmentSummary;
  onSelect?: (assessment: AssessmentSummary) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { templateName, term, year, version, status } = assessment;
  return (
    <Row
      icon={FileText}
      title={templateName}
      subtitle={joinDetails(t('common.termOfYear', { term, year }), version > 1 && t('reports.version', { version }))}
      onPress={() => onSelect(assessment)}
    >
      <ReportStatusTag status={status} />
    </Row>
  );
}
