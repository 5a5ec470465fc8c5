import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { CONTACT_RELATIONS, PICKUP_METHODS, PICKUP_REFUSAL_REASONS } from '../../lib/enums.ts';
import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { media } from './media.ts';
import { users } from './users.ts';

/** A guardian sets `inactive`, and a principal `blocked`. `unlinked` is the own row of a former guardian. */
const PERSON_STATUSES = ['active', 'inactive', 'blocked', 'unlinked'] as const;

/** One person's authority to collect one child. */
export const pickupPeople = pgTable(
  'pickup_people',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    /** The guardian who added the person. Null if a principal did. */
    guardianId: uuid(),
    /** True for the own row of `guardianId`, whose `status` is that guardian's right to collect and to add people. */
    isGuardian: boolean().notNull().default(false),
    /** A guardian's own row takes `name`, `relation` and `phone` from the account and the guardian link. */
    name: text(),
    relation: text({ enum: CONTACT_RELATIONS }).notNull().default('other'),
    phone: text(),
    idNumber: text(),
    photoMediaId: uuid().unique('pickup_people_photo_key'),
    /** Not hashed, as its owner shows it again. */
    qrToken: text().notNull().unique('pickup_people_token_key'),
    status: text({ enum: PERSON_STATUSES }).notNull().default('active'),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('pickup_people_child_index').on(table.childId),
    uniqueIndex('pickup_people_guardian_key')
      .on(table.guardianId, table.childId)
      .where(sql`is_guardian`),
    index('pickup_people_user_index').on(table.schoolId, table.guardianId),
    createTenantForeignKey('pickup_people_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('pickup_people_user_fk', [table.schoolId, table.guardianId], users).onDelete('cascade'),
    createTenantForeignKey('pickup_people_media_fk', [table.schoolId, table.photoMediaId], media),
  ],
);

export type PickupPersonRow = typeof pickupPeople.$inferSelect;

export const pickups = pgTable(
  'pickups',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    /** Not a tenant foreign key, whose `set null` would also clear `schoolId`. */
    personId: uuid().references(() => pickupPeople.id, { onDelete: 'set null' }),
    /** A copy, so that renaming or deleting the person does not change the log. */
    personName: text().notNull(),
    method: text({ enum: PICKUP_METHODS }).notNull(),
    staffId: uuid(),
    kioskName: text(),
    date: date().notNull(),
    occurredAt: timestamp({ withTimezone: true }).notNull(),
    voidedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index('pickups_date_index').on(table.schoolId, table.date),
    index('pickups_child_index').on(table.childId, table.date),
    index('pickups_person_index').on(table.personId),
    createTenantForeignKey('pickups_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('pickups_user_fk', [table.schoolId, table.staffId], users),
  ],
);

export type PickupRow = typeof pickups.$inferSelect;

/** Attempts that logged no pickup. One with an unknown code has no child or person. */
export const pickupRefusals = pgTable(
  'pickup_refusals',
  {
    id: uuid().primaryKey().defaultRandom(),
    schoolId: createSchoolIdColumn(),
    reason: text({ enum: PICKUP_REFUSAL_REASONS }).notNull(),
    childId: uuid(),
    personId: uuid().references(() => pickupPeople.id, { onDelete: 'set null' }),
    personName: text(),
    method: text({ enum: PICKUP_METHODS }).notNull(),
    staffId: uuid(),
    kioskName: text(),
    date: date().notNull(),
    occurredAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('pickup_refusals_date_index').on(table.schoolId, table.date),
    index('pickup_refusals_person_index').on(table.personId),
    createTenantForeignKey('pickup_refusals_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('pickup_refusals_user_fk', [table.schoolId, table.staffId], users),
  ],
);

export type PickupRefusalRow = typeof pickupRefusals.$inferSelect;
