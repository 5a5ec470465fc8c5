import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { getSingleRow } from '../../db/rows.ts';
import {
  type CustodyNoteRow,
  custodyNotes,
  type EmergencyContactRow,
  emergencyContacts,
} from '../../db/tables/emergency.ts';
import type { NewContact } from './schemas.ts';

/** Returns the contacts in the order in which they were added. */
export function selectContacts(database: Database, childIds: string[]): Promise<EmergencyContactRow[]> {
  return database
    .select()
    .from(emergencyContacts)
    .where(isAnyOf(emergencyContacts.childId, childIds))
    .orderBy(emergencyContacts.createdAt, emergencyContacts.id);
}

export async function findContact(
  database: Database,
  schoolId: string,
  contactId: string,
): Promise<EmergencyContactRow | undefined> {
  const [row] = await database
    .select()
    .from(emergencyContacts)
    .where(and(eq(emergencyContacts.schoolId, schoolId), eq(emergencyContacts.id, contactId)));
  return row;
}

export async function insertContact(
  database: Database,
  values: typeof emergencyContacts.$inferInsert,
): Promise<EmergencyContactRow> {
  return getSingleRow(await database.insert(emergencyContacts).values(values).returning());
}

export async function updateContactRow(database: Database, contactId: string, values: NewContact): Promise<void> {
  await database.update(emergencyContacts).set(values).where(eq(emergencyContacts.id, contactId));
}

export async function deleteContactRow(database: Database, contactId: string): Promise<void> {
  await database.delete(emergencyContacts).where(eq(emergencyContacts.id, contactId));
}

export function selectCustodyNotes(database: Database, childIds: string[]): Promise<CustodyNoteRow[]> {
  return database.select().from(custodyNotes).where(isAnyOf(custodyNotes.childId, childIds));
}

export async function upsertCustodyNote(database: Database, note: CustodyNoteRow): Promise<void> {
  await database
    .insert(custodyNotes)
    .values(note)
    .onConflictDoUpdate({ target: custodyNotes.childId, set: { text: note.text } });
}

export async function deleteCustodyNote(database: Database, childId: string): Promise<void> {
  await database.delete(custodyNotes).where(eq(custodyNotes.childId, childId));
}
