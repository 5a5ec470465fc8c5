import type { TFunction } from 'i18next';

import type { UserStatus } from '@/api/types';

export function describeAccountStatus(
  t: TFunction,
  { status, hasOpenInvite, isInviteUnsent }: { status: UserStatus; hasOpenInvite: boolean; isInviteUnsent?: boolean },
): string {
  if (isInviteUnsent) return t('invites.statuses.unsent');
  return t(`invites.statuses.${status === 'invited' && !hasOpenInvite ? 'expired' : status}`);
}
