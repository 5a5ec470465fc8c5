import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { School } from '@/api/types';
import { RowCard } from '@/components/card';
import { PeriodNavigator } from '@/components/period-navigator';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { QueryContent, QuerySection } from '@/components/states/query-content';
import { useCalendarYear } from '@/hooks/use-calendar';
import { useFormatters } from '@/hooks/use-language';
import { useSchool } from '@/hooks/use-school';
import { refetchActiveQueries } from '@/hooks/use-screen-query';
import { getReferenceDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { ClosedDaySections } from './closed-day-sections';
import { CutoffSheet, OpenWeekdaysSheet } from './school-day-sheets';

function SchoolCalendar({ school }: { school: School }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [year, setYear] = useState(school.currentTerm.year);
  const [openSheet, setOpenSheet] = useState<'weekdays' | 'cutoff'>();
  const calendarQuery = useCalendarYear(year);
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <ScrollBody onRefresh={refetchActiveQueries}>
      <RowCard>
        <Row
          icon={CalendarDays}
          title={t('calendar.openDays')}
          subtitle={school.openWeekdays
            .map((weekday) => formatDate(getReferenceDate(weekday), 'shortWeekday'))
            .join(', ')}
          onPress={() => setOpenSheet('weekdays')}
        />
        <Row
          icon={AlarmClock}
          tone="warning"
          title={t('calendar.cutoff')}
          subtitle={joinDetails(school.absenceCutoff, school.plan === 'standard' && t('calendar.cutoffInactive'))}
          onPress={() => setOpenSheet('cutoff')}
        />
      </RowCard>
      <PeriodNavigator
        title={String(year)}
        previous={{ label: t('calendar.previousYear'), onPress: () => setYear(year - 1) }}
        next={{ label: t('calendar.nextYear'), onPress: () => setYear(year + 1) }}
      />
      <QuerySection query={calendarQuery} skeleton="list">
        {(calendar) => <ClosedDaySections calendar={calendar} />}
      </QuerySection>
      {openSheet === 'weekdays' && <OpenWeekdaysSheet school={school} onClose={closeSheet} />}
      {openSheet === 'cutoff' && <CutoffSheet school={school} onClose={closeSheet} />}
    </ScrollBody>
  );
}

export function SchoolCalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const schoolQuery = useSchool();
  return (
    <Screen header={<Header title={t('calendar.title')} />}>
      <QueryContent query={schoolQuery}>{(school) => <SchoolCalendar school={school} />}</QueryContent>
    </Screen>
  );
}
