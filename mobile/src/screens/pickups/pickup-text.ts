import type { TFunction } from 'i18next';

import type { PickupSummary } from '@/api/types';
import { getSchoolTime } from '@/lib/clock';

export function getPickupTime({ occurredAt }: { occurredAt: string }): string {
  return getSchoolTime(new Date(occurredAt));
}

export function describePickup(t: TFunction, pickup: PickupSummary): string {
  return t('pickups.collectedBy', { name: pickup.personName, time: getPickupTime(pickup) });
}
