import { Column, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

interface RowSource {
  from: SQLWrapper;
  where: SQL | undefined;
  orderBy?: SQLWrapper[];
  limit?: number;
}

/**
 * A subquery that returns its rows as one JSON array, so that one statement can load several lists. Parsing the
 * array also costs far less than Drizzle's mapping of each field. A field's `mapWith` is not applied.
 */
export function selectJsonRows<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
  { from, where, orderBy, limit }: RowSource,
): SQL<SelectResultFields<Fields>[]> {
  const entries = Object.entries(fields);
  const columns = entries.map(([name, field]) => sql`${field} as ${sql.identifier(name)}`);
  const query = sql`select ${sql.join(columns, sql`, `)} from ${from} where ${where}`;
  if (orderBy) query.append(sql` order by ${sql.join(orderBy, sql`, `)}`);
  if (limit) query.append(sql` limit ${limit}`.inlineParams());

  const timestampNames = entries
    .filter(([, field]) => field instanceof Column && field.dataType === 'date')
    .map(([name]) => name);
  function parseTimestamps(rows: Record<string, unknown>[]): SelectResultFields<Fields>[] {
    for (const row of rows) {
      for (const name of timestampNames) row[name] &&= new Date(row[name] as string);
    }
    return rows as SelectResultFields<Fields>[];
  }
  return sql`(select coalesce(json_agg(json_row), '[]') from (${query}) as json_row)`.mapWith(parseTimestamps);
}
