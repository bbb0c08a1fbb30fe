import type { TFunction } from "i18next";
import type { Field, FieldValue, TrackerWithFields, Values } from "@/constants/model";
import { TRACKER_COLORS } from "@/constants/themes";
import { poundsAndOunces, shownNumber } from "@/services/logging/amounts";
import type { WordedEntry } from "@/services/logging/templateRows";
import { type Dose, doseOf } from "@/services/medicines/dose";
import { templateOf } from "@/services/templates/registry";
import { LAST_SIDE_KEY } from "@/services/timers/sides";
import {
  faceOf,
  isMoney,
  kindFieldOf,
  kindOf,
  optionLabel,
  ratingRange,
  shownFields,
} from "@/services/trackers/fields";
import { lookOf } from "@/services/trackers/looks";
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

/** The icon of an option or of a face. */
export const valueIcon = (field: Field, value: FieldValue | undefined): string | undefined =>
  field.type === "select" && typeof value === "string"
    ? lookOf(field, value).icon
    : faceOf(field, value)?.icon;

const FACE_COLORS = {
  awful: TRACKER_COLORS.red,
  bad: TRACKER_COLORS.orange,
  okay: TRACKER_COLORS.gold,
  good: TRACKER_COLORS.olive,
  great: TRACKER_COLORS.teal,
};

export function faceColor(field: Field, value: FieldValue | undefined): string | undefined {
  const face = faceOf(field, value);
  return face && FACE_COLORS[face.name];
}

/** An entry's icon and accent: its face's, else its kind's, else its tracker's. */
export function entryLook({ fields, icon, color }: TrackerWithFields, values: Values) {
  const kindField = kindFieldOf(fields);
  const kind = kindOf(kindField?.id, values);
  const kindLook = kindField && kind !== null ? lookOf(kindField, kind) : undefined;
  const own = fields.filter(
    (field) => field !== kindField && field.id in values && (field.required || !kindField),
  );
  const first = (look: typeof valueIcon) =>
    own.map((field) => look(field, values[field.id])).find(Boolean);
  return {
    icon: first(valueIcon) ?? kindLook?.icon ?? icon,
    color: first(faceColor) ?? kindLook?.color ?? color,
  };
}

/**
 * Whether a value needs its label. `90 ml` is clear alone, but a bare `3` is not, and nor is a
 * value of one of two similar fields.
 */
function needsLabel(field: Field, value: FieldValue, shown: Field[]): boolean {
  const hasSimilarField = shown.some(
    (other) => other !== field && other.type === field.type && other.unit === field.unit,
  );
  if (field.type === "number") return field.unit === null || hasSimilarField;
  if (field.type === "duration") return hasSimilarField;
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
  return {
    kind: kindField && kind !== undefined ? textOf(kindField) : null,
    ...entryLook(tracker, values),
    details,
  };
}

/** A history row's title and the facts under it, in its template's words where it has some. */
export function describeRow(wording: Wording, tracker: TrackerWithFields, entry: WordedEntry) {
  const { fields } = tracker;
  const kind = kindOf(kindFieldOf(fields)?.id, entry.values);
  const rowWording = { ...wording, valueText: valueText.bind(null, wording) };
  const words = templateOf(tracker)?.rows?.().words?.(rowWording, fields, entry, kind);
  const values = { ...entry.values };
  for (const { id, key, archived } of fields) {
    if (key && !archived && words?.covers.includes(key)) delete values[id];
  }
  const rest = describeEntry(wording, tracker, values);
  const headline = words?.title ?? rest.kind;
  const [title = tracker.name, ...facts] = [
    ...(headline ? [headline] : []),
    ...(words?.details ?? []),
    ...rest.details,
    ...(words?.lastDetails ?? []),
  ];
  return { title, facts, ...entryLook(tracker, entry.values) };
}
