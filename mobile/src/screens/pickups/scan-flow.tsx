import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickupScanResult } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CodeScanner } from '@/components/code-scanner';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import type { ViewfinderProps } from '@/device/device-services';
import type { Mutation } from '@/hooks/types';

import { PickupResult } from './pickup-result';
import { ScanHeader } from './scan-header';

interface PickupScanFlowProps {
  /** Takes the scanned text. */
  scanCode: Mutation<string, PickupScanResult>;
  /** Takes the pickup's id. */
  voidPickup: Mutation<string>;
  facing: ViewfinderProps['facing'];
  onClose: () => void;
  /** Called after "Done", which otherwise returns to the camera for the next code. */
  onDone?: () => void;
  /** Without it, look-up by child is not offered. */
  onLookup?: () => void;
}

/** The camera and the result of its scan, as a whole screen. */
export function PickupScanFlow({
  scanCode,
  voidPickup,
  facing,
  onClose,
  onDone,
  onLookup,
}: PickupScanFlowProps): ReactNode {
  const { t } = useTranslation();

  function clearResult(callback?: () => void): void {
    scanCode.reset();
    voidPickup.reset();
    callback?.();
  }

  const lookupAction = onLookup && { label: t('pickups.lookup'), icon: Search, onPress: () => clearResult(onLookup) };
  if (!scanCode.isIdle) {
    return (
      <PickupResult
        attempt={scanCode}
        voidPickup={voidPickup}
        restartAction={{ label: t('pickups.scanAnother'), icon: ScanLine, onPress: () => clearResult() }}
        lookupAction={lookupAction}
        onDone={() => clearResult(onDone)}
        onClose={onClose}
      />
    );
  }
  return (
    <Screen
      header={<ScanHeader onClose={onClose} />}
      footer={lookupAction && <Button variant="secondary" {...lookupAction} />}
    >
      <ScrollBody>
        <Card>
          <CodeScanner
            barcodeTypes={['qr']}
            initialFacing={facing}
            prompt={t('pickups.scanTitle')}
            fallbackMessage={t(onLookup ? 'pickups.cameraMessage' : 'pickups.cameraMessageWithoutLookup')}
            onScan={scanCode.mutate}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
