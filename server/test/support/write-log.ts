import { queryRows } from './server.ts';

/** Adds triggers that log each committed row change to the tables of the test database, except `ignoredTables`. */
export async function startWriteLog(ignoredTables) {
  const tables = await queryRows(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)`,
    [ignoredTables],
  );
  await queryRows(
    `create unlogged table write_log (table_name text);
     create function log_write() returns trigger language plpgsql as
       'begin insert into write_log values (tg_table_name); return null; end'`,
  );
  for (const { tablename } of tables) {
    await queryRows(
      `create trigger log_write after insert or update or delete on ${tablename} for each row execute function log_write()`,
    );
  }
}

/** Empties the log and returns the names of the tables in it. */
export async function takeWrittenTables() {
  const rows = await queryRows('delete from write_log returning table_name');
  return [...new Set(rows.map((row) => row.table_name))];
}
