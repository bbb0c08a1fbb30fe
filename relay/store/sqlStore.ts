import { CompiledQuery, type Kysely } from "kysely";
import { refusal } from "@/protocol/errors";
import { groupCommits } from "./groupCommit";
import { decodeRows } from "./sqlColumns";
import { type AnyDatabase, createQueries } from "./sqlQueries";
import type { Reader, Store, Writer } from "./store";

/** The little that SQLite and PostgreSQL do differently. */
interface SqlEngine {
  db: Kysely<AnyDatabase>;
  beginRead: string;
  beginWrite: string;
  /** Absent where one write transaction runs at a time anyway. */
  lock?(name: string): CompiledQuery;
  /** Run last in a transaction, to tell the other processes once it commits. */
  announce?(userIds: string[]): CompiledQuery[];
  isDiskFull(error: unknown): boolean;
  close(): Promise<void>;
}

type Connection = Kysely<AnyDatabase>;

const run = (connection: Connection, text: string) =>
  connection.executeQuery(CompiledQuery.raw(text));

export function createSqlStore(engine: SqlEngine, onWake: (userIds: string[]) => void): Store {
  const { db } = engine;
  const queries = createQueries(db);

  const readerOn = (connection: Connection): Reader => ({
    async find(table, where, options = {}) {
      const query = queries.select(table, where, options);
      return query ? decodeRows((await connection.executeQuery(query)).rows) : [];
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

  function transact<Result>(begin: string, work: (connection: Connection) => Promise<Result>) {
    return db.connection().execute(async (connection) => {
      await run(connection, begin);
      try {
        const result = await work(connection);
        await run(connection, "commit");
        return result;
      } catch (error) {
        // After a full disk or a lost connection there is nothing left to roll back.
        await run(connection, "rollback").catch(() => undefined);
        throw engine.isDiskFull(error) ? refusal("disk_full", "The relay's disk is full") : error;
      }
    });
  }

  const alone = <Result>(work: (connection: Connection) => Promise<Result>) =>
    transact(engine.beginWrite, work);
  const commit = engine.lock
    ? alone
    : groupCommits<Connection>({ transact: alone, run, isFatal: engine.isDiskFull });

  return {
    ...readerOn(db),
    read: (work) => transact(engine.beginRead, (connection) => work(readerOn(connection))),
    async write(work) {
      const woken = new Set<string>();
      const result = await commit(async (connection) => {
        const outcome = await work(writerOn(connection, woken));
        for (const query of engine.announce?.([...woken]) ?? [])
          await connection.executeQuery(query);
        return outcome;
      });
      onWake([...woken]);
      return result;
    },
    close: engine.close,
  };
}
