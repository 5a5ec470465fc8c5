import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn } from '../tenancy.ts';

export const AUDIT_ACTIONS = [
  'attendance_exported',
  'child_identity_read',
  'clock_event_corrected',
  'custody_note_changed',
  'emergency_list_exported',
  'class_list_exported',
  'guardian_linked',
  'guardian_unlinked',
  'photo_consent_granted',
  'photo_consent_refused',

  'payroll_exported',
  'pickup_person_activated',
  'pickup_person_deactivated',
  'pickup_right_restored',
  'pickup_right_withdrawn',
  'report_approved',
  'rollover_completed',
  'child_erased',
  'deletion_completed',
  'deletion_requested',
  'deletion_withdrawn',
  'personal_data_exported',
  'retained_records_exported',
  'school_closed',
  'school_exported',
  'school_reopened',
] as const;

/** The id columns have no foreign keys, so an entry outlives the records that it refers to. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    sequenceNumber: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    schoolId: createSchoolIdColumn(),
    /** Null for an action of a scheduled job. */
    actorId: uuid(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    childId: uuid(),
    refId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('audit_entries_school_index').on(table.schoolId, table.sequenceNumber)],
);
