import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Sprout from 'lucide-react-native/icons/sprout';

import type { Rating } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';

export const RATING_APPEARANCES: (IconAppearance & { value: Rating })[] = [
  { value: 'not_yet', icon: CircleDashed, tone: 'neutral' },
  { value: 'emerging', icon: Sprout, tone: 'warning' },
  { value: 'achieved', icon: Check, tone: 'success' },
];
