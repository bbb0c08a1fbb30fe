import type { Field, FieldValue } from "@/constants/model";
import type { ProblemCode } from "@/services/errors";
import { parseAmount, poundsAndOunces, shownNumber } from "@/services/logging/amounts";
import { type DecimalMark, numberToTyped, parseNumber, sum } from "@/utils/numbers";

/** What an input holds: numbers as typed, in the unit shown. Null when it is empty. */
export type InputValue = FieldValue | null;

const SECONDS_IN = [3600, 60, 1];

function numberInput(field: Field, value: number, mark: DecimalMark): string {
  const weight = poundsAndOunces(field, value);
  return weight?.ounces
    ? `${weight.pounds} lb ${numberToTyped(weight.ounces, mark)} oz`
    : numberToTyped(shownNumber(value, field.unit), mark);
}

export function toInput(
  field: Field,
  value: FieldValue | undefined,
  mark: DecimalMark,
): InputValue {
  if (typeof value !== "number") return value ?? null;
  if (field.type === "number") return numberInput(field, value, mark);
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
    const value = parseAmount(String(input), field.unit, mark);
    return value === null ? { problem: "notANumber" } : { value };
  }
  if (field.type === "duration" && Array.isArray(input)) {
    if (input.every((part) => part.trim() === "")) return {};
    const parts = input.map((part) => (part.trim() === "" ? 0 : (parseNumber(part, mark) ?? -1)));
    if (parts.some((part) => part < 0)) return { problem: "notADuration" };
    return { value: Math.round(sum(parts.map((part, index) => part * (SECONDS_IN[index] ?? 0)))) };
  }
  return { value: typeof input === "string" ? input.trim() : input };
}
