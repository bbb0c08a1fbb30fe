// Some fuel logs mark the full fills, where a Car tracker marks the partial ones.
import type { Field, Values } from "@/constants/model";
import { readBoolean } from "@/services/csv/cells/words";
import { hasWord } from "@/services/csv/headers";
import { type Column, shareOf } from "@/services/csv/sheet";
import { shownFields } from "@/services/trackers/fields";

interface Mapped {
  column: Column;
  field: Field;
}

export const marksFullFills = ({ column, field }: Mapped): boolean =>
  field.key === "partial" && hasWord(column.header, "full") && !hasWord(column.header, "not");

/** Where a file only ever ticks its full fills, returns what makes an unticked fill partial. */
export function partialFromBlank(fields: readonly Field[], sources: readonly Mapped[]) {
  const ticked = sources.find(
    (source) =>
      marksFullFills(source) && shareOf(source.column, (cell) => readBoolean(cell) === true) === 1,
  );
  return (values: Values): void => {
    if (!ticked || !shownFields(fields, values).includes(ticked.field)) return;
    values[ticked.field.id] ??= true;
  };
}
