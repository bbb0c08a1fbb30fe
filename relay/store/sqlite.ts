import { appendFileSync, mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { Kysely, SqliteDialect, sql } from "kysely";
import { migrate } from "./migrations";
import { emptyLog, rewriteIfOwed, rewriteSoon } from "./sqliteErasure";
import type { AnyDatabase } from "./sqlQueries";
import { createSqlStore, type Outage } from "./sqlStore";
import type { Connection } from "./sqlTransactions";
import type { Store, WakeListener } from "./store";

export const SQLITE_FILE = "relay.db";

type Prepared = (parameters: unknown[]) => unknown[];

function prepare(file: Database.Database, text: string): Prepared {
  const statement = file.prepare<unknown[], unknown[]>(text);
  if (!statement.reader) {
    return (parameters) => {
      statement.run(...parameters);
      return [];
    };
  }
  // Naming the values of a row costs less here than in the driver.
  const names = statement
    .raw()
    .columns()
    .map((column) => column.name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values: unknown[]) => {
    const row = { ...blank };
    let index = 0;
    for (const name of names) row[name] = values[index++];
    return row;
  };
  return (parameters) => statement.all(...parameters).map(toRow);
}

function connectionOn(file: Database.Database): Connection {
  const statements = new Map<string, Prepared>();
  return async ({ sql: text, parameters = [] }) => {
    const run = statements.get(text) ?? prepare(file, text);
    statements.set(text, run);
    return run(parameters);
  };
}

function outageOf(error: unknown): Outage | null {
  const { code = "" } = error as { code?: string };
  // The second is a failure to grow the log's index.
  if (code === "SQLITE_FULL" || code === "SQLITE_IOERR_SHMSIZE") return "disk_full";
  return code.startsWith("SQLITE_IOERR") ? "database_down" : null;
}

async function upgrade(file: Database.Database, db: Kysely<AnyDatabase>) {
  // As in PostgreSQL, so that a migration is the same SQL for both.
  file.function("decode", (text, encoding) => Buffer.from(text, encoding));
  // Kysely runs SQLite's migrations bare; a crash must not leave half a schema.
  file.exec("begin immediate");
  await migrate(db, "blob");
  file.exec("commit");
  rewriteIfOwed(file);
}

export async function openSqliteStore(dataDir: string, onWake: WakeListener): Promise<Store> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const filePath = path.join(dataDir, SQLITE_FILE);
  // It shows who shares with whom, and SQLite would let every user of the machine read it.
  appendFileSync(filePath, "", { mode: 0o600 });
  const file = new Database(filePath);
  const db = new Kysely<AnyDatabase>({
    dialect: new SqliteDialect({ database: file }),
  });
  try {
    file.pragma("journal_mode = WAL");
    file.pragma("synchronous = FULL");
    file.pragma("secure_delete = ON");
    await upgrade(file, db);
    // A batch touches index pages all over: journal its statements in memory, and checkpoint seldom.
    file.pragma("temp_store = MEMORY");
    file.pragma("wal_autocheckpoint = 8000");
  } catch (error) {
    file.close();
    throw error;
  }

  const connection = connectionOn(file);
  let lastWork: Promise<unknown> = Promise.resolve();
  /** There is one connection, so each piece of work waits for the one before. */
  function inTurn<Result>(work: () => Result | Promise<Result>) {
    const result = lastWork.then(work);
    lastWork = result.catch(() => undefined);
    return result;
  }

  return createSqlStore(
    {
      db,
      // `hex` alone turns null into an empty text.
      hexOf: (column) => sql`iif(${sql.ref(column)} is null, null, hex(${sql.ref(column)}))`,
      connect: (_, work) => inTurn(() => work(connection)),
      isPipelined: false,
      beginRead: "begin",
      beginWrite: "begin immediate",
      selectBlob: "select bytes as part from blobs where trackerId = ? and photoId = ?",
      scrub: (what) => inTurn(() => (what === "log" ? emptyLog : rewriteSoon)(file)),
      outageOf,
      close: () => inTurn(() => db.destroy()),
    },
    onWake,
  );
}
