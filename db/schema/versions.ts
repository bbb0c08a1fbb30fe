import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { json, recordKey } from "@/db/schema/columns";

/** The losers of conflicts, until the user restores or dismisses them. */
export const replacedVersions = sqliteTable("replacedVersions", {
  id: text().primaryKey(),
  ...recordKey(),
  content: json<Record<string, unknown>>().notNull(),
  editedAt: integer().notNull(),
  authorDeviceId: text().notNull(),
  replacedAt: integer().notNull(),
});

/** Keeps a replaced version's photo files. The details follow once the photo is on this device. */
export const heldPhotos = sqliteTable(
  "heldPhotos",
  {
    replacedId: text()
      .notNull()
      .references(() => replacedVersions.id, { onDelete: "cascade" }),
    photoId: text().notNull(),
    localPath: text(),
    width: integer(),
    height: integer(),
  },
  (table) => [primaryKey({ columns: [table.replacedId, table.photoId] })],
);
