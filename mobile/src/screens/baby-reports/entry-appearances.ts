import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import Thermometer from 'lucide-react-native/icons/thermometer';

import type { BabyEntryType } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';

export const ENTRY_APPEARANCES: Record<BabyEntryType, IconAppearance> = {
  feed: { icon: Milk, tone: 'primary' },
  sleep: { icon: Moon, tone: 'accent' },
  nappy: { icon: Droplets, tone: 'success' },
  health: { icon: Thermometer, tone: 'error' },
  mood: { icon: Smile, tone: 'warning' },
  photo: { icon: Camera, tone: 'primary' },
};

export const ENTRY_TYPES = Object.keys(ENTRY_APPEARANCES) as BabyEntryType[];
