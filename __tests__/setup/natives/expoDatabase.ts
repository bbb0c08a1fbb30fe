/** A better-sqlite3 connection behind the part of expo-sqlite's async API that the app uses. */
export function asExpoDatabase(sqlite) {
  let isOpen = true;
  function connection() {
    if (!isOpen) throw new Error("Access to closed resource");
    return sqlite;
  }

  function rowsOf(sql, params) {
    const statement = connection().prepare(sql);
    if (statement.reader) return statement.raw().all(params);
    statement.run(params);
    return [];
  }

  return {
    execAsync: async (sql) => void connection().exec(sql),
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(params) {
        const rows = rowsOf(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
    async closeAsync() {
      isOpen = false;
      sqlite.close();
    },
  };
}
