import { boolean, date, index, pgTable, primaryKey, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { CHILD_STATUSES, GUARDIAN_RELATIONS, LANGUAGES } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { classes } from './classes.ts';
import { users } from './users.ts';

export const children = pgTable(
  'children',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    classId: uuid().notNull(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    dateOfBirth: date().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    idNumber: text(),
    medicalAid: text(),
    allergies: text(),
    conditions: text(),
    doctorName: text(),
    doctorPhone: text(),
    /** Derived from `photoConsents` and `guardianLinks` by `refreshPhotoConsent`. */
    hasPhotoConsent: boolean().notNull().default(false),
    photoMediaId: uuid(),
    status: text({ enum: CHILD_STATUSES }).notNull().default('active'),
    enrolmentDate: date().notNull(),
    leavingDate: date(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('children_tenant_key').on(table.schoolId, table.id),
    index('children_class_index').on(table.classId),
    createTenantForeignKey('children_class_fk', [table.schoolId, table.classId], classes),
  ],
);

export type ChildRow = typeof children.$inferSelect;

export const guardianLinks = pgTable(
  'guardian_links',
  {
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    userId: uuid().notNull(),
    relation: text({ enum: GUARDIAN_RELATIONS }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.childId, table.userId] }),
    index('guardian_links_school_index').on(table.schoolId),
    index('guardian_links_user_index').on(table.userId),
    createTenantForeignKey('guardian_links_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('guardian_links_user_fk', [table.schoolId, table.userId], users).onDelete('cascade'),
  ],
);
