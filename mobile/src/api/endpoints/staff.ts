import { downloadFile, sendRequest } from '../request';
import type {
  NewQualification,
  Qualification,
  StaffChanges,
  StaffMember,
  StaffProfile,
  StaffProfileChanges,
} from '../types';

export async function listStaff(): Promise<StaffMember[]> {
  return (await sendRequest('get', '/staff', {})).items;
}

export function updateStaffMember(userId: string, body: StaffChanges): Promise<void> {
  return sendRequest('patch', '/staff/{userId}', { path: { userId }, body });
}

export function getStaffProfile(userId: string): Promise<StaffProfile> {
  return sendRequest('get', '/staff/{userId}/profile', { path: { userId } });
}

export function updateStaffProfile(userId: string, body: StaffProfileChanges): Promise<void> {
  return sendRequest('patch', '/staff/{userId}/profile', { path: { userId }, body });
}

export function setPin(userId: string, pin: string): Promise<void> {
  return sendRequest('put', '/staff/{userId}/pin', { path: { userId }, body: { pin } });
}

export async function issueBadge(userId: string): Promise<void> {
  await sendRequest('post', '/staff/{userId}/badge', { path: { userId } });
}

export function downloadBadge(userId: string): Promise<ArrayBuffer> {
  return downloadFile('/staff/{userId}/badge/pdf', { path: { userId } });
}

export function createQualification(userId: string, body: NewQualification): Promise<Qualification> {
  return sendRequest('post', '/staff/{userId}/qualifications', { path: { userId }, body });
}

export function updateQualification(qualificationId: string, body: NewQualification): Promise<void> {
  return sendRequest('put', '/qualifications/{qualificationId}', { path: { qualificationId }, body });
}

export function deleteQualification(qualificationId: string): Promise<void> {
  return sendRequest('delete', '/qualifications/{qualificationId}', { path: { qualificationId } });
}
