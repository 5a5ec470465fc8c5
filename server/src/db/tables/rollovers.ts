import { date, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { createSchoolIdColumn, createTenantForeignKey } from '../tenancy.ts';
import { children } from './children.ts';
import { classes } from './classes.ts';

export const rollovers = pgTable(
  'rollovers',
  {
    schoolId: createSchoolIdColumn(),
    fromYear: integer().notNull(),
    date: date().notNull(),
    movedCount: integer().notNull(),
    archivedCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.schoolId, table.fromYear] })],
);

export type RolloverRow = typeof rollovers.$inferSelect;

/** The class that a child left at a rollover. It keeps the child on that class's registers for unmarked dates. */
export const rolloverMoves = pgTable(
  'rollover_moves',
  {
    schoolId: createSchoolIdColumn(),
    childId: uuid().notNull(),
    fromClassId: uuid().notNull(),
    date: date().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.childId, table.fromClassId] }),
    index('rollover_moves_date_index').on(table.schoolId, table.date),
    createTenantForeignKey('rollover_moves_child_fk', [table.schoolId, table.childId], children).onDelete('cascade'),
    createTenantForeignKey('rollover_moves_class_fk', [table.schoolId, table.fromClassId], classes).onDelete('cascade'),
  ],
);

export type RolloverMoveRow = typeof rolloverMoves.$inferSelect;
