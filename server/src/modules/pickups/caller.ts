import type { CurrentUser } from '../../http/authentication.ts';

interface KioskCaller {
  schoolId: string;
  name: string;
}

/** A staff member or a kiosk. */
export type PickupCaller = CurrentUser | KioskCaller;

export function isStaffCaller(caller: PickupCaller): caller is CurrentUser {
  return 'role' in caller;
}
