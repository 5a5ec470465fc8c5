import { date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn } from '../tenancy.ts';

export const aiUsage = pgTable(
  'ai_usage',
  { schoolId: createSchoolIdColumn(), date: date().notNull(), requestCount: integer().notNull() },
  (table) => [primaryKey({ columns: [table.schoolId, table.date] })],
);
