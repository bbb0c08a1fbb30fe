import { isCurrencySign } from "@/constants/currencies";
import { FACES } from "@/constants/kindIcons";
import { type Field, type FieldValue, KIND_FIELD_KEY, type Values } from "@/constants/model";

/** A stored field, or one in the Builder's draft. */
type AnyField = Omit<Field, "trackerId" | "sortIndex">;

export const liveFields = <F extends AnyField>(fields: readonly F[]): F[] =>
  fields.filter((field) => !field.archived);

/** A template's field, unless it was archived or removed. */
export const fieldByKey = <F extends AnyField>(fields: readonly F[], key: string): F | undefined =>
  fields.find((field) => field.key === key && !field.archived);

export const optionLabel = (field: Pick<Field, "optionLabels">, value: string): string =>
  (Object.hasOwn(field.optionLabels, value) ? field.optionLabels[value] : undefined) ?? value;

export const hasOptions = ({ type }: Pick<Field, "type">): boolean =>
  type === "select" || type === "multiselect";

/** As chosen in the Builder or, until then, as its unit suggests. */
export const isMoney = ({ type, money, unit }: Pick<Field, "type" | "money" | "unit">): boolean =>
  type === "number" && (money ?? isCurrencySign(unit ?? ""));

export const ratingRange = ({ min, max }: Pick<Field, "min" | "max">) => ({
  min: min ?? 1,
  max: max ?? 5,
});

export function ratingSteps(field: Field): number[] {
  const { min, max } = ratingRange(field);
  return Array.from({ length: max - min + 1 }, (_, step) => min + step);
}

/** The select whose options are the tracker's kinds: the one that other fields depend on, or the first. */
export function kindFieldOf<F extends AnyField>(fields: readonly F[]): F | undefined {
  const live = liveFields(fields);
  const roots = live.filter((field) => field.type === "select" && !field.showWhen);
  return (
    roots.find((root) => root.key === KIND_FIELD_KEY) ??
    roots.find((root) => live.some((field) => field.showWhen?.fieldId === root.id)) ??
    roots[0]
  );
}

/**
 * The kinds for which a field shows, following `showWhen` through any other selects. Null if it
 * shows for all.
 */
export function kindsOf(fields: readonly AnyField[], field: AnyField): string[] | null {
  const kindFieldId = kindFieldOf(fields)?.id;
  let tied: AnyField | undefined = field;
  for (let steps = 0; tied?.showWhen && steps < fields.length; steps++) {
    const { fieldId, options }: NonNullable<Field["showWhen"]> = tied.showWhen;
    if (fieldId === kindFieldId) return options;
    tied = fields.find(({ id, archived }) => id === fieldId && !archived);
  }
  return null;
}

export function kindOf(kindFieldId: string | null | undefined, values: Values): string | null {
  const value = kindFieldId ? values[kindFieldId] : undefined;
  return typeof value === "string" ? value : null;
}

const controllerOf = (fields: readonly Field[], { showWhen }: Field) =>
  fields.find((field) => field.id === showWhen?.fieldId && !field.archived);

/** A field whose select was archived always shows, so that it can still be filled. */
export function isShown(
  fields: readonly Field[],
  field: Field,
  values: Values,
  depth = 0,
): boolean {
  if (!field.showWhen) return true;
  const controller = controllerOf(fields, field);
  // The depth limit ends a cycle of `showWhen` conditions, which concurrent edits on two devices
  // can create.
  if (!controller || depth > fields.length) return true;
  const chosen = values[controller.id];
  return (
    typeof chosen === "string" &&
    field.showWhen.options.includes(chosen) &&
    isShown(fields, controller, values, depth + 1)
  );
}

/** The live fields that apply, given the selects in `values`. */
export const shownFields = (fields: readonly Field[], values: Values): Field[] =>
  fields.filter((field) => !field.archived && isShown(fields, field, values));

/** For a field that shows. */
export function isRequired(fields: readonly Field[], field: Field, values: Values): boolean {
  if (!field.required || !field.showWhen) return field.required;
  const controller = controllerOf(fields, field);
  return !!controller && !field.showWhen.optionalFor.includes(String(values[controller.id]));
}

export const durationFields = (fields: readonly Field[], values: Values): Field[] =>
  shownFields(fields, values).filter((field) => field.type === "duration");

export const isEmptyValue = (value: FieldValue | undefined): boolean =>
  value === undefined || value === "" || (Array.isArray(value) && value.length === 0);

/** The face for a rating's step, if the field is drawn as five faces. */
export function faceOf(field: Field, value: FieldValue | undefined) {
  const { min, max } = ratingRange(field);
  return field.faces && max - min + 1 === FACES.length ? FACES[Number(value) - min] : undefined;
}
