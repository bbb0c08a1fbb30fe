import type { Field } from "@/constants/model";
import { optionLabel } from "@/services/trackers/fields";

/** A field's options, and any removed one that is still chosen, so that it can be taken off. */
export const optionChips = (field: Field, chosen: readonly string[] = []) =>
  [...new Set([...field.options, ...chosen])].map((value) => ({
    value,
    label: optionLabel(field, value),
  }));
