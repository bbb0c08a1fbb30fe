import type { Field, FieldValue } from "@/constants/model";
import type { ProblemCode } from "@/services/errors";
import { fromBase, toBase } from "@/services/trackers/units";
import { type DecimalMark, numberToTyped, parseNumber, sum } from "@/utils/numbers";

/** What an input holds: numbers as typed, in the unit shown. Null when it is empty. */
export type InputValue = FieldValue | null;

const SECONDS_IN = [3600, 60, 1];

/** A number converted from another unit has no last digit, so the editor shows two decimals. */
function shownNumber(value: number, unit: string | null): number {
  const shown = fromBase(value, unit);
  const isConverted = shown !== value && shown !== Number(shown.toFixed(6));
  return isConverted ? Number(shown.toFixed(2)) : shown;
}

export function toInput(
  field: Field,
  value: FieldValue | undefined,
  mark: DecimalMark,
): InputValue {
  if (typeof value !== "number") return value ?? null;
  if (field.type === "number") return numberToTyped(shownNumber(value, field.unit), mark);
  if (field.type !== "duration") return value;
  const parts = [Math.floor(value / 3600), Math.floor(value / 60) % 60, value % 60];
  return parts.map((part, index) => (part > 0 || (value === 0 && index === 1) ? `${part}` : ""));
}

export function fromInput(
  field: Field,
  input: InputValue | undefined,
  mark: DecimalMark,
): { value?: FieldValue; problem?: ProblemCode } {
  if (input === null || input === undefined) return {};
  if (field.type === "number") {
    if (String(input).trim() === "") return {};
    const typed = parseNumber(String(input), mark);
    return typed === null ? { problem: "notANumber" } : { value: toBase(typed, field.unit) };
  }
  if (field.type === "duration" && Array.isArray(input)) {
    if (input.every((part) => part.trim() === "")) return {};
    const parts = input.map((part) => (part.trim() === "" ? 0 : (parseNumber(part, mark) ?? -1)));
    if (parts.some((part) => part < 0)) return { problem: "notADuration" };
    return { value: Math.round(sum(parts.map((part, index) => part * (SECONDS_IN[index] ?? 0)))) };
  }
  return { value: typeof input === "string" ? input.trim() : input };
}
