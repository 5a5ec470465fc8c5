import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionStatus } from '@/api/types';
import { Button } from '@/components/button';
import { ErrorBanner } from '@/components/form/error-banner';
import { useRequestDeletion, useWithdrawDeletionRequest } from '@/hooks/use-deletion-requests';
import { useFormatters } from '@/hooks/use-language';
import { requestConfirmation } from '@/store/confirmation';

import { TopicCard } from './topic-card';

function OpenRequestCard({ dueDate, isLastPrincipal }: { dueDate: string; isLastPrincipal: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const withdrawRequest = useWithdrawDeletionRequest();
  const message = isLastPrincipal
    ? t('deletions.own.lastPrincipal')
    : t('deletions.own.openMessage', { date: formatDate(dueDate) });
  return (
    <TopicCard icon={CalendarClock} tone="warning" title={t('deletions.own.openTitle')} message={message}>
      <ErrorBanner error={withdrawRequest.error} />
      <Button
        variant="tonal"
        label={t('deletions.own.withdraw')}
        isLoading={withdrawRequest.isPending}
        onPress={withdrawRequest.mutate}
      />
    </TopicCard>
  );
}

export function OwnDeletionCard({ request, isLastPrincipal }: DeletionStatus): ReactNode {
  const { t } = useTranslation();
  const requestDeletion = useRequestDeletion();

  function confirmRequest(): void {
    requestConfirmation({
      title: t('deletions.own.confirmTitle'),
      message: t('deletions.own.confirmMessage'),
      confirmLabel: t('deletions.own.send'),
      isDestructive: true,
      onConfirm: requestDeletion.mutate,
    });
  }

  if (request) return <OpenRequestCard dueDate={request.dueDate} isLastPrincipal={isLastPrincipal} />;
  return (
    <TopicCard
      icon={UserRoundX}
      tone="error"
      title={t('deletions.own.title')}
      message={t(isLastPrincipal ? 'deletions.own.lastPrincipal' : 'deletions.own.message')}
    >
      <ErrorBanner error={requestDeletion.error} />
      {isLastPrincipal ? (
        <Button
          variant="dangerTonal"
          label={t('privacy.closing.title')}
          onPress={() => router.push('/privacy/close-school')}
        />
      ) : (
        <Button
          variant="dangerTonal"
          label={t('deletions.own.request')}
          isLoading={requestDeletion.isPending}
          onPress={confirmRequest}
        />
      )}
    </TopicCard>
  );
}
