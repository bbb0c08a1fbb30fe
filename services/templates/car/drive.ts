import type { TrackerWithFields } from "@/constants/model";

/** What its owner said that the car runs on. */
export const isElectric = ({ details }: Pick<TrackerWithFields, "details">): boolean =>
  details?.drive === "electric";

/** Undefined for a car that takes only fuel. */
export function chargingQuickAdds(tracker: Pick<TrackerWithFields, "details">) {
  if (isElectric(tracker)) return [{ type: "charge" }, { type: "service" }];
  if (tracker.details?.drive !== "plugIn") return undefined;
  return [{ type: "charge" }, { type: "fuel" }, { type: "service" }];
}
