import { date, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { ABSENCE_REASONS, ATTENDANCE_STATUSES } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { classes } from './classes.ts';
import { users } from './users.ts';

export const attendanceMarks = pgTable(
  'attendance_marks',
  {
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    date: date().notNull(),
    /** Set by the first mark of the date, so neither a move nor a later correction changes it. */
    classId: uuid().notNull(),
    status: text({ enum: ATTENDANCE_STATUSES }).notNull(),
    time: text(),
    reason: text({ enum: ABSENCE_REASONS }),
    /** Null for an automatic mark. */
    markedBy: uuid(),
    markedAt: timestamp({ withTimezone: true }).notNull(),
    /** Orders two marks with the same `markedAt`. Null for an automatic mark. */
    clientId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.childId, table.date] }),
    index('attendance_marks_date_index').on(table.schoolId, table.date),
    createTenantForeignKey('attendance_marks_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('attendance_marks_class_fk', [table.schoolId, table.classId], classes),
    createTenantForeignKey('attendance_marks_user_fk', [table.schoolId, table.markedBy], users),
  ],
);

export type MarkRow = typeof attendanceMarks.$inferSelect;

/** Kept apart from the marks: the child's class and the school days can change before the reported dates. */
export const absenceReports = pgTable(
  'absence_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    reason: text({ enum: ABSENCE_REASONS }).notNull(),
    note: text(),
    reporterId: uuid().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('absence_reports_date_index').on(table.schoolId, table.endDate),
    index('absence_reports_child_index').on(table.childId, table.endDate),
    createTenantForeignKey('absence_reports_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('absence_reports_user_fk', [table.schoolId, table.reporterId], users),
  ],
);

export type AbsenceReportRow = typeof absenceReports.$inferSelect;
