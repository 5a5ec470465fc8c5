import { getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** The rows and columns of one table that an export holds. */
export interface TableSelection {
  table: PgTable;
  columns: Record<string, PgColumn | SQL>;
  condition: SQL | undefined;
}

/** Credentials, and values that mean nothing outside the server. */
const UNEXPORTED_COLUMN_NAMES = [
  'barcode',
  'clientId',
  'deduplicationKey',
  'excludedUserIds',
  'passwordHash',
  'pinHash',
  'qrToken',
  'schoolId',
  'sequenceNumber',
  'storageKey',
  'tokenHash',
  'tokenVersion',
];

/** Without `columnNames`, selects every column that may be exported. */
export function defineSelection<Table extends PgTable>(
  table: Table,
  condition: SQL | undefined,
  columnNames?: (keyof Table['_']['columns'])[],
): TableSelection {
  const columns = Object.entries<PgColumn>(getTableColumns(table)).filter(
    ([name]) => !UNEXPORTED_COLUMN_NAMES.includes(name) && (columnNames?.includes(name) ?? true),
  );
  return { table, condition, columns: Object.fromEntries(columns) };
}
