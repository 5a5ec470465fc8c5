import type { CurrentUser } from '../../http/authentication.ts';
import { isStaff } from '../accounts/roles.ts';
import { buildThumbnailUrl } from '../media/storage.ts';
import type { Person } from './queries.ts';
import type { PersonAction, PersonSummary } from './schemas.ts';

/** The owner is the guardian who added the person, or every principal for a person whom a principal added. */
function isOwner(user: CurrentUser, { guardianId }: Person): boolean {
  return guardianId ? guardianId === user.id : user.role === 'principal';
}

/** `people` are those of one child. Returns undefined unless `userId` is a guardian of that child. */
export function findGuardianRow(people: Person[], userId: string): Person | undefined {
  return people.find(
    ({ isGuardian, guardianId, status }) => isGuardian && guardianId === userId && status !== 'unlinked',
  );
}

export function canAddPeople(user: CurrentUser, people: Person[]): boolean {
  return findGuardianRow(people, user.id)?.isActive ?? user.role === 'principal';
}

/** A guardian is not told whom another guardian or a principal deactivated. */
export function isPersonVisibleTo(user: CurrentUser, person: Person): boolean {
  return isStaff(user) || isOwner(user, person) || person.isActive;
}

/** Neither a guardian nor a principal can undo the other's deactivation. */
function canActivate(user: CurrentUser, person: Person, people: Person[]): boolean {
  const { status, isGuardian, guardianId } = person;
  if (guardianId && !isGuardian && !findGuardianRow(people, guardianId)?.isActive) return false;
  return status === 'blocked' ? user.role === 'principal' : status === 'inactive' && isOwner(user, person);
}

function canDeactivate(user: CurrentUser, person: Person): boolean {
  return person.status === 'active' && (user.role === 'principal' || (isOwner(user, person) && !person.isGuardian));
}

function listAllowedActions(user: CurrentUser, person: Person, people: Person[]): PersonAction[] {
  const actions: PersonAction[] = [];
  if (isOwner(user, person)) actions.push('edit');
  if (isOwner(user, person) && person.isActive) actions.push('manage_code');
  if (canDeactivate(user, person)) actions.push('deactivate');
  if (canActivate(user, person, people)) actions.push('activate');
  return actions;
}

/** The owner reads everything, staff all but the code, and another guardian the name. */
export function summarizePerson(user: CurrentUser, person: Person, people: Person[]): PersonSummary {
  const { id, childId, name, isGuardian, isActive, addedByName, relation, phone, photoMediaId } = person;
  const details =
    isStaff(user) || isOwner(user, person)
      ? { relation, phone, photoUrl: photoMediaId && buildThumbnailUrl(photoMediaId) }
      : { relation: null, phone: null, photoUrl: null };
  return {
    id,
    childId,
    name,
    isGuardian,
    isActive,
    isBlocked: person.status === 'blocked',
    addedByName,
    ...details,
    qrToken: isOwner(user, person) ? person.qrToken : null,
    allowedActions: listAllowedActions(user, person, people),
  };
}
