import type { Column, Rows, TableName } from "./tables";

/** A value to equal, a list to be in, or a range. */
export type Condition<Value> = Value | Value[] | { above?: Value; upTo?: Value };
/** To equal the column of the same name in any of these rows. It saves a round trip. */
export type Subquery<Name = never> = {
  [Table in TableName]: [Name] extends [Column<Table>]
    ? { table: Table; where: Where<Table> }
    : never;
}[Exclude<TableName, "records">];
export type Where<Table extends TableName> = {
  [Name in Column<Table>]?: Condition<Extract<Rows[Table][Name], string | number>> | Subquery<Name>;
};

export interface FindOptions<Table extends TableName, Picked extends Column<Table>> {
  columns?: readonly Picked[];
  orderBy?: Column<Table>;
  limit?: number;
}

export interface Finder {
  find<Table extends TableName, Picked extends Column<Table> = Column<Table>>(
    table: Table,
    where: Where<Table>,
    options?: FindOptions<Table, Picked>,
  ): Promise<Pick<Rows[Table], Picked>[]>;
}

export interface Reader extends Finder {
  /** The bytes of a blob that exists. `find` would hold several copies of them. */
  readBlob(trackerId: string, photoId: string): Promise<Uint8Array>;
}

/** All that one write added to a tracker's history, with the tracker as it was before and after. */
export interface Addition {
  before: Rows["trackers"];
  after: Pick<Rows["trackers"], "head" | "tag">;
  records: Rows["records"][];
}

export interface Writer extends Reader {
  /** Waits for every other transaction that holds this name. Take accounts before trackers. */
  lock(name: string): Promise<void>;
  /** Inserts, or replaces by primary key. */
  put<Table extends TableName>(table: Table, rows: Rows[Table][]): Promise<void>;
  /** Unlike `put`, it leaves the indexes of the other columns alone. */
  update<Table extends TableName>(
    table: Table,
    where: Where<Table>,
    changes: Partial<Rows[Table]>,
  ): Promise<void>;
  remove<Table extends TableName>(table: Table, where: Where<Table>): Promise<void>;
  /** Wakes these people's waiting devices on commit, in every process. Only this one gets `addition`. */
  wake(userIds: string[], addition?: Addition): void;
}

/** Called with the people to wake, or null for everyone, when wake-ups may have been missed. */
export type WakeListener = (userIds: string[] | null, addition?: Addition) => void;

export const KNOWN_DEVICE_COLUMNS = ["tokenHash", "userId", "lastSyncAt"] as const;
export type KnownDevice = Pick<Rows["devices"], (typeof KNOWN_DEVICE_COLUMNS)[number]>;

/** `find` answers a single query, outside any transaction. */
export interface Store extends Finder {
  /** Every call starts here, so those that arrive together share a query. Nothing is cached. */
  findDevice(tokenHash: string): Promise<KnownDevice | undefined>;
  /** Sees one moment throughout. */
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** All or nothing, and durable once it resolves. */
  write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
  /** Drops stray copies of deleted rows, where the relay owns the files. `all` is slow. */
  scrub(what: "log" | "all"): Promise<void>;
  close(): Promise<void>;
}
