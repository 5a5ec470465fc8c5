import { downloadFile, revalidateResource, sendRequest } from '../request';
import type {
  NewPickupPerson,
  PickupLogEntry,
  PickupPeople,
  PickupPerson,
  PickupPersonChanges,
  PickupPersonRecord,
  PickupScanResult,
} from '../types';

export function listPickupPeople(childId: string): Promise<PickupPeople> {
  return sendRequest('get', '/children/{childId}/pickup-people', { path: { childId } });
}

export function createPickupPerson(childId: string, body: NewPickupPerson): Promise<PickupPerson> {
  return sendRequest('post', '/children/{childId}/pickup-people', { path: { childId }, body });
}

export function getPickupPersonRecord(personId: string): Promise<PickupPersonRecord> {
  return sendRequest('get', '/pickup-people/{personId}', { path: { personId } });
}

export function updatePickupPerson(personId: string, body: PickupPersonChanges): Promise<PickupPerson> {
  return sendRequest('patch', '/pickup-people/{personId}', { path: { personId }, body });
}

export function replacePickupCode(personId: string): Promise<PickupPerson> {
  return sendRequest('post', '/pickup-people/{personId}/replace-code', { path: { personId } });
}

export function downloadCodeImage(personId: string): Promise<ArrayBuffer> {
  return downloadFile('/pickup-people/{personId}/code-image', { path: { personId } });
}

export function scanPickupCode(qrToken: string): Promise<PickupScanResult> {
  return sendRequest('post', '/pickups/scan', { body: { qrToken } });
}

export function logPickupByLookup(personId: string): Promise<PickupScanResult> {
  return sendRequest('post', '/pickups', { body: { personId } });
}

export function voidPickup(pickupId: string): Promise<void> {
  return sendRequest('post', '/pickups/{pickupId}/void', { path: { pickupId } });
}

export async function getPickupLog(date: string): Promise<PickupLogEntry[]> {
  return (await revalidateResource('/pickups', { query: { date } })).items;
}

export function scanPickupCodeAtKiosk(qrToken: string): Promise<PickupScanResult> {
  return sendRequest('post', '/kiosk/pickups/scan', { body: { qrToken } });
}

export function voidPickupAtKiosk(pickupId: string): Promise<void> {
  return sendRequest('post', '/kiosk/pickups/{pickupId}/void', { path: { pickupId } });
}
