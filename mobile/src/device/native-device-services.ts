import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Share } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceServices } from './device-services';
import { NativeDateTimePicker } from './native-date-time-picker';
import {
  appendFile,
  cachedFiles,
  deleteDownloads,
  printPdf,
  retainedFiles,
  shareFile,
  shareRemoteFile,
  writeDownload,
} from './native-files';
import { keepScreenAwake } from './native-keep-awake';
import { nativeScanner } from './native-scanner';
import { NativeSignaturePad } from './native-signature-pad';

export const nativeDeviceServices: DeviceServices = {
  secureStorage: {
    getItem: getItemAsync,
    setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
    deleteItem: deleteItemAsync,
  },
  InsetsProvider: SafeAreaProvider,
  DateTimePicker: NativeDateTimePicker,
  SignaturePad: NativeSignaturePad,
  requestCameraPermission: requestCameraPermissionsAsync,
  cachedFiles,
  scanner: nativeScanner,
  keepScreenAwake,
  async shareText(message) {
    await Share.share({ message });
  },
  appendFile,
  retainedFiles,
  saveDownload: writeDownload,
  shareFile,
  shareRemoteFile,
  printPdf,
  deleteDownloads,
};
