import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';

import type { AbsenceReason, AttendanceDay, AttendanceStatus, RegisterItem } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';
import type { Option } from '@/components/option';
import { joinDetails } from '@/lib/text';

export const ATTENDANCE_APPEARANCES: Record<AttendanceStatus, IconAppearance> = {
  present: { icon: Check, tone: 'success' },
  late: { icon: Clock, tone: 'warning' },
  absent: { icon: X, tone: 'error' },
};

export const ATTENDANCE_STATUSES = Object.keys(ATTENDANCE_APPEARANCES) as AttendanceStatus[];

const ABSENCE_REASONS: AbsenceReason[] = ['sick', 'appointment', 'family', 'holiday', 'transport', 'other'];

export function createReasonOptions(t: TFunction): Option<AbsenceReason>[] {
  return ABSENCE_REASONS.map((value) => ({ value, label: t(`attendance.reasons.${value}`) }));
}

export function describeAttendance(
  t: TFunction,
  { status, source, time, reason }: AttendanceDay | RegisterItem,
): string {
  if (!status) return t('attendance.notMarked');
  if (source === 'automatic') return t('attendance.automatic');
  const statusText = t(`attendance.statuses.${status}`);
  if (status !== 'absent') return time ? `${statusText} ${time}` : statusText;
  const reasonText = reason && t(`attendance.reasons.${reason}`);
  return source === 'guardian'
    ? t('attendance.saysParent', { reason: reasonText ?? statusText })
    : joinDetails(statusText, reasonText);
}
