import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { LANGUAGES, REPORT_STATUSES, REPORT_TYPES } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { users } from './users.ts';

/** The approval state of one version of a report. Each report type keeps its content in a table with the same id. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    reportType: text({ enum: REPORT_TYPES }).notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('draft'),
    /** Shared by all versions of one report. */
    seriesId: uuid().notNull().defaultRandom(),
    version: integer().notNull().default(1),
    isLatestVersion: boolean().notNull().default(true),
    /** True once a later version is approved. */
    isSuperseded: boolean().notNull().default(false),
    /** The creator, until someone submits the report; then the submitter. */
    authorId: uuid().notNull(),
    returnReason: text(),
    approverId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    submittedAt: timestamp({ withTimezone: true }),
    approvedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    unique('reports_tenant_key').on(table.schoolId, table.id),
    unique('reports_version_key').on(table.seriesId, table.version),
    index('reports_status_index').on(table.schoolId, table.status),
    index('reports_child_index').on(table.childId, table.sequenceNumber),
    createTenantForeignKey('reports_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('reports_author_fk', [table.schoolId, table.authorId], users),
    createTenantForeignKey('reports_approver_fk', [table.schoolId, table.approverId], users),
  ],
);

export type ReportRow = typeof reports.$inferSelect;

/** The PDFs frozen at approval, one per language. */
export const reportPdfs = pgTable(
  'report_pdfs',
  {
    schoolId: createSchoolIdColumn(),
    reportId: uuid().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    storageKey: text().notNull(),
    title: text().notNull(),
    pageCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.reportId, table.language] }),
    createTenantForeignKey('report_pdfs_report_fk', [table.schoolId, table.reportId], reports).onDelete('cascade'),
  ],
);

export type ReportPdfRow = typeof reportPdfs.$inferSelect;
