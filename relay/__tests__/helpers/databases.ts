import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Sqlite from "better-sqlite3";
import pg from "pg";

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

/** A throw-away database. Back it up and restore it only while no relay has it open. */
function sqlite() {
  const root = mkdtempSync(path.join(tmpdir(), "relay-test-"));
  const [live, saved] = [path.join(root, "live"), path.join(root, "saved")];
  const copy = (from, to) => {
    rmSync(to, { recursive: true, force: true });
    cpSync(from, to, { recursive: true });
  };
  return {
    environment: { DATA_DIR: live },
    backup: async () => copy(live, saved),
    restore: async () => copy(saved, live),
    drop: async () => rmSync(root, { recursive: true, force: true }),
  };
}

export async function runSql(url: string, ...statements: string[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    let rows = [];
    for (const statement of statements) ({ rows } = await client.query(statement));
    return rows;
  } finally {
    await client.end();
  }
}

/** Reads a running relay's database. */
export async function queryAll({ DATABASE_URL, DATA_DIR }, query: string) {
  if (DATABASE_URL) return runSql(DATABASE_URL, query);
  const file = new Sqlite(path.join(DATA_DIR, "relay.db"), { readonly: true });
  try {
    return file.prepare(query).all();
  } finally {
    file.close();
  }
}

async function postgres() {
  const live = `relay_${randomUUID().slice(0, 8)}`;
  const saved = `${live}_saved`;
  const run = (...statements) => runSql(TEST_DATABASE_URL, ...statements);
  const drop = (name) => `drop database if exists ${name} with (force)`;
  const copy = (from, to) => run(drop(to), `create database ${to} template ${from}`);
  await run(`create database ${live}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = live;
  return {
    environment: { DATABASE_URL: url.href },
    backup: () => copy(live, saved),
    restore: () => copy(saved, live),
    drop: () => run(drop(live), drop(saved)),
  };
}

/** PostgreSQL joins in when TEST_DATABASE_URL is set, as `.ci/postgres.sh` does. */
export const DATABASES = TEST_DATABASE_URL
  ? { SQLite: sqlite, PostgreSQL: postgres }
  : { SQLite: sqlite };
