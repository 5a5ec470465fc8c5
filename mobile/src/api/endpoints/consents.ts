import { sendRequest } from '../request';
import type { ConsentChange, PhotoConsent } from '../types';

export function getPhotoConsent(childId: string): Promise<PhotoConsent> {
  return sendRequest('get', '/children/{childId}/consents/photo', { path: { childId } });
}

export function setPhotoConsent(childId: string, body: ConsentChange): Promise<PhotoConsent> {
  return sendRequest('put', '/children/{childId}/consents/photo', { path: { childId }, body });
}

export function removeProfilePhoto(childId: string): Promise<void> {
  return sendRequest('delete', '/children/{childId}/photo', { path: { childId } });
}
