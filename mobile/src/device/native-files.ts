import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DeviceServices, DownloadedFile, LocalFile, RemoteFile } from './device-services';

declare global {
  interface FormData {
    /** React Native streams a part of this shape from disk. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export function writeDownload({ content, fileName }: DownloadedFile): string {
  const file = new File(getDownloadDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  return file.uri;
}

export function appendFile(formData: FormData, { uri, mimeType }: LocalFile): Promise<void> {
  formData.append('file', { uri, name: 'upload', type: mimeType });
  return Promise.resolve();
}

export async function shareFile(file: DownloadedFile): Promise<void> {
  await shareAsync(writeDownload(file), { mimeType: file.mimeType });
}

export async function shareRemoteFile({
  url,
  headers,
  fileName,
  mimeType,
  signal,
  onProgress,
}: RemoteFile): Promise<void> {
  const file = new File(getDownloadDirectory(), fileName);
  file.parentDirectory.create({ idempotent: true });
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  } catch (error) {
    // Android leaves the partial file behind.
    if (file.exists) file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
}

export async function printPdf(file: DownloadedFile): Promise<void> {
  try {
    await printAsync({ uri: writeDownload(file) });
  } catch (error) {
    // iOS rejects when the user dismisses the print sheet.
    const isDismissal = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!isDismissal) throw error;
  }
}

export async function deleteDownloads(): Promise<void> {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const cachedFiles: DeviceServices['cachedFiles'] = {
  saveDataUrl(dataUrl) {
    const file = new File(Paths.cache, randomUUID());
    file.create();
    file.write(dataUrl.slice(dataUrl.indexOf(',') + 1), { encoding: 'base64' });
    return file.uri;
  },
  deleteFile(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};

/** iOS moves the app's directories on an update, so a retained file is identified by its key and not its URI. */
function getRetainedFile(key: string): File {
  return new File(Paths.document, 'outbox', key);
}

export const retainedFiles: DeviceServices['retainedFiles'] = {
  async addFile(key, uri) {
    const file = getRetainedFile(key);
    file.parentDirectory.create({ idempotent: true });
    await new File(uri).move(file);
  },
  hasFile: (key) => getRetainedFile(key).exists,
  getUri: (key) => getRetainedFile(key).uri,
  deleteFile(key) {
    const file = getRetainedFile(key);
    if (file.exists) file.delete();
  },
};
