import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssessmentSummary } from '@/api/types';
import { Row } from '@/components/row';
import { TabHeader } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { useFormatters } from '@/hooks/use-language';
import { useApprovalQueue } from '@/hooks/use-reports';
import { getFirstName } from '@/lib/names';
import { joinDetails } from '@/lib/text';

function SubmittedAssessmentRow({ assessment }: { assessment: AssessmentSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const { id, childName, templateName, term, version, authorName, submittedAt } = assessment;
  const details = joinDetails(
    t('common.term', { term }),
    version > 1 && t('reports.version', { version }),
    t('reports.byAuthor', { name: getFirstName(authorName) }),
    submittedAt && formatElapsedTime(submittedAt),
  );
  return (
    <Row
      icon={FileText}
      title={childName}
      subtitle={`${templateName}\n${details}`}
      onPress={() => router.push(`/reports/assessments/${id}`)}
    />
  );
}

export function ApprovalQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const queueQuery = useApprovalQueue();
  return (
    <Screen header={<TabHeader title={t('tabs.approve')} />}>
      <QueryContent query={queueQuery}>
        {(queue) => (
          <ListBody
            sections={[{ title: t('assessments.progressReports'), items: queue.assessments }]}
            getKey={(assessment) => assessment.id}
            renderItem={(assessment) => <SubmittedAssessmentRow assessment={assessment} />}
            empty={
              <MessageState
                icon={Check}
                tone="success"
                title={t('reports.queueEmptyTitle')}
                message={t('reports.queueEmptyMessage')}
              />
            }
            onRefresh={queueQuery.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
