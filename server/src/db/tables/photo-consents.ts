import { bigint, boolean, index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { users } from './users.ts';

/** Every decision about photos of a child. */
export const photoConsents = pgTable(
  'photo_consents',
  {
    sequenceNumber: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    /** The guardian who decided, or the principal who recorded a paper form. */
    userId: uuid().notNull(),
    isPaper: boolean().notNull(),
    isGranted: boolean().notNull(),
    /** True for each guardian's latest decision, and for the latest paper form. */
    isLatest: boolean().notNull().default(true),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('photo_consents_child_index').on(table.childId),
    index('photo_consents_user_index').on(table.schoolId, table.userId),
    createTenantForeignKey('photo_consents_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('photo_consents_user_fk', [table.schoolId, table.userId], users),
  ],
);

export type PhotoConsentRow = typeof photoConsents.$inferSelect;
