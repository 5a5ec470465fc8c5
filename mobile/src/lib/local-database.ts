import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Append only: `user_version` records how many of these a phone has applied. */
const MIGRATIONS = [
  `create table cached_queries (
     user_id text not null, query_key text not null, data text not null, updated_at integer not null,
     primary key (user_id, query_key)
   );
   create table outbox_entries (
     sequence_number integer primary key autoincrement, client_id text not null unique, user_id text not null,
     operation text not null, record_id text not null, label text not null, payload text not null,
     created_at text not null, error_code text
   );`,
];

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('dassie.db');
  await database.execAsync('pragma secure_delete = on');
  const row = await database.getFirstAsync<{ user_version: number }>('pragma user_version');
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await database.withTransactionAsync(() => database.execAsync(`${migration} pragma user_version = ${index + 1};`));
  }
  return database;
}

let openedDatabase: SQLiteDatabase | undefined;
let previousOperation: Promise<unknown> = Promise.resolve();

/** Runs operations one at a time, in call order. expo-sqlite itself may reorder concurrent statements. */
export function runDatabaseOperation<Result>(
  operation: (database: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const result = previousOperation.then(async () => {
    openedDatabase ??= await openDatabase();
    return operation(openedDatabase);
  });
  previousOperation = result.catch(() => undefined);
  return result;
}
