import { sql } from "drizzle-orm";
import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Goal } from "@/constants/goals";
import type {
  Details,
  Field,
  FieldType,
  FieldValue,
  Pause,
  Role,
  ShowWhen,
  Timer,
  Values,
} from "@/constants/model";
import type { Schedule } from "@/constants/schedule";

const flag = () => integer({ mode: "boolean" }).notNull();
const json = <T>() => text({ mode: "json" }).$type<T>();

/** What sync needs of every record. The write path keeps these whether or not sync is on. */
const recordColumns = () => ({
  version: integer().notNull(),
  /** Rises with every local change, so it also tells whether a row changed since it was sent. */
  updatedAt: integer().notNull(),
  authorDeviceId: text().notNull(),
  deleted: flag(),
  /** True while this version waits to be sent to the relay. */
  dirty: flag(),
  /** The version, nonce and key generation of the relay's copy, once there is one. */
  syncedVersion: integer().notNull(),
  relayNonce: text(),
  keyGeneration: integer(),
  /**
   * For each other device, the `updatedAt` of its latest edit that this version is based on. The
   * author's own device is not listed.
   */
  lineage: json<Record<string, number>>(),
  /** Properties that a later release wrote, kept to be sent on. */
  extra: json<Record<string, unknown>>(),
});

/**
 * Set once a record has been sealed as JSON, and never cleared. A device on version 0.1.0 may hold
 * it, and would send its own copy over an edit that it cannot read.
 */
const staysJson = () => flag().default(false);

export const trackers = sqliteTable("trackers", {
  id: text().primaryKey(),
  name: text().notNull(),
  icon: text().notNull(),
  color: text().notNull(),
  templateKey: text().notNull(),
  dayStartHour: integer().notNull(),
  schedules: json<Schedule[]>().notNull(),
  goals: json<Goal[]>(),
  details: json<Details>(),
  homeFigure: text(),
  createdAt: integer().notNull(),
  /** What the members call the owner. */
  ownerLabel: text(),
  // The rest is this device's own and is not in the sealed record.
  sortIndex: integer().notNull(),
  keyId: text(),
  ownerUserId: text(),
  role: text().$type<Role>().notNull(),
  shared: flag(),
  /** The field that `entries.kind` mirrors. */
  kindFieldId: text(),
  /** Set once a packed record has arrived from another device. */
  hasPackedRecords: flag().default(false),
  /** Set while it waits in Recently deleted. */
  trashedAt: integer(),
  ...recordColumns(),
});

// Ids are unique only within a tracker, so that a member of one cannot write over another's rows.
const childColumns = () => ({
  id: text().notNull(),
  trackerId: text()
    .notNull()
    .references(() => trackers.id, { onDelete: "cascade" }),
});

export const fields = sqliteTable(
  "fields",
  {
    ...childColumns(),
    key: text(),
    label: text().notNull(),
    type: text().$type<FieldType>().notNull(),
    unit: text(),
    options: json<string[]>().notNull(),
    optionLabels: json<Record<string, string>>().notNull(),
    optionLooks: json<Field["optionLooks"]>(),
    defaultValue: json<FieldValue>(),
    min: real(),
    max: real(),
    required: flag(),
    showWhen: json<ShowWhen>(),
    aggregate: text().$type<"total" | "reading">().notNull(),
    faces: flag(),
    money: integer({ mode: "boolean" }),
    sortIndex: integer().notNull(),
    archived: flag(),
    ...recordColumns(),
  },
  (table) => [primaryKey({ columns: [table.trackerId, table.id] })],
);

export const entries = sqliteTable(
  "entries",
  {
    ...childColumns(),
    occurredAt: integer().notNull(),
    endedAt: integer(),
    pauses: json<Pause[]>(),
    utcOffset: integer().notNull(),
    values: json<Values>().notNull(),
    note: text().notNull(),
    photoIds: json<string[]>().notNull(),
    skipped: flag(),
    /** The scheduled time that this dose was logged for, as a local time (see `wallClock`). */
    plannedFor: integer(),
    loggedBy: text(),
    // The rest is this device's own and is not in the sealed record.
    /** The value of the tracker's kind field, copied here to be indexed. */
    kind: text(),
    trashedAt: integer(),
    importId: text(),
    staysJson: staysJson(),
    ...recordColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.trackerId] }),
    index("entries_by_time").on(table.trackerId, table.occurredAt).where(sql`deleted = 0`),
    index("entries_by_kind")
      .on(table.trackerId, table.kind, table.occurredAt)
      .where(sql`deleted = 0`),
    index("entries_queued").on(table.trackerId).where(sql`dirty = 1`),
    index("entries_trashed").on(table.trashedAt).where(sql`trashedAt is not null`),
  ],
);

export const photos = sqliteTable(
  "photos",
  {
    ...childColumns(),
    entryId: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    // The rest is this device's own and is not in the sealed record.
    localPath: text(),
    blobUrl: text(),
    uploadState: text().$type<"local" | "uploading" | "uploaded" | "failed">().notNull(),
    ...recordColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.trackerId] }),
    index("photos_by_entry").on(table.entryId),
    index("photos_queued").on(table.trackerId).where(sql`dirty = 1`),
    index("photos_to_send")
      .on(table.trackerId)
      .where(sql`deleted = 0 and uploadState != 'uploaded'`),
    index("photos_to_fetch").on(table.trackerId).where(sql`deleted = 0 and localPath is null`),
    index("photos_removed")
      .on(table.trackerId)
      .where(sql`deleted = 1 and (dirty = 1 or localPath is not null)`),
  ],
);

export const timers = sqliteTable(
  "timers",
  {
    ...childColumns(),
    fieldId: text().notNull(),
    startedAt: integer().notNull(),
    utcOffset: integer().notNull(),
    state: text().$type<Timer["state"]>().notNull(),
    segments: json<Timer["segments"]>().notNull(),
    values: json<Values>().notNull(),
    startedBy: text(),
    staysJson: staysJson(),
    ...recordColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.trackerId] }),
    index("timers_running").on(table.trackerId).where(sql`deleted = 0`),
    index("timers_queued").on(table.trackerId).where(sql`dirty = 1`),
  ],
);

export type TrackerRow = typeof trackers.$inferSelect;
export type FieldRow = typeof fields.$inferSelect;
export type EntryRow = typeof entries.$inferSelect;
export type PhotoRow = typeof photos.$inferSelect;
export type TimerRow = typeof timers.$inferSelect;
export type RecordMeta = Pick<TrackerRow, keyof ReturnType<typeof recordColumns>>;
