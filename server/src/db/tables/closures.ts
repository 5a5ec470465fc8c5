import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { CLOSURE_TYPES } from '../../lib/enums.ts';
import { createSchoolIdColumn } from '../tenancy.ts';

/** The closures and proclaimed public holidays that a principal entered. */
export const closures = pgTable(
  'closures',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    type: text({ enum: CLOSURE_TYPES }).notNull(),
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [index('closures_school_index').on(table.schoolId)],
);

export type ClosureRow = typeof closures.$inferSelect;
