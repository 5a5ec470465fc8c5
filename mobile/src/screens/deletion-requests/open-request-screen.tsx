import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionRequest, RequesterChild } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { ErrorBanner } from '@/components/form/error-banner';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { SectionHeading } from '@/components/section-heading';
import { Tag } from '@/components/tag';
import { useCompleteDeletionRequest } from '@/hooks/use-deletion-requests';
import { useFormatters } from '@/hooks/use-language';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { formatFullName } from '@/lib/names';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/store/confirmation';

interface ChildChoiceRowProps {
  child: RequesterChild;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function ChildChoiceRow({ child, isChecked, onChange }: ChildChoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const name = formatFullName(child);
  const rowProps = { leading: <Avatar name={name} />, title: name };
  if (!child.isErasable) {
    return (
      <Row {...rowProps} subtitle={t('deletions.enrolledChild')} onPress={() => router.push(`/children/${child.id}`)}>
        {!child.hasOtherGuardian && <Tag tone="warning" label={t('deletions.noOtherGuardian')} />}
      </Row>
    );
  }
  return (
    <Row
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      subtitle={t(isChecked ? 'deletions.erasedChild' : 'deletions.keptChild')}
      trailing={<Checkbox isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    >
      {child.hasOtherGuardian && <Tag tone="warning" label={t('deletions.hasOtherGuardian')} />}
    </Row>
  );
}

interface OpenRequestScreenProps {
  request: DeletionRequest;
  requester: NonNullable<DeletionRequest['requester']>;
}

export function OpenRequestScreen({ request, requester }: OpenRequestScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const completeRequest = useCompleteDeletionRequest(request.id);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const chosenChildren = request.children.filter(
    (child) => child.isErasable && (choices[child.id] ?? child.isErasedByDefault),
  );
  const accountType = requester.role === 'parent' ? 'parent' : 'staff';

  function confirmCompletion(): void {
    const names = [requester.name, ...chosenChildren.map(formatFullName)].join(', ');
    requestConfirmation({
      title: t('deletions.confirmTitle'),
      message: `${t('deletions.confirmMessage', { names })} ${t('common.cannotUndo')}`,
      confirmLabel: t('deletions.confirm'),
      isDestructive: true,
      onConfirm: () => completeRequest.mutate(chosenChildren.map((child) => child.id)),
    });
  }

  const footer = (
    <>
      <ErrorBanner error={completeRequest.error} />
      <Button
        variant="danger"
        label={t('deletions.complete')}
        isLoading={completeRequest.isPending}
        onPress={confirmCompletion}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('deletions.requestTitle')} />} footer={footer}>
      <ScrollBody onRefresh={refetchActiveQueries}>
        <RowCard>
          <Row
            leading={<Avatar name={requester.name} />}
            title={requester.name}
            subtitle={joinDetails(
              t(`common.roles.${requester.role}`),
              t('deletions.requestedOn', { date: formatDate(request.requestDate, 'dayMonth') }),
            )}
          />
        </RowCard>
        <Banner
          icon={CalendarClock}
          tone="warning"
          title={t('deletions.dueOn', { date: formatDate(request.dueDate) })}
          message={t('deletions.automaticCompletion')}
        />
        {request.children.length > 0 && (
          <>
            <SectionHeading title={t('deletions.chooseChildren')} />
            <RowCard>
              {request.children.map((child) => (
                <ChildChoiceRow
                  key={child.id}
                  child={child}
                  isChecked={chosenChildren.includes(child)}
                  onChange={(isChecked) => setChoices({ ...choices, [child.id]: isChecked })}
                />
              ))}
            </RowCard>
          </>
        )}
        <RowCard>
          <Row
            icon={UserRoundX}
            tone="error"
            title={t('deletions.erasedTitle')}
            subtitle={t(`deletions.erased.${accountType}`)}
          />
          <Row
            icon={Archive}
            tone="neutral"
            title={t('deletions.retainedTitle')}
            subtitle={t(`deletions.retained.${accountType}`)}
          />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
