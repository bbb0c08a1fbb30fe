import { RelayUnreachable } from "@/protocol/errors";
import type { Connection } from "@/services/sync/connection";
import { syncProblemOf } from "@/services/sync/errors";
import type { Tally } from "@/services/sync/lane";
import type { SyncState } from "@/services/sync/state";

const FAILURES_BEFORE_ERROR = 5;

interface Signs {
  memory: Connection["memory"];
  isOnline: boolean;
  /** Work is under way or waiting. */
  isBusy: boolean;
  tallies: Tally[];
}

/** For a device that is signed in. */
export function statusOf(signs: Signs): Pick<SyncState, "status" | "problem"> {
  const { memory, tallies } = signs;
  if (!signs.isOnline || tallies.some(({ last }) => last instanceof RelayUnreachable)) {
    return { status: "offline", problem: null };
  }
  const failing = tallies.find(({ errors }) => errors >= FAILURES_BEFORE_ERROR);
  if (failing) return { status: "error", problem: syncProblemOf(failing.last) };
  if (memory.overQuota.records || memory.overQuota.photos) {
    return { status: "error", problem: { code: "overQuota" } };
  }
  if (memory.denied.size > 0) return { status: "error", problem: { code: "relayFailed" } };
  const isBehind = signs.isBusy || memory.mustPull || tallies.some(({ failures }) => failures > 0);
  return { status: isBehind ? "syncing" : "upToDate", problem: null };
}
