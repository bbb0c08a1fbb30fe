// Tells which rows a tracker already has, by the row that an entry came from or by its content.
import type { Field } from "@/constants/model";
import type { Transaction } from "@/db/database";
import { listEntriesAt, listImportedSlice } from "@/db/imports";
import type { Context } from "@/services/context";
import { shownValue } from "@/services/csv/format";
import type { Row } from "@/services/csv/problems";
import type { ImportedEntry } from "@/services/csv/rowReader";
import type { Pace } from "@/utils/pace";

/** 53 bits that tell texts apart. It keeps nothing secret, and is stored only with the entry. */
function hashOf(text: string): number {
  let [low, high] = [0x811c9dc5, 0x27d4eb2f];
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ code ^ (low >>> 15), 0x85ebca6b);
  }
  return (high >>> 11) * 2 ** 32 + (low >>> 0);
}

/** The same whatever the mapping, and when a later export has more columns that this row leaves empty. */
export function rowHash(headers: string[], { original, cells }: Row): number {
  let text = "";
  (original ?? cells).forEach((cell, index) => {
    if (cell) text += `${headers[index]}\0${cell}\0`;
  });
  return hashOf(text);
}

/** Equal for entries that an export would write alike. */
const contentHash = (fields: Field[], { occurredAt, values, note, skipped }: ImportedEntry) =>
  hashOf(
    JSON.stringify([
      occurredAt,
      note,
      skipped,
      fields.map((field) => {
        const value = values[field.id];
        if (value === undefined) return null;
        if (field.type === "datetime") return Date.parse(String(value));
        const shown = shownValue(field, value);
        return typeof shown === "number" ? shown.toPrecision(10) : shown;
      }),
    ]),
  );

function counter() {
  const counts = new Map<number, number>();
  return {
    add: (key: number) => counts.set(key, (counts.get(key) ?? 0) + 1),
    /** Returns whether there was an item to remove. */
    remove(key: number): boolean {
      const left = counts.get(key) ?? 0;
      if (left > 1) counts.set(key, left - 1);
      else counts.delete(key);
      return left > 0;
    },
  };
}

/** Each stored entry matches one row, so two identical rows are imported once as two entries. */
export async function duplicateFinder(
  ctx: Context,
  trackerId: string,
  fields: Field[],
  pace: Pace,
) {
  const [sourceRows, contents] = [counter(), counter()];
  for (let next: number | null = 0; next !== null; await pace()) {
    const after: number = next;
    const slice = await ctx.db.read((session) => listImportedSlice(session, trackerId, after));
    for (const { hash } of slice.imported) sourceRows.add(hash);
    next = slice.next;
  }
  // The entries at an instant are read before any row is written there, so the import never
  // mistakes its own rows for duplicates.
  const hasStored = new Map<number, boolean>();
  return {
    async lookUp(tx: Transaction, entries: ImportedEntry[]) {
      const instants = entries
        .map(({ occurredAt }) => occurredAt)
        .filter((at) => !hasStored.has(at));
      for (const instant of instants) hasStored.set(instant, false);
      for (const entry of await listEntriesAt(tx, trackerId, instants)) {
        contents.add(contentHash(fields, entry));
        hasStored.set(entry.occurredAt, true);
      }
    },
    /** A stored entry that matches is consumed, so that it cannot match a second row. */
    isDuplicate(entry: ImportedEntry, hash: number): boolean {
      const isSame =
        !!hasStored.get(entry.occurredAt) && contents.remove(contentHash(fields, entry));
      return sourceRows.remove(hash) || isSame;
    },
  };
}
