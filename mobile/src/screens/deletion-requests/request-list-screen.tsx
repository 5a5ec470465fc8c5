import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionRequestSummary } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Chips } from '@/components/chips';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { Tag } from '@/components/tag';
import { type DeletionRequestStatus, useDeletionRequestList } from '@/hooks/use-deletion-requests';
import { useFormatters } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';

const STATUSES: DeletionRequestStatus[] = ['open', 'completed'];
const URGENT_DAY_COUNT = 7;

function RequestRow({ request }: { request: DeletionRequestSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, requester, dueDate, daysLeft, completionDate, retainedRecords } = request;
  const openRequest = (): void => router.push(`/deletion-requests/${id}`);

  if (!requester) {
    const names = [...new Set(retainedRecords.map((record) => record.subjectName))].join(', ');
    return (
      <Row
        icon={Check}
        tone="success"
        title={formatDate(completionDate ?? dueDate)}
        subtitle={names ? t('deletions.retainedFor', { names }) : t('deletions.nothingRetained')}
        onPress={openRequest}
      />
    );
  }
  return (
    <Row
      leading={<Avatar name={requester.name} />}
      title={requester.name}
      subtitle={joinDetails(
        t(`common.roles.${requester.role}`),
        t('deletions.dueOn', { date: formatDate(dueDate, 'dayMonth') }),
      )}
      onPress={openRequest}
    >
      <Tag
        icon={CalendarClock}
        tone={daysLeft > URGENT_DAY_COUNT ? 'warning' : 'error'}
        label={daysLeft > 0 ? t('deletions.daysLeft', { count: daysLeft }) : t('deletions.dueNow')}
      />
    </Row>
  );
}

export function DeletionRequestListScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DeletionRequestStatus>('open');
  const query = useDeletionRequestList(status);
  const header = (
    <>
      <Header title={t('deletions.title')} />
      <Chips
        options={STATUSES.map((value) => ({ value, label: t(`deletions.statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {(items) => (
          <ListBody
            sections={[{ items }]}
            getKey={(request) => request.id}
            renderItem={(request) => <RequestRow request={request} />}
            empty={
              <MessageState
                icon={UserRoundX}
                title={t(`deletions.emptyTitles.${status}`)}
                message={t('deletions.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
