import { type UploadFields, uploadMedia } from '@/api/endpoints/media';
import { RequestError } from '@/api/request-error';
import type { DeviceServices, LocalFile } from '@/device/device-services';

import type { OutboxEntry } from '../types';

/** The file itself is retained on the device under the entry's `clientId`. */
export interface UploadPayload {
  fields: Omit<UploadFields, 'clientId'>;
  mimeType: string;
}

type FileServices = Pick<DeviceServices, 'appendFile' | 'retainedFiles'>;

let fileServices: FileServices | undefined;

/** The outbox runs outside React, so it cannot read the device services from the context. */
export function setUploadFileServices(services: FileServices): void {
  fileServices = services;
}

function getFileServices(): FileServices {
  if (!fileServices) throw new Error('setUploadFileServices was not called before an upload');
  return fileServices;
}

export function retainFile(clientId: string, file: LocalFile): Promise<void> {
  return getFileServices().retainedFiles.addFile(clientId, file.uri);
}

export function deleteRetainedFile(clientId: string): void {
  fileServices?.retainedFiles.deleteFile(clientId);
}

export async function sendUpload({
  clientId,
  payload: { fields, mimeType },
}: OutboxEntry<UploadPayload>): Promise<void> {
  const { appendFile, retainedFiles } = getFileServices();
  // React Native reports an unreadable file as a network error, which the queue would retry indefinitely.
  if (!retainedFiles.hasFile(clientId)) throw new RequestError('FILE_MISSING');
  await uploadMedia({ ...fields, clientId }, (formData) =>
    appendFile(formData, { uri: retainedFiles.getUri(clientId), mimeType }),
  );
}
