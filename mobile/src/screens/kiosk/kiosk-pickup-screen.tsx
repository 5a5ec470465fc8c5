import { type ReactNode, useEffect } from 'react';

import { useScanPickupCodeAtKiosk, useVoidPickupAtKiosk } from '@/hooks/use-pickups';
import { navigateBack } from '@/lib/navigation';
import { useConfirmationStore } from '@/store/confirmation';

import { PickupScanFlow } from '../pickups/scan-flow';

/** The kiosk faces the public, so a result with a child's name must not stay on it. */
const IDLE_TIMEOUT_MS = 60_000;

/** Also closes the void confirmation, with which the next person could otherwise void the pickup. */
function closeIdleScreen(): void {
  useConfirmationStore.setState({ confirmation: null });
  navigateBack();
}

export function KioskPickupScreen(): ReactNode {
  const scanCode = useScanPickupCodeAtKiosk();
  const voidPickup = useVoidPickupAtKiosk();

  useEffect(() => {
    const timer = setTimeout(closeIdleScreen, IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [scanCode.status, voidPickup.status]);

  return (
    <PickupScanFlow
      scanCode={scanCode}
      voidPickup={voidPickup}
      facing="front"
      onClose={navigateBack}
      onDone={navigateBack}
    />
  );
}
