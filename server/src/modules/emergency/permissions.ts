import type { EmergencyContactRow } from '../../db/tables/emergency.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { isStaff } from '../accounts/roles.ts';
import type { GuardianContact } from '../guardians/queries.ts';

/** No guardian of the child reads or writes the note, whatever that guardian's role. */
export function canAccessCustodyNote(user: CurrentUser, guardians: GuardianContact[]): boolean {
  return isStaff(user) && guardians.every((guardian) => guardian.id !== user.id);
}

/**
 * Whether `user` may read the contact's number and edit the contact. Guardians never see each other's contact
 * details, so a parent is refused a contact that another guardian added, or that staff added with another guardian's number.
 */
export function canAccessContact(
  user: CurrentUser,
  contact: EmergencyContactRow,
  guardians: GuardianContact[],
): boolean {
  if (isStaff(user)) return true;
  if (contact.guardianId) return contact.guardianId === user.id;
  return guardians.every((guardian) => guardian.id === user.id || guardian.phone !== contact.phone);
}
