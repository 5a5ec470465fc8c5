import { type Placeholder, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { cachePreparedQuery } from '../../db/prepared-queries.ts';
import type { UserRow } from '../../db/tables/users.ts';

/** The user for whom a query selects rows. In a prepared query the ids are placeholders. */
export interface Viewer extends Pick<UserRow, 'role' | 'language'> {
  id: string | Placeholder;
  schoolId: string | Placeholder;
}

type PlaceholderValues = Record<string, unknown>;

export interface PreparedQuery<Row> {
  execute(values: PlaceholderValues): Promise<Row[]>;
}

/** A Drizzle query, which can be awaited or prepared. */
export interface PreparableQuery<Row> extends Promise<Row[]> {
  prepare(name: string): PreparedQuery<Row>;
}

export type ViewerQuery<Row> = (database: Database, user: UserRow, values?: PlaceholderValues) => Promise<Row[]>;

const VIEWER_PLACEHOLDERS = { id: sql.placeholder('userId'), schoolId: sql.placeholder('schoolId') };

/** Prepares one statement per role and language, as those decide the SQL that `buildQuery` produces. */
export function prepareViewerQuery<Row>(
  name: string,
  buildQuery: (database: Database, viewer: Viewer) => PreparableQuery<Row>,
): ViewerQuery<Row> {
  const variants = new Map<string, (database: Database) => PreparedQuery<Row>>();
  return (database, { id, schoolId, role, language }, values) => {
    const statementName = `${name}_${role}_${language}`;
    const viewer = { ...VIEWER_PLACEHOLDERS, role, language };
    const getQuery =
      variants.get(statementName) ?? cachePreparedQuery((target) => buildQuery(target, viewer).prepare(statementName));
    variants.set(statementName, getQuery);
    return getQuery(database).execute({ ...values, userId: id, schoolId });
  };
}
