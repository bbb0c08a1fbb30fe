import { inBatches } from "./batches";

/** Runs work in a transaction, or in a part of one that can be undone alone. */
interface Transactions<Connection> {
  transact<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  run(connection: Connection, statement: string): Promise<unknown>;
  /** A fault that may have ended the whole transaction. */
  isFatal(error: unknown): boolean;
}

/**
 * For an engine with one writer: writes that arrive together share a transaction, and so one wait
 * for the disk. Each can fail alone, and none is answered before the commit.
 */
export function groupCommits<Connection>({ transact, run, isFatal }: Transactions<Connection>) {
  type Work = (connection: Connection) => Promise<unknown>;

  async function attempt(connection: Connection, work: Work) {
    await run(connection, "savepoint one");
    try {
      const result = await work(connection);
      await run(connection, "release one");
      return () => result;
    } catch (error) {
      if (isFatal(error)) throw error;
      await run(connection, "rollback to one");
      await run(connection, "release one");
      return () => Promise.reject(error);
    }
  }

  const commit = inBatches((works: Work[]) =>
    transact(async (connection) => {
      const outcomes: (() => unknown)[] = [];
      for (const work of works) outcomes.push(await attempt(connection, work));
      return outcomes;
    }),
  );

  return async <Result>(work: (connection: Connection) => Promise<Result>) =>
    (await commit(work))() as Result;
}
