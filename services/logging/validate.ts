import { dequal } from "dequal";
import { LIMITS } from "@/constants/limits";
import type { Entry, Field, FieldValue } from "@/constants/model";
import type { Problem } from "@/services/errors";
import { isEmptyValue, isRequired, ratingRange, shownFields } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { HOUR } from "@/utils/time";

type Fault = Omit<Problem, "path"> | null;

const INVALID: Fault = { code: "invalid" };
const EARLIEST = Date.UTC(1900, 0, 1);

function numberFault(field: Field, value: number): Fault {
  // Compared as shown, so that a bound typed in one unit admits the same number typed again.
  const shown = (base: number | null) => (base === null ? null : fromBase(base, field.unit));
  const typed = fromBase(value, field.unit);
  if (!(Math.abs(typed) <= LIMITS.numberMagnitude)) return { code: "numberTooLarge" };
  const [min, max] = [shown(field.min), shown(field.max)];
  if ((min === null || typed >= min) && (max === null || typed <= max)) return null;
  if (min !== null && max !== null) return { code: "outOfRange", params: { min, max } };
  if (min !== null) return { code: "belowMin", params: { min } };
  return { code: "aboveMax", params: { max: Number(max) } };
}

// A removed option keeps its label, and entries that hold it can still be edited.
const isOption = (field: Field, value: unknown) =>
  typeof value === "string" &&
  (field.options.includes(value) || Object.hasOwn(field.optionLabels, value));

const textFault = (text: string, max: number): Fault =>
  text.length > max && [...text].length > max ? { code: "tooLong", params: { max } } : null;

function valueFault(field: Field, value: FieldValue): Fault {
  switch (field.type) {
    case "number":
      return typeof value === "number" ? numberFault(field, value) : { code: "notANumber" };
    case "text":
      return typeof value === "string" ? textFault(value, LIMITS.textValue) : INVALID;
    case "select":
      return isOption(field, value) ? null : INVALID;
    case "multiselect":
      return Array.isArray(value) && value.every((item) => isOption(field, item)) ? null : INVALID;
    case "boolean":
      return typeof value === "boolean" ? null : INVALID;
    case "datetime":
      return typeof value === "string" && !Number.isNaN(Date.parse(value)) ? null : INVALID;
    case "duration":
      if (typeof value !== "number" || !Number.isInteger(value) || value < 0) {
        return { code: "notADuration" };
      }
      return value > LIMITS.durationSeconds ? { code: "durationTooLong" } : null;
    case "rating": {
      const { min, max } = ratingRange(field);
      const fits = Number.isInteger(value) && Number(value) >= min && Number(value) <= max;
      return fits ? null : { code: "outOfRange", params: { min, max } };
    }
  }
}

export const fitsField = (field: Field, value: FieldValue): boolean =>
  valueFault(field, value) === null;

function timeFault(instant: number, now: number): Fault {
  if (!(instant >= EARLIEST)) return { code: "badDate" };
  return instant > now + LIMITS.futureHours * HOUR ? { code: "future" } : null;
}

type Checked = Pick<Entry, "occurredAt" | "values">;

function requiredFields(fields: readonly Field[], { values }: Checked): Field[] {
  return shownFields(fields, values).filter((field) => isRequired(fields, field, values));
}

/**
 * The rules of an entry, for the editor, quick-add and import alike. Paths are field ids.
 * What is unchanged from `before` passes, since the field's rules may be newer than the entry.
 */
export function entryProblems(
  fields: readonly Field[],
  entry: Checked & Pick<Entry, "note"> & { photoIds?: string[] },
  now: number,
  before?: Checked,
): Problem[] {
  const problems: Problem[] = [];
  const report = (path: string, fault: Fault) => fault && problems.push({ path, ...fault });
  const shown = shownFields(fields, entry.values);
  const wasRequired = before ? requiredFields(fields, before) : [];

  for (const field of before ? fields : shown) {
    const value = entry.values[field.id];
    const isUnchanged = before !== undefined && dequal(value, before.values[field.id]);
    if (value !== undefined && !isEmptyValue(value)) {
      if (!isUnchanged) report(field.id, valueFault(field, value));
    } else if (shown.includes(field) && isRequired(fields, field, entry.values)) {
      if (!isUnchanged || !wasRequired.includes(field)) report(field.id, { code: "required" });
    }
  }
  if (entry.occurredAt !== before?.occurredAt)
    report("occurredAt", timeFault(entry.occurredAt, now));
  report("note", textFault(entry.note, LIMITS.note));
  if ((entry.photoIds?.length ?? 0) > LIMITS.photosPerEntry) {
    report("photos", { code: "tooManyPhotos", params: { max: LIMITS.photosPerEntry } });
  }
  return problems;
}
