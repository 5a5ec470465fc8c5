import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ViewfinderProps } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';
import { useScannerPermission } from '@/hooks/use-scanner-permission';
import { createRepeatFilter } from '@/lib/repeat-filter';
import { colors, radii } from '@/theme';

import { Banner } from './banner';
import { Button } from './button';
import { PermissionBanner } from './states/permission-banner';
import { Text } from './text';

/** The camera reports a code in every frame that shows it. */
const REPEAT_WINDOW_MS = 3000;
/** The viewfinder's share of the window's height, which keeps it on screen in either orientation. */
const HEIGHT_RATIO = 0.35;

interface CodeScannerProps extends Pick<ViewfinderProps, 'barcodeTypes' | 'onScan'> {
  initialFacing: ViewfinderProps['facing'];
  prompt: string;
  /** Why the camera is needed, and what the user can do without it. */
  fallbackMessage: string;
  isPaused?: boolean;
}

/** A viewfinder with its permission and failure states. It calls `onScan` once each time a code comes into view. */
export function CodeScanner({
  barcodeTypes,
  initialFacing,
  prompt,
  fallbackMessage,
  isPaused,
  onScan,
}: CodeScannerProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { Viewfinder } = useDeviceServices().scanner;
  const { permission, requestPermission } = useScannerPermission();
  const [camera, setCamera] = useState({ facing: initialFacing, hasFailed: false });
  const [isNewCode] = useState(() => createRepeatFilter(REPEAT_WINDOW_MS));
  // Under another screen a camera would keep scanning, and on Android a second camera unbinds it permanently.
  const isFocused = useIsFocused();

  function handleScan(code: string): void {
    if (!isPaused && isNewCode(code)) onScan(code);
  }

  if (permission?.granted === false) {
    return (
      <>
        <PermissionBanner
          icon={CameraOff}
          title={t('scanner.deniedTitle')}
          message={fallbackMessage}
          canAskAgain={permission.canAskAgain}
        />
        {permission.canAskAgain && <Button variant="tonal" label={t('scanner.allow')} onPress={requestPermission} />}
      </>
    );
  }
  return (
    <>
      <Text variant="rowTitle" isCentered>
        {prompt}
      </Text>
      {camera.hasFailed ? (
        <Banner tone="warning" icon={CameraOff} title={t('scanner.failedTitle')} message={fallbackMessage} />
      ) : (
        <View style={[styles.viewfinder, { height: height * HEIGHT_RATIO }]}>
          {permission && isFocused && (
            <Viewfinder
              barcodeTypes={barcodeTypes}
              facing={camera.facing}
              onScan={handleScan}
              onError={() => setCamera({ ...camera, hasFailed: true })}
            />
          )}
          <View style={styles.frame} />
        </View>
      )}
      <Button
        variant="link"
        icon={SwitchCamera}
        label={t('scanner.switchCamera')}
        onPress={() => setCamera({ facing: camera.facing === 'front' ? 'back' : 'front', hasFailed: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { overflow: 'hidden', borderRadius: radii.medium, backgroundColor: colors.text },
  frame: {
    position: 'absolute',
    inset: 28,
    pointerEvents: 'none',
    borderRadius: radii.medium,
    borderWidth: 3,
    borderColor: colors.highlight,
  },
});
