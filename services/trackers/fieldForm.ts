import { dequal } from "dequal";
import { LIMITS } from "@/constants/limits";
import type { Problem } from "@/services/errors";
import { fromInput, type InputValue, toInput } from "@/services/logging/inputs";
import { defaultOf, valueProblems } from "@/services/trackers/defaults";
import { asField, type FieldDraft, fieldProblems } from "@/services/trackers/draft";
import { hasOptions, optionLabel, ratingRange } from "@/services/trackers/fields";
import { lockedSetting } from "@/services/trackers/meaning";
import { dimensionOf, fromBase, toBase } from "@/services/trackers/units";
import { type DecimalMark, numberToTyped, parseNumber } from "@/utils/numbers";
import { foldText } from "@/utils/text";

interface OptionInput {
  /** Null for an option that is being added. */
  value: string | null;
  label: string;
}

/** What the inputs of a field's editor hold. */
export interface FieldForm
  extends Pick<
    FieldDraft,
    "label" | "type" | "required" | "showWhen" | "aggregate" | "faces" | "money"
  > {
  unit: string;
  correctsUnit: boolean;
  /** As typed, in `unit`. */
  min: string;
  max: string;
  lowest: string;
  highest: string;
  options: OptionInput[];
  defaultInput: InputValue;
}

export interface FieldRules {
  /** The field as the editor opened it. */
  opened: FieldDraft;
  /** The tracker's other live fields. */
  others: FieldDraft[];
  /** The saved field, if entries hold values whose meaning it must keep. */
  withValues?: FieldDraft;
  mark: DecimalMark;
}

const BOUNDS = ["min", "max"] as const;
const RATING_INPUTS: Record<string, string> = { min: "lowest", max: "highest" };
const FACES = 5;

export function fieldFormOf({ opened, mark }: Pick<FieldRules, "opened" | "mark">): FieldForm {
  const { label, type, required, showWhen, aggregate, faces, money, unit } = opened;
  const typed = (bound: number | null) =>
    bound === null || type !== "number" ? "" : numberToTyped(fromBase(bound, unit), mark);
  const rating = ratingRange(type === "rating" ? opened : { min: null, max: null });
  const options = opened.options.map((value) => ({ value, label: optionLabel(opened, value) }));
  return {
    label,
    type,
    required,
    showWhen,
    aggregate,
    faces,
    money,
    unit: unit ?? "",
    correctsUnit: opened.correctsUnit ?? false,
    min: typed(opened.min),
    max: typed(opened.max),
    lowest: String(rating.min),
    highest: String(rating.max),
    options: options.length > 0 ? options : [{ value: null, label: "" }],
    defaultInput: toInput(asField(opened), defaultOf(asField(opened)), mark),
  };
}

/** A typed bound restated in another unit of the same kind, so that it keeps its meaning. */
export function convertBound(text: string, from: string, to: string, mark: DecimalMark): string {
  const value = parseNumber(text, mark);
  if (value === null || from === to || !dimensionOf(to) || dimensionOf(from) !== dimensionOf(to)) {
    return text;
  }
  return numberToTyped(Number(fromBase(toBase(value, from), to).toPrecision(6)), mark);
}

export const fitsFaces = (form: Pick<FieldForm, "lowest" | "highest">): boolean =>
  Number(form.highest) - Number(form.lowest) + 1 === FACES;

function boundsOf(rules: FieldRules, form: FieldForm): Pick<FieldDraft, "min" | "max"> {
  const { opened, mark } = rules;
  const initial = fieldFormOf(rules);
  const read = (bound: "min" | "max") => {
    const text =
      form.type === "rating" ? form[bound === "min" ? "lowest" : "highest"] : form[bound];
    const value = parseNumber(text, mark);
    if (value === null) return null;
    if (form.type === "rating") return value;
    const isUntouched = text === initial[bound] && form.unit === initial.unit;
    return isUntouched ? opened[bound] : toBase(value, form.unit.trim());
  };
  const isBounded = form.type === "number" || form.type === "rating";
  return isBounded ? { min: read("min"), max: read("max") } : { min: null, max: null };
}

/** A new row left blank is no option. */
const isOption = ({ value, label }: OptionInput) => value !== null || label.trim() !== "";

/**
 * A new option is stored as its first label. One that was removed and is typed again gets its
 * old value back, so that its history joins up.
 */
