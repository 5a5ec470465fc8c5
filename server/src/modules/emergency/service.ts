import { getSingleRow } from '../../db/rows.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError } from '../../http/errors.ts';
import { groupBy } from '../../lib/group-by.ts';
import { isStaff } from '../accounts/roles.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { type Child, selectChildren, updateChildRow } from '../children/queries.ts';
import { getChild } from '../children/service.ts';
import { selectGuardiansOfChildren } from '../guardians/queries.ts';
import { notifyOfAllergyChange } from './notifications.ts';
import { canAccessContact, canAccessCustodyNote } from './permissions.ts';
import { deleteCustodyNote, selectContacts, selectCustodyNotes, upsertCustodyNote } from './queries.ts';
import type { EmergencyChanges, EmergencyProfile } from './schemas.ts';

async function buildProfiles(
  { database }: Dependencies,
  user: CurrentUser,
  children: Child[],
): Promise<EmergencyProfile[]> {
  const childIds = children.map((child) => child.id);
  const [allGuardians, allContacts, notes] = await Promise.all([
    selectGuardiansOfChildren(database, childIds),
    selectContacts(database, childIds),
    selectCustodyNotes(database, childIds),
  ]);
  const guardiansByChild = groupBy(allGuardians, (guardian) => guardian.childId);
  const contactsByChild = groupBy(allContacts, (contact) => contact.childId);

  return children.map((child) => {
    const guardians = guardiansByChild.get(child.id) ?? [];
    const hasNoteAccess = canAccessCustodyNote(user, guardians);
    return {
      ...child,
      guardians: guardians
        .filter((guardian) => isStaff(user) || guardian.id === user.id)
        .map((guardian) => ({ ...guardian, canEdit: false })),
      contacts: (contactsByChild.get(child.id) ?? []).map((contact) => {
        const canEdit = canAccessContact(user, contact, guardians);
        return { ...contact, phone: canEdit ? contact.phone : null, canEdit };
      }),
      custodyNote: hasNoteAccess ? (notes.find((note) => note.childId === child.id)?.text ?? null) : null,
      canAccessCustodyNote: hasNoteAccess,
    };
  });
}

/** Covers the active children whom `user` may see. */
export async function listEmergencyProfiles(
  dependencies: Dependencies,
  user: CurrentUser,
  classId?: string,
): Promise<{ items: EmergencyProfile[] }> {
  const children = await selectChildren(dependencies.database, user, { classId });
  return { items: await buildProfiles(dependencies, user, children) };
}

export async function getEmergencyProfile(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
): Promise<EmergencyProfile> {
  return getSingleRow(await buildProfiles(dependencies, user, [await getChild(dependencies, user, childId)]));
}

export function updateEmergencyDetails(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  changes: EmergencyChanges,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const child = await getChild(transaction, user, childId);
    await updateChildRow(transaction.database, childId, changes);
    await notifyOfAllergyChange(transaction, user, child, changes);
  });
}

export function setCustodyNote(
  dependencies: Dependencies,
  user: CurrentUser,
  childId: string,
  text: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    const { schoolId } = await getChild(transaction, user, childId);
    if (!canAccessCustodyNote(user, await selectGuardiansOfChildren(database, [childId]))) {
      throw new ApiError('FORBIDDEN', `userId=${user.id} is a guardian of childId=${childId}`);
    }
    if (text === '') await deleteCustodyNote(database, childId);
    else await upsertCustodyNote(database, { schoolId, childId, text });
    await recordAuditEvents(transaction, user, [{ action: 'custody_note_changed', childId }]);
  });
}
