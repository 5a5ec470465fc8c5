import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/states/query-content';
import { useDeletionRequest } from '@/hooks/use-deletion-requests';

import { CompletedRequestScreen } from './completed-request-screen';
import { OpenRequestScreen } from './open-request-screen';

export function DeletionRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const query = useDeletionRequest(requestId);
  return (
    <QueryScreen query={query} title={t('deletions.requestTitle')} skeleton="profile">
      {(request) =>
        request.requester ? (
          <OpenRequestScreen request={request} requester={request.requester} />
        ) : (
          <CompletedRequestScreen request={request} />
        )
      }
    </QueryScreen>
  );
}
