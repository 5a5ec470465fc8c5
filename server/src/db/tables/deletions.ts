import { bigint, date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { users } from './users.ts';

export const RETENTION_CATEGORIES = ['attendance', 'incidents', 'staff_hours'] as const;

/** A withdrawn request is deleted. A completed one refers to the anonymised account. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    schoolId: createSchoolIdColumn(),
    userId: uuid().notNull().unique('deletion_requests_user_key'),
    requestDate: date().notNull(),
    dueDate: date().notNull(),
    completionDate: date(),
  },
  (table) => [
    unique('deletion_requests_tenant_key').on(table.schoolId, table.id),
    createTenantForeignKey('deletion_requests_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
  ],
);

export type DeletionRequestRow = typeof deletionRequests.$inferSelect;

/** The records that outlive a deletion. They are moved out of their tables, so no other query can return them. */
export const retainedFiles = pgTable(
  'retained_files',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    requestId: uuid().notNull(),
    /** The erased child or staff member. */
    subjectName: text().notNull(),
    category: text({ enum: RETENTION_CATEGORIES }).notNull(),
    fileName: text().notNull(),
    storageKey: text().notNull(),
    /** The erased incident to which the file belonged. */
    reportId: uuid(),
    /** For a restricted incident, the child's guardians at the time of erasure. */
    excludedUserIds: uuid().array().notNull().default([]),
    purgeDate: date().notNull(),
  },
  (table) => [
    index('retained_files_request_index').on(table.schoolId, table.requestId),
    index('retained_files_report_index').on(table.reportId),
    createTenantForeignKey('retained_files_request_fk', [table.schoolId, table.requestId], deletionRequests),
  ],
);

export type RetainedFileRow = typeof retainedFiles.$inferSelect;
export type NewRetainedFile = typeof retainedFiles.$inferInsert;
