import BetterSqlite3 from "better-sqlite3";
import { File, Paths } from "expo-file-system";

// Real SQLite behind expo-sqlite's async API. Of SQLCipher it has only the behaviour: any key is
// accepted, and a wrong one fails at the first read. The database's file holds the key it was made with.
const contents = new Map();

export const build = { hasCipher: true };

export async function openDatabaseAsync(name) {
  const file = new File(Paths.document, "SQLite", name);
  if (!file.exists) {
    file.create({ intermediates: true });
    contents.set(name, new BetterSqlite3(":memory:"));
  }
  const sqlite = contents.get(name);
  let key = "none";
  let isOpen = true;

  function unlocked() {
    if (!isOpen) throw new Error("Access to closed resource");
    if (file.size === 0) file.write(key);
    if (file.textSync() !== key) throw new Error("Error code 26: file is not a database");
    return sqlite;
  }

  function rowsOf(sql, params) {
    if (sql === "pragma cipher_version") return build.hasCipher ? [["4.7.0"]] : [];
    const statement = unlocked().prepare(sql);
    if (statement.reader) return statement.raw().all(params);
    statement.run(params);
    return [];
  }

  return {
    async execAsync(sql) {
      if (sql.startsWith("pragma key")) key = sql;
      else unlocked().exec(sql);
    },
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(params) {
        const rows = rowsOf(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
    async closeAsync() {
      isOpen = false;
    },
  };
}
