import type { Href } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo from 'lucide-react-native/icons/undo-2';

import type { NotificationType, UserNotification } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';

export interface NotificationTarget extends IconAppearance {
  getHref: (notification: UserNotification) => Href;
}

export const NOTIFICATION_TARGETS: Record<NotificationType, NotificationTarget> = {
  assessment_approved: {
    icon: FileText,
    tone: 'success',
    getHref: ({ refId }) => `/family/reports/assessments/${refId}`,
  },
  assessment_returned: { icon: Undo, tone: 'warning', getHref: ({ refId }) => `/assessments/${refId}` },
  assessment_submitted: { icon: BadgeCheck, tone: 'primary', getHref: ({ refId }) => `/reports/assessments/${refId}` },
  trial_ended: { icon: Sparkles, tone: 'accent', getHref: () => '/settings/plan' },
  trial_ending: { icon: Sparkles, tone: 'accent', getHref: () => '/settings/plan' },
};
