// `secure_delete` overwrites a deleted row, but not its copies in the log, nor the few that SQLite
// left in a page's free space when it moved rows. Only rewriting the file removes those.
import type Database from "better-sqlite3";

const FULL_AUTO_VACUUM = 1;
/** Everyone waits for a rewrite, so a larger file gets it at the next start. */
const REWRITE_AT_ONCE_BYTES = 32 * 1024 * 1024;

const readPragma = (file: Database.Database, name: string) =>
  Number(file.pragma(name, { simple: true }));

function withPragma(file: Database.Database, name: string, value: string, work: () => void) {
  const before = readPragma(file, name);
  file.pragma(`${name} = ${value}`);
  try {
    work();
  } finally {
    file.pragma(`${name} = ${before}`);
  }
}

/** Gives up at once while a backup is reading; the next clean-up tries again. */
export function emptyLog(file: Database.Database) {
  withPragma(file, "busy_timeout", "0", () => file.pragma("wal_checkpoint(TRUNCATE)"));
}

/** `user_version` is 1 while a rewrite is owed. With no room for one, it stays owed. */
function rewrite(file: Database.Database) {
  try {
    // From then on, each commit gives its free pages back to the disk.
    file.pragma("auto_vacuum = FULL");
    withPragma(file, "temp_store", "FILE", () => file.exec("vacuum"));
    file.pragma("user_version = 0");
  } catch (error) {
    if ((error as { code?: string }).code !== "SQLITE_FULL") throw error;
  }
}

export function rewriteIfOwed(file: Database.Database) {
  const isOwed =
    readPragma(file, "user_version") === 1 || readPragma(file, "auto_vacuum") !== FULL_AUTO_VACUUM;
  if (isOwed) rewrite(file);
  emptyLog(file);
}

export function rewriteSoon(file: Database.Database) {
  file.pragma("user_version = 1");
  const bytes = readPragma(file, "page_count") * readPragma(file, "page_size");
  if (bytes <= REWRITE_AT_ONCE_BYTES) rewrite(file);
  emptyLog(file);
}
