// Lets a template correct rows by rules of its own.
import type { Field, Values } from "@/constants/model";
import type { Source } from "@/services/csv/cellReaders";
import { splitAmount } from "@/services/csv/cells/amounts";
import { Unreadable } from "@/services/csv/problems";
import { ask, bareUnitOf, type Reading, unitFor } from "@/services/csv/questions";
import type { MappedColumn } from "@/services/templates/importHints";
import { templateOf } from "@/services/templates/registry";
import { isConvertible } from "@/services/trackers/units";
import { momentAt } from "@/utils/time";

function mappedColumn(reading: Reading, { column, field, read }: Source): MappedColumn {
  const cells = [...column.cells.keys()];
  const unitNamed = (word: string) => unitFor(field, word, reading.plan);
  return {
    field,
    header: column.header,
    cells,
    unitNamed,
    firstValues: () =>
      reading.plan.sheet.firstRows.map((row) => {
        const value = read(row.cells[column.index] ?? "", momentAt(0), () => {});
        return value instanceof Unreadable ? undefined : value;
      }),
    unit: () =>
      (isConvertible(field.unit) &&
        (unitNamed(splitAmount(cells[0] ?? "")?.unit ?? "") ??
          bareUnitOf(reading, column, field, field.unit))) ||
      null,
    ask: (topic, choices, proposed) =>
      ask(reading, { topic, column, example: cells[0] ?? "", choices, proposed }),
  };
}

export function templateCorrections(
  reading: Reading,
  fields: Field[],
  sources: Source[],
): ((values: Values) => void)[] {
  const hints = templateOf(reading.plan.target)?.importHints?.();
  function column(key: string) {
    const source = sources.find(({ field }) => field.key === key);
    return source && mappedColumn(reading, source);
  }
  return hints?.corrections?.({ fields, column }) ?? [];
}
