import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 15_000;

export function connectDatabase(databaseUrl: string, logger: Logger): { pool: pg.Pool; database: Database } {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An `error` event without a listener terminates the process when PostgreSQL drops a connection.
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return { pool, database: drizzle(pool, { casing: 'snake_case' }) };
}
