import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import type { NotificationParams, NotificationType } from '../../i18n/notification-text.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { users } from './users.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    schoolId: createSchoolIdColumn(),
    userId: uuid().notNull(),
    /** The capacity in which the user was notified. The row is hidden once the user loses it. */
    audience: text({ enum: ['principal', 'staff', 'guardian'] }).notNull(),
    notificationType: text().$type<NotificationType>().notNull(),
    refId: uuid().notNull(),
    childId: uuid(),
    params: jsonb().$type<NotificationParams>().notNull().default({}),
    /** A user gets at most one notification per key, which makes scheduled jobs idempotent. */
    deduplicationKey: text(),
    isRead: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('notifications_user_index').on(table.userId, table.sequenceNumber),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`not is_read`),
    index('notifications_child_index').on(table.childId),
    unique('notifications_deduplication_key').on(table.userId, table.deduplicationKey),
    index('notifications_school_index').on(table.schoolId),
    createTenantForeignKey('notifications_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
    createTenantForeignKey('notifications_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
