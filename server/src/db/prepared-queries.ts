import { type Database, getConnectionDatabase } from './connection.ts';

/** Caches the result of `prepareQuery` for the pool and for each connection, so that Drizzle builds its SQL once. */
export function cachePreparedQuery<Query>(prepareQuery: (database: Database) => Query): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (poolOrTransaction) => {
    const database = getConnectionDatabase(poolOrTransaction);
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
