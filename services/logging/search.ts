import type { Field } from "@/constants/model";
import { type Condition, valuePath } from "@/db/entries";
import { hasOptions } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

const MAX_WORDS = 6;

/** GLOB, since LIKE folds the case of ASCII only and would miss `Müde` for `müde`. */
function globOf(word: string): string {
  const letters = [...word].map((letter) => {
    const upper = letter.toUpperCase();
    if (upper !== letter && [...upper].length === 1) return `[${letter}${upper}]`;
    return "*?[".includes(letter) ? `[${letter}]` : letter;
  });
  return `*${letters.join("")}*`;
}

function join(conditions: Condition[], operator: "and" | "or"): Condition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    params: conditions.flatMap(({ params }) => params),
  };
}

const asInJson = (text: string) => JSON.stringify(text).slice(1, -1);

// Each test looks at the raw JSON first, which is far cheaper than parsing it.
function wordCondition(fields: readonly Field[], word: string): Condition {
  const places: Condition[] = [{ sql: "note glob ?", params: [globOf(word)] }];

  const texts = fields
    .filter((field) => field.type === "text")
    .map((field) => ({
      sql: `json_extract("values", ?) glob ?`,
      params: [valuePath(field.id), globOf(word)],
    }));
  if (texts.length > 0) {
    const raw = { sql: `"values" glob ?`, params: [globOf(asInJson(word))] };
    places.push(join([raw, join(texts, "or")], "and"));
  }

  const options = fields.filter(hasOptions).flatMap((field) => {
    const tests = Object.entries(field.optionLabels)
      .filter(([, label]) => foldText(label).includes(word))
      .map(([value]) => ({
        sql: `instr("values", ?) and instr("values" -> ?, ?)`,
        params: [JSON.stringify(value), valuePath(field.id), JSON.stringify(value)],
      }));
    // Grouped by field, since SQLite limits how deep one chain of ORs may go.
    return tests.length > 0 ? [join(tests, "or")] : [];
  });
  return join([...places, ...options], "or");
}

/** Matches entries that hold every word in their note, a text field or an option's label. */
export function searchCondition(fields: readonly Field[], text: string): Condition | undefined {
  const words = foldText(text).split(" ").filter(Boolean).slice(0, MAX_WORDS);
  if (words.length === 0) return undefined;
  return join(
    words.map((word) => wordCondition(fields, word)),
    "and",
  );
}
