import * as v from "valibot";

/** Part of the tracker's record. */
export interface Goal {
  id: string;
}

/** Checks a goal from another device, and keeps whatever a later release added to it. */
export const goalSchema: v.GenericSchema<unknown, Goal> = v.looseObject({ id: v.string() });
