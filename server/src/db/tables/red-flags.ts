import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { skills } from './skills.ts';
import { users } from './users.ts';

export const RED_FLAG_STATUSES = ['open', 'monitoring', 'resolved'] as const;

export const redFlags = pgTable(
  'red_flags',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    skillId: uuid().references(() => skills.id),
    authorId: uuid().notNull(),
    /** For staff only. */
    description: text().notNull(),
    parentSuggestionEn: text().notNull().default(''),
    parentSuggestionAf: text().notNull().default(''),
    status: text({ enum: RED_FLAG_STATUSES }).notNull().default('open'),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('red_flags_school_index').on(table.schoolId, table.sequenceNumber),
    index('red_flags_child_index').on(table.childId),
    createTenantForeignKey('red_flags_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('red_flags_author_fk', [table.schoolId, table.authorId], users),
  ],
);

export type RedFlagRow = typeof redFlags.$inferSelect;
