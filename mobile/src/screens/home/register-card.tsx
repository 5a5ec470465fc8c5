import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassSummary, StaffHome } from '@/api/types';
import type { ButtonAction } from '@/components/button';
import { IllustratedCard } from '@/components/illustrated-card';
import { LeadSummary } from '@/components/lead-summary';
import { Text } from '@/components/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useCachedRegisters } from '@/hooks/use-register';
import { getSchoolDate, getSchoolTime } from '@/lib/clock';
import { countItems } from '@/lib/register';
import { joinDetails } from '@/lib/text';

function openRegister(classId: string | undefined): void {
  router.push(classId ? `/classes/${classId}/register` : '/registers');
}

/** Today's register of `schoolClass`, or of the whole school without one. */
export function RegisterCard({ home, schoolClass }: { home: StaffHome; schoolClass?: ClassSummary }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const today = getSchoolDate(now);
  const registers = useCachedRegisters(schoolClass ? [schoolClass] : home.classes, today);
  const { absenceCutoff, closedDays } = home.attendance;
  const closedDay = closedDays.find((day) => day.date === today);
  const items = registers.flatMap((register) => register.items);
  const unmarkedCount = countItems(items, 'unmarked');
  const label = joinDetails(schoolClass?.name, t('register.todayTitle'));

  function getNextAction(): ButtonAction {
    const unfinished = registers.find((register) => countItems(register.items, 'unmarked') > 0);
    if (closedDay || !unfinished) {
      return {
        label: t(schoolClass ? 'register.open' : 'register.openAll'),
        onPress: () => openRegister(schoolClass?.id),
      };
    }
    const { classId, className } = unfinished;
    return {
      label:
        getSchoolTime(now) < absenceCutoff
          ? t('register.finishBefore', { className, absenceCutoff })
          : t('register.finish', { className }),
      onPress: () => openRegister(classId),
    };
  }

  if (items.length === 0) {
    return <IllustratedCard label={label} title={t('register.empty.all.title')} action={getNextAction()} />;
  }
  if (closedDay && unmarkedCount === items.length) {
    return (
      <IllustratedCard label={label} title={t('attendance.closedToday')} action={getNextAction()}>
        <Text variant="caption" color="onSolidSecondary">
          {closedDay.name ?? t('register.closedHint')}
        </Text>
      </IllustratedCard>
    );
  }
  return (
    <LeadSummary
      label={label}
      count={countItems(items, 'here')}
      total={items.length}
      countSuffix={t('register.ofTotalHere', { childCount: items.length })}
      caption={joinDetails(
        t('register.absentCount', { absentCount: countItems(items, 'absent') }),
        unmarkedCount > 0 && t('register.unmarkedCount', { unmarkedCount }),
      )}
      action={getNextAction()}
    />
  );
}
