import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Entry, TrackerWithFields } from "@/constants/model";
import type { Identity } from "@/db/database";
import { json, recordKey, trackerId } from "@/db/schema/columns";
import type { TrackerSyncState } from "@/db/sync/trackerState";
import type { SyncRecord } from "@/protocol/records";

/**
 * A tracker's sync state and position. The row exists from when the relay has committed its key.
 */
export const syncedTrackers = sqliteTable("links", {
  trackerId: trackerId().primaryKey(),
  /** The account that it syncs under. It does not sync while another is signed in. */
  userId: text().notNull(),
  // The cursor.
  revision: text(),
  pulled: text(),
  written: text(),
  state: json<TrackerSyncState>().notNull(),
});

/** Pulled records that did not open. They are tried again when a key arrives, and at launch. */
export const unreadRecords = sqliteTable(
  "unreadRecords",
  { ...recordKey(), record: json<SyncRecord>().notNull() },
  (table) => [primaryKey({ columns: [table.trackerId, table.kind, table.recordId] })],
);

/** Row versions that the relay would not take. A new edit of the row is sent again. */
export const setAside = sqliteTable(
  "setAside",
  { ...recordKey(), updatedAt: integer().notNull() },
  (table) => [primaryKey({ columns: [table.trackerId, table.kind, table.recordId] })],
);

export type NoticeKind =
  /** Revoked, or the owner deleted the tracker. */
  | "lostAccess"
  /** The user left a tracker that they had written in. */
  | "left"
  /** The user is back in a tracker that lacks some of what was offered when they lost it. */
  | "rejoined"
  /** The user was made a viewer with entries still unsent. */
  | "madeViewer"
  /** As a viewer, the user gave up versions that the relay lacks. */
  | "matchedOthers"
  /** Someone else's tracker, which stayed with the account that the user moved from. */
  | "leftBehind"
  /** The user's own tracker moved without its members. */
  | "inviteAgain"
  /** Another of the owner's devices deleted it; it is in Recently deleted. */
  | "deletedElsewhere";

/** Takes entries out of the notice's tracker, from a time on. `author` is whose are offered. */
export interface Collecting {
  type: "collect";
  from: number;
  author?: Identity;
}

/** A change to all of a notice's entries, which is made in slices and resumed if it is cut off. */
export type OfferWork =
  | Collecting
  /** Hands back what the rejoined tracker has, after a rowid. */
  | { type: "return"; after: number }
  /** Moves them into the notice's tracker. */
  | { type: "keep" }
  | { type: "discard" };

/** What the user has yet to be told. It outlives the tracker that it is about. */
export const notices = sqliteTable("notices", {
  id: text().primaryKey(),
  kind: text().$type<NoticeKind>().notNull(),
  trackerId: text().notNull(),
  trackerName: text().notNull(),
  /** Labels: the members to invite again, or the owner of someone else's tracker. */
  people: json<string[]>().notNull(),
  createdAt: integer().notNull(),
  unsentCount: integer().notNull(),
  /** As it was when its entries were offered. */
  tracker: json<TrackerWithFields>(),
  offeredCount: integer().notNull().default(0),
  /** The notice is not shown until this is done. */
  work: json<OfferWork>(),
});

export interface OfferedPhoto {
  /** In the tracker that it came from. */
  id?: string;
  localPath: string;
  width: number;
  height: number;
}

/** What a notice offers as a tracker of the user's own. It keeps the photos' files. */
export const offeredEntries = sqliteTable(
  "offeredEntries",
  {
    noticeId: text()
      .notNull()
      .references(() => notices.id, { onDelete: "cascade" }),
    photos: json<OfferedPhoto[]>().notNull(),
    entry: json<Entry>().notNull(),
    /** The relay is known to lack it, or one of its photos. */
    isUnsent: integer({ mode: "boolean" }).notNull().default(false),
  },
  (table) => [index("offered_by_notice").on(table.noticeId)],
);

export type OfferedEntry = Omit<typeof offeredEntries.$inferSelect, "noticeId">;
