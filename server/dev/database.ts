import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/dassie_dev';

/** Returns the address of a database beside the dev database, named with `suffix`. */
export function getSiblingDatabaseUrl(suffix: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

async function runAdminQuery(query: string, values?: string[]): Promise<pg.QueryResult> {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = '/postgres';
  const client = new pg.Client(url.href);
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} as ${url.username}. Start it, or set DATABASE_URL. (${String(error)})`,
    );
  });
  return client.query(query, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount) return;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`);
}
