import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyChild } from '@/api/types';
import { IllustratedCard } from '@/components/illustrated-card';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useIsReadOnlyPlan } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-language';
import { getSchoolDate } from '@/lib/clock';
import { formatFullName } from '@/lib/names';
import { joinDetails } from '@/lib/text';

import { ATTENDANCE_APPEARANCES, describeAttendance } from '../attendance/attendance-status';
import { CollectedTag } from '../pickups/collected-tag';

/** The child's status today. Without one, as on Standard or with data cached on an earlier day, the name and age. */
export function TodayCard({ child }: { child: FamilyChild }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const today = getSchoolDate(useCurrentTime());
  const isReadOnly = useIsReadOnlyPlan();
  const { attendance, firstName: name } = child;
  const { status, reason, closedDay, isAutomatic, pickup } = attendance;
  const label = joinDetails(child.className, child.staffNames[0]);

  if (pickup && attendance.date === today) {
    return (
      <IllustratedCard label={label} title={t('pickups.wasCollected', { name })}>
        <Text variant="caption" color="onSolidSecondary">
          {t('pickups.byPerson', { name: pickup.personName })}
        </Text>
        <CollectedTag pickup={pickup} />
      </IllustratedCard>
    );
  }
  if (isReadOnly || attendance.date !== today || !attendance.isEnrolled) {
    return (
      <IllustratedCard label={label} title={formatFullName(child)}>
        <Tag tone="primary" label={formatAge(child.dateOfBirth)} />
      </IllustratedCard>
    );
  }
  if (status && !isAutomatic) {
    return (
      <IllustratedCard
        label={label}
        title={t(status === 'absent' ? 'attendance.isAbsent' : 'attendance.isAtSchool', { name })}
      >
        <Tag
          {...ATTENDANCE_APPEARANCES[status]}
          label={reason ? t(`attendance.reasons.${reason}`) : describeAttendance(t, attendance)}
        />
      </IllustratedCard>
    );
  }
  const state = isAutomatic ? 'automatic' : 'unmarked';
  return (
    <IllustratedCard
      label={label}
      title={closedDay ? t('attendance.closedToday') : t(`attendance.today.${state}.title`, { name })}
    >
      <Text variant="caption" color="onSolidSecondary">
        {closedDay ? (closedDay.name ?? t('attendance.enjoyTheDay', { name })) : t(`attendance.today.${state}.message`)}
      </Text>
    </IllustratedCard>
  );
}
