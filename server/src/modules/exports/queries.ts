import { and, desc, type SQL, sql } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { media, type MediaRow } from '../../db/tables/media.ts';
import { type ReportPdfRow, reportPdfs } from '../../db/tables/reports.ts';
import type { TableSelection } from './table-selection.ts';

const BATCH_SIZE = 1000;

/** Returns the primary key, or the first unique key of a table that has none. */
function getKeyColumns(table: PgTable): PgColumn[] {
  const { name, columns, primaryKeys, uniqueConstraints } = getTableConfig(table);
  const primaryColumn = columns.find((column) => column.primary);
  const keyColumns = primaryColumn ? [primaryColumn] : (primaryKeys[0] ?? uniqueConstraints[0])?.columns;
  if (!keyColumns) throw new Error(`table=${name} has neither a primary key nor a unique key`);
  return keyColumns;
}

/** Pages by key, so a slow download holds neither a connection nor a whole table. */
export async function* selectRowBatches(
  database: Database,
  { table, columns, condition }: TableSelection,
): AsyncGenerator<Record<string, unknown>[]> {
  const keyColumns = sql.join(getKeyColumns(table), sql`, `);
  let isAfterCursor: SQL | undefined;
  do {
    const batch = await database
      .select({ key: sql<unknown[]>`json_build_array(${keyColumns})`, row: columns })
      .from(table)
      .where(and(condition, isAfterCursor))
      .orderBy(keyColumns)
      .limit(BATCH_SIZE);
    if (batch.length > 0) yield batch.map(({ row }) => row);
    const cursor = batch[BATCH_SIZE - 1]?.key;
    isAfterCursor = cursor && sql`(${keyColumns}) > ${cursor}`;
  } while (isAfterCursor);
}

export function selectMediaWhere(database: Database, condition: SQL | undefined): Promise<MediaRow[]> {
  return database.select().from(media).where(condition);
}

/** Of a signed incident, returns only the PDFs with the guardian's signature. */
export function selectLatestPdfs(database: Database, condition: SQL | undefined): Promise<ReportPdfRow[]> {
  const { reportId, language, minorVersion } = reportPdfs;
  return database
    .selectDistinctOn([reportId, language])
    .from(reportPdfs)
    .where(condition)
    .orderBy(reportId, language, desc(minorVersion));
}
