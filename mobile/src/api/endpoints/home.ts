import { revalidateResource } from '../request';
import type { FamilyHome, StaffHome } from '../types';

export function getStaffHome(): Promise<StaffHome> {
  return revalidateResource('/home/staff', {});
}

export function getFamilyHome(): Promise<FamilyHome> {
  return revalidateResource('/home/family', {});
}
