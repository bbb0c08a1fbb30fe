// Reads a cell as an option, and asks about a value that the field does not have.
import { LIMITS } from "@/constants/limits";
import type { Field } from "@/constants/model";
import { OPTION_SEPARATOR } from "@/services/csv/format";
import { optionFinder } from "@/services/csv/options";
import { isNewField } from "@/services/csv/plan";
import { CSV_LIMITS, Unreadable } from "@/services/csv/problems";
import { ask, type Reading } from "@/services/csv/questions";
import type { Column } from "@/services/csv/sheet";
import { hasOptions, ratingSteps } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

/** Answers besides the field's options. No stored option starts with a colon. */
export const ADD = ":add";
export const OMIT = ":omit";

/** Any further values share one question. */
const ASKED_ONE_BY_ONE = 12;
const EXAMPLES = 8;

/** What the user says that a value means: an option, a rating's step, `ADD` or `OMIT`. */
export function createUnknownValueQuestions(reading: Reading, column: Column, field: Field) {
  const { sheet, target } = reading.plan;
  const others = target.isManaged && hasOptions(field) ? [ADD, OMIT] : [OMIT];
  const choices = [
    ...(hasOptions(field) ? field.options : ratingSteps(field).map(String)),
    ...others,
  ];
  const proposesAdding =
    others.includes(ADD) &&
    (sheet.isOwnFormat ||
      isNewField(reading.plan, field.id) ||
      !!sheet.known?.layout.addsOptionsTo?.includes(field.key ?? ""));
  const answers = new Map<string, string | undefined>();
  const grouped = new Set<string>();
  let groupAnswer: string | undefined;

  return (text: string): string | undefined => {
    const about = foldText(text);
    if (!answers.has(about) && !proposesAdding && answers.size < ASKED_ONE_BY_ONE) {
      answers.set(
        about,
        ask(reading, { topic: "option", column, field, about, example: text, choices }),
      );
    }
    if (answers.has(about)) return answers.get(about);
    if (grouped.size <= EXAMPLES && !grouped.has(text)) {
      const example = [...grouped, grouped.size < EXAMPLES ? text : "…"].join(", ");
      const proposed = proposesAdding ? ADD : undefined;
      groupAnswer = ask(reading, {
        topic: "options",
        column,
        field,
        example,
        choices: others,
        proposed,
      });
      grouped.add(text);
    }
    return groupAnswer;
  };
}

/** The result is null for a value that is left out. An added option gets its label in `field`. */
export function optionReader(reading: Reading, column: Column, field: Field) {
  const find = optionFinder(field);
  const askAbout = createUnknownValueQuestions(reading, column, field);
  const added = reading.addedOptions.get(field.id) ?? new Map<string, string>();
  reading.addedOptions.set(field.id, added);

  return (text: string): string | null | Unreadable => {
    const answer = find(text) ?? added.get(foldText(text)) ?? askAbout(text);
    if (answer === undefined) return new Unreadable("unanswered");
    if (answer !== ADD) return answer === OMIT ? null : answer;
    const splits = field.type === "multiselect" && text.includes(OPTION_SEPARATOR);
    if (splits || [...text].length > LIMITS.optionLabel) return new Unreadable("badOption");
    if (added.size >= CSV_LIMITS.addedOptions) return new Unreadable("tooManyOptions");
    const value = reading.newOptionValue(added.size);
    added.set(foldText(text), value);
    field.optionLabels[value] = text;
    return value;
  };
}
