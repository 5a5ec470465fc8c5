import { date, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { CLOCK_METHODS } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { users } from './users.ts';

/** Whether an event is `in` or `out` follows from its index within the date, so a correction cannot contradict it. */
export const clockEvents = pgTable(
  'clock_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    userId: uuid().notNull(),
    date: date().notNull(),
    occurredAt: timestamp({ withTimezone: true }).notNull(),
    method: text({ enum: CLOCK_METHODS }).notNull(),
  },
  (table) => [
    index('clock_events_user_index').on(table.schoolId, table.userId, table.date, table.occurredAt),
    createTenantForeignKey('clock_events_user_fk', [table.schoolId, table.userId], users),
  ],
);

export type ClockEventRow = typeof clockEvents.$inferSelect;

export const clockCorrections = pgTable(
  'clock_corrections',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    userId: uuid().notNull(),
    date: date().notNull(),
    /** Null for an added event. */
    previousTime: text(),
    /** Null for a removed event. */
    time: text(),
    reason: text().notNull(),
    authorId: uuid().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('clock_corrections_user_index').on(table.userId, table.date),
    index('clock_corrections_author_index').on(table.schoolId, table.authorId),
    createTenantForeignKey('clock_corrections_user_fk', [table.schoolId, table.userId], users),
    createTenantForeignKey('clock_corrections_author_fk', [table.schoolId, table.authorId], users),
  ],
);
