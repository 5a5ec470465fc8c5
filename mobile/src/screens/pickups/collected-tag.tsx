import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickupSummary } from '@/api/types';
import { Tag } from '@/components/tag';

import { getPickupTime } from './pickup-text';

export function CollectedTag({ pickup }: { pickup: PickupSummary }): ReactNode {
  const { t } = useTranslation();
  return <Tag tone="accent" icon={DoorOpen} label={t('pickups.collectedAt', { time: getPickupTime(pickup) })} />;
}
