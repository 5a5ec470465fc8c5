import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';

import type { ClockEventType } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';

export const CLOCK_EVENT_APPEARANCES: Record<ClockEventType, IconAppearance> = {
  in: { icon: LogIn, tone: 'success' },
  out: { icon: LogOut, tone: 'primary' },
};
