import { sendRequest } from '../request';
import type { StaffChanges, StaffMember } from '../types';

export async function listStaff(): Promise<StaffMember[]> {
  return (await sendRequest('get', '/staff', {})).items;
}

export function updateStaffMember(userId: string, body: StaffChanges): Promise<void> {
  return sendRequest('patch', '/staff/{userId}', { path: { userId }, body });
}
