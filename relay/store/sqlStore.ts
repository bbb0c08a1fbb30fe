import { CompiledQuery, type Kysely } from "kysely";
import { refusal } from "@/protocol/errors";
import { busy } from "@/relay/busy";
import { groupCommits } from "./groupCommit";
import { decodeRows } from "./sqlColumns";
import { type AnyDatabase, createQueries } from "./sqlQueries";
import type { Reader, Store, Writer } from "./store";

const OUTAGES = {
  disk_full: "The relay's disk is full",
  database_down: "The relay cannot reach its database",
};
export type Outage = keyof typeof OUTAGES | "busy";

/** The little that SQLite and PostgreSQL do differently. */
interface SqlEngine {
  db: Kysely<AnyDatabase>;
  /** Where `read` runs, if it has connections of its own. */
  readDb?: Kysely<AnyDatabase>;
  beginRead: string;
  beginWrite: string;
  /** Selects a blob by tracker and photo, as rows of `part` in order. */
  selectBlob: string;
  scrub?: Store["scrub"];
  /** Absent where one write transaction runs at a time anyway. */
  lock?(name: string): CompiledQuery;
  /** Called after a commit, to wake the devices that wait on other processes. */
  announce?(userIds: string[]): void;
  /** Null for a fault of the query, and not of the database as a whole. */
  outageOf(error: unknown): Outage | null;
  close(): Promise<void>;
}

type Connection = Kysely<AnyDatabase>;

const run = (connection: Connection, text: string) =>
  connection.executeQuery(CompiledQuery.raw(text));

export function createSqlStore(engine: SqlEngine, onWake: (userIds: string[]) => void): Store {
  const { db, readDb = db } = engine;
  const queries = createQueries(db);

  function nameOutage(cause: unknown): never {
    const outage = engine.outageOf(cause);
    if (outage === "busy") throw busy();
    throw outage ? Object.assign(refusal(outage, OUTAGES[outage]), { cause }) : cause;
  }

  const readerOn = (connection: Connection): Reader => ({
    async find(table, where, options = {}) {
      const query = queries.select(table, where, options);
      return query ? decodeRows(table, (await connection.executeQuery(query)).rows) : [];
    },
    async readBlob(trackerId, photoId) {
      const query = CompiledQuery.raw(engine.selectBlob, [trackerId, photoId]);
      const { rows } = await connection.executeQuery<{ part: Buffer }>(query);
      const parts = rows.map((row) => row.part);
      return parts.length === 1 ? (parts[0] as Buffer) : Buffer.concat(parts);
    },
  });

  const writerOn = (connection: Connection, woken: Set<string>): Writer => ({
    ...readerOn(connection),
    async lock(name) {
      if (engine.lock) await connection.executeQuery(engine.lock(name));
    },
    async put(table, rows) {
      for (const query of queries.upsertAll(table, rows)) {
        await connection.executeQuery(query);
      }
    },
    async remove(table, where) {
      const query = queries.remove(table, where);
      if (query) await connection.executeQuery(query);
    },
    wake(userIds) {
      for (const userId of userIds) woken.add(userId);
    },
  });

  function transact<Result>(
    on: Connection,
    begin: string,
    work: (connection: Connection) => Promise<Result>,
  ) {
    return on.connection().execute(async (connection) => {
      await run(connection, begin);
      try {
        const result = await work(connection);
        await run(connection, "commit");
        return result;
      } catch (error) {
        // After a full disk or a lost connection there is nothing left to roll back.
        await run(connection, "rollback").catch(() => undefined);
        throw error;
      }
    });
  }

  const alone = <Result>(work: (connection: Connection) => Promise<Result>) =>
    transact(db, engine.beginWrite, work);
  const isFatal = (error: unknown) => engine.outageOf(error) !== null;
  const commit = engine.lock ? alone : groupCommits<Connection>({ transact: alone, run, isFatal });

  return {
    find: (table, where, options) => readerOn(db).find(table, where, options).catch(nameOutage),
    read: (work) =>
      transact(readDb, engine.beginRead, (connection) => work(readerOn(connection))).catch(
        nameOutage,
      ),
    async write(work) {
      const woken = new Set<string>();
      const result = await commit((connection) => work(writerOn(connection, woken))).catch(
        nameOutage,
      );
      engine.announce?.([...woken]);
      onWake([...woken]);
      return result;
    },
    scrub: async (what) => engine.scrub?.(what).catch(nameOutage),
    close: engine.close,
  };
}
