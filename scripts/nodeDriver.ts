import BetterSqlite3 from "better-sqlite3";
import { type SqlDriver, type SqlValue, StatementCache } from "@/db/driver";

/** Real SQLite outside the app: for tests, benchmarks and command-line tools. */
export const openNodeDriver = (file = ":memory:") => driverOver(new BetterSqlite3(file));

export function driverOver(connection: BetterSqlite3.Database): SqlDriver {
  const statements = new StatementCache((sql) => {
    const statement = connection.prepare<[SqlValue[]], SqlValue[]>(sql);
    return statement.reader ? statement.raw() : statement;
  });
  return {
    exec: async (sql) => void connection.exec(sql),
    async query(sql, params) {
      const statement = await statements.get(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
    close: async () => void connection.close(),
  };
}
