import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssessmentSummary } from '@/api/types';
import { Row } from '@/components/row';
import { Tag } from '@/components/tag';
import { joinDetails } from '@/lib/text';

export function FamilyAssessmentRow({
  assessment: { id, templateName, term, year, version, isUnread },
}: {
  assessment: AssessmentSummary;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon={FileText}
      title={templateName}
      subtitle={joinDetails(
        t('common.termOfYear', { term, year }),
        version > 1 && t('reports.version', { version }),
        'PDF',
      )}
      trailing={isUnread ? <Tag tone="primary" label={t('common.new')} /> : undefined}
      onPress={() => router.push(`/family/reports/assessments/${id}`)}
    />
  );
}
