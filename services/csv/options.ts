// Matching cells to a select's options.
import type { Field } from "@/constants/model";
import { keyOf, keyword } from "@/services/csv/cells/words";
import { OPTION_SEPARATOR } from "@/services/csv/format";
import { type Column, type Sheet, shareOf } from "@/services/csv/sheet";
import { optionNames } from "@/services/csv/vocabulary";
import { optionLabel } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

/** Other apps separate their lists with a bar or a comma. */
export function listSeparator({ isOwnFormat }: Sheet, column: Column): string {
  const isUsed = (mark: string) => shareOf(column, (cell) => cell.includes(mark)) > 0;
  return (!isOwnFormat && [OPTION_SEPARATOR, "|", ","].find(isUsed)) || OPTION_SEPARATOR;
}

export const splitList = (cell: string, separator: string): string[] =>
  cell
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);

/** Finds an option by its label, one on offer before a removed one, then by a looser spelling. */
export function optionFinder(field: Field): (text: string) => string | undefined {
  const values = [...Object.keys(field.optionLabels), ...field.options];
  const byLabel = (fold: (label: string) => string) =>
    new Map(values.map((value) => [fold(optionLabel(field, value)), value]));
  const [exact, loose] = [byLabel(foldText), byLabel(keyword)];
  const known = new Map(
    (field.key ? field.options : []).flatMap((value) =>
      optionNames(value).map((name) => [name, value]),
    ),
  );
  return (text) =>
    exact.get(foldText(text)) ??
    (field.key ? (loose.get(keyword(text)) ?? known.get(keyOf(text))) : undefined);
}
