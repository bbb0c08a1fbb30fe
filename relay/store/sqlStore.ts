import type { Kysely } from "kysely";
import { refusal } from "@/protocol/errors";
import { busy } from "@/relay/busy";
import { groupCommits } from "./groupCommit";
import { decodeRows } from "./sqlColumns";
import { type AnyDatabase, createQueries, type Query } from "./sqlQueries";
import type { Reader, Store, Writer } from "./store";

const OUTAGES = {
  disk_full: "The relay's disk is full",
  database_down: "The relay cannot reach its database",
};
export type Outage = keyof typeof OUTAGES | "busy";

/** Runs queries in the order of the calls, and returns their rows. */
export type Connection = (query: Query) => Promise<unknown[]>;

/** The little that SQLite and PostgreSQL do differently. */
interface SqlEngine {
  /** Only builds the queries: running them through Kysely costs more than most of them take. */
  db: Kysely<AnyDatabase>;
  /** `snapshot` is for a transaction that only reads. */
  connect<Result>(
    purpose: "snapshot" | "other",
    work: (connection: Connection) => Promise<Result>,
  ): Promise<Result>;
  /** True if a failed query fails the rest of its transaction, so that none need wait for another. */
  isPipelined: boolean;
  beginRead: string;
  beginWrite: string;
  /** Selects a blob by tracker and photo, as rows of `part` in order. */
  selectBlob: string;
  scrub?: Store["scrub"];
  /** Absent where one write transaction runs at a time anyway. */
  lock?(name: string): Query;
  /** Called after a commit, to wake the devices that wait on other processes. */
  announce?(userIds: string[]): void;
  /** Null for a fault of the query, and not of the database as a whole. */
  outageOf(error: unknown): Outage | null;
  close(): Promise<void>;
}

/** `send` is for a query whose rows nobody needs. */
interface Transaction {
  ask: Connection;
  send(query: Query): Promise<unknown>;
}

/** A sent query is not waited for. Its failure shows at the next `ask`, at the latest the commit. */
function pipelined(connection: Connection): Transaction {
  let sent: Promise<unknown> = Promise.resolve();
  function ask(query: Query) {
    const [earlier, rows] = [sent, connection(query)];
    rows.catch(() => undefined);
    const answer = earlier.then(() => rows);
    sent = answer;
    return answer;
  }
  return { ask, send: async (query) => void ask(query).catch(() => undefined) };
}

export function createSqlStore(engine: SqlEngine, onWake: (userIds: string[]) => void): Store {
  const queries = createQueries(engine.db);

  function nameOutage(cause: unknown): never {
    const outage = engine.outageOf(cause);
    if (outage === "busy") throw busy();
    throw outage ? Object.assign(refusal(outage, OUTAGES[outage]), { cause }) : cause;
  }

  const readerOn = (connection: Connection): Reader => ({
    async find(table, where, options = {}) {
      const query = queries.select(table, where, options);
      return query ? decodeRows(table, await connection(query)) : [];
    },
    async readBlob(trackerId, photoId) {
      const rows = await connection({ sql: engine.selectBlob, parameters: [trackerId, photoId] });
      const parts = (rows as { part: Buffer }[]).map((row) => row.part);
      return parts.length === 1 ? (parts[0] as Buffer) : Buffer.concat(parts);
    },
  });

  const writerOn = ({ ask, send }: Transaction, woken: Set<string>): Writer => ({
    ...readerOn(ask),
    async lock(name) {
      if (engine.lock) await send(engine.lock(name));
    },
    async put(table, rows) {
      for (const query of queries.upsertAll(table, rows)) await send(query);
    },
    async remove(table, where) {
      const query = queries.remove(table, where);
      if (query) await send(query);
    },
    wake(userIds) {
      for (const userId of userIds) woken.add(userId);
    },
  });

  function transact<Result>(
    purpose: "snapshot" | "other",
    work: (transaction: Transaction) => Promise<Result>,
  ) {
    return engine.connect(purpose, async (connection) => {
      const transaction = engine.isPipelined
        ? pipelined(connection)
        : { ask: connection, send: connection };
      // A write must not run outside a transaction, so it waits for its `begin`.
      if (purpose === "snapshot") await transaction.send({ sql: engine.beginRead });
      else await transaction.ask({ sql: engine.beginWrite });
      try {
        const result = await work(transaction);
        await transaction.ask({ sql: "commit" });
        return result;
      } catch (error) {
        // After a full disk or a lost connection there is nothing left to roll back.
        await connection({ sql: "rollback" }).catch(() => undefined);
        throw error;
      }
    });
  }

  const alone = <Result>(work: (transaction: Transaction) => Promise<Result>) =>
    transact("other", work);
  const run = ({ ask }: Transaction, sql: string) => ask({ sql });
  const isFatal = (error: unknown) => engine.outageOf(error) !== null;
  const commit = engine.lock ? alone : groupCommits<Transaction>({ transact: alone, run, isFatal });

  return {
    find: (table, where, options) =>
      engine
        .connect("other", (connection) => readerOn(connection).find(table, where, options))
        .catch(nameOutage),
    read: (work) => transact("snapshot", ({ ask }) => work(readerOn(ask))).catch(nameOutage),
    async write(work) {
      const woken = new Set<string>();
      const result = await commit((transaction) => work(writerOn(transaction, woken))).catch(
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
