import { sql } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { json, recordKey } from "@/db/schema/columns";

/** Who saved a version. As in an entry's `loggedBy`, a null id is the tracker's owner. */
export interface Author {
  userId: string | null;
}

/** Versions that a later edit or a deletion has replaced. They stay on this device. */
export const replacedVersions = sqliteTable(
  "replacedVersions",
  {
    id: text().primaryKey(),
    ...recordKey(),
    content: json<Record<string, unknown>>().notNull(),
    editedAt: integer().notNull(),
    authorDeviceId: text().notNull(),
    /** Null if the record did not say. */
    author: json<Author>(),
    replacedAt: integer().notNull(),
    /** It lost a conflict, and does not expire until the user has chosen between the two. */
    isConflict: integer({ mode: "boolean" }).notNull().default(true),
  },
  (table) => [
    index("versions_by_record").on(table.trackerId, table.recordId),
    index("versions_by_age").on(table.isConflict, table.replacedAt),
  ],
);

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
  (table) => [
    primaryKey({ columns: [table.replacedId, table.photoId] }),
    index("held_photos_to_fetch").on(table.photoId).where(sql`localPath is null`),
  ],
);
