import { sendRequest } from '../request';
import type { FamilyHome, StaffHome } from '../types';

export function getStaffHome(): Promise<StaffHome> {
  return sendRequest('get', '/home/staff', {});
}

export function getFamilyHome(): Promise<FamilyHome> {
  return sendRequest('get', '/home/family', {});
}
