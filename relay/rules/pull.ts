import { RELAY_LIMITS } from "@/protocol/limits";
import { hasKnownKind, type PullPage, type TrackerCursor } from "@/protocol/records";
import type { CallInput } from "@/protocol/routes";
import type { Reader } from "@/relay/store/store";
import { recordKey } from "@/relay/store/tables";
import { describeAccess, noAccess, type Tracker } from "./access";
import type { DeviceCall, Rule } from "./call";
import { checkPosition, formatPulled, parsePulled, parseWritten, type Written } from "./history";
import { COPIES_IN_ANSWER, WIRE_COLUMNS } from "./push";
import { isReplacedCopy } from "./replaced";
import { findCaller, noteSync } from "./sessions";
import { firstRowsWithin, totalSize } from "./space";

const TRACKERS_PER_PAGE = 100;

/** Who a page is for, and the room that is left in it. */
interface Reading {
  readerId: string;
  recordsLeft: number;
  bytesLeft: number;
  /** Takes bytes from the page, and reserves memory for them. */
  spend(bytes: number): void;
}

interface Start {
  seq: number;
  base: number;
  own: Written | null;
  reset: PullPage["resets"][number]["reason"] | null;
}

/** Where a device goes on from: the beginning, if its marks are not part of this history. */
async function resume(
  reader: Reader,
  tracker: Tracker,
  cursor: TrackerCursor | undefined,
): Promise<Start> {
  const beginning = { seq: 0, base: tracker.head, own: null };
  if (tracker.deleted) return { ...beginning, reset: null };
  const pulled = cursor?.pulled ? parsePulled(cursor.pulled) : null;
  const own = cursor?.written ? parseWritten(cursor.written) : null;

  const pulledIs = pulled ? await checkPosition(reader, tracker, pulled) : "known";
  if (pulledIs !== "known") return { ...beginning, reset: pulledIs };
  const ownIs = own ? await checkPosition(reader, tracker, own) : "known";
  // An expired `written` position does not matter if the device has pulled since.
  if (ownIs === "restored" || (ownIs === "expired" && !pulled))
    return { ...beginning, reset: ownIs };
  if (pulled && tracker.purged > Math.max(pulled.seq, pulled.base)) {
    return { ...beginning, reset: "expired" };
  }
  return { ...beginning, ...pulled, own, reset: null };
}

/** Adds records from (`above`, `upTo`] while there is room, and returns how far that got. */
async function readRange(
  reader: Reader,
  page: PullPage,
  reading: Reading,
  { trackerId, ownerId }: Tracker,
  { above, upTo }: { above: number; upTo: number },
) {
  if (above >= upTo || reading.recordsLeft === 0 || reading.bytesLeft <= 0) return above;
  const sizes = await reader.find(
    "records",
    { trackerId, seq: { above, upTo } },
    { columns: ["seq", "size"], orderBy: "seq", limit: reading.recordsLeft },
  );
  const taken = firstRowsWithin(sizes, reading.bytesLeft);
  const last = taken.at(-1);
  if (!last) return upTo;
  const isWhole = taken.length === sizes.length && sizes.length < reading.recordsLeft;

  reading.recordsLeft -= taken.length;
  reading.spend(totalSize(taken));
  const range = { trackerId, seq: { above, upTo: last.seq } };
  const columns = [...WIRE_COLUMNS, "expiresAt"] as const;
  for (const row of await reader.find("records", range, { columns, orderBy: "seq" })) {
    if (isReplacedCopy(row) && ownerId !== reading.readerId) continue;
    const { expiresAt: _, ...record } = row;
    if (hasKnownKind(record)) page.records.push(record);
    else page.otherRecords?.push(record);
  }
  return isWhole ? upTo : last.seq;
}

