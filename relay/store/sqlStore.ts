import { refusal } from "@/protocol/errors";
import { busy } from "@/relay/busy";
import { inBatches } from "./batches";
import { groupCommits } from "./groupCommit";
import { decodeRows } from "./sqlColumns";
import { createQueries, type Dialect, type Query } from "./sqlQueries";
import {
  beginPipelined,
  beginStepwise,
  type Connection,
  type Transaction,
} from "./sqlTransactions";
import {
  KNOWN_DEVICE_COLUMNS,
  type Reader,
  type Store,
  type WakeListener,
  type Writer,
} from "./store";
import type { TableName } from "./tables";

const OUTAGES = {
  disk_full: "The relay's disk is full",
  database_down: "The relay cannot reach its database",
};
export type Outage = keyof typeof OUTAGES | "busy";

/** The little that SQLite and PostgreSQL do differently. */
interface SqlEngine extends Dialect {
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

type WakeUp = Parameters<Writer["wake"]>;

export function createSqlStore(engine: SqlEngine, onWake: WakeListener): Store {
  const queries = createQueries(engine);
  const begin = engine.isPipelined ? beginPipelined : beginStepwise;

  function nameOutage(cause: unknown): never {
    const outage = engine.outageOf(cause);
    if (outage === "busy") throw busy();
    throw outage ? Object.assign(refusal(outage, OUTAGES[outage]), { cause }) : cause;
  }

  async function find<Row>(connection: Connection, table: TableName, where: object, options = {}) {
    const query = queries.select(table, where, options);
    return query ? decodeRows<Row>(table, await connection(query)) : [];
  }

  async function readBlob(connection: Connection, trackerId: string, photoId: string) {
    const rows = await connection({ sql: engine.selectBlob, parameters: [trackerId, photoId] });
    const parts = (rows as { part: Buffer }[]).map((row) => row.part);
    return parts.length === 1 ? (parts[0] as Buffer) : Buffer.concat(parts);
  }

  const readerOn = (connection: Connection): Reader => ({
    find: (table, where, options) => find(connection, table, where, options),
    readBlob: (trackerId, photoId) => readBlob(connection, trackerId, photoId),
  });

  const writerOn = ({ ask, send, change }: Transaction, wakeUps: WakeUp[]): Writer => ({
    find: (table, where, options) => find(ask, table, where, options),
    readBlob: (trackerId, photoId) => readBlob(ask, trackerId, photoId),
    async lock(name) {
      if (engine.lock) await send(engine.lock(name));
    },
    async put(table, rows) {
      for (const query of queries.upsertAll(table, rows)) await change(query);
    },
    async update(table, where, changes) {
      const query = queries.update(table, where, changes);
      if (query) await change(query);
    },
    async remove(table, where) {
      const query = queries.remove(table, where);
      if (query) await change(query);
    },
    wake: (...wakeUp) => wakeUps.push(wakeUp),
  });

  function transact<Result>(
    purpose: "snapshot" | "other",
    work: (transaction: Transaction) => Promise<Result>,
  ) {
    return engine.connect(purpose, async (connection) => {
      const isSnapshot = purpose === "snapshot";
      const transaction = await begin(
        connection,
        isSnapshot ? engine.beginRead : engine.beginWrite,
      );
      try {
        const result = await work(transaction);
        // What was read stands whether or not its commit does.
        await (isSnapshot ? transaction.send : transaction.ask)({ sql: "commit" });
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

  const findAlone: Store["find"] = (table, where, options) =>
    engine
      .connect("other", (connection) => find<never>(connection, table, where, options))
      .catch(nameOutage);

  return {
    find: findAlone,
    findDevice: inBatches(async (tokenHash: string[]) => {
      const devices = await findAlone("devices", { tokenHash }, { columns: KNOWN_DEVICE_COLUMNS });
      const byToken = new Map(devices.map((device) => [device.tokenHash, device]));
      return tokenHash.map((hash) => byToken.get(hash));
    }),
    read: (work) => transact("snapshot", ({ ask }) => work(readerOn(ask))).catch(nameOutage),
    async write(work) {
      const wakeUps: WakeUp[] = [];
      const result = await commit((transaction) => work(writerOn(transaction, wakeUps))).catch(
        nameOutage,
      );
      for (const [userIds, addition] of wakeUps) {
        onWake(userIds, addition);
        engine.announce?.(userIds);
      }
      return result;
    },
    scrub: async (what) => engine.scrub?.(what).catch(nameOutage),
    close: engine.close,
  };
}
