import type { Field, FieldValue } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { createGroups, createNamedGroups } from "@/services/insights/groups";
import { COUNT } from "@/services/insights/phrases";
import { sharesOf } from "@/services/insights/series";
import { optionLabel } from "@/services/trackers/fields";

/** Counts how often each option, or each text however it was capitalised, was logged. */
export function choiceCounter(field: Field) {
  const isText = field.type === "text";
  const isKind = field.type === "select" && !field.showWhen;
  const create = (last: string) => ({ last, count: 0 });
  const choices = isText ? createNamedGroups(create) : createGroups(create);
  function count(value: FieldValue) {
    const text = String(value);
    const choice = choices.of(text);
    choice.last = text;
    choice.count++;
  }
  return {
    add({ values }: Logged) {
      const value = values[field.id] ?? null;
      if (Array.isArray(value)) value.forEach(count);
      else if (value !== null) count(value);
    },
    /** As shares of so many entries. */
    shares(whole: number) {
      const parts = [...choices.all.values()].map(({ last, count }) => ({
        label: isText ? last : optionLabel(field, last),
        value: count,
        look: isKind ? { field, option: last } : undefined,
      }));
      return sharesOf(COUNT, parts, { whole });
    },
  };
}
