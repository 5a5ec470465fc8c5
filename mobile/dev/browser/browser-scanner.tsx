import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Input } from '@/components/form/input';
import type { DeviceServices, PermissionResult, ViewfinderProps } from '@/device/device-services';
import { useInterfaceLanguage } from '@/hooks/use-language';

const INPUT_LABELS = { en: 'Type the code', af: 'Tik die kode in' };

/** Reports the typed code when Enter is pressed. */
function TypedCodeViewfinder({ onScan }: ViewfinderProps): ReactNode {
  const label = INPUT_LABELS[useInterfaceLanguage()];
  const [code, setCode] = useState('');

  function submitCode(): void {
    if (code) onScan(code);
    setCode('');
  }

  return (
    <View style={styles.viewfinder}>
      <Input
        icon={ScanLine}
        aria-label={label}
        placeholder={label}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
    </View>
  );
}

/** Set `cameraPermission` to `denied` in `localStorage` to see that state. */
async function getPermission(): Promise<PermissionResult> {
  return { granted: localStorage.getItem('cameraPermission') !== 'denied', canAskAgain: false };
}

export const browserScanner: DeviceServices['scanner'] = {
  getPermission,
  requestPermission: getPermission,
  Viewfinder: TypedCodeViewfinder,
};

const styles = StyleSheet.create({ viewfinder: { flex: 1, justifyContent: 'center', paddingHorizontal: 44 } });
