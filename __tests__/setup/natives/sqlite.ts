import BetterSqlite3 from "better-sqlite3";
import { File, Paths } from "expo-file-system";
import { asExpoDatabase } from "./expoDatabase";

// Real SQLite in memory, beside an empty file of the stand-in file system. It ignores its key:
// `__tests__/fixtures/phones.test.ts` has the real SQLCipher.
const contents = new Map();

export async function openDatabaseAsync(name) {
  const file = new File(Paths.document, "SQLite", name);
  if (!file.exists) {
    file.create({ intermediates: true });
    contents.set(name, new BetterSqlite3(":memory:"));
  }
  const sqlite = contents.get(name);
  return asExpoDatabase({
    exec: (sql) => sqlite.exec(sql),
    prepare: (sql) => sqlite.prepare(sql === "pragma cipher_version" ? "select 4" : sql),
    close() {},
  });
}
