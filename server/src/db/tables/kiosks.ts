import { date, index, pgTable, primaryKey, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { users } from './users.ts';

export const kiosks = pgTable(
  'kiosks',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    name: text().notNull(),
    lockedUntil: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    revokedAt: timestamp({ withTimezone: true }),
  },
  (table) => [unique('kiosks_tenant_key').on(table.schoolId, table.id)],
);

export type KioskRow = typeof kiosks.$inferSelect;

/** The wrong PINs and daily codes that count towards a kiosk's next lock. */
export const kioskFailures = pgTable(
  'kiosk_failures',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    kioskId: uuid().notNull(),
    /** Null for an exit PIN, which names no person. */
    userId: uuid(),
    failedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('kiosk_failures_kiosk_index').on(table.kioskId),
    createTenantForeignKey('kiosk_failures_kiosk_fk', [table.schoolId, table.kioskId], kiosks).onDelete('cascade'),
    createTenantForeignKey('kiosk_failures_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
  ],
);

export const dailyCodes = pgTable(
  'daily_codes',
  { schoolId: createSchoolIdColumn(), date: date().notNull(), code: text().notNull() },
  (table) => [primaryKey({ columns: [table.schoolId, table.date] })],
);
