import { sendRequest } from '../request';
import type { Media } from '../types';

export function uploadMedia(body: FormData): Promise<Media> {
  return sendRequest('post', '/media', { body });
}
