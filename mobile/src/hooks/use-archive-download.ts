import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useEnvironment } from '@/device/environment';
import { useSessionStore } from '@/store/session';

export type ArchivePath = '/me/export' | '/school/export' | `/deletion-requests/${string}/retained-records`;

interface ArchiveDownload {
  startDownload: () => void;
  cancelDownload: () => void;
  isDownloading: boolean;
  hasFailed: boolean;
  /** The amount received so far, to one decimal. */
  megabyteCount: number;
}

/** Downloads a ZIP file straight to disk and opens the share sheet. Unmounting cancels the download. */
export function useArchiveDownload(path: ArchivePath, fileName: string): ArchiveDownload {
  const { apiUrl, deviceServices } = useEnvironment();
  const token = useSessionStore((state) => state.token);
  const abortControllerRef = useRef<AbortController>(null);
  const [megabyteCount, setMegabyteCount] = useState(0);
  const { mutate, reset, isPending, isError } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      deviceServices.shareRemoteFile({
        url: apiUrl + path,
        headers: { Authorization: `Bearer ${token ?? ''}` },
        fileName,
        mimeType: 'application/zip',
        signal,
        onProgress: (byteCount) => setMegabyteCount(Math.round(byteCount / 100_000) / 10),
      }),
  });

  // The system can suspend the app, and so the download, once the screen turns off.
  useEffect(() => (isPending ? deviceServices.keepScreenAwake() : undefined), [isPending, deviceServices]);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function startDownload(): void {
    abortControllerRef.current = new AbortController();
    setMegabyteCount(0);
    mutate(abortControllerRef.current.signal);
  }

  function cancelDownload(): void {
    reset();
    abortControllerRef.current?.abort();
  }

  return { startDownload, cancelDownload, isDownloading: isPending, hasFailed: isError, megabyteCount };
}
