import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { AGE_BANDS, FRAMEWORKS } from '../../lib/enums.ts';
import { schools } from './schools.ts';

export const skills = pgTable('skills', {
  id: uuid().primaryKey(),
  framework: text({ enum: FRAMEWORKS }).notNull(),
  bracketOrSubject: text().notNull(),
  area: text().notNull(),
  textEn: text().notNull(),
  textAf: text().notNull(),
});

export type SkillRow = typeof skills.$inferSelect;

export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a built-in template, which every school can use. */
    schoolId: uuid().references(() => schools.id, { onDelete: 'cascade' }),
    nameEn: text().notNull(),
    nameAf: text().notNull(),
    /** The age band for which a built-in template is suggested. */
    ageBand: text({ enum: AGE_BANDS }),
    skillIds: uuid().array().notNull(),
  },
  (table) => [index('templates_school_index').on(table.schoolId)],
);

export type TemplateRow = typeof templates.$inferSelect;
