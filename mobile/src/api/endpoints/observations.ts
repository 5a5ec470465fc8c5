import { downloadFile, type Page, sendRequest } from '../request';
import type { NewObservation, Observation } from '../types';

export function listObservations(childId: string, cursor?: string): Promise<Page<Observation>> {
  return sendRequest('get', '/observations', { query: { childId, cursor } });
}

export function createObservation(body: NewObservation): Promise<Observation> {
  return sendRequest('post', '/observations', { body });
}

export function updateObservation(observationId: string, clientId: string, text: string): Promise<Observation> {
  return sendRequest('patch', '/observations/{observationId}', { path: { observationId }, body: { clientId, text } });
}

export function deleteObservation(observationId: string): Promise<void> {
  return sendRequest('delete', '/observations/{observationId}', { path: { observationId } });
}

export function downloadRecording(mediaId: string): Promise<ArrayBuffer> {
  return downloadFile('/media/{mediaId}', { path: { mediaId } });
}
