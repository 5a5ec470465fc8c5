import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { usePreventRemove } from 'expo-router/react-navigation';
import Hand from 'lucide-react-native/icons/hand';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/request-error';
import type { PickupScanResult } from '@/api/types';
import type { ButtonAction } from '@/components/button';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { MessageState } from '@/components/states/message-state';
import { Skeleton } from '@/components/states/skeleton';
import type { Mutation } from '@/hooks/types';
import { describeError } from '@/i18n/describe-error';

import { AuthorisedScreen } from './authorised-screen';
import { RefusalScreen } from './refusal-screen';
import { ScanHeader } from './scan-header';

interface PickupResultProps {
  /** A scan or look-up that has been started. */
  attempt: Mutation<string, PickupScanResult>;
  voidPickup: Mutation<string>;
  /** The main action after a refusal. */
  restartAction: ButtonAction;
  lookupAction?: ButtonAction;
  onDone: () => void;
  onClose: () => void;
}

/** The states that are neither red nor green. */
function UndecidedState({ attempt, lookupAction, onDone }: PickupResultProps): ReactNode {
  const { t } = useTranslation();
  if (attempt.isSuccess) {
    return (
      <MessageState
        icon={Hand}
        tone="warning"
        title={t('pickups.staffRequiredTitle')}
        message={t('pickups.staffRequiredMessage')}
        action={{ label: t('common.done'), onPress: onDone }}
      />
    );
  }
  if (!attempt.isError) return <Skeleton shape="profile" />;
  const isOffline = hasErrorCode(attempt.error, 'NETWORK_ERROR');
  return (
    <MessageState
      icon={isOffline ? WifiOff : TriangleAlert}
      tone="warning"
      title={t(isOffline ? 'pickups.noConnectionTitle' : 'pickups.failedTitle')}
      message={isOffline ? t('pickups.noConnectionMessage') : describeError(attempt.error)}
      action={{ label: t('common.retry'), icon: RefreshCw, onPress: () => attempt.mutate(attempt.variables) }}
      secondaryAction={lookupAction}
    />
  );
}

/** Red from the moment of the tap, whether or not the alert reaches the server. */
function VoidedScreen({ voidPickup, restartAction, onClose }: PickupResultProps): ReactNode {
  const { t } = useTranslation();
  const { isPending } = voidPickup;
  // Leaving by the back button or gesture would hide a failure of the request.
  usePreventRemove(isPending, () => undefined);

  if (voidPickup.isError) {
    const action = {
      label: t('common.retry'),
      icon: RefreshCw,
      onPress: () => voidPickup.mutate(voidPickup.variables),
    };
    return <RefusalScreen message={t('pickups.void.failed')} action={action} onClose={onClose} />;
  }
  return (
    <RefusalScreen
      message={t(isPending ? 'pickups.void.sending' : 'pickups.void.done')}
      action={restartAction}
      isLoading={isPending}
      onClose={onClose}
    />
  );
}

export function PickupResult(props: PickupResultProps): ReactNode {
  const { t } = useTranslation();
  const { attempt, voidPickup, restartAction, lookupAction, onDone, onClose } = props;
  const result = attempt.data;
  const pickup = result?.pickup;

  useEffect(() => {
    if (result)
      void notificationAsync(result.isAuthorised ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
  }, [result]);

  if (!voidPickup.isIdle) return <VoidedScreen {...props} />;
  if (pickup)
    return (
      <AuthorisedScreen pickup={pickup} onDone={onDone} onVoid={() => voidPickup.mutate(pickup.id)} onClose={onClose} />
    );
  if (result && !result.isStaffRequired) {
    return (
      <RefusalScreen
        message={t('pickups.notAuthorisedMessage')}
        action={restartAction}
        secondaryAction={lookupAction}
        onClose={onClose}
      />
    );
  }
  return (
    <Screen header={<ScanHeader onClose={onClose} />}>
      <ScrollBody>
        <UndecidedState {...props} />
      </ScrollBody>
    </Screen>
  );
}
