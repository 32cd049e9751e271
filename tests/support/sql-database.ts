import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

// The app keeps its connection for good, so a test file has one database, emptied between tests.
let database;

function selectRows(sql, parameters = []) {
  const [result] = database.exec(sql, parameters);
  return (result?.values ?? []).map((row) =>
    Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
  );
}

/** Real SQLite, in memory, behind the `DatabaseService` interface. */
export const sqlJsDatabase = {
  open: async () => ({
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => void database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
  }),
};

export async function loadSqlJs() {
  database = new (await initSqlJs()).Database();
}

export function deleteAllRows() {
  for (const { name } of selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    database.run(`DELETE FROM ${name}`);
  }
}
