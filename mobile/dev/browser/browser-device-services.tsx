import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { DeviceServices, DownloadedFile } from '@/device/device-services';
import { showToast } from '@/store/toast';

import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserScanner } from './browser-scanner';
import { BrowserSignaturePad } from './browser-signature-pad';

const PHONE_INSETS = { top: 40, bottom: 20, left: 0, right: 0 };

function PhoneInsetsProvider({ children }: { children: ReactNode }): ReactNode {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}

function createObjectUrl({ content, mimeType }: DownloadedFile): string {
  return URL.createObjectURL(new Blob([content], { type: mimeType }));
}

async function readAsDataUrl(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  await new Promise((resolve) => reader.addEventListener('load', resolve));
  return reader.result as string;
}

export const browserDeviceServices: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
  InsetsProvider: PhoneInsetsProvider,
  DateTimePicker: BrowserDateTimePicker,
  SignaturePad: BrowserSignaturePad,
  async requestCameraPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return { granted: state !== 'denied', canAskAgain: true };
  },
  // A browser reads a data URL like a file, and has no cache directory.
  cachedFiles: { saveDataUrl: (dataUrl) => dataUrl, deleteFile: () => undefined },
  async appendFile(formData, { uri }) {
    formData.append('file', await (await fetch(uri)).blob());
  },
  retainedFiles: {
    addFile: async (key, uri) => localStorage.setItem(key, await readAsDataUrl(uri)),
    hasFile: (key) => localStorage.getItem(key) !== null,
    getUri: (key) => localStorage.getItem(key) ?? 'data:,',
    deleteFile: (key) => localStorage.removeItem(key),
  },
  saveDownload: createObjectUrl,
  scanner: browserScanner,
  // A preview should not keep the developer's screen on.
  keepScreenAwake: () => () => undefined,
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied to the clipboard');
  },
  async shareFile(file) {
    Object.assign(document.createElement('a'), { href: createObjectUrl(file), download: file.fileName }).click();
  },
  async shareRemoteFile({ url, headers, signal, onProgress, ...file }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`Download failed with status=${response.status}`);
    const content = await response.arrayBuffer();
    onProgress(content.byteLength);
    await browserDeviceServices.shareFile({ ...file, content });
  },
  async printPdf(file) {
    window.open(createObjectUrl(file));
  },
  // The browser's downloads belong to its user.
  deleteDownloads: () => Promise.resolve(),
};
