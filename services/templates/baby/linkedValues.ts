import { present } from "@/services/insights/phrases";
import { storedNumber } from "@/services/insights/series";
import type { LinkedValues, Typing } from "@/services/templates/template";
import { fieldByKey } from "@/services/trackers/fields";
import { sum } from "@/utils/numbers";

/** Typing a side of a pumping session fills in its total. */
export function babyLinkedValues({ fields, values, typed }: Typing): LinkedValues {
  const total = fieldByKey(fields, "amount");
  const sides = present(["leftAmount", "rightAmount"].map((key) => fieldByKey(fields, key)));
  if (!total || !sides.some(({ id }) => id === typed.at(-1))) return {};
  const amounts = present(sides.map((side) => storedNumber({ values }, side)));
  return { [total.id]: amounts.length > 0 ? sum(amounts) : undefined };
}
