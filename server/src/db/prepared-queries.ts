import type { Database } from './connection.ts';

/** Caches the result of `prepareQuery` per pool or transaction, so that Drizzle builds its SQL once. */
export function cachePreparedQuery<Query>(prepareQuery: (database: Database) => Query): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
