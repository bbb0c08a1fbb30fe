import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Small values that belong to this device: preferences, drafts, the account's state. */
export const settings = sqliteTable("settings", {
  key: text().primaryKey(),
  value: text({ mode: "json" }).notNull(),
});

/** Imports under way. Their entries are not sent, and are removed if the import never ends. */
export const pendingImports = sqliteTable("pendingImports", {
  id: text().primaryKey(),
  trackerId: text().notNull(),
});
