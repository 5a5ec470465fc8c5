import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestError } from '@/api/request-error';
import { Button } from '@/components/button';
import { Columns } from '@/components/layout';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { MessageState } from '@/components/states/message-state';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';
import {
  discardUnsentEntries,
  retryUnsentEntries,
  sendUnsentEntries,
  type UnsentEntry,
  useUnsentEntries,
} from '@/hooks/use-outbox';
import { describeError } from '@/i18n/describe-error';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/store/confirmation';
import { spacing } from '@/theme';

function RejectionActions({ entries }: { entries: UnsentEntry[] }): ReactNode {
  const { t } = useTranslation();
  const clientIds = entries.map((entry) => entry.clientId);
  const isSingle = entries.length === 1;

  function confirmDiscard(): void {
    requestConfirmation({
      title: isSingle ? t('outbox.discardTitle') : t('outbox.discardAllTitle', { entryCount: entries.length }),
      message: t(isSingle ? 'outbox.discardMessage' : 'outbox.discardAllMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      onConfirm: () => discardUnsentEntries(clientIds),
    });
  }

  return (
    <Columns>
      <Button
        variant="dangerTonal"
        label={t(isSingle ? 'common.discard' : 'outbox.discardAll')}
        onPress={confirmDiscard}
      />
      <Button
        variant="tonal"
        label={t(isSingle ? 'common.retry' : 'outbox.retryAll')}
        onPress={() => retryUnsentEntries(clientIds)}
      />
    </Columns>
  );
}

function UnsentRow({ entry }: { entry: UnsentEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatElapsedTime } = useFormatters();
  // The `recordId` of a mark is the date of its register.
  const timeText =
    entry.operation === 'markAttendance' ? formatDate(entry.recordId, 'weekday') : formatElapsedTime(entry.createdAt);
  const subtitle = joinDetails(t(`outbox.operations.${entry.operation}`), timeText);

  if (!entry.errorCode) return <Row icon={CloudUpload} tone="warning" title={entry.label} subtitle={subtitle} />;
  return (
    <View style={styles.rejected}>
      <Row icon={CloudAlert} tone="error" title={entry.label} subtitle={subtitle}>
        <Text variant="caption" color="error">
          {describeError(new RequestError(entry.errorCode))}
        </Text>
      </Row>
      <RejectionActions entries={[entry]} />
    </View>
  );
}

export function UnsentScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useUnsentEntries();
  const rejectedEntries = entries.filter((entry) => entry.errorCode);
  return (
    <Screen
      header={<Header title={t('outbox.title')} />}
      footer={rejectedEntries.length > 1 && <RejectionActions entries={rejectedEntries} />}
    >
      <ListBody
        sections={[
          { title: t('outbox.rejected'), items: rejectedEntries },
          {
            title: t('outbox.pending'),
            action: { label: t('outbox.sendNow'), onPress: () => void sendUnsentEntries() },
            items: entries.filter((entry) => !entry.errorCode),
          },
        ]}
        getKey={(entry) => entry.clientId}
        renderItem={(entry) => <UnsentRow entry={entry} />}
        empty={
          <MessageState icon={Check} tone="success" title={t('outbox.emptyTitle')} message={t('outbox.emptyMessage')} />
        }
        onRefresh={sendUnsentEntries}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ rejected: { paddingBottom: spacing.card } });
