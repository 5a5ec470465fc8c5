import type { Href } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bandage from 'lucide-react-native/icons/bandage';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Milk from 'lucide-react-native/icons/milk';
import Power from 'lucide-react-native/icons/power';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Signature from 'lucide-react-native/icons/signature';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import type { NotificationType, UserNotification } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';
import { getSchoolDate } from '@/lib/clock';

export interface NotificationTarget extends IconAppearance {
  getHref: (notification: UserNotification) => Href;
}

function getEventDate({ date, createdAt }: UserNotification): string {
  return date ?? getSchoolDate(new Date(createdAt));
}

function getAttendanceDayHref(notification: UserNotification): Href {
  return `/family/attendance/${notification.refId}?date=${getEventDate(notification)}`;
}

export const NOTIFICATION_TARGETS: Record<NotificationType, NotificationTarget> = {
  assessment_approved: {
    icon: FileText,
    tone: 'success',
    getHref: ({ refId }) => `/family/reports/assessments/${refId}`,
  },
  assessment_returned: { icon: Undo, tone: 'warning', getHref: ({ refId }) => `/assessments/${refId}` },
  assessment_submitted: { icon: BadgeCheck, tone: 'primary', getHref: ({ refId }) => `/reports/assessments/${refId}` },
  absence_reported: {
    icon: CalendarX,
    tone: 'warning',
    getHref: (notification) => `/children/${notification.refId}?tab=attendance&date=${getEventDate(notification)}`,
  },
  attendance_absent: { icon: CalendarX, tone: 'error', getHref: getAttendanceDayHref },
  attendance_corrected: { icon: CalendarCheck, tone: 'success', getHref: getAttendanceDayHref },
  register_reminder: {
    icon: AlarmClock,
    tone: 'warning',
    getHref: (notification) => `/classes/${notification.refId}/register?date=${getEventDate(notification)}`,
  },
  baby_report_approved: { icon: Milk, tone: 'success', getHref: ({ refId }) => `/family/baby-reports/${refId}` },
  baby_report_batch_submitted: { icon: Milk, tone: 'primary', getHref: () => '/approve' },
  baby_report_returned: { icon: Undo, tone: 'warning', getHref: ({ refId }) => `/baby-reports/${refId}` },
  baby_report_submitted: { icon: Milk, tone: 'primary', getHref: ({ refId }) => `/baby-reports/${refId}` },
  incident_acknowledged: { icon: Signature, tone: 'success', getHref: ({ refId }) => `/incidents/${refId}` },
  incident_approved: { icon: Signature, tone: 'warning', getHref: ({ refId }) => `/family/incidents/${refId}` },
  incident_reminder: { icon: Signature, tone: 'error', getHref: ({ refId }) => `/family/incidents/${refId}` },
  incident_returned: { icon: Undo, tone: 'warning', getHref: ({ refId }) => `/incidents/${refId}` },
  incident_submitted: { icon: Bandage, tone: 'error', getHref: ({ refId }) => `/reports/incidents/${refId}` },
  leave_requested: { icon: TreePalm, tone: 'warning', getHref: ({ refId }) => `/leave/${refId}` },
  leave_approved: { icon: TreePalm, tone: 'success', getHref: ({ refId }) => `/leave/${refId}` },
  leave_declined: { icon: TreePalm, tone: 'error', getHref: ({ refId }) => `/leave/${refId}` },
  leave_cancelled: { icon: TreePalm, tone: 'neutral', getHref: ({ refId }) => `/leave/${refId}` },
  qualification_expiring: { icon: Award, tone: 'warning', getHref: ({ refId }) => `/profile/${refId}` },
  qualification_expired: { icon: Award, tone: 'error', getHref: ({ refId }) => `/profile/${refId}` },
  allergies_changed: { icon: HeartPulse, tone: 'error', getHref: ({ refId }) => `/children/${refId}?tab=emergency` },
  pickup_alert: {
    icon: ShieldAlert,
    tone: 'error',
    getHref: (notification) => `/pickups?date=${getEventDate(notification)}`,
  },
  pickup_logged: { icon: DoorOpen, tone: 'success', getHref: getAttendanceDayHref },
  pickup_voided: { icon: ShieldAlert, tone: 'error', getHref: ({ refId }) => `/family/pickup/${refId}` },
  deletion_requested: { icon: UserRoundX, tone: 'warning', getHref: ({ refId }) => `/deletion-requests/${refId}` },
  deletion_reminder: { icon: UserRoundX, tone: 'error', getHref: ({ refId }) => `/deletion-requests/${refId}` },
  deletion_completed: { icon: UserRoundX, tone: 'success', getHref: ({ refId }) => `/deletion-requests/${refId}` },
  guardian_missing: { icon: ShieldAlert, tone: 'error', getHref: ({ refId }) => `/children/${refId}` },
  school_closed: { icon: Power, tone: 'error', getHref: () => '/audit-log' },
  school_erasure_reminder: { icon: Power, tone: 'error', getHref: () => '/audit-log' },
  school_reopened: { icon: Power, tone: 'success', getHref: () => '/audit-log' },
  trial_ended: { icon: Sparkles, tone: 'accent', getHref: () => '/settings/plan' },
  trial_ending: { icon: Sparkles, tone: 'accent', getHref: () => '/settings/plan' },
};
