import { index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { users } from './users.ts';

export const MEDIA_PURPOSES = [
  'logo',
  'baby_photo',
  'child_photo',
  'incident_photo',
  'observation_audio',
  'pickup_photo',
  'signature',
] as const;

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    purpose: text({ enum: MEDIA_PURPOSES }).notNull(),
    /** The child whom the file is about. */
    childId: uuid(),
    uploaderId: uuid(),
    contentType: text().notNull(),
    storageKey: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('media_tenant_key').on(table.schoolId, table.id),
    index('media_child_index').on(table.childId),
    createTenantForeignKey('media_child_fk', [table.schoolId, table.childId], children),
    createTenantForeignKey('media_uploader_fk', [table.schoolId, table.uploaderId], users),
  ],
);

export type MediaRow = typeof media.$inferSelect;
