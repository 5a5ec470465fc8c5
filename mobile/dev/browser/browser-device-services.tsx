import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { DeviceServices, DownloadedFile } from '@/device/device-services';
import { showToast } from '@/store/toast';

import { BrowserDateTimePicker } from './browser-date-time-picker';

const PHONE_INSETS = { top: 40, bottom: 20, left: 0, right: 0 };

function PhoneInsetsProvider({ children }: { children: ReactNode }): ReactNode {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}

function createObjectUrl({ content, mimeType }: DownloadedFile): string {
  return URL.createObjectURL(new Blob([content], { type: mimeType }));
}

export const browserDeviceServices: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
  InsetsProvider: PhoneInsetsProvider,
  DateTimePicker: BrowserDateTimePicker,
  async appendFile(formData, { uri }) {
    formData.append('file', await (await fetch(uri)).blob());
  },
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied to the clipboard');
  },
  async shareFile(file) {
    Object.assign(document.createElement('a'), { href: createObjectUrl(file), download: file.fileName }).click();
  },
  async printPdf(file) {
    window.open(createObjectUrl(file));
  },
  // The browser's downloads belong to its user.
  deleteDownloads: () => Promise.resolve(),
};
