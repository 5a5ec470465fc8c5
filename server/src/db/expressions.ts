import { type Placeholder, type SQL, sql, type SQLWrapper, type Table } from 'drizzle-orm';

/** Sorts names alphabetically regardless of case, accents and the database's default collation. */
export function collateAlphabetically(column: SQLWrapper): SQL {
  return sql`${column} collate "und-x-icu"`;
}

/** Like `inArray`, with `values` as one parameter, so their number is unlimited. */
export function isAnyOf(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** An optional filter for a prepared query: a null value for `ids` matches every row. */
export function isAnyOfOptionalIds(column: SQLWrapper, ids: Placeholder): SQL {
  return sql`(${ids}::uuid[] is null or ${isAnyOf(column, ids)})`;
}

/** A correlated subquery: whether `table` has a row that meets `condition`. */
export function hasRow(table: Table, condition: SQL | undefined): SQL<boolean> {
  return sql<boolean>`exists (select from ${table} where ${condition})`;
}

export function pickColumns<Columns extends Table, Name extends keyof Columns>(
  table: Columns,
  names: Name[],
): Pick<Columns, Name> {
  return Object.fromEntries(names.map((name) => [name, table[name]])) as Pick<Columns, Name>;
}
