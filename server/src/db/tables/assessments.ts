import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { RATINGS } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { classes } from './classes.ts';
import { reports } from './reports.ts';
import { skills } from './skills.ts';

export interface ParentSuggestion {
  skillId: string | null;
  textEn: string;
  textAf: string;
}

/** The template's names and skills are copied in, so editing or deleting the template changes no assessment. */
export const assessments = pgTable(
  'assessments',
  {
    id: uuid().primaryKey(),
    schoolId: createSchoolIdColumn(),
    classId: uuid().notNull(),
    year: integer().notNull(),
    term: integer().notNull(),
    templateId: uuid().notNull(),
    templateNameEn: text().notNull(),
    templateNameAf: text().notNull(),
    skillIds: uuid().array().notNull(),
    commentEn: text().notNull().default(''),
    commentAf: text().notNull().default(''),
    /** Copied from the child's red flags at each submission. */
    parentSuggestions: jsonb().$type<ParentSuggestion[]>().notNull().default([]),
  },
  (table) => [
    index('assessments_term_index').on(table.schoolId, table.year, table.term),
    createTenantForeignKey('assessments_report_fk', [table.schoolId, table.id], reports).onDelete('cascade'),
    createTenantForeignKey('assessments_class_fk', [table.schoolId, table.classId], classes),
  ],
);

export type AssessmentRow = typeof assessments.$inferSelect;

export const skillRatings = pgTable(
  'skill_ratings',
  {
    schoolId: createSchoolIdColumn(),
    assessmentId: uuid().notNull(),
    skillId: uuid()
      .notNull()
      .references(() => skills.id),
    rating: text({ enum: RATINGS }),
    note: text(),
  },
  (table) => [
    primaryKey({ columns: [table.assessmentId, table.skillId] }),
    index('skill_ratings_school_index').on(table.schoolId),
    createTenantForeignKey('skill_ratings_report_fk', [table.schoolId, table.assessmentId], reports).onDelete(
      'cascade',
    ),
  ],
);

export type SkillRatingRow = typeof skillRatings.$inferSelect;
