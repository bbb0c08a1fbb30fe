// An export's headers are bare labels, so its name carries the units and types:
// `Piano 2025-03-10 (km) {1d 2n=km 3r=1-5}.csv`.
import { FIELD_TYPES, type Field, type FieldType, type TrackerWithFields } from "@/constants/model";
import { isMoney, ratingRange } from "@/services/trackers/fields";
import { isConvertible } from "@/services/trackers/units";
import { dayOf, dayToIso, momentAt } from "@/utils/time";

const LETTERS: Record<FieldType, string> = {
  number: "n",
  text: "t",
  select: "s",
  multiselect: "m",
  boolean: "b",
  duration: "d",
  datetime: "w",
  rating: "r",
};

/** A file system allows 255, and a backup or a download may add to the name. */
const LONGEST_NAME_BYTES = 230;

const escapeUnit = (unit: string) =>
  unit.replace(
    /[^\w$.\u00a1-\uffff-]/g,
    (mark) => `+${mark.charCodeAt(0).toString(16).padStart(2, "0")}`,
  );

const unescapeUnit = (text: string) =>
  text.replace(/\+([\da-f]{2})/g, (_, code) => String.fromCharCode(Number.parseInt(code, 16)));

/** A capital marks a number that is a reading, and a rating that is drawn as faces. */
function describe(field: Field, position: number): string {
  const { type, unit, aggregate, faces } = field;
  const isMarked = type === "number" ? aggregate === "reading" : type === "rating" && faces;
  const { min, max } = ratingRange(field);
  const detail = type === "rating" ? `${min}-${max}` : type === "number" && escapeUnit(unit ?? "");
  const letter = isMarked ? LETTERS[type].toUpperCase() : LETTERS[type];
  return `${position}${letter}${detail ? `=${detail}` : ""}`;
}

export function csvFileName(
  { name, fields }: Pick<TrackerWithFields, "name" | "fields">,
  now: number,
): string {
  const listed = fields.filter(
    (field) => isConvertible(field.unit) || (field.key && isMoney(field)),
  );
  const units = [...new Set(listed.map(({ unit }) => escapeIfMoney(unit)))].filter(Boolean);
  const day = dayToIso(dayOf(momentAt(now)));
  const stem = `${name} ${day}${units.length > 0 ? ` (${units.join(", ")})` : ""}`;
  // A template's own fields are known by their labels.
  const types = fields.flatMap((field, index) => (field.key ? [] : describe(field, index + 1)));
  const full = `${stem} {${types.join(" ")}}.csv`;
  const fits = new TextEncoder().encode(full).length <= LONGEST_NAME_BYTES;
  return types.length > 0 && fits ? full : `${stem}.csv`;
}

const escapeIfMoney = (unit: string | null) =>
  isConvertible(unit) ? unit : escapeUnit(unit ?? "");

/** The name without what an export adds to it. */
export const trackerNameIn = (fileName: string): string =>
  fileName.replace(/( \d{4}-\d\d-\d\d.*)?\.\w+$/, "");

export const unitsIn = (fileName: string): string[] =>
  [...fileName.matchAll(/\(([^()]+)\)/g)].flatMap(([, list = ""]) =>
    list.split(", ").map(unescapeUnit),
  );

/** What the name says about the field in a column, counted from 0. */
export function fieldIn(fileName: string, column: number): Partial<Field> | undefined {
  const list = /\{([^{}]+)\}[^{}]*$/.exec(fileName)?.[1] ?? "";
  const [, letter = "", detail = ""] =
    new RegExp(`(?:^| )${column}([a-z])(?:=(\\S+))?`, "i").exec(list) ?? [];
  const type = FIELD_TYPES.find((type) => LETTERS[type] === letter.toLowerCase());
  const isMarked = letter !== letter.toLowerCase();
  if (type === "number") {
    return { type, unit: unescapeUnit(detail) || null, aggregate: isMarked ? "reading" : "total" };
  }
  const [min = 1, max = 5] = detail.match(/\d+/g)?.map(Number) ?? [];
  return type === "rating" ? { type, min, max, faces: isMarked } : type && { type };
}
