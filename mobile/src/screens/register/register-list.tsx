import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Chips } from '@/components/chips';
import { ListBody } from '@/components/screen/list-body';
import { MessageState } from '@/components/states/message-state';
import { ReadOnlyPlanBanner } from '@/components/states/read-only-plan-banner';
import { countItems, type LocalRegister, REGISTER_FILTERS, type RegisterFilter } from '@/lib/register';

import { type MarkDraft, MarkSheet } from './mark-sheet';
import { RegisterRow } from './register-row';

const FILTER_NAMES = Object.keys(REGISTER_FILTERS) as RegisterFilter[];

interface RegisterListProps {
  register: LocalRegister;
  isReadOnly: boolean;
  onRefresh: () => Promise<unknown>;
}

export function RegisterList({ register, isReadOnly, onRefresh }: RegisterListProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<RegisterFilter>('all');
  const [draft, setDraft] = useState<MarkDraft>();
  const { classId, date, closedDay, items } = register;
  const hasPickups = items.some((item) => item.pickup);
  const filterNames = FILTER_NAMES.filter((name) => name !== 'uncollected' || hasPickups || name === filter);
  const filterOptions = filterNames.map((value) => ({
    value,
    label: `${t(`register.filters.${value}`)} ${countItems(items, value)}`,
  }));
  const header = (
    <>
      <ReadOnlyPlanBanner />
      {closedDay && (
        <Banner
          tone="accent"
          icon={CalendarOff}
          title={closedDay.name ?? undefined}
          message={t('register.closedMessage')}
        />
      )}
      {items.length > 0 && <Chips options={filterOptions} value={filter} onChange={setFilter} />}
    </>
  );
  return (
    <>
      <ListBody
        sections={[{ items: items.filter(REGISTER_FILTERS[filter]) }]}
        getKey={(item) => item.childId}
        renderItem={(item) => (
          <RegisterRow {...item} classId={classId} date={date} isReadOnly={isReadOnly} onEdit={setDraft} />
        )}
        header={header}
        empty={
          <MessageState
            icon={filter === 'unmarked' ? CheckCheck : UsersRound}
            title={t(`register.empty.${filter}.title`)}
            message={t(`register.empty.${filter}.message`)}
          />
        }
        onRefresh={onRefresh}
      />
      {draft && (
        <MarkSheet {...draft} register={register} isReadOnly={isReadOnly} onClose={() => setDraft(undefined)} />
      )}
    </>
  );
}
