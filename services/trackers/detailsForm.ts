import { dequal } from "dequal";
import type { TrackerWithFields } from "@/constants/model";
import type { Problem } from "@/services/errors";
import { fromInput, type InputValue, toInput } from "@/services/logging/inputs";
import { detailValue } from "@/services/templates/detailValue";
import { valueProblems } from "@/services/trackers/defaults";
import { detailField, detailsOf } from "@/services/trackers/details";
import { nameProblems } from "@/services/trackers/draft";
import type { DetailChanges } from "@/services/trackers/saveDetails";
import type { DecimalMark } from "@/utils/numbers";
import { isoToDay } from "@/utils/time";

/** What the inputs of the details editor hold. A date's is its `Day`. */
export interface DetailsForm {
  name: string;
  inputs: Record<string, InputValue>;
}

interface DetailsRules {
  /** The tracker as the editor opened it. */
  opened: TrackerWithFields;
  language: string;
  mark: DecimalMark;
}

const [FIRST_DAY, LAST_DAY] = [isoToDay("1900-01-01"), isoToDay("2200-01-01")];

export const detailFields = ({ opened, language }: DetailsRules) =>
  detailsOf(opened).map((detail) => ({ detail, field: detailField(opened, detail, language) }));

export function detailsFormOf(rules: DetailsRules): DetailsForm {
  const inputs = detailFields(rules).map(({ detail, field }) => [
    detail.key,
    toInput(field, detailValue(rules.opened, detail), rules.mark),
  ]);
  return { name: rules.opened.name, inputs: Object.fromEntries(inputs) };
}

/** Only what the user changed, so that an edit from another device meanwhile is kept. */
export function readDetails(rules: DetailsRules, form: DetailsForm) {
  const opened = detailsFormOf(rules);
  const changes: DetailChanges = {};
  const problems: Problem[] = [];
  for (const { detail, field } of detailFields(rules)) {
    const input = form.inputs[detail.key];
    if (dequal(input, opened.inputs[detail.key])) continue;
    const { value, problem } = fromInput(field, input, rules.mark);
    const isFilled = typeof value === "number" || (typeof value === "string" && value !== "");
    changes[detail.key] = isFilled ? value : null;
    if (problem) problems.push({ path: field.id, code: problem });
    if (!isFilled) continue;
    if (detail.type !== "date") {
      problems.push(...valueProblems(field, value, field.id));
    } else if (Number(value) < FIRST_DAY || Number(value) > LAST_DAY) {
      problems.push({ path: field.id, code: "badDate" });
    }
  }
  return {
    changes,
    name: form.name === opened.name ? undefined : form.name,
    problems: [
      ...nameProblems(form.name),
      ...problems.map((problem) => ({ ...problem, path: `inputs.${problem.path}` })),
    ],
  };
}
