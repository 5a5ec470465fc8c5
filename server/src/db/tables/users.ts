import { bigint, integer, pgTable, text, timestamp, unique, uuid, varchar } from 'drizzle-orm/pg-core';

import { ALL_ROLES, LANGUAGES, USER_STATUSES } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { classes } from './classes.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    role: text({ enum: ALL_ROLES }).notNull(),
    status: text({ enum: USER_STATUSES }).notNull(),
    name: text().notNull(),
    email: text().notNull(),
    phone: text(),
    language: text({ enum: LANGUAGES }).notNull(),
    classId: uuid(),
    passwordHash: text(),
    /** A JWT is valid only while it carries this value, so incrementing it revokes every token of the user. */
    tokenVersion: integer().notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('users_tenant_key').on(table.schoolId, table.id),
    unique('users_email_key').on(table.email, table.schoolId),
    createTenantForeignKey('users_class_fk', [table.schoolId, table.classId], classes),
  ],
);

export type UserRow = typeof users.$inferSelect;

export const LINK_PURPOSES = ['invite', 'reset-password'] as const;
export type LinkPurpose = (typeof LINK_PURPOSES)[number];

export const linkTokens = pgTable(
  'link_tokens',
  {
    tokenHash: text().primaryKey(),
    schoolId: createSchoolIdColumn(),
    userId: uuid().notNull(),
    purpose: text({ enum: LINK_PURPOSES }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('link_tokens_user_key').on(table.userId, table.purpose),
    createTenantForeignKey('link_tokens_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
  ],
);

/** The columns and their order are those that rate-limiter-flexible's PostgreSQL store requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
