import { RELAY_LIMITS } from "@/protocol/limits";
import {
  type AnyRecord,
  hasKnownKind,
  type PullPage,
  type TrackerCursor,
} from "@/protocol/records";
import type { CallInput } from "@/protocol/routes";
import type { Addition, Finder } from "@/relay/store/store";
import { recordKey } from "@/relay/store/tables";
import { describeAccess, noAccess, type Tracker } from "./access";
import type { DeviceCall } from "./call";
import { checkPosition, formatPulled, parsePulled, parseWritten, type Written } from "./history";
import { COPIES_IN_ANSWER, WIRE_COLUMNS } from "./push";
import { isReplacedCopy } from "./replaced";
import { firstRowsWithin, totalSize } from "./space";

const TRACKERS_PER_PAGE = 100;
const RANGE_COLUMNS = [
  ...WIRE_COLUMNS.filter((name) => name !== "trackerId"),
  "expiresAt",
] as const;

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

function emptyPage({ anyKind }: CallInput<"pull">, unknown: string[]): PullPage {
  return {
    trackers: [],
    resets: [],
    unknown,
    records: [],
    // The first release fails a whole page for one record of a kind that it does not know.
    otherRecords: anyKind ? [] : undefined,
    cursor: [],
    more: false,
    remaining: 0,
  };
}

function addRecord(page: PullPage, trackerId: string, row: Omit<AnyRecord, "trackerId">) {
  const { recordId, kind, keyGeneration, nonce, ciphertext, updatedAt, deleted } = row;
  const record = {
    recordId,
    trackerId,
    kind,
    keyGeneration,
    nonce,
    ciphertext,
    updatedAt,
    deleted,
  };
  if (hasKnownKind(record)) page.records.push(record);
  else page.otherRecords?.push(record);
}

export const byTracker = (since: TrackerCursor[]) =>
  new Map(since.map((cursor) => [cursor.trackerId, cursor]));

/** Whether the device has the tracker's revision, and every record up to its head. */
export function isCaughtUp({ revision, head, tag }: Tracker, cursor: TrackerCursor | undefined) {
  if (cursor?.revision !== revision || !cursor.pulled) return false;
  const pulled = parsePulled(cursor.pulled);
  return pulled.tag === tag && pulled.head === head && pulled.seq === head;
}

/** Where a device goes on from: the beginning, if its marks are not part of this history. */
async function resume(
  reader: Finder,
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
  const { seq, base } = pulled ?? beginning;
  return { seq, base, own, reset: null };
}

/** Adds records from (`above`, `upTo`] while there is room, and returns how far that got. */
async function readRange(
  reader: Finder,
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
  for (const row of await reader.find("records", range, {
    columns: RANGE_COLUMNS,
    orderBy: "seq",
  })) {
    if (!isReplacedCopy(row) || ownerId === reading.readerId) addRecord(page, trackerId, row);
  }
  return isWhole ? upTo : last.seq;
}

async function readRecords(
  reader: Finder,
  page: PullPage,
  reading: Reading,
  tracker: Tracker,
  cursor: TrackerCursor | undefined,
) {
  const { trackerId, head, tag } = tracker;
  const start = await resume(reader, tracker, cursor);
  const { base, own, reset } = start;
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
      reading.spend(late.size);
      addRecord(page, trackerId, late);
    }
  }
  page.remaining += Math.max(0, head - seq);
  page.more ||= seq < head;
  const markAt = (at: number) => formatPulled({ head, tag, seq: at, base });
  return { begun: markAt(start.seq), pulled: markAt(seq) };
}

export const findHeldTrackers = (reader: Finder, userId: string) =>
  reader.find("trackers", { trackerId: { table: "members", where: { userId, status: "active" } } });

/** The cursor's trackers of which the caller was never a member. Any that they lost are refused. */
async function findUnknown(reader: Finder, userId: string, since: string[], held: Tracker[]) {
  const others = new Set(since);
  for (const { trackerId } of held) others.delete(trackerId);
  if (others.size === 0) return [];
  const memberships = await reader.find("members", { userId }, { columns: ["trackerId"] });
  const lost = memberships.map(({ trackerId }) => trackerId).filter((id) => others.has(id));
  if (lost.length > 0) throw noAccess(lost);
  return [...others];
}

export async function readPage(
  reader: Finder,
  { userId, reserve }: DeviceCall,
  input: CallInput<"pull">,
  held: Tracker[],
) {
  const cursors = byTracker(input.since);
  const page = emptyPage(input, await findUnknown(reader, userId, [...cursors.keys()], held));
  const reading: Reading = {
    readerId: userId,
    recordsLeft: input.limit ?? RELAY_LIMITS.batchRecords,
    bytesLeft: RELAY_LIMITS.batchSize,
    spend(bytes) {
      reserve(bytes * COPIES_IN_ANSWER);
      reading.bytesLeft -= bytes;
    },
  };

  for (const tracker of held) {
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

/** Storing base64 as bytes clears these bits, and every device must get the same text. */
const hasSpareBits = ({ ciphertext }: AnyRecord) =>
  /[^AQgw]==|[^AEIMQUYcgkosw048=]=$/.test(ciphertext.slice(-3));

/**
 * What `readPage` would find for a device that had no news until this addition, with no query.
 * Null if the device was somewhere else in the tracker's history, or one page cannot hold it.
 */
export function pageOfAddition(
  { before, after, records }: Addition,
  { reserve }: DeviceCall,
  input: CallInput<"pull">,
  unknown: string[],
) {
  const { trackerId, revision } = before;
  const { head, tag } = after;
  const cursor = byTracker(input.since).get(trackerId);
  const size = totalSize(records);
  const fits = records.length <= (input.limit ?? Infinity) && size <= RELAY_LIMITS.batchSize;
  if (!fits || !cursor?.pulled || !isCaughtUp(before, cursor)) return null;
  if (records.some(hasSpareBits)) return null;

  reserve(size * COPIES_IN_ANSWER);
  const page = emptyPage(input, unknown);
  for (const row of records) addRecord(page, trackerId, row);
  const { base } = parsePulled(cursor.pulled);
  const markAt = (seq: number) => formatPulled({ head, tag, seq, base });
  page.cursor.push({ trackerId, revision, begun: markAt(before.head), pulled: markAt(head) });
  return page;
}
