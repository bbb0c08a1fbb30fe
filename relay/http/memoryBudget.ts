import { busy } from "@/relay/busy";

const KIB = 1024;
const MIB = 1024 * KIB;

/** Node, the database's driver, and one request's short-lived copies. */
const FIXED_BYTES = 192 * MIB;
/**
 * The share of the remaining memory that requests may hold. Freed memory returns only with the next
 * garbage collection.
 */
const HELD_PART = 0.4;
/** What any open request holds: its socket, its headers and its state. */
const REQUEST_BYTES = 20 * KIB;
const SMALL_BYTES = 64 * KIB;

/** How full the budget may get for each sort of call, so that photos never shut out entries. */
const CEILINGS = { photo: 0.6, bulk: 0.85, small: 1 };
const ACCOUNT_CEILING = 0.4;

export type Claim = ReturnType<ReturnType<typeof createMemoryBudget>>;

/** Bounds what all open requests hold together, however slowly they are sent or read. */
export function createMemoryBudget(processMb: number) {
  const budget = (processMb * MIB - FIXED_BYTES) * HELD_PART;
  const byAccount = new Map<string, number>();
  let total = 0;

  /** Opens one request's claim. This and every growth throw `busy` when there is no room. */
  return (sort: keyof typeof CEILINGS) => {
    let held = 0;
    let userId: string | null = null;

    function charge(bytes: number) {
      if (userId === null) return;
      const sum = (byAccount.get(userId) ?? 0) + bytes;
      if (sum === 0) byAccount.delete(userId);
      else byAccount.set(userId, sum);
    }

    function hold(bytes: number) {
      const growth = bytes - held;
      const isLarge = bytes > SMALL_BYTES;
      const ceiling = CEILINGS[sort === "small" && isLarge ? "bulk" : sort];
      const accountTotal = (byAccount.get(userId ?? "") ?? 0) + growth;
      const isFull =
        total + growth > budget * ceiling || (isLarge && accountTotal > budget * ACCOUNT_CEILING);
      if (growth > 0 && isFull) throw busy();
      held = bytes;
      total += growth;
      charge(growth);
    }

    hold(REQUEST_BYTES);
    return {
      chargeTo(account: string) {
        userId = account;
        charge(held);
      },
      add: (bytes: number) => hold(held + bytes),
      /** Replaces all that was added. */
      set: (bytes: number) => hold(REQUEST_BYTES + bytes),
      release: () => hold(0),
    };
  };
}