async function readRecords(
  reader: Reader,
  page: PullPage,
  reading: Reading,
  tracker: Tracker,
  cursor: TrackerCursor | undefined,
) {
  const { trackerId, head, tag } = tracker;
  const { base, own, reset, ...start } = await resume(reader, tracker, cursor);
  if (reset) page.resets.push({ trackerId, reason: reset });

  let { seq } = start;
  if (own && seq < own.head) {
    seq = await readRange(reader, page, reading, tracker, { above: seq, upTo: own.from });
    if (seq >= own.from) seq = own.head;
  }
  seq = await readRange(reader, page, reading, tracker, { above: seq, upTo: head });
  if (start.seq === 0 && seq < head) {
    // A device shows a tracker once it has the tracker's own record, which a rename moves to the
    // end of the history. So that record is sent first too.
    const key = recordKey({ trackerId, recordId: trackerId, kind: "tracker" });
    const [late] = await reader.find(
      "records",
      { key },
      { columns: [...WIRE_COLUMNS, "seq", "size"] },
    );
    if (late && late.seq > seq) {
      const { seq: _, size, ...record } = late;
      reading.spend(size);
      page.records.push({ ...record, kind: "tracker" });
    }
  }
  page.remaining += Math.max(0, head - seq);
  page.more ||= seq < head;
  const markAt = (at: number) => formatPulled({ head, tag, seq: at, base });
  return { begun: markAt(start.seq), pulled: markAt(seq) };
}

async function readPage(
  reader: Reader,
  { userId, reserve }: DeviceCall,
  { since, limit, anyKind }: CallInput<"pull">,
) {
  const cursors = new Map(since.map((cursor) => [cursor.trackerId, cursor]));
  const memberships = await reader.find(
    "members",
    { userId },
    { columns: ["trackerId", "status"] },
  );
  const lost = memberships.filter(
    (membership) => membership.status !== "active" && cursors.has(membership.trackerId),
  );
  if (lost.length > 0) throw noAccess(lost.map((membership) => membership.trackerId));

  const held = new Set(
    memberships.filter((membership) => membership.status === "active").map((s) => s.trackerId),
  );
  const unknown = [...cursors.keys()].filter((trackerId) => !held.has(trackerId));
  const page: PullPage = {
    trackers: [],
    resets: [],
    unknown,
    records: [],
    // The first release fails a whole page for one record of a kind that it does not know.
    ...(anyKind ? { otherRecords: [] } : {}),
    cursor: [],
    more: false,
    remaining: 0,
  };
  const reading: Reading = {
    readerId: userId,
    recordsLeft: limit ?? RELAY_LIMITS.batchRecords,
    bytesLeft: RELAY_LIMITS.batchSize,
    spend(bytes) {
      reserve(bytes * COPIES_IN_ANSWER);
      reading.bytesLeft -= bytes;
    },
  };

  for (const tracker of await reader.find("trackers", { trackerId: [...held] })) {
    const { trackerId, revision } = tracker;
    const cursor = cursors.get(trackerId);
    const isRevised = cursor?.revision !== revision;
    if (isRevised && (page.trackers.length >= TRACKERS_PER_PAGE || reading.bytesLeft <= 0)) {
      page.more = true;
      page.remaining += tracker.head;
      continue;
    }
    if (isRevised) {
      const access = await describeAccess(reader, tracker, userId);
      page.trackers.push(access);
      reading.spend(JSON.stringify(access).length);
    }
    const { begun, pulled } = await readRecords(reader, page, reading, tracker, cursor);
    const isReset = page.resets.at(-1)?.trackerId === trackerId;
    if (isRevised || isReset || pulled !== cursor?.pulled) {
      page.cursor.push({ trackerId, revision, begun, pulled });
    }
  }
  return page;
}

function hasNews(page: PullPage, since: TrackerCursor[]) {
  const unknown = new Set(page.unknown);
  const isNewlyLost = (at: TrackerCursor) =>
    unknown.has(at.trackerId) && (at.revision ?? at.pulled ?? at.written) !== null;
  return page.more || page.cursor.length > 0 || since.some(isNewlyLost);
}

export const pull: Rule<"pull"> = async (call: DeviceCall, input) => {
  const { store, userId } = call;
  const look = () => store.read((reader) => readPage(reader, call, input));
  // Only a label on the device list: a full disk must not stop anyone from reading.
  await noteSync(call).catch(() => undefined);
  if (!input.wait) return look();

  const watch = call.waiters.watch(userId, input.wait * 1000, call.signal);
  try {
    let page = await look();
    while (!hasNews(page, input.since) && (await watch.next())) {
      await findCaller(call, call.tokenHash);
      page = await look();
    }
    return page;
  } finally {
    watch.stop();
  }
};
