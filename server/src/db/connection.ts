import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { type PgDatabase, PgTransaction } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 15_000;
/** A new connection must authenticate and plan every prepared statement again, so idle ones stay open. */
const IDLE_TIMEOUT_MS = 30 * 60 * 1000;
const KEEP_ALIVE_DELAY_MS = 60_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const databasesByConnection = new WeakMap<pg.PoolClient, Database>();
const databasesByTransaction = new WeakMap<Database, Database>();

export function connectDatabase(databaseUrl: string, logger: Logger): { pool: pg.Pool; database: Database } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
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

/** For a transaction, returns the `Database` of its connection, which outlives it. For the pool, returns the pool. */
export function getConnectionDatabase(database: Database): Database {
  return databasesByTransaction.get(database) ?? database;
}

function startTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction((transaction) => {
    databasesByTransaction.set(transaction, getConnectionDatabase(database));
    return callback(transaction);
  });
}

/** Starts a transaction, or a savepoint if `database` is a transaction already. */
export async function runDatabaseTransaction<Result>(
  { pool, database }: { pool: pg.Pool; database: Database },
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  if (isTransaction(database)) return startTransaction(database, callback);
  // Drizzle never releases a pooled connection on which `begin` fails, so dropped connections would exhaust the pool.
  const connection = await pool.connect();
  const connectionDatabase = databasesByConnection.get(connection) ?? drizzle(connection, DRIZZLE_OPTIONS);
  databasesByConnection.set(connection, connectionDatabase);
  try {
    return await startTransaction(connectionDatabase, callback);
  } finally {
    connection.release();
  }
}
