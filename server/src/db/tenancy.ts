import type { NotNull } from 'drizzle-orm';
import {
  type AnyPgColumn,
  foreignKey,
  type ForeignKeyBuilder,
  type PgUUIDBuilderInitial,
  uuid,
} from 'drizzle-orm/pg-core';

import { schools } from './tables/schools.ts';

export function createSchoolIdColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => schools.id, { onDelete: 'cascade' });
}

/** A composite foreign key that lets `column` refer only to a `target` row of the same school. */
export function createTenantForeignKey(
  name: string,
  columns: [schoolId: AnyPgColumn, column: AnyPgColumn],
  target: { schoolId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [target.schoolId, target.id] });
}
