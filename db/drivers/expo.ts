import { openDatabaseAsync } from "expo-sqlite";
import { type SqlDriver, type SqlValue, StatementCache } from "@/db/driver";

/** expo-sqlite through its async API: the synchronous one corrupts results in a browser. */
export async function openExpoDriver(name: string): Promise<SqlDriver> {
  // A shared connection could be one that an earlier run of the code left inside a transaction.
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  const statements = new StatementCache(
    (sql) => connection.prepareAsync(sql),
    // Finalizing repeats the statement's last error, which its caller has already seen.
    (statement) => statement.finalizeAsync().catch(() => {}),
  );
  return {
    exec: (sql) => connection.execAsync(sql),
    async query(sql, params) {
      const statement = await statements.get(sql);
      try {
        // One native call, unless there are rows to fetch.
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } catch (error) {
        await statements.drop(sql);
        throw error;
      }
    },
    async close() {
      await statements.clear();
      await connection.closeAsync();
    },
  };
}
