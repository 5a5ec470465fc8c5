import type { ComponentType, ReactNode } from 'react';

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface DownloadedFile {
  content: ArrayBuffer;
  fileName: string;
  mimeType: string;
}

export interface RemoteFile extends Omit<DownloadedFile, 'content'> {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface DateTimePickerProps {
  /** Values are `YYYY-MM-DD` for a date and `HH:mm` for a time. */
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface SignaturePadProps {
  /** Called after each stroke, with the whole drawing as a PNG data URL. */
  onChange: (dataUrl: string) => void;
}

export interface PermissionResult {
  granted: boolean;
  /** False once the system no longer shows its prompt. */
  canAskAgain: boolean;
}

export interface ViewfinderProps {
  barcodeTypes: ('code128' | 'qr')[];
  facing: 'front' | 'back';
  onScan: (code: string) => void;
  /** Called if the camera cannot start. */
  onError: () => void;
}

/** The platform features that an entry point supplies. */
export interface DeviceServices {
  secureStorage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    deleteItem: (key: string) => Promise<void>;
  };
  InsetsProvider: ComponentType<{ children: ReactNode }>;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent. */
  SignaturePad: ComponentType<SignaturePadProps>;
  requestCameraPermission: () => Promise<PermissionResult>;
  /** Files in the app's private cache directory. */
  cachedFiles: {
    /** Returns the URI of the new file. */
    saveDataUrl: (dataUrl: string) => string;
    /** Leaves a file outside the cache directory alone. */
    deleteFile: (uri: string) => void;
  };
  /** Adds `file` to a multipart body as its `file` part. */
  appendFile: (formData: FormData, file: LocalFile) => Promise<void>;
  /** Files that wait in the outbox. Unlike files in the cache directory, the system never deletes them. */
  retainedFiles: {
    /** Moves the file at `uri` into storage. */
    addFile: (key: string, uri: string) => Promise<void>;
    hasFile: (key: string) => boolean;
    getUri: (key: string) => string;
    deleteFile: (key: string) => void;
  };
  /** Stores `file` until `deleteDownloads`, and returns its URI. */
  saveDownload: (file: DownloadedFile) => string;
  scanner: {
    getPermission: () => Promise<PermissionResult>;
    requestPermission: () => Promise<PermissionResult>;
    /** Fills its parent, and may report one code many times. Screens use it through `CodeScanner`. */
    Viewfinder: ComponentType<ViewfinderProps>;
  };
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: DownloadedFile) => Promise<void>;
  /** Downloads straight to disk, for a file that is too large for JavaScript's memory. */
  shareRemoteFile: (file: RemoteFile) => Promise<void>;
  printPdf: (file: DownloadedFile) => Promise<void>;
  /** Deletes cached images and the copies made for sharing and printing. */
  deleteDownloads: () => Promise<void>;
}
