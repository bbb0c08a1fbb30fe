import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SqlDriver, SqlValue } from "@/db/driver";
import { asStorageError } from "@/db/storageError";
import { createQueue } from "@/utils/queue";

export interface Identity {
  deviceId: string;
  /** Null until the user has an account. */
  userId: string | null;
}

/** Who writes and when. Injected, so that one test can hold several devices. */
export interface Environment {
  now(): number;
  newId(): string;
  identity: Identity;
}

/** A table that a commit wrote to and, if all the rows belong to one tracker, that tracker's id. */
export interface Change {
  table: string;
  trackerId: string | null;
}

/** The connection, for the length of one `read` or `write`. */
export interface Session {
  orm: SqliteRemoteDatabase;
  /** For hot paths, where building the query would cost more than running it. */
  query: SqlDriver["query"];
  now: number;
  /**
   * During a long read, lets queued work run first, which may commit changes. It does nothing in a
   * transaction.
   */
  giveWay(): Promise<void>;
  /** Declares a dependency that the SQL's tables do not show, such as one setting. */
  watch(table: string): void;
}

export interface Transaction extends Session {
  identity: Identity;
  newId(): string;
  /** Records what was written, so that the queries watching it run again after the commit. */
  touch(table: string, trackerId?: string): void;
}

const ormOver = (query: SqlDriver["query"]) =>
  drizzle(async (sql, params, method) => {
    const rows = await query(sql, params);
    return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
  });

const TABLE_IN_SQL = /\b(?:from|join)\s+"?(\w+)/gi;

/**
 * One connection behind one queue: expo-sqlite's own transactions can interleave.
 * Work inside `read` or `write` must use the session it is given, never the database again.
 */
export class Database {
  private readonly inTurn = createQueue();
  private readonly listeners = new Set<(changes: Change[]) => void>();
  private readonly orm: SqliteRemoteDatabase;

  constructor(
    private readonly driver: SqlDriver,
    private readonly environment: Environment,
  ) {
    this.orm = ormOver(this.query);
  }

  read<T>(work: (session: Session) => Promise<T>): Promise<T> {
    return this.enqueue((giveWay) => work(this.session(giveWay)));
  }

  /** A read that names each table which its queries use, so that the caller can watch those. */
  readWatched<T>(work: (session: Session) => Promise<T>, watch: Session["watch"]): Promise<T> {
    const query: SqlDriver["query"] = (sql, params) => {
      for (const [, table = ""] of sql.matchAll(TABLE_IN_SQL)) watch(table);
      return this.query(sql, params);
    };
    return this.read((session) => work({ ...session, query, orm: ormOver(query), watch }));
  }

  /** All or nothing, and durable once the promise resolves. */
  async write<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const changes = new Map<string, Change>();
    const result = await this.enqueue(async () => {
      await this.query("begin immediate", []);
      try {
        const result = await work({
          ...this.session(async () => {}),
          identity: this.environment.identity,
          newId: this.environment.newId,
          touch: (table, trackerId) =>
            void changes.set(`${table}/${trackerId}`, { table, trackerId: trackerId ?? null }),
        });
        await this.query("commit", []);
        return result;
      } catch (error) {
        // SQLite has already rolled back after some faults, such as a full disk.
        await this.driver.exec("rollback").catch(() => {});
        throw error;
      }
    });
    if (changes.size > 0)
      for (const listener of [...this.listeners]) listener([...changes.values()]);
    return result;
  }

  /** Calls the listener after each commit, and never after a rollback. */
  subscribe(listener: (changes: Change[]) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.enqueue(() => this.driver.close());
  }

  private readonly query: SqlDriver["query"] = (sql, params) =>
    this.driver.query(sql, params).catch((error) => {
      throw asStorageError(error);
    });

  private session(giveWay: Session["giveWay"]): Session {
    return { orm: this.orm, query: this.query, now: this.environment.now(), giveWay, watch() {} };
  }

  /** Waits for the connection to be free, and resolves to the function that releases it. */
  private takeTurn(): Promise<() => void> {
    return new Promise((begin) => void this.inTurn(() => new Promise<void>(begin)));
  }

  private async enqueue<T>(work: (giveWay: Session["giveWay"]) => Promise<T>): Promise<T> {
    let endTurn = await this.takeTurn();
    try {
      return await work(async () => {
        endTurn();
        endTurn = await this.takeTurn();
      });
    } catch (error) {
      // Drizzle wraps a driver's error in one that quotes the bound values.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    } finally {
      endTurn();
    }
  }
}
