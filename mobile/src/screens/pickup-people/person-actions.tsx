import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickupPerson } from '@/api/types';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { useReplacePickupCode, useSharePickupCode, useUpdatePickupPerson } from '@/hooks/use-pickup-people';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast, showToast } from '@/store/toast';

export function ShareCodeButton({ person }: { person: PickupPerson }): ReactNode {
  const { t } = useTranslation();
  const shareCode = useSharePickupCode(person.id);
  return (
    <Button
      icon={Share}
      label={t('pickupPeople.share')}
      isLoading={shareCode.isPending}
      onPress={() => shareCode.mutate(undefined, { onError: showErrorToast })}
    />
  );
}

export function ReplaceCodeRow({ person }: { person: PickupPerson }): ReactNode {
  const { t } = useTranslation();
  const replaceCode = useReplacePickupCode(person.id);

  function confirmReplacement(): void {
    requestConfirmation({
      title: t('pickupPeople.replace.title'),
      message: t('pickupPeople.replace.message'),
      confirmLabel: t('pickupPeople.replace.label'),
      isDestructive: true,
      onConfirm: () =>
        replaceCode.mutate(undefined, {
          onSuccess: () => showToast(t('pickupPeople.replace.done')),
          onError: showErrorToast,
        }),
    });
  }

  return (
    <Row
      icon={RefreshCw}
      tone="warning"
      title={t('pickupPeople.replace.label')}
      isLoading={replaceCode.isPending}
      onPress={confirmReplacement}
    />
  );
}

/** For a guardian, the action withdraws or restores the right to collect. */
export function ActivationRow({
  person,
  action,
}: {
  person: PickupPerson;
  action: 'activate' | 'deactivate';
}): ReactNode {
  const { t } = useTranslation();
  const updatePerson = useUpdatePickupPerson(person.id);
  const isActive = action === 'activate';
  const keyPrefix = `pickupPeople.${action}.${person.isGuardian ? 'guardian' : 'person'}` as const;

  function confirmChange(): void {
    requestConfirmation({
      title: t(`${keyPrefix}.title`, { name: person.name }),
      message: t(`${keyPrefix}.message`),
      confirmLabel: t(`${keyPrefix}.label`),
      isDestructive: !isActive,
      onConfirm: () => updatePerson.mutate({ isActive }, { onError: showErrorToast }),
    });
  }

  return (
    <Row
      icon={isActive ? ShieldCheck : ShieldOff}
      tone={isActive ? 'success' : 'error'}
      title={t(`${keyPrefix}.label`)}
      isLoading={updatePerson.isPending}
      onPress={confirmChange}
    />
  );
}
