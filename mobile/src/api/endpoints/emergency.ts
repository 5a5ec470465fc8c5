import { downloadFile, revalidateResource, sendRequest } from '../request';
import type { EmergencyChanges, EmergencyContact, EmergencyProfile, NewEmergencyContact } from '../types';

export async function listEmergencyProfiles(): Promise<EmergencyProfile[]> {
  return (await revalidateResource('/emergency-profiles', {})).items;
}

export function getEmergencyProfile(childId: string): Promise<EmergencyProfile> {
  return sendRequest('get', '/children/{childId}/emergency-profile', { path: { childId } });
}

export function updateEmergencyDetails(childId: string, body: EmergencyChanges): Promise<void> {
  return sendRequest('patch', '/children/{childId}/emergency-profile', { path: { childId }, body });
}

export function createEmergencyContact(childId: string, body: NewEmergencyContact): Promise<EmergencyContact> {
  return sendRequest('post', '/children/{childId}/emergency-contacts', { path: { childId }, body });
}

export function updateEmergencyContact(contactId: string, body: NewEmergencyContact): Promise<void> {
  return sendRequest('put', '/emergency-contacts/{contactId}', { path: { contactId }, body });
}

export function deleteEmergencyContact(contactId: string): Promise<void> {
  return sendRequest('delete', '/emergency-contacts/{contactId}', { path: { contactId } });
}

export function setCustodyNote(childId: string, text: string): Promise<void> {
  return sendRequest('put', '/children/{childId}/custody-note', { path: { childId }, body: { text } });
}

export function downloadEmergencyList(classId: string): Promise<ArrayBuffer> {
  return downloadFile('/classes/{classId}/emergency-list/pdf', { path: { classId } });
}
