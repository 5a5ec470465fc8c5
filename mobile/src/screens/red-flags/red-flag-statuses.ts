import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';

import type { RedFlagStatus } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';

export const RED_FLAG_APPEARANCES: Record<RedFlagStatus, IconAppearance> = {
  open: { icon: Flag, tone: 'error' },
  monitoring: { icon: Eye, tone: 'warning' },
  resolved: { icon: Check, tone: 'success' },
};

export const RED_FLAG_STATUSES = Object.keys(RED_FLAG_APPEARANCES) as RedFlagStatus[];
