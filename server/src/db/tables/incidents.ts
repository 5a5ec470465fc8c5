import { index, jsonb, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { BodyView, SIGNERS } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { classes } from './classes.ts';
import { reports } from './reports.ts';

export const INCIDENT_SECTION_KEYS = [
  'reporterDetails',
  'childDetails',
  'timeAndLocation',
  'classification',
  'description',
  'injuries',
  'supervision',
  'witnesses',
  'firstAid',
  'medicalCare',
  'guardianNotification',
  'authorityNotification',
  'evidence',
  'correctiveActions',
  'signatures',
] as const;
export type IncidentSectionKey = (typeof INCIDENT_SECTION_KEYS)[number];

export type IncidentAnswer = string | number | boolean | string[];
export type IncidentSections = Partial<Record<IncidentSectionKey, Record<string, IncidentAnswer>>>;

export interface BodyPoint {
  view: BodyView;
  /** `x` and `y` are fractions of the figure's width and height, so they hold at any size. */
  x: number;
  y: number;
  bodyPart: string;
  note: string;
}

export interface IncidentSignature {
  signer: (typeof SIGNERS)[number];
  name: string;
  mediaId: string;
  signedAt: string;
}

export const incidents = pgTable(
  'incidents',
  {
    id: uuid().primaryKey(),
    schoolId: createSchoolIdColumn(),
    classId: uuid().notNull(),
    sections: jsonb().$type<IncidentSections>().notNull(),
    bodyPoints: jsonb().$type<BodyPoint[]>().notNull().default([]),
    photos: jsonb().$type<{ mediaId: string; caption: string }[]>().notNull().default([]),
    signatures: jsonb().$type<IncidentSignature[]>().notNull().default([]),
    remindedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index('incidents_school_index').on(table.schoolId),
    createTenantForeignKey('incidents_report_fk', [table.schoolId, table.id], reports).onDelete('cascade'),
    createTenantForeignKey('incidents_class_fk', [table.schoolId, table.classId], classes),
  ],
);

export type IncidentRow = typeof incidents.$inferSelect;
export type IncidentContent = Pick<IncidentRow, 'sections' | 'bodyPoints' | 'photos' | 'signatures'>;
