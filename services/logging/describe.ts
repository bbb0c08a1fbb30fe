import type { TFunction } from "i18next";
import type { Field, FieldValue, TrackerWithFields, Values } from "@/constants/model";
import { poundsAndOunces, shownNumber } from "@/services/logging/amounts";
import { type Dose, doseOf } from "@/services/medicines/dose";
import { optionIcon } from "@/services/templates/registry";
import { LAST_SIDE_KEY } from "@/services/timers/sides";
import {
  faceOf,
  isMoney,
  kindFieldOf,
  optionLabel,
  ratingRange,
  shownFields,
} from "@/services/trackers/fields";
import type { Format } from "@/utils/format";
import { decimalsOf } from "@/utils/numbers";
import { momentAt } from "@/utils/time";

export interface Wording {
  format: Format;
  t: TFunction<"logging">;
}

/** A stored number with its unit, and with every digit that was typed. */
export function numberText(
  { format }: Pick<Wording, "format">,
  field: Field,
  value: number,
): string {
  const weight = poundsAndOunces(field, value);
  if (weight?.ounces) {
    const ounces = format.quantity(weight.ounces, "oz", decimalsOf(weight.ounces));
    return `${format.quantity(weight.pounds, "lb")} ${ounces}`;
  }
  const shown = shownNumber(value, field.unit);
  const write = isMoney(field) ? format.money : format.quantity;
  return write(shown, field.unit, Math.max(2, decimalsOf(shown)));
}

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
  return numberText({ format }, field, value);
}

/** The templates' dose units whose labels are plurals. */
const COUNTED_UNITS = ["tablets", "drops", "puffs"] as const;

export function doseText({ format, t }: Wording, { amount, unit }: Dose): string {
  const counted = COUNTED_UNITS.find(
    (key) => amount === 1 && t(`options.${key}`, { ns: "templates" }) === unit,
  );
  return format.quantity(amount, counted ? t(`value.justOne.${counted}`) : unit, 6);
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

/** A template's switches, such as Partial fill, mark exceptions: they are worth a word only when on. */
export const showsNo = ({ key, required }: Field): boolean => key === null || required;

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
    if (dose && field.key === "doseUnit") return [];
    if (value === false) return showsNo(field) ? [`${field.label}: ${textOf(field)}`] : [];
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
