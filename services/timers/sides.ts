import type { Field, Timer, Values } from "@/constants/model";
import { durationFields, fieldByKey } from "@/services/trackers/fields";

// Its options' values are the keys of the duration fields that they stand for.
export const LAST_SIDE_KEY = "lastSide";

/** What a stopped timer knows of the side that it ended on. */
export function lastSideValues(fields: readonly Field[], timer: Timer): Values {
  const lastSide = fieldByKey(fields, LAST_SIDE_KEY);
  const side = fields.find(({ id }) => id === timer.fieldId)?.key;
  return lastSide && side && lastSide.options.includes(side) ? { [lastSide.id]: side } : {};
}

/** The duration field that an entry ended on: the one it names, or the only one it filled. */
function lastSideField(fields: readonly Field[], values: Values): Field | undefined {
  const sides = durationFields(fields, values);
  const lastSide = fieldByKey(fields, LAST_SIDE_KEY);
  const named = lastSide && sides.find(({ key }) => key === values[lastSide.id]);
  const filled = sides.filter(({ id }) => Number(values[id]) > 0);
  return named ?? (filled.length === 1 ? filled[0] : undefined);
}

/** The side whose turn it is after an entry with these values. */
export function nextSideField(fields: readonly Field[], values: Values): Field | undefined {
  const last = lastSideField(fields, values);
  const lastSide = fields.find(({ key }) => key === LAST_SIDE_KEY);
  if (!last?.key || !lastSide?.options.includes(last.key)) return undefined;
  return durationFields(fields, values).find(
    ({ key }) => key !== null && key !== last.key && lastSide.options.includes(key),
  );
}
