import { sendRequest } from '../request';
import type { Media, operations } from '../types';

export type UploadFields = Omit<operations['uploadMedia']['requestBody']['content']['multipart/form-data'], 'file'>;

export async function uploadMedia(
  fields: UploadFields,
  appendFile: (formData: FormData) => Promise<void>,
): Promise<Media> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  await appendFile(body);
  return sendRequest('post', '/media', { body });
}
