import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const loading = initSqlJs();

/** Real SQLite in memory, behind the same connection that the app opens. */
export async function createMemoryDatabase(bytes?) {
  const file = new (await loading).Database(bytes);
  const rows = (query, params = []) =>
    file.exec(query, params)[0]?.values ?? [];
  const database = {
    file,
    rows,
    /** Runs before each statement. It may throw, or never resolve. */
    before: async _query => {},
    connect: async () => ({
      async executeRaw(query, params) {
        await database.before(query);
        return { rawRows: rows(query, params) };
      },
    }),
  };
  return database;
}
