import { LIMITS } from "@/constants/limits";
import type { Field, Tracker } from "@/constants/model";
import type { Problem, ProblemCode } from "@/services/errors";
import { hasOptions, optionLabel, ratingRange } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

export interface FieldDraft extends Omit<Field, "trackerId" | "sortIndex"> {
  /** The user says that the saved numbers were in this unit all along. It is not stored. */
  correctsUnit?: boolean;
}

/** For the parts that draw and check a stored field's values. */
export const asField = (draft: FieldDraft): Field => ({ ...draft, trackerId: "", sortIndex: 0 });

/** A tracker as the Builder holds it. The fields' order is their order in the list. */
export interface TrackerDraft
  extends Pick<Tracker, "name" | "icon" | "color" | "templateKey" | "dayStartHour">,
    Partial<Pick<Tracker, "homeFigure" | "details">> {
  fields: FieldDraft[];
}

/** Leaves out the rest of a stored tracker. */
export function draftOf(tracker: TrackerDraft): TrackerDraft {
  const { name, icon, color, templateKey, dayStartHour, homeFigure = null, fields } = tracker;
  return { name, icon, color, templateKey, dayStartHour, homeFigure, fields };
}

export const nameProblems = (name: string): Problem[] =>
  lengthProblems("name", name, LIMITS.trackerName);

/** Everything wrong with a draft that can be told without the database. */
export function draftProblems(draft: TrackerDraft): Problem[] {
  const problems = nameProblems(draft.name);
  if (!/^#[0-9a-f]{6}$/i.test(draft.color)) problems.push({ path: "color", code: "invalid" });
  if (!Number.isInteger(draft.dayStartHour) || draft.dayStartHour < 0 || draft.dayStartHour > 23) {
    problems.push({ path: "dayStartHour", code: "invalid" });
  }
  return [...problems, ...fieldListProblems(draft.fields)];
}

export function fieldListProblems(fields: FieldDraft[]): Problem[] {
  const problems: Problem[] = [];
  const live = fields.filter((field) => !field.archived);
  if (live.length > LIMITS.fieldsPerTracker) {
    problems.push({
      path: "fields",
      code: "tooManyFields",
      params: { max: LIMITS.fieldsPerTracker },
    });
  }
  fields.forEach((field, index) => {
    if (field.archived) return;
    for (const problem of fieldProblems(field, live)) {
      problems.push({ ...problem, path: `fields.${index}.${problem.path}` });
    }
  });
  return problems;
}

function lengthProblems(path: string, text: string, max: number): Problem[] {
  const { length } = [...text.trim()];
  if (length === 0) return [{ path, code: "required" }];
  return length > max ? [{ path, code: "tooLong", params: { max } }] : [];
}

export function fieldProblems(field: FieldDraft, live: FieldDraft[]): Problem[] {
  const problems = lengthProblems("label", field.label, LIMITS.fieldLabel);
  const flag = (path: string, code: ProblemCode, params?: Problem["params"]) =>
    problems.push({ path, code, params });

  const namesake = live.find((other) => foldText(other.label) === foldText(field.label));
  if (problems.length === 0 && namesake !== field) flag("label", "duplicateLabel");
  if (field.unit && field.unit.length > LIMITS.unit) flag("unit", "tooLong", { max: LIMITS.unit });
  if (field.type === "number" && field.min !== null && field.max !== null) {
    if (field.min > field.max) flag("max", "maxBelowMin");
  }
  if (field.type === "rating") {
    const { min, max } = ratingRange(field);
    const isWhole = Number.isInteger(min) && Number.isInteger(max);
    if (!isWhole || min < 0 || max <= min || max > LIMITS.ratingMax) {
      flag("max", "ratingRange", { max: LIMITS.ratingMax });
    }
  }
  if (field.showWhen) {
    const code = tieProblem(field, live);
    if (code) flag("showWhen", code);
  }
  return hasOptions(field) ? [...problems, ...optionProblems(field)] : problems;
}

function tieProblem(field: FieldDraft, live: FieldDraft[]): ProblemCode | null {
  const controllerOf = (tied: FieldDraft) => live.find(({ id }) => id === tied.showWhen?.fieldId);
  const controller = controllerOf(field);
  if (!controller) return null;
  if (controller.type !== "select") return "tieNeedsSelect";
  if (field.showWhen?.options.length === 0) return "tieNeedsOption";
  let above: FieldDraft | undefined = controller;
  for (let steps = 0; above && steps < live.length; steps++) {
    if (above === field) return "tieLoops";
    above = controllerOf(above);
  }
  return null;
}

function optionProblems(field: FieldDraft): Problem[] {
  const max = LIMITS.optionsPerField;
  if (field.options.length === 0) return [{ path: "options", code: "needsOption" }];
  if (field.options.length > max)
    return [{ path: "options", code: "tooManyOptions", params: { max } }];
  const labels = field.options.map((value) => optionLabel(field, value));
  const folded = labels.map(foldText);
  return labels.flatMap((label, index): Problem[] => {
    const path = `options.${index}`;
    const problems = lengthProblems(path, label, LIMITS.optionLabel);
    if (problems.length > 0) return problems;
    if (folded.indexOf(foldText(label)) < index) return [{ path, code: "duplicateOption" }];
    const splits = field.type === "multiselect" && label.includes(";");
    return splits ? [{ path, code: "optionSemicolon" }] : [];
  });
}
