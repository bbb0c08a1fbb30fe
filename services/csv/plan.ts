import type { Field } from "@/constants/model";
import type { Region } from "@/constants/units";
import type { Column, Sheet } from "@/services/csv/sheet";
import type { Problem } from "@/services/errors";
import { draftProblems, type TrackerDraft } from "@/services/trackers/draft";

/** What a column can be besides a field. `time` goes with an `occurredAt` that holds only dates. */
export const COLUMN_ROLES = ["occurredAt", "time", "note", "ignore"] as const;

export interface Target extends Omit<TrackerDraft, "fields"> {
  /** Null for a tracker that the import creates. */
  id: string | null;
  fields: Field[];
  /** Only its owner can add to a tracker's options. */
  canAddOptions: boolean;
  /** A new tracker shows its numbers in the file's units. */
  takesFileUnits: boolean;
}

/** Everything that the user decides about an import. */
export interface Plan {
  target: Target;
  region: Region;
  /** By column: a role, or a field's id. */
  uses: string[];
  /** By select field: the option that every row gets. */
  fixed: Record<string, string>;
  /** By question id. */
  answers: Record<string, string>;
}

/** Something that the file does not settle. */
export interface Question {
  id: string;
  topic: "dateOrder" | "decimalMark" | "twoParts" | "timeUnit" | "unit" | "price" | "kind";
  column: string;
  example: string;
  choices: readonly string[];
  /** The user's, or one that is proposed and shown. Without it, nothing is imported. */
  answer: string | undefined;
}

export const columnsUsedAs = ({ columns }: Sheet, { uses }: Plan, use: string): Column[] =>
  columns.filter(({ index }) => uses[index] === use);

/** Whatever had that use gives it up, but for the note, which can join several columns. */
export function withUse(plan: Plan, column: number, use: string): Plan {
  const uses = plan.uses.map((other, index) => {
    if (index === column) return use;
    return other === use && use !== "note" ? "ignore" : other;
  });
  const { [use]: _replaced, ...fixed } = plan.fixed;
  return { ...plan, uses, fixed };
}

export function withFixed(plan: Plan, fieldId: string, value: string | null): Plan {
  const { [fieldId]: _replaced, ...fixed } = plan.fixed;
  if (value === null) return { ...plan, fixed };
  const uses = plan.uses.map((use) => (use === fieldId ? "ignore" : use));
  return { ...plan, uses, fixed: { ...fixed, [fieldId]: value } };
}

export const withAnswer = (plan: Plan, id: string, answer: string): Plan => ({
  ...plan,
  answers: { ...plan.answers, [id]: answer },
});

export function withField(plan: Plan, field: Field): Plan {
  const fields = plan.target.fields.map((other) => (other.id === field.id ? field : other));
  return { ...plan, target: { ...plan.target, fields } };
}

/** A tracker made from the file's columns has only the fields that are used. */
export const isFromColumns = ({ id, templateKey }: Target): boolean =>
  id === null && templateKey === "none";

export const plannedFields = ({ target, uses }: Plan): Field[] =>
  target.fields.filter(({ id }) => !isFromColumns(target) || uses.includes(id));

/** The selects that no column fills. */
export const fixableFields = (plan: Plan): Field[] =>
  plannedFields(plan).filter(
    ({ id, type, archived }) => type === "select" && !archived && !plan.uses.includes(id),
  );

/** What stops a new tracker from being made. A field's problems have its id as their path. */
export function targetProblems(plan: Plan): Problem[] {
  if (plan.target.id !== null) return [];
  const fields = plannedFields(plan);
  return draftProblems({ ...plan.target, fields }).map((problem) => {
    const field = fields[Number(problem.path.split(".")[1])];
    return field ? { ...problem, path: field.id } : problem;
  });
}
