import type { Field } from "@/constants/model";
import type { Criterion, Schedule } from "@/constants/schedule";
import { fieldByKey } from "@/services/trackers/fields";

/** A template's medicine fields. Null once the one that holds the name is archived. */
export function medicineFields(fields: readonly Field[]) {
  const name = fieldByKey(fields, "medicine");
  if (name?.type !== "text") return null;
  return { name, dose: fieldByKey(fields, "dose"), unit: fieldByKey(fields, "doseUnit") };
}

/** The medicine that a schedule is for, if it is for one. */
export function medicineOf(fields: readonly Field[], { match }: Pick<Schedule, "match">) {
  const nameId = medicineFields(fields)?.name.id;
  return match.find(({ fieldId }) => fieldId === nameId)?.anyOf[0];
}

/** What the doses of one medicine have in common, or with no name those of every medicine. */
export function medicineMatch(fields: readonly Field[], name?: string): Criterion[] | null {
  const field = medicineFields(fields)?.name;
  if (!field) return null;
  const tie = field.showWhen;
  return [
    ...(tie ? [{ fieldId: tie.fieldId, anyOf: tie.options }] : []),
    ...(name === undefined ? [] : [{ fieldId: field.id, anyOf: [name] }]),
  ];
}
