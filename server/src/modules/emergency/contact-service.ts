import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { getChild } from '../children/service.ts';
import { isLinkedGuardian, selectGuardiansOfChildren } from '../guardians/queries.ts';
import { canAccessContact } from './permissions.ts';
import { deleteContactRow, findContact, insertContact, updateContactRow } from './queries.ts';
import type { Contact, NewContact } from './schemas.ts';

export async function createContact(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  values: NewContact,
): Promise<Contact> {
  const { database, clock } = dependencies;
  const { schoolId } = await getChild(dependencies, user, childId);
  const guardianId = (await isLinkedGuardian(database, user.id, childId)) ? user.id : null;
  const contact = await insertContact(database, {
    ...values,
    schoolId,
    childId,
    guardianId,
    createdAt: clock.getTime(),
  });
  return { ...contact, canEdit: true };
}

async function assertContactEditable(dependencies: Dependencies, user: CurrentUser, contactId: string): Promise<void> {
  const { database } = dependencies;
  const contact = await findContact(database, user.schoolId, contactId);
  if (!contact) throw new NotFoundError('contactId', contactId);
  await getChild(dependencies, user, contact.childId);
  if (!canAccessContact(user, contact, await selectGuardiansOfChildren(database, [contact.childId]))) {
    throw new ApiError('FORBIDDEN', `contactId=${contactId} belongs to another guardian`);
  }
}

export async function updateContact(
  dependencies: Dependencies,
  user: CurrentUser,
  contactId: string,
  values: NewContact,
): Promise<void> {
  await assertContactEditable(dependencies, user, contactId);
  await updateContactRow(dependencies.database, contactId, values);
}

export async function deleteContact(dependencies: Dependencies, user: CurrentUser, contactId: string): Promise<void> {
  await assertContactEditable(dependencies, user, contactId);
  await deleteContactRow(dependencies.database, contactId);
}
