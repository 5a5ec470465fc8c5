import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn } from '../tenancy.ts';

/** The `clientId` of every applied outbox write. */
export const clientWrites = pgTable(
  'client_writes',
  { schoolId: createSchoolIdColumn(), clientId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.schoolId, table.clientId] })],
);
