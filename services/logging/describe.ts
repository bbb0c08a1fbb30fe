import type { TFunction } from "i18next";
import type { Field, FieldValue, TrackerWithFields, Values } from "@/constants/model";
import { type Dose, doseOf } from "@/services/medicines/dose";
import { optionIcon } from "@/services/templates/registry";
import { LAST_SIDE_KEY } from "@/services/timers/sides";
import {
  faceOf,
  kindFieldOf,
  optionLabel,
  ratingRange,
  shownFields,
} from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import type { Format } from "@/utils/format";
import { momentAt } from "@/utils/time";

export interface Wording {
  format: Format;
  t: TFunction<"logging">;
}

/** Small numbers, such as a dose of 0.125, need their digits. */
const decimalsFor = (value: number) => (Math.abs(value) < 10 ? 3 : 2);

export function valueText({ format, t }: Wording, field: Field, value: FieldValue): string {
  if (Array.isArray(value)) return value.map((option) => optionLabel(field, option)).join(", ");
  if (typeof value === "boolean") return t(value ? "value.yes" : "value.no");
  if (typeof value === "string") {
    const instant = field.type === "datetime" ? Date.parse(value) : Number.NaN;
    if (!Number.isNaN(instant)) return format.dateTime(momentAt(instant));
    return field.type === "select" ? optionLabel(field, value) : value;
  }
  if (field.type === "duration") return format.duration(value);
  if (field.type === "rating") {
    const face = faceOf(field, value);
    return face
      ? t(`faces.${face.name}`)
      : t("value.rating", { value, max: ratingRange(field).max });
  }
  const shown = fromBase(value, field.unit);
  const isAsTyped = shown === Number(shown.toFixed(3));
  return format.quantity(shown, field.unit, isAsTyped ? decimalsFor(shown) : 2);
}

/** The templates' dose units whose labels are plurals. */
const COUNTED_UNITS = ["tablets", "drops", "puffs"] as const;

export function doseText({ format, t }: Wording, { amount, unit }: Dose): string {
  const counted = COUNTED_UNITS.find(
    (key) => amount === 1 && t(`options.${key}`, { ns: "templates" }) === unit,
  );
  return format.quantity(amount, counted ? t(`value.justOne.${counted}`) : unit, 4);
}

/** The icon of a template's option or of a face. */
export const valueIcon = (field: Field, value: FieldValue | undefined): string | undefined =>
  faceOf(field, value)?.icon ?? (field.key ? optionIcon(value) : undefined);

/** `90 ml` says what it is. A bare `3` needs its label, and so does one of two like fields. */
function needsLabel(field: Field, value: FieldValue, shown: Field[]): boolean {
  const hasTwin = shown.some(
    (other) => other !== field && other.type === field.type && other.unit === field.unit,
  );
  if (field.type === "number") return field.unit === null || hasTwin;
  if (field.type === "duration") return hasTwin;
  if (field.type === "rating") return faceOf(field, value) === undefined;
  return field.type === "datetime" || field.key === LAST_SIDE_KEY;
}

/** An entry in a few words: its kind, an icon, and its other values, archived ones too. */
export function describeEntry(wording: Wording, tracker: TrackerWithFields, values: Values) {
  const kindField = kindFieldOf(tracker.fields);
  const kind = kindField && values[kindField.id];
  const filled = tracker.fields.filter(
    (field) => field !== kindField && values[field.id] !== undefined,
  );
  const shown = shownFields(tracker.fields, values);
  const dose = doseOf(tracker.fields, values);
  const textOf = (field: Field) => valueText(wording, field, values[field.id] ?? "");

  const details = filled.flatMap((field) => {
    const value = values[field.id] ?? false;
    if (value === false || (dose && field.key === "doseUnit")) return [];
    if (value === true) return [field.label];
    if (field.key === "dose" && dose?.unit) return [doseText(wording, dose)];
    return [needsLabel(field, value, shown) ? `${field.label} ${textOf(field)}` : textOf(field)];
  });
  const icons = [
    ...filled.filter(({ required }) => required),
    ...(kindField ? [kindField] : []),
  ].map((field) => valueIcon(field, values[field.id]));
  return {
    kind: kindField && kind !== undefined ? textOf(kindField) : null,
    icon: icons.find(Boolean) ?? tracker.icon,
    details,
  };
}
