import type { Query } from "./sqlQueries";

/** Runs queries in the order of the calls, and returns their rows. */
export type Connection = (query: Query) => Promise<unknown[]>;

export interface Transaction {
  ask: Connection;
  /** For a query that changes no row, and whose answer nobody needs. */
  send(query: Query): Promise<unknown>;
  change(query: Query): Promise<unknown>;
}

export async function beginStepwise(connection: Connection, sql: string): Promise<Transaction> {
  await connection({ sql });
  return { ask: connection, send: connection, change: connection };
}

/** Only `ask` waits for its answer. Any failure shows at the next one, at the latest the commit. */
export async function beginPipelined(connection: Connection, sql: string): Promise<Transaction> {
  let sent: Promise<unknown> = Promise.resolve();
  function ask(query: Query) {
    const [earlier, rows] = [sent, connection(query)];
    rows.catch(() => undefined);
    const answer = earlier.then(() => rows);
    answer.catch(() => undefined);
    sent = answer;
    return answer;
  }
  const send = async (query: Query) => void ask(query);
  const begun = ask({ sql });
  // If `begin` failed, a change behind it would commit by itself.
  return { ask, send, change: (query) => begun.then(() => send(query)) };
}
