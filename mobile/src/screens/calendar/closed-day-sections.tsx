import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarYear, Closure, ClosureType } from '@/api/types';
import { RowCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { useDeleteClosure } from '@/hooks/use-calendar';
import { useFormatters } from '@/hooks/use-language';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { ClosureSheet } from './closure-sheet';

function ClosureRow({ closure }: { closure: Closure }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const deleteClosure = useDeleteClosure();
  const { id, type, name } = closure;

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('calendar.deleteTitle', { name }),
      message: t('calendar.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteClosure.mutate(id, { onError: showErrorToast }),
    });
  }

  return (
    <Row
      icon={type === 'closure' ? CalendarOff : Flag}
      tone="accent"
      title={name}
      subtitle={formatDateRange(closure)}
      isLoading={deleteClosure.isPending}
      accessory={
        <IconButton
          variant="plain"
          tone="neutral"
          icon={Trash}
          label={`${t('common.delete')}: ${name}`}
          onPress={confirmDeletion}
        />
      }
    />
  );
}

export function ClosedDaySections({
  calendar: { closures, statutoryHolidays },
}: {
  calendar: CalendarYear;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [newType, setNewType] = useState<ClosureType>();
  const renderClosures = (type: ClosureType): ReactNode[] =>
    closures
      .filter((closure) => closure.type === type)
      .map((closure) => <ClosureRow key={closure.id} closure={closure} />);
  const closureRows = renderClosures('closure');
  return (
    <>
      <SectionHeading
        title={t('calendar.closure.title')}
        action={{ label: t('calendar.add'), onPress: () => setNewType('closure') }}
      />
      <RowCard>
        {closureRows.length > 0 ? (
          closureRows
        ) : (
          <Row
            icon={CalendarOff}
            tone="neutral"
            title={t('calendar.closure.add')}
            subtitle={t('calendar.noClosures')}
            onPress={() => setNewType('closure')}
          />
        )}
      </RowCard>
      <SectionHeading
        title={t('calendar.public_holiday.title')}
        action={{ label: t('calendar.add'), onPress: () => setNewType('public_holiday') }}
      />
      <RowCard>
        {renderClosures('public_holiday')}
        {statutoryHolidays.map(({ date, name }) => (
          <Row key={name} icon={Flag} tone="success" title={name} subtitle={formatDate(date, 'weekday')} />
        ))}
      </RowCard>
      {newType && <ClosureSheet type={newType} onClose={() => setNewType(undefined)} />}
    </>
  );
}
