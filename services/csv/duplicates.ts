// Tells which rows a tracker already has, by the row that an entry came from or by its content.

import type { Field } from "@/constants/model";
import type { Transaction } from "@/db/database";
import { listEntriesAt, listImportedSlice, type PendingImport } from "@/db/imports";
import type { Context } from "@/services/context";
import { shownValue } from "@/services/csv/format";
import type { Row } from "@/services/csv/problems";
import type { ImportedEntry } from "@/services/csv/rowReader";
import { sum } from "@/utils/numbers";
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

/** A counter for keys that are all known at the start. It takes 12 bytes a key, far less than a map. */
function fixedCounter(pieces: Float64Array[]) {
  const keys = new Float64Array(sum(pieces.map(({ length }) => length)));
  let filled = 0;
  for (const piece of pieces) {
    keys.set(piece, filled);
    filled += piece.length;
  }
  keys.sort();
  /** At the first place of each key, how many of it are gone. */
  const removed = new Uint32Array(keys.length);
  return {
    remove(key: number): boolean {
      let [first, end] = [0, keys.length];
      while (first < end) {
        const middle = (first + end) >>> 1;
        if (Number(keys[middle]) < key) first = middle + 1;
        else end = middle;
      }
      const gone = removed[first] ?? 0;
      if (keys[first + gone] !== key) return false;
      removed[first] = gone + 1;
      return true;
    },
  };
}

/** The hashes of the rows that a tracker's entries were imported from. */
async function readSourceRows(ctx: Context, trackerId: string, pace: Pace) {
  const hashes: Float64Array[] = [];
  for (let next: number | null = 0; next !== null; await pace()) {
    const after: number = next;
    const slice = await ctx.db.read((session) => listImportedSlice(session, trackerId, after));
    hashes.push(new Float64Array(slice.imported.map(({ hash }) => hash)));
    next = slice.next;
  }
  return fixedCounter(hashes);
}

/** Each stored entry matches one row, so two identical rows are imported once as two entries. */
export async function duplicateFinder(
  ctx: Context,
  { id: importId, trackerId }: PendingImport,
  fields: Field[],
  pace: Pace,
) {
  const sourceRows = await readSourceRows(ctx, trackerId, pace);
  const contents = counter();
  /** The instants whose stored entries have been counted. */
  const counted = new Set<number>();
  return {
    async lookUp(tx: Transaction, entries: ImportedEntry[]) {
      const instants = entries.map(({ occurredAt }) => occurredAt).filter((at) => !counted.has(at));
      for (const entry of await listEntriesAt(tx, trackerId, instants)) {
        counted.add(entry.occurredAt);
        // The import must not mistake its own rows for duplicates.
        if (entry.importId !== importId) contents.add(contentHash(fields, entry));
      }
    },
    /** A stored entry that matches is consumed, so that it cannot match a second row. */
    isDuplicate(entry: ImportedEntry, hash: number): boolean {
      const isSame = counted.has(entry.occurredAt) && contents.remove(contentHash(fields, entry));
      return sourceRows.remove(hash) || isSame;
    },
  };
}
