import type { CurrentKiosk, CurrentUser } from '../../http/authentication.ts';

/** A staff member or a kiosk. */
export type PickupCaller = CurrentUser | CurrentKiosk;

export function isStaffCaller(caller: PickupCaller): caller is CurrentUser {
  return 'role' in caller;
}
