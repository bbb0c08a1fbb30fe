// Home, a tracker's screen and its editor ask much the same. An answer is kept until a commit
// outdates it, so that it is read once, and the next screen has it in its first render.
import type { Change, Database, Session } from "@/db/database";

export type Query<T> = (session: Session) => Promise<T>;

export interface Read<T> {
  result: Promise<T>;
  /** Set once `result` has resolved. */
  answer?: { value: T };
  isOutdatedBy(change: Change): boolean;
}

/** With `trackerId`, commits to other trackers do not outdate it. */
export function startRead<T>(db: Database, query: Query<T>, trackerId?: string): Read<T> {
  const tables = new Set<string>();
  const read: Read<T> = {
    result: db
      .readWatched(query, (table) => tables.add(table))
      .then((value) => {
        read.answer = { value };
        return value;
      }),
    isOutdatedBy: (change) =>
      tables.has(change.table) && (!trackerId || [null, trackerId].includes(change.trackerId)),
  };
  return read;
}

/** One read is kept under each name, for the inputs that were asked for last. */
class SharedReads {
  private readonly kept = new Map<string, { inputs: string; read: Read<unknown> }>();

  constructor(db: Database) {
    db.subscribe((changes) => {
      for (const [name, { read }] of this.kept) {
        if (changes.some(read.isOutdatedBy)) this.kept.delete(name);
      }
    });
  }

  find<T>(name: string, inputs: string): Read<T> | undefined {
    const kept = this.kept.get(name);
    return kept?.inputs === inputs ? (kept.read as Read<T>) : undefined;
  }

  keep<T>(name: string, inputs: string, read: Read<T>): Read<T> {
    this.kept.set(name, { inputs, read });
    // So that trying again reads again.
    read.result.catch(() => this.kept.delete(name));
    return read;
  }
}

const byDatabase = new WeakMap<Database, SharedReads>();

export function sharedReads(db: Database): SharedReads {
  const reads = byDatabase.get(db) ?? new SharedReads(db);
  byDatabase.set(db, reads);
  return reads;
}
