import type { TFunction } from 'i18next';

import type { ScheduleDay, Shift } from '@/api/types';

export function formatShift({ startTime, endTime }: Shift): string {
  return `${startTime}–${endTime}`;
}

export function describeScheduleDay(t: TFunction, { shift, isOnLeave }: ScheduleDay, isClosed = false): string {
  if (shift) return formatShift(shift);
  if (isClosed) return t('schedule.closed');
  return t(isOnLeave ? 'schedule.onLeave' : 'schedule.noShift');
}
