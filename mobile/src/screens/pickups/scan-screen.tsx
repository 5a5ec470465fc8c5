import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useScanPickupCode, useVoidPickup } from '@/hooks/use-pickups';
import { navigateBack } from '@/lib/navigation';

import { PickupScanFlow } from './scan-flow';

export function PickupScanScreen(): ReactNode {
  const scanCode = useScanPickupCode();
  const voidPickup = useVoidPickup();
  return (
    <PickupScanFlow
      scanCode={scanCode}
      voidPickup={voidPickup}
      facing="back"
      onClose={navigateBack}
      onLookup={() => router.push('/pickups/lookup')}
    />
  );
}
