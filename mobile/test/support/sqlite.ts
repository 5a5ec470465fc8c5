import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** The part of expo-sqlite's API that the app uses, on a real in-memory SQLite database. */
export async function openDatabaseAsync() {
  const database = new (await initSqlJs()).Database();

  async function getAllAsync(statement, values) {
    const [result] = database.exec(statement, values);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
    );
  }

  return {
    getAllAsync,
    getFirstAsync: async (statement, values) => (await getAllAsync(statement, values))[0] ?? null,
    runAsync: getAllAsync,
    execAsync: getAllAsync,
    withTransactionAsync: (callback) => callback(),
  };
}
