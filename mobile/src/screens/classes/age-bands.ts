import Baby from 'lucide-react-native/icons/baby';
import Blocks from 'lucide-react-native/icons/blocks';
import Footprints from 'lucide-react-native/icons/footprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Palette from 'lucide-react-native/icons/palette';
import Puzzle from 'lucide-react-native/icons/puzzle';

import type { AgeBand } from '@/api/types';
import type { IconAppearance } from '@/components/icon-tile';

export const AGE_BAND_APPEARANCES: Record<AgeBand, IconAppearance> = {
  '0-18m': { icon: Baby, tone: 'accent' },
  '18-36m': { icon: Footprints, tone: 'primary' },
  '3-4y': { icon: Blocks, tone: 'warning' },
  '4-5y': { icon: Palette, tone: 'error' },
  '5-6y': { icon: Puzzle, tone: 'primary' },
  grade_r: { icon: GraduationCap, tone: 'success' },
};

export const AGE_BANDS = Object.keys(AGE_BAND_APPEARANCES) as AgeBand[];
