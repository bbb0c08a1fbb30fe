// What the templates write their fields with.
import { type Field, KIND_FIELD_KEY } from "@/constants/model";
import type { REGIONAL_UNITS } from "@/constants/units";

/** Labels come from the `templates` strings, by field key and option value. */
export interface TemplateField
  extends Pick<Field, "type">,
    Partial<Pick<Field, "unit" | "options" | "min" | "max" | "required" | "aggregate" | "faces">> {
  key: string;
  /** Takes its unit from the region. */
  measures?: keyof typeof REGIONAL_UNITS | "money";
  /** The options of Type under which it shows. */
  kinds?: string[];
  optionalFor?: string[];
}

export const kindField = (...options: string[]): TemplateField => ({
  key: KIND_FIELD_KEY,
  type: "select",
  required: true,
  options,
});

/** A number that adds up over a day. */
export const amount = (key: string, rest: Partial<TemplateField>): TemplateField => ({
  key,
  type: "number",
  min: 0,
  ...rest,
});

/** A number that stands alone, as a weight does. */
export const reading = (key: string, rest: Partial<TemplateField>) =>
  amount(key, { aggregate: "reading", ...rest });

export const medicineFields = (kind: string): TemplateField[] => [
  { key: "medicine", type: "text", required: true, kinds: [kind] },
  amount("dose", { kinds: [kind] }),
  {
    key: "doseUnit",
    type: "select",
    options: ["mg", "ml", "tablets", "drops", "puffs", "iu"],
    kinds: [kind],
  },
];
