import { bigint, index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { media } from './media.ts';
import { users } from './users.ts';

export const observations = pgTable(
  'observations',
  {
    id: uuid().primaryKey(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    authorId: uuid().notNull(),
    /** Empty for a recording that has no transcript yet. */
    text: text().notNull(),
    audioMediaId: uuid(),
    /** When the author saved it, which for an offline write is before it arrived. */
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('observations_child_index').on(table.childId, table.sequenceNumber),
    unique('observations_audio_key').on(table.audioMediaId),
    index('observations_author_index').on(table.schoolId, table.authorId),
    createTenantForeignKey('observations_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('observations_author_fk', [table.schoolId, table.authorId], users),
    createTenantForeignKey('observations_audio_fk', [table.schoolId, table.audioMediaId], media),
  ],
);

export type ObservationRow = typeof observations.$inferSelect;
