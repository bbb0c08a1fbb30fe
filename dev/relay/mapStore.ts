import type {
  Condition,
  FindOptions,
  Store,
  Subquery,
  WakeListener,
  Writer,
} from "@/relay/store/store";
import { type Column, PRIMARY_KEYS, type Rows, type TableName } from "@/relay/store/tables";

type Value = string | number;
type Row = Record<string, unknown>;
type Conditions = Record<string, Condition<Value> | Subquery | undefined>;

/** Rows are replaced and never changed, so a backup can share them. */
type MapBackup = ReadonlyMap<TableName, ReadonlyMap<string, Row>>;

function toTest(condition: Condition<Value> | undefined): (value: Value | null) => boolean {
  if (Array.isArray(condition)) {
    const allowed = new Set<Value | null>(condition);
    return (value) => allowed.has(value);
  }
  if (typeof condition !== "object") return (value) => value === condition;
  const { above, upTo } = condition;
  return (value) =>
    value !== null &&
    (above === undefined || value > above) &&
    (upTo === undefined || value <= upTo);
}

const copy = (tables: MapBackup) =>
  new Map([...tables].map(([name, rows]) => [name, new Map(rows)]));

/** Keeps everything in maps, and runs one transaction at a time. */
export function createMapStore(onWake: WakeListener) {
  let tables = copy(new Map());
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>) {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  }

  function rowsOf(table: TableName) {
    const rows = tables.get(table) ?? new Map<string, Row>();
    tables.set(table, rows);
    return rows;
  }

  function resolved(column: string, condition: Conditions[string]) {
    if (typeof condition !== "object" || !("table" in condition)) return condition;
    return matching(condition.table, condition.where).map(([, row]) => row[column] as Value);
  }

  function matching(table: TableName, where: object): [key: string, row: Row][] {
    const tests = Object.entries(where as Conditions).map(([column, condition]) => {
      const test = toTest(resolved(column, condition));
      return (row: Row) => test(row[column] as Value | null);
    });
    return [...rowsOf(table)].filter(([, row]) => tests.every((test) => test(row)));
  }

  async function find<Table extends TableName, Picked extends Column<Table>>(
    table: Table,
    where: object,
    { columns, orderBy, limit }: FindOptions<Table, Picked> = {},
  ) {
    const rows = matching(table, where).map(([, row]) => row);
    if (orderBy) rows.sort((a, b) => ((a[orderBy] as Value) < (b[orderBy] as Value) ? -1 : 1));
    const pick = (row: Row) =>
      columns ? Object.fromEntries(columns.map((column) => [column, row[column]])) : row;
    return rows.slice(0, limit).map(pick) as Pick<Rows[Table], Picked>[];
  }

  async function readBlob(trackerId: string, photoId: string) {
    const [blob] = await find("blobs", { trackerId, photoId });
    return blob?.bytes ?? new Uint8Array();
  }

  async function transact<Result>(work: (writer: Writer) => Promise<Result>) {
    const undo: (() => void)[] = [];
    const wakeUps: Parameters<Writer["wake"]>[] = [];
    const change = (table: TableName, key: string, row: Row | undefined) => {
      const rows = rowsOf(table);
      const set = (value: Row | undefined) => (value ? rows.set(key, value) : rows.delete(key));
      const before = rows.get(key);
      undo.push(() => set(before));
      set(row);
    };
    try {
      const result = await work({
        find,
        readBlob,
        lock: async () => undefined,
        wake: (...wakeUp) => wakeUps.push(wakeUp),
        async put(table, rows) {
          for (const row of rows) {
            change(table, PRIMARY_KEYS[table].map((column) => row[column]).join(), { ...row });
          }
        },
        async update(table, where, changes) {
          for (const [key, row] of matching(table, where))
            change(table, key, { ...row, ...changes });
        },
        async remove(table, where) {
          for (const [key] of matching(table, where)) change(table, key, undefined);
        },
      });
      for (const wakeUp of wakeUps) onWake(...wakeUp);
      return result;
    } catch (error) {
      for (const step of undo.reverse()) step();
      throw error;
    }
  }

  const store: Store = {
    find: (table, where, options) => inTurn(() => find(table, where, options)),
    findDevice: (tokenHash) => inTurn(async () => (await find("devices", { tokenHash }))[0]),
    read: (work) => inTurn(() => work({ find, readBlob })),
    write: (work) => inTurn(() => transact(work)),
    scrub: async () => undefined,
    close: async () => undefined,
  };

  return {
    store,
    backup: (): Promise<MapBackup> => inTurn(async () => copy(tables)),
    restore: (backup: MapBackup) =>
      inTurn(async () => {
        tables = copy(backup);
        onWake(null);
      }),
  };
}
