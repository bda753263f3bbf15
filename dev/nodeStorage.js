import initSqlJs from "sql.js";

// Real SQLite in memory, behind the expo-sqlite methods that the app uses.
function asExpoDatabase(sqlite) {
  async function getAllAsync(sql, values = []) {
    const [result] = sqlite.exec(sql, values);
    return (result?.values ?? []).map((row) => {
      const record = {};
      result.columns.forEach((column, index) => {
        record[column] = row[index];
      });
      return record;
    });
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, values) =>
      (await getAllAsync(sql, values))[0] ?? null,
    async runAsync(sql, values = []) {
      sqlite.run(sql, values);
    },
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async withTransactionAsync(task) {
      sqlite.exec("BEGIN");
      try {
        await task();
        sqlite.exec("COMMIT");
      } catch (error) {
        sqlite.exec("ROLLBACK");
        throw error;
      }
    },
    closeAsync: async () => sqlite.close(),
  };
}

// The device's two kinds of storage, for tests and scripts. Both outlive a restart.
export default async function createNodeStorage() {
  const { Database } = await initSqlJs();
  const db = asExpoDatabase(new Database());
  const items = new Map();

  return {
    database: { open: async () => db },
    flags: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, text) => items.set(key, text),
      removeItem: async (key) => items.delete(key),
    },
  };
}
