import { date, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { classes } from './classes.ts';
import { users } from './users.ts';

/** A staff member has no row until one of these fields is set, or until their role changes to `parent`. */
export const staffProfiles = pgTable(
  'staff_profiles',
  {
    userId: uuid().primaryKey(),
    schoolId: createSchoolIdColumn(),
    employeeNumber: text(),
    /** Null stands for the date on which the account was created. */
    startDate: date(),
    pinHash: text(),
    barcode: text(),
  },
  (table) => [
    unique('staff_profiles_employee_number_key').on(table.schoolId, table.employeeNumber),
    unique('staff_profiles_barcode_key').on(table.schoolId, table.barcode),
    createTenantForeignKey('staff_profiles_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
  ],
);

export const qualifications = pgTable(
  'qualifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    userId: uuid().notNull(),
    name: text().notNull(),
    expiryDate: date(),
  },
  (table) => [
    index('qualifications_user_index').on(table.schoolId, table.userId),
    createTenantForeignKey('qualifications_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
  ],
);

export type QualificationRow = typeof qualifications.$inferSelect;

/** Overrides `users.class_id` on one date. */
export const classAssignments = pgTable(
  'class_assignments',
  {
    schoolId: createSchoolIdColumn(),
    userId: uuid().notNull(),
    date: date().notNull(),
    /** Null for a day spent outside every class. */
    classId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    createTenantForeignKey('class_assignments_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
    createTenantForeignKey('class_assignments_class_fk', [table.schoolId, table.classId], classes).onDelete('cascade'),
  ],
);

export const shifts = pgTable(
  'shifts',
  {
    schoolId: createSchoolIdColumn(),
    userId: uuid().notNull(),
    date: date().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('shifts_date_index').on(table.schoolId, table.date),
    createTenantForeignKey('shifts_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;
