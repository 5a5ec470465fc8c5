import { date, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { reports } from './reports.ts';

export const BABY_ENTRY_TYPES = ['feed', 'sleep', 'nappy', 'health', 'mood', 'photo'] as const;
export const FEED_TYPES = ['formula', 'breast_milk', 'solids', 'water'] as const;
export const PORTIONS = ['all', 'most', 'some', 'none'] as const;
export const NAPPY_CONDITIONS = ['wet', 'soiled', 'dry'] as const;
export const MOODS = ['happy', 'calm', 'playful', 'tired', 'unsettled', 'tearful'] as const;

/** Each entry type uses `note` and its own few fields. */
export interface BabyEntryValue {
  feedType?: (typeof FEED_TYPES)[number];
  volumeMl?: number;
  portion?: (typeof PORTIONS)[number];
  endTime?: string;
  condition?: (typeof NAPPY_CONDITIONS)[number];
  /** In degrees Celsius. */
  temperature?: number;
  mood?: (typeof MOODS)[number];
  mediaId?: string;
  note?: string;
}

export interface BabyEntry {
  /** The same in every version of the report. */
  id: string;
  type: (typeof BABY_ENTRY_TYPES)[number];
  time: string;
  value: BabyEntryValue;
}

export const babyReports = pgTable(
  'baby_reports',
  {
    id: uuid().primaryKey(),
    schoolId: createSchoolIdColumn(),
    date: date().notNull(),
    /** In order of time. */
    entries: jsonb().$type<BabyEntry[]>().notNull().default([]),
  },
  (table) => [
    index('baby_reports_date_index').on(table.schoolId, table.date),
    createTenantForeignKey('baby_reports_report_fk', [table.schoolId, table.id], reports).onDelete('cascade'),
  ],
);

export type BabyReportRow = typeof babyReports.$inferSelect;
