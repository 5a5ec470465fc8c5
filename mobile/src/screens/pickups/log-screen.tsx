import { router, useLocalSearchParams } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hand from 'lucide-react-native/icons/hand';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldX from 'lucide-react-native/icons/shield-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickupLogEntry, PickupOutcome } from '@/api/types';
import { Button } from '@/components/button';
import { DateButton } from '@/components/date-button';
import { ErrorBanner } from '@/components/form/error-banner';
import type { IconAppearance } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { ListBody } from '@/components/screen/list-body';
import { Screen } from '@/components/screen/screen';
import { Sheet } from '@/components/sheet';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { usePickupLog, useVoidPickup } from '@/hooks/use-pickups';
import { getSchoolDate } from '@/lib/clock';
import { joinDetails } from '@/lib/text';

import { confirmVoid } from './confirm-void';
import { getPickupTime } from './pickup-text';

const OUTCOME_APPEARANCES: Record<PickupOutcome, IconAppearance> = {
  collected: { icon: DoorOpen, tone: 'success' },
  voided: { icon: ShieldAlert, tone: 'error' },
  unknown_code: { icon: ShieldX, tone: 'error' },
  inactive_code: { icon: ShieldX, tone: 'error' },
  child_archived: { icon: ShieldX, tone: 'error' },
  staff_required: { icon: Hand, tone: 'warning' },
};

function LogRow({ entry, onPress }: { entry: PickupLogEntry; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { outcome, childName, personName } = entry;
  const appearance = OUTCOME_APPEARANCES[outcome];
  return (
    <Row
      {...appearance}
      title={childName ?? t('pickups.notAuthorised')}
      subtitle={personName ?? undefined}
      trailing={
        <Text variant="time" color="textSecondary">
          {getPickupTime(entry)}
        </Text>
      }
      onPress={onPress}
    >
      {outcome !== 'collected' && <Tag tone={appearance.tone} label={t(`pickups.outcomes.${outcome}`)} />}
    </Row>
  );
}

function LogEntrySheet({ entry, onClose }: { entry: PickupLogEntry; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const voidPickup = useVoidPickup();
  const { childId } = entry;

  function openPeople(id: string): void {
    onClose();
    router.push(`/children/${id}?tab=pickup`);
  }

  return (
    <Sheet
      title={t('pickups.title')}
      subtitle={joinDetails(t(`pickups.methods.${entry.method}`), entry.recorderName)}
      onClose={onClose}
    >
      <LogRow entry={entry} />
      <ErrorBanner error={voidPickup.error} />
      {childId && (
        <Button variant="tonal" icon={UsersRound} label={t('pickups.seePeople')} onPress={() => openPeople(childId)} />
      )}
      {entry.canVoid && (
        <Button
          variant="dangerTonal"
          icon={ShieldAlert}
          label={t('pickups.void.pastLabel')}
          isLoading={voidPickup.isPending}
          onPress={() => confirmVoid(() => voidPickup.mutate(entry.id, { onSuccess: onClose }))}
        />
      )}
    </Sheet>
  );
}

export function PickupLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getSchoolDate(useCurrentTime());
  const { date = today } = useLocalSearchParams<{ date?: string }>();
  const query = usePickupLog(date);
  const [selectedEntry, setSelectedEntry] = useState<PickupLogEntry>();
  const dateButton = (
    <DateButton
      label={t('register.chooseDate')}
      date={date}
      maximumDate={today}
      onChange={(selectedDate) => router.setParams({ date: selectedDate })}
    />
  );
  return (
    <Screen
      header={<Header title={t('pickups.log')} subtitle={formatDate(date, 'weekday')} action={dateButton} />}
      footer={<Button icon={ScanLine} label={t('pickups.scan')} onPress={() => router.push('/pickups/scan')} />}
    >
      <QueryContent query={query}>
        {(items) => (
          <ListBody
            sections={[{ items }]}
            getKey={(entry) => entry.id}
            renderItem={(entry) => <LogRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
            empty={<MessageState icon={DoorOpen} title={t('pickups.emptyTitle')} message={t('pickups.emptyMessage')} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {selectedEntry && <LogEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />}
    </Screen>
  );
}
