export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. `Database` never makes two calls at once. */
export interface SqlDriver {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays, if it has any. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** A limit that is a parameter. Without the plus, SQLite prepares the statement again at each run. */
export const LIMIT = "limit +?";

const KEPT_STATEMENTS = 200;

/** Keeps the statements used most recently, since preparing one costs as much as running it. */
export class StatementCache<Statement> {
  private readonly kept = new Map<string, Statement>();

  constructor(
    private readonly prepare: (sql: string) => Statement | Promise<Statement>,
    private readonly release: (statement: Statement) => Promise<void> | void = () => {},
  ) {}

  async get(sql: string): Promise<Statement> {
    const statement = this.kept.get(sql) ?? (await this.prepare(sql));
    this.kept.delete(sql);
    this.kept.set(sql, statement);
    if (this.kept.size > KEPT_STATEMENTS) await this.drop(this.kept.keys().next().value ?? sql);
    return statement;
  }

  async drop(sql: string): Promise<void> {
    const statement = this.kept.get(sql);
    this.kept.delete(sql);
    if (statement) await this.release(statement);
  }

  async clear(): Promise<void> {
    for (const sql of [...this.kept.keys()]) await this.drop(sql);
  }
}
