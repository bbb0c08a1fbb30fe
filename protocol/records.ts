import * as v from "valibot";
import { TrackerAccessSchema } from "./access";
import { RELAY_LIMITS } from "./limits";
import {
  base64UpTo,
  GenerationSchema,
  InstantSchema,
  KindSchema,
  MarkSchema,
  NonceSchema,
  type Role,
  UuidSchema,
} from "./values";

/** A relay stores a kind's place in this list, so add only at the end. */
export const RECORD_KINDS = ["tracker", "field", "entry", "photoMeta", "timer"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const isKnownKind = (kind: string): kind is RecordKind =>
  (RECORD_KINDS as readonly string[]).includes(kind);

export const mayWrite = (role: Role, kind: string) =>
  role === "owner" || (role === "editor" && kind !== "tracker" && kind !== "field");

const SyncRecordSchema = v.object({
  recordId: UuidSchema,
  kind: v.picklist(RECORD_KINDS),
  trackerId: UuidSchema,
  keyGeneration: GenerationSchema,
  nonce: NonceSchema,
  // Decryption checks it, so a mangled one costs a device that record and not the page.
  ciphertext: v.string(),
  updatedAt: InstantSchema,
  deleted: v.boolean(),
});
export type SyncRecord = v.InferOutput<typeof SyncRecordSchema>;

/** A record of any kind, including one that only a newer release knows. */
const AnyRecordSchema = v.object({ ...SyncRecordSchema.entries, kind: KindSchema });
export type AnyRecord = v.InferOutput<typeof AnyRecordSchema>;

export const hasKnownKind = (record: AnyRecord): record is SyncRecord => isKnownKind(record.kind);

export const PushedRecordSchema = v.object({
  ...AnyRecordSchema.entries,
  // A push refuses an oversized record by itself, so that it does not block the rest.
  ciphertext: base64UpTo(RELAY_LIMITS.largeBodyBytes),
  /** The nonce of the relay's copy that this replaces; null for a new record. */
  replaces: v.nullish(NonceSchema),
  /** The device holds this photo's file, and believes that the relay does too. */
  expectsBlob: v.optional(v.boolean()),
});
export type PushedRecord = v.InferOutput<typeof PushedRecordSchema> & { kind: RecordKind };

const RefusedRecordSchema = v.object({
  recordId: UuidSchema,
  kind: KindSchema,
  /**
   * `conflict`: the relay holds another copy than `replaces` names. `generation`: not sealed under
   * the newest key. `no_blob`: the expected blob is missing. `role` and `too_large`: the relay will
   * never take it.
   */
  reason: v.picklist(["conflict", "generation", "no_blob", "role", "too_large"]),
  /**
   * The relay's copy in a conflict. Null if the reply had no room for it (push again), or if its
   * kind is not a known one (pull it).
   */
  current: v.nullable(SyncRecordSchema),
});
export type RefusedRecord = v.InferOutput<typeof RefusedRecordSchema>;

export const PushResultSchema = v.object({
  /** Store as the cursor's `written`, in the transaction that clears the queue marks. */
  written: v.nullable(MarkSchema),
  /** Every record that is not listed here is durable. */
  refused: v.array(RefusedRecordSchema),
});
export type PushResult = v.InferOutput<typeof PushResultSchema>;

const progressEntries = {
  trackerId: UuidSchema,
  /** Of the last `TrackerAccess` that the device took in. Null asks for it again. */
  revision: v.nullable(MarkSchema),
  /** How far the device has pulled. Null, with `written` null, pulls everything. */
  pulled: v.nullable(MarkSchema),
};

export const TrackerCursorSchema = v.object({
  ...progressEntries,
  /** The last acknowledged push. It reveals a restore, and spares the device its own records. */
  written: v.nullable(MarkSchema),
});
export type TrackerCursor = v.InferOutput<typeof TrackerCursorSchema>;

export const PullPageSchema = v.object({
  /** Trackers that are new to the cursor or whose revision changed. Take these in first. */
  trackers: v.array(TrackerAccessSchema),
  /**
   * The relay did not know these trackers' positions, and has started each from the beginning.
   * Set `written` to null, pull to the end, and push back what never came. `expired` means that
   * tombstones which the device never saw may be gone, so ask the user first.
   */
  resets: v.array(v.object({ trackerId: UuidSchema, reason: v.picklist(["restored", "expired"]) })),
  /**
   * In the cursor, but the relay does not know the caller as a member: `publishTracker` them and
   * treat them as reset. Once their three marks are null they no longer cut a wait short.
   */
  unknown: v.array(UuidSchema),
  /** In write order within each tracker. The owner also gets the copies that members replaced. */
  records: v.array(SyncRecordSchema),
  /** Records of kinds that this release does not know; only if the pull has `anyKind`. */
  otherRecords: v.optional(v.array(AnyRecordSchema)),
  /** The new marks of the trackers that moved, as a new blob also does. Store them with the page. */
  cursor: v.array(
    v.object({
      ...progressEntries,
      /** Stands for `pulled` while only part of the page is stored, so that a restore still shows. */
      begun: MarkSchema,
    }),
  ),
  more: v.boolean(),
  /** At most this many records are still to come. */
  remaining: v.number(),
});
export type PullPage = v.InferOutput<typeof PullPageSchema>;

/** The cursor as `since` carries it. Every character is safe in a URL. */
export const formatCursor = (cursor: TrackerCursor[]) =>
  cursor.map((at) => [at.trackerId, at.revision, at.pulled, at.written].join("_")).join("~");

export const splitCursor = (since: string) =>
  (since === "" ? [] : since.split("~", RELAY_LIMITS.trackersPerAccount + 1)).map((part) => {
    const [trackerId, revision, pulled, written] = part.split("_", 4);
    return {
      trackerId,
      revision: revision || null,
      pulled: pulled || null,
      written: written || null,
    };
  });
