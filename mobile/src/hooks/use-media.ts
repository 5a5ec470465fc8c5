import { type UploadFields, uploadMedia } from '@/api/endpoints/media';
import type { Media } from '@/api/types';
import type { LocalFile } from '@/device/device-services';
import { useDeviceServices } from '@/device/environment';

import { useUnsentEntries } from './use-outbox';

/** Returns the local URI of a file that is still in the outbox. */
export function useQueuedFileUri(mediaId: string): string | undefined {
  const { retainedFiles } = useDeviceServices();
  const isQueued = useUnsentEntries().some((entry) => entry.clientId === mediaId);
  return isQueued ? retainedFiles.getUri(mediaId) : undefined;
}

/** For an upload that needs a connection. The cached `file` is deleted afterwards, whatever the result. */
export function useDirectUpload(): (file: LocalFile, fields: UploadFields) => Promise<Media> {
  const { appendFile, cachedFiles } = useDeviceServices();
  return (file, fields) =>
    uploadMedia(fields, (formData) => appendFile(formData, file)).finally(() => cachedFiles.deleteFile(file.uri));
}
