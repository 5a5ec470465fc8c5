import type { TFunction } from 'i18next';

import type { UserStatus } from '@/api/types';

export function describeAccountStatus(
  t: TFunction,
  { status, hasOpenInvite }: { status: UserStatus; hasOpenInvite: boolean },
): string {
  return t(`invites.statuses.${status === 'invited' && !hasOpenInvite ? 'expired' : status}`);
}
