import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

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
    /** Limits the report to principals and its author, and hides it from every guardian of the child. */
    isRestricted: boolean().notNull().default(false),
    /** The files that this version shows. Several versions can share one. */
    mediaIds: uuid().array().notNull().default([]),
    /** The creator. Unless the report type has a fixed author, whoever submits the report replaces them. */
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
    index('reports_status_index').on(table.schoolId, table.status, table.reportType),
    index('reports_type_index').on(table.schoolId, table.reportType, table.sequenceNumber),
    index('reports_restricted_index')
      .on(table.id)
      .where(sql`is_restricted`),
    index('reports_child_index').on(table.childId, table.reportType, table.sequenceNumber),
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
    /** 0 at approval. A guardian's signature adds the PDFs with 1. */
    minorVersion: integer().notNull().default(0),
    storageKey: text().notNull(),
    title: text().notNull(),
    pageCount: integer().notNull(),
  },
  (table) => [
    unique('report_pdfs_version_key').on(table.reportId, table.language, table.minorVersion),
    index('report_pdfs_school_index').on(table.schoolId),
    createTenantForeignKey('report_pdfs_report_fk', [table.schoolId, table.reportId], reports).onDelete('cascade'),
  ],
);

export type ReportPdfRow = typeof reportPdfs.$inferSelect;
