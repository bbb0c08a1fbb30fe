// Columns that several of sync's tables share.
import { text } from "drizzle-orm/sqlite-core";
import { trackers } from "@/db/schema/records";
import type { RecordKind } from "@/protocol/records";

export const json = <T>() => text({ mode: "json" }).$type<T>();
export const trackerId = () =>
  text()
    .notNull()
    .references(() => trackers.id, { onDelete: "cascade" });
export const recordKey = () => ({
  trackerId: trackerId(),
  kind: text().$type<RecordKind>().notNull(),
  recordId: text().notNull(),
});
