import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useSignOut } from '@/hooks/use-auth';
import { useUnsentEntries } from '@/hooks/use-outbox';
import { requestConfirmation } from '@/store/confirmation';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useUnsentEntries().length;

  function confirmSignOut(): void {
    requestConfirmation({
      title: t('account.signOutTitle'),
      message: unsentCount > 0 ? t('account.signOutUnsent', { count: unsentCount }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: unsentCount > 0,
      onConfirm: signOut,
    });
  }

  return <Button variant="secondary" icon={LogOut} label={t('account.signOut')} onPress={confirmSignOut} />;
}
