import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';

import type { LeaveStatus, LeaveType } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';

export const LEAVE_TYPE_APPEARANCES: Record<LeaveType, IconAppearance> = {
  annual: { icon: TreePalm, tone: 'warning' },
  sick: { icon: Thermometer, tone: 'error' },
  family: { icon: HeartHandshake, tone: 'accent' },
};

export const LEAVE_TYPES = Object.keys(LEAVE_TYPE_APPEARANCES) as LeaveType[];

export const LEAVE_STATUS_APPEARANCES: Record<LeaveStatus, IconAppearance> = {
  pending: { icon: Hourglass, tone: 'primary' },
  approved: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'error' },
  cancelled: { icon: Ban, tone: 'neutral' },
};