export function optionsOf(opened: FieldDraft, inputs: OptionInput[]) {
  const known = new Set([...opened.options, ...Object.keys(opened.optionLabels)]);
  const used = new Set(inputs.map(({ value }) => value));
  const labelled = inputs.filter(isOption).map(({ value, label }): [string, string] => {
    const text = label.trim();
    if (value !== null) return [value, text];
    const removed = [...known].find(
      (old) => !used.has(old) && foldText(optionLabel(opened, old)) === foldText(text),
    );
    let fresh = text;
    for (let count = 2; known.has(fresh) || used.has(fresh); count++) fresh = `${text} ${count}`;
    used.add(removed ?? fresh);
    return [removed ?? fresh, text];
  });
  return {
    options: labelled.map(([value]) => value),
    optionLabels: { ...opened.optionLabels, ...Object.fromEntries(labelled) },
  };
}

function settingsOf(rules: FieldRules, form: FieldForm): FieldDraft {
  const { label, type, required, showWhen, aggregate } = form;
  return {
    ...rules.opened,
    ...(hasOptions(form)
      ? optionsOf(rules.opened, form.options)
      : { options: [], optionLabels: {} }),
    ...boundsOf(rules, form),
    label: label.trim(),
    type,
    required,
    aggregate,
    unit: (type === "number" && form.unit.trim()) || null,
    ...((form.correctsUnit || rules.opened.correctsUnit) && { correctsUnit: form.correctsUnit }),
    money: type === "number" ? form.money : null,
    faces: type === "rating" && form.faces && fitsFaces(form),
    showWhen: showWhen && {
      ...showWhen,
      optionalFor: showWhen.optionalFor.filter((value) => showWhen.options.includes(value)),
    },
  };
}

/** A default that was not touched keeps its stored value exactly. */
function readDefault(
  rules: FieldRules,
  form: FieldForm,
  field: FieldDraft,
): ReturnType<typeof fromInput> {
  const { opened, mark } = rules;
  const isUntouched =
    field.type === opened.type &&
    field.unit === opened.unit &&
    dequal(form.defaultInput, fieldFormOf(rules).defaultInput);
  if (isUntouched) return { value: opened.defaultValue ?? undefined };
  return fromInput(asField(field), form.defaultInput, mark);
}

/** The field that the form describes. A default that it does not allow is dropped. */
export function fieldOf(rules: FieldRules, form: FieldForm): FieldDraft {
  const field = settingsOf(rules, form);
  const { value = null } = readDefault(rules, form, field);
  return { ...field, defaultValue: defaultOf(asField({ ...field, defaultValue: value })) ?? null };
}

/** Only typed values get an error. A chosen option that no longer exists is dropped silently. */
function defaultProblems(rules: FieldRules, form: FieldForm, field: FieldDraft): Problem[] {
  if (field.type !== "number" && field.type !== "text") return [];
  const { value, problem } = readDefault(rules, form, field);
  if (problem) return [{ path: "defaultInput", code: problem }];
  return value === undefined ? [] : valueProblems(asField(field), value, "defaultInput");
}

function unreadableBounds({ mark }: FieldRules, form: FieldForm): Problem[] {
  if (form.type !== "number" && form.type !== "rating") return [];
  const paths = form.type === "number" ? BOUNDS : (["lowest", "highest"] as const);
  return paths.flatMap((path): Problem[] => {
    if (form.type === "number" && form[path].trim() === "") return [];
    const value = parseNumber(form[path], mark);
    if (value === null) return [{ path, code: "notANumber" }];
    return Math.abs(value) > LIMITS.numberMagnitude ? [{ path, code: "numberTooLarge" }] : [];
  });
}

/** The draft's rules for one field, each under the path of the input that broke it. */
export function fieldFormProblems(rules: FieldRules, form: FieldForm): Problem[] {
  const field = fieldOf(rules, form);
  const rows = form.options.flatMap((input, row) => (isOption(input) ? [row] : []));
  const inputOf = (path: string) => {
    if (path === "options") return "options.root";
    if (path.startsWith("options.")) return `options.${rows[Number(path.split(".")[1])]}.label`;
    return (form.type === "rating" && RATING_INPUTS[path]) || path;
  };
  // Checked as the last field, since the error for a duplicate label goes to the later one.
  const broken = fieldProblems(field, [...rules.others, field]);
  const problems = [
    ...unreadableBounds(rules, form),
    ...defaultProblems(rules, form, field),
    ...broken.map((problem) => ({ ...problem, path: inputOf(problem.path) })),
  ];
  const locked = rules.withValues && lockedSetting(rules.withValues, field);
  if (locked === "range") problems.push({ path: "highest", code: "rangeLocked" });
  else if (locked) problems.push({ path: "unit", code: "unitLocked" });
  return problems;
}
