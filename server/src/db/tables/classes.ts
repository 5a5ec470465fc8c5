import { boolean, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { AGE_BANDS } from '../../lib/enums.ts';
import { createSchoolIdColumn } from '../tenancy.ts';

export const classes = pgTable(
  'classes',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    name: text().notNull(),
    ageBand: text({ enum: AGE_BANDS }).notNull(),
    isBaby: boolean().notNull(),
    year: integer().notNull(),
    /** An archived class is kept for the records that name it and takes no children or staff. */
    isArchived: boolean().notNull().default(false),
  },
  (table) => [unique('classes_tenant_key').on(table.schoolId, table.id)],
);

export type ClassRow = typeof classes.$inferSelect;
