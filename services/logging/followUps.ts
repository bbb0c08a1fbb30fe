// What can be added to an entry straight after one tap saved it.
import type { Field, Values } from "@/constants/model";
import { findRow } from "@/db/records";
import { type EntryRow, entries } from "@/db/schema/records";
import type { Context } from "@/services/context";
import { writeEntry } from "@/services/logging/entries";
import { shownFields } from "@/services/trackers/fields";

/** The empty multiselect that goes with a rating, as feelings go with a mood. */
export function tagFieldFor(fields: readonly Field[], values: Values): Field | undefined {
  const shown = shownFields(fields, values);
  if (!shown.some(({ id, type }) => type === "rating" && id in values)) return undefined;
  return shown.find(({ id, type }) => type === "multiselect" && !(id in values));
}

/** Adds the option to the stored entry, or takes it off. Null if the entry has been deleted. */
export const toggleTag = (
  ctx: Context,
  { trackerId, id }: EntryRow,
  field: Field,
  option: string,
) =>
  ctx.db.write(async (tx) => {
    const stored = await findRow(tx, entries, trackerId, id);
    if (!stored || stored.deleted) return null;
    const tags = tagsOf(stored.values, field);
    const next = tags.includes(option) ? tags.filter((tag) => tag !== option) : [...tags, option];
    return writeEntry(tx, trackerId, { id, values: { ...stored.values, [field.id]: next } });
  });

export function tagsOf(values: Values, field: Field): string[] {
  const value = values[field.id];
  return Array.isArray(value) ? value : [];
}
