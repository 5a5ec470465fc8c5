import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { CONTACT_RELATIONS } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { users } from './users.ts';

/** Whom to phone when no guardian answers. */
export const emergencyContacts = pgTable(
  'emergency_contacts',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    /** The guardian who added the contact. Null if staff did. */
    guardianId: uuid(),
    name: text().notNull(),
    relation: text({ enum: CONTACT_RELATIONS }).notNull(),
    phone: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('emergency_contacts_child_index').on(table.childId),
    index('emergency_contacts_user_index').on(table.schoolId, table.guardianId),
    createTenantForeignKey('emergency_contacts_child_fk', [table.schoolId, table.childId], children).onDelete(
      'cascade',
    ),
    createTenantForeignKey('emergency_contacts_user_fk', [table.schoolId, table.guardianId], users),
  ],
);

export type EmergencyContactRow = typeof emergencyContacts.$inferSelect;

/** Not a column of `children`, so that no query for a child's record can carry it to a guardian. */
export const custodyNotes = pgTable(
  'custody_notes',
  { childId: uuid().primaryKey(), schoolId: createSchoolIdColumn(), text: text().notNull() },
  (table) => [
    createTenantForeignKey('custody_notes_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
  ],
);

export type CustodyNoteRow = typeof custodyNotes.$inferSelect;
