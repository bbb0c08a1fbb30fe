import { appendFileSync, mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { migrate } from "./migrations";
import type { AnyDatabase } from "./sqlQueries";
import { createSqlStore, type Outage } from "./sqlStore";
import type { Store, WakeListener } from "./store";

export const SQLITE_FILE = "relay.db";

/** Kysely prepares a statement each time that it runs one. */
function withStatementCache(file: Database.Database) {
  const statements = new Map<string, Database.Statement>();
  return {
    close: () => file.close(),
    prepare(text: string) {
      const statement = statements.get(text) ?? file.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

function outageOf(error: unknown): Outage | null {
  const { code = "" } = error as { code?: string };
  // The second is a failure to grow the log's index.
  if (code === "SQLITE_FULL" || code === "SQLITE_IOERR_SHMSIZE") return "disk_full";
  return code.startsWith("SQLITE_IOERR") ? "database_down" : null;
}

export async function openSqliteStore(dataDir: string, onWake: WakeListener): Promise<Store> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const filePath = path.join(dataDir, SQLITE_FILE);
  // It holds contacts, and SQLite would let every user of the machine read it.
  appendFileSync(filePath, "", { mode: 0o600 });
  const file = new Database(filePath);
  const db = new Kysely<AnyDatabase>({
    dialect: new SqliteDialect({ database: withStatementCache(file) }),
  });
  try {
    file.pragma("journal_mode = WAL");
    file.pragma("synchronous = FULL");
    // Overwrites spent parcels and replaced records in the pages that are written anyway.
    file.pragma("secure_delete = FAST");
    // A batch touches index pages all over: journal its statements in memory, and checkpoint seldom.
    file.pragma("temp_store = MEMORY");
    file.pragma("wal_autocheckpoint = 8000");
    // Kysely runs SQLite's migrations bare; a crash must not leave half a schema.
    file.exec("begin immediate");
    await migrate(db, "blob");
    file.exec("commit");
  } catch (error) {
    file.close();
    throw error;
  }

  return createSqlStore(
    {
      db,
      beginRead: "begin",
      beginWrite: "begin immediate",
      outageOf,
      close: () => db.destroy(),
    },
    onWake,
  );
}
