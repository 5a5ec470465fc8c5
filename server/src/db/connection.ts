import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { type PgDatabase, PgTransaction } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 15_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function connectDatabase(databaseUrl: string, logger: Logger): { pool: pg.Pool; database: Database } {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An `error` event without a listener terminates the process when PostgreSQL drops a connection.
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'Database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return { pool, database: drizzle(pool, DRIZZLE_OPTIONS) };
}

function isTransaction(database: Database): boolean {
  return database instanceof PgTransaction;
}

/** Starts a transaction, or a savepoint if `database` is a transaction already. */
export async function runDatabaseTransaction<Result>(
  { pool, database }: { pool: pg.Pool; database: Database },
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  if (isTransaction(database)) return database.transaction(callback);
  // Drizzle never releases a pooled connection on which `begin` fails, so dropped connections would exhaust the pool.
  const connection = await pool.connect();
  try {
    return await drizzle(connection, DRIZZLE_OPTIONS).transaction(callback);
  } finally {
    connection.release();
  }
}
