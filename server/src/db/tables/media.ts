import { pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn } from '../tenancy.ts';

export const MEDIA_PURPOSES = ['logo'] as const;

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    purpose: text({ enum: MEDIA_PURPOSES }).notNull(),
    contentType: text().notNull(),
    storageKey: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [unique('media_tenant_key').on(table.schoolId, table.id)],
);

export type MediaRow = typeof media.$inferSelect;
