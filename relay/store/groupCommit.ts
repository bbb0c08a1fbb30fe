import { setImmediate as nextTurn } from "node:timers/promises";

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
  let forming: { works: Work[]; outcomes: Promise<(() => unknown)[]> } | null = null;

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

  async function commitSoon(works: Work[]) {
    await nextTurn();
    forming = null;
    return transact(async (connection) => {
      const outcomes: (() => unknown)[] = [];
      for (const work of works) outcomes.push(await attempt(connection, work));
      return outcomes;
    });
  }

  return async <Result>(work: (connection: Connection) => Promise<Result>) => {
    if (!forming) {
      const works: Work[] = [];
      forming = { works, outcomes: commitSoon(works) };
    }
    const place = forming.works.push(work) - 1;
    return (await forming.outcomes)[place]?.() as Result;
  };
}
