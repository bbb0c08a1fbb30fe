import type { Field } from "@/constants/model";
import type { Region } from "@/constants/units";
import type csv from "@/locales/en/csv.json";
import type { Column, Sheet } from "@/services/csv/sheet";
import type { Problem } from "@/services/errors";
import { draftProblems, type TrackerDraft } from "@/services/trackers/draft";
import { kindFieldOf } from "@/services/trackers/fields";

/**
 * What a column can be besides a field. `time` goes with an `occurredAt` that holds only dates.
 * `subject` says whom or what a row is about, in a file that may hold several children or cars.
 */
export const COLUMN_ROLES = ["occurredAt", "time", "subject", "note", "ignore"] as const;

export interface Target extends Omit<TrackerDraft, "fields"> {
  /** Null for a tracker that the import creates. */
  id: string | null;
  fields: Field[];
  /** Only its owner can add to a tracker's options or details. */
  isManaged: boolean;
  /** A new tracker shows its numbers in the file's units. */
  takesFileUnits: boolean;
}

/** A file, and everything that the user decides about its import. */
export interface Plan {
  sheet: Sheet;
  target: Target;
  region: Region;
  /** By column: a role, or a field's id. */
  uses: string[];
  /** By kind and column: `note`, `ignore` or a field's id, in place of `uses` for that kind's rows. */
  kindUses: Record<string, Record<number, string>>;
  /** By column: the id of the field that the import can create for it. */
  newFields: Record<number, string>;
  /** By select field: the option that every row gets. */
  fixed: Record<string, string>;
  /** The columns whose left-out values go into the note. */
  noted: number[];
  /** By question id. */
  answers: Record<string, string>;
}

/** Something that the file does not settle. */
export interface Question {
  id: string;
  topic: keyof typeof csv.question;
  column: string;
  example: string;
  choices: readonly string[];
  /** The field whose options are among the choices. */
  field?: Field;
  /** The user's, or one that is proposed and shown. Without it, nothing is imported. */
  answer: string | undefined;
}

export const columnsUsedAs = ({ sheet, uses }: Plan, use: string): Column[] =>
  sheet.columns.filter(({ index }) => uses[index] === use);

/** Any other column with that use is no longer imported, except that a note joins several. */
export function withUse(plan: Plan, column: number, use: string): Plan {
  const uses = plan.uses.map((other, index) => {
    if (index === column) return use;
    return other === use && use !== "note" ? "ignore" : other;
  });
  const { [use]: _replaced, ...fixed } = plan.fixed;
  return { ...plan, uses, fixed };
}

/** With null, the kind's rows use the column as all others do. */
export function withKindUse(plan: Plan, kind: string, column: number, use: string | null): Plan {
  const { [column]: _replaced, ...others } = plan.kindUses[kind] ?? {};
  const uses = use === null ? others : { ...others, [column]: use };
  return { ...plan, kindUses: { ...plan.kindUses, [kind]: uses } };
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

export const isNewField = ({ newFields }: Plan, fieldId: string): boolean =>
  Object.values(newFields).includes(fieldId);

export const newFieldOf = ({ target, newFields }: Plan, column: number): Field | undefined =>
  target.fields.find(({ id }) => id === newFields[column]);

/** A new field is created only if its column is used. */
export const plannedFields = (plan: Plan): Field[] =>
  plan.target.fields.filter(({ id }) => !isNewField(plan, id) || plan.uses.includes(id));

/** The select that decides which fields an entry has, if any depend on it. */
export function kindFieldIn(fields: readonly Field[]): Field | undefined {
  const field = kindFieldOf(fields);
  return field && fields.some(({ showWhen }) => showWhen?.fieldId === field.id) ? field : undefined;
}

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
