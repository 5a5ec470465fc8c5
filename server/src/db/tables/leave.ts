import { bigint, date, doublePrecision, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { LEAVE_STATUSES, LEAVE_TYPES } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { users } from './users.ts';

export const leaveRequests = pgTable(
  'leave_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    schoolId: createSchoolIdColumn(),
    userId: uuid().notNull(),
    type: text({ enum: LEAVE_TYPES }).notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    dayCount: integer().notNull(),
    status: text({ enum: LEAVE_STATUSES }).notNull().default('pending'),
    note: text(),
    declineReason: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('leave_requests_school_index').on(table.schoolId, table.sequenceNumber),
    createTenantForeignKey('leave_requests_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
  ],
);

export type LeaveRow = typeof leaveRequests.$inferSelect;

/** Days by leave type, in multiples of 0.25. A staff member has no row until a balance changes. */
export const leaveBalances = pgTable(
  'leave_balances',
  {
    userId: uuid().primaryKey(),
    schoolId: createSchoolIdColumn(),
    annual: doublePrecision().notNull(),
    sick: doublePrecision().notNull(),
    family: doublePrecision().notNull(),
    /** The balances include every anniversary up to this date. Later ones are applied when the row is read. */
    accrualDate: date().notNull(),
  },
  (table) => [
    createTenantForeignKey('leave_balances_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
  ],
);

export type LeaveBalanceRow = typeof leaveBalances.$inferSelect;
