import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Checkbox } from '@/components/checkbox';
import { ErrorBanner } from '@/components/form/error-banner';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { Tag } from '@/components/tag';
import { useSendUnsentInvites, useUnsentInvites } from '@/hooks/use-invites';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/store/toast';

export function UnsentInvitesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useUnsentInvites();
  const sendInvites = useSendUnsentInvites();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const allIds = query.data?.map(({ id }) => id) ?? [];
  const selectedIds = allIds.filter((id) => !excludedIds.includes(id));
  const isAllSelected = selectedIds.length === allIds.length;

  function toggleInvite(id: string): void {
    setExcludedIds(excludedIds.includes(id) ? excludedIds.filter((otherId) => otherId !== id) : [...excludedIds, id]);
  }

  function sendSelectedInvites(): void {
    sendInvites.mutate(selectedIds, { onSuccess: (count) => showToast(t('invites.sentCount', { count })) });
  }

  const selectionAction = {
    label: t(isAllSelected ? 'invites.selectNone' : 'invites.selectAll'),
    onPress: () => setExcludedIds(isAllSelected ? allIds : []),
  };
  const footer = allIds.length > 0 && (
    <>
      <ErrorBanner error={sendInvites.error} />
      <Button
        icon={Send}
        label={t('invites.sendCount', { count: selectedIds.length })}
        isDisabled={selectedIds.length === 0}
        isLoading={sendInvites.isPending}
        onPress={sendSelectedInvites}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('invites.inviteParents')} />} footer={footer}>
      <QueryContent query={query}>
        {(invites) => (
          <ListBody
            header={invites.length > 0 && <Banner tone="accent" icon={Mail} message={t('invites.unsentHint')} />}
            sections={[{ title: t('invites.statuses.unsent'), action: selectionAction, items: invites }]}
            getKey={({ id }) => id}
            renderItem={({ id, name, email, childNames }) => (
              <Row
                role="checkbox"
                aria-checked={selectedIds.includes(id)}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={email}
                trailing={<Checkbox isChecked={selectedIds.includes(id)} />}
                onPress={() => toggleInvite(id)}
              >
                <Tag tone="neutral" label={childNames.join(', ')} />
              </Row>
            )}
            empty={
              <MessageState
                icon={MailCheck}
                tone="success"
                title={t('invites.allSentTitle')}
                message={t('invites.allSentMessage')}
                action={{ label: t('common.done'), onPress: navigateBack }}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
