import { LIFETIMES } from "@/protocol/limits";
import type { Finder, Writer } from "@/relay/store/store";
import type { MemberAccess, Tracker } from "./access";
import type { Facilities } from "./call";

/**
 * A position in a tracker's history: a write's number and its random tag. After a restore the same
 * number has another tag.
 */
export interface Anchor {
  head: number;
  tag: string;
}

/** The device has everything up to `seq`. It began when the head was `base`. */
export interface Pulled extends Anchor {
  seq: number;
  base: number;
}

/** The device itself made every write after `from`, up to the anchor. */
export interface Written extends Anchor {
  from: number;
}

const formatMark = ({ tag, head }: Anchor, ...numbers: number[]) =>
  [tag, head, ...numbers].join(".");

/** A cursor that this relay did not make counts as an unknown position. */
function splitMark(mark: string) {
  const [tag = "", ...parts] = mark.split(".");
  return { tag, numbers: parts.map((part) => (/^\d{1,15}$/.test(part) ? Number(part) : 0)) };
}

export const formatPulled = (at: Pulled) => formatMark(at, at.seq, at.base);
export const formatWritten = (at: Written) => formatMark(at, at.from);

export function parsePulled(mark: string): Pulled {
  const { tag, numbers } = splitMark(mark);
  const [head = 0, seq = 0, base = 0] = numbers;
  return { tag, head, seq, base };
}

export function parseWritten(mark: string): Written {
  const { tag, numbers } = splitMark(mark);
  const [head = 0, from = 0] = numbers;
  return { tag, head, from };
}

/** `expired`: older than all that is remembered. `restored`: not part of this history. */
export async function checkPosition(reader: Finder, tracker: Tracker, anchor: Anchor) {
  if (anchor.head >= tracker.head) {
    return anchor.head === tracker.head && anchor.tag === tracker.tag ? "known" : "restored";
  }
  const { trackerId } = tracker;
  const [past] = await reader.find("pastHeads", { trackerId, seq: anchor.head });
  if (past) return past.tag === anchor.tag ? "known" : "restored";
  const [oldest] = await reader.find("pastHeads", { trackerId }, { orderBy: "seq", limit: 1 });
  return oldest && oldest.seq < anchor.head ? "restored" : "expired";
}

/** Logs writes under the tracker's lock, so that their numbers are in commit order. */
export async function advanceHead(
  writer: Writer,
  call: Facilities,
  { tracker }: MemberAccess,
  change: { writes: number; growth: number },
): Promise<Anchor> {
  const { trackerId, head, tag, size } = tracker;
  const next = { head: head + change.writes, tag: call.randomHex(6), size: size + change.growth };
  const expiresAt = call.now() + LIFETIMES.tombstone;
  await writer.put("pastHeads", [{ trackerId, seq: head, tag, expiresAt }]);
  await writer.update("trackers", { trackerId }, next);
  return next;
}
