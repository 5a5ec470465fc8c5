import { type ReactNode, useEffect } from 'react';

import { useScanPickupCodeAtKiosk, useVoidPickupAtKiosk } from '@/hooks/use-pickups';
import { navigateBack } from '@/lib/navigation';

import { PickupScanFlow } from '../pickups/scan-flow';

/** The kiosk faces the public, so a result with a child's name must not stay on it. */
const IDLE_TIMEOUT_MS = 60_000;

export function KioskPickupScreen(): ReactNode {
  const scanCode = useScanPickupCodeAtKiosk();
  const voidPickup = useVoidPickupAtKiosk();

  useEffect(() => {
    const timer = setTimeout(navigateBack, IDLE_TIMEOUT_MS);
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
