import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DeviceServices, ViewfinderProps } from './device-services';

function CameraViewfinder({ barcodeTypes, facing, onScan, onError }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      facing={facing}
      barcodeScannerSettings={{ barcodeTypes }}
      style={StyleSheet.absoluteFill}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const nativeScanner: DeviceServices['scanner'] = {
  getPermission: Camera.getCameraPermissionsAsync,
  requestPermission: Camera.requestCameraPermissionsAsync,
  Viewfinder: CameraViewfinder,
};
