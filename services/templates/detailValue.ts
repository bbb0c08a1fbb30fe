import type { TrackerWithFields } from "@/constants/model";
import type { TemplateDetail } from "@/services/templates/template";

/** Beyond this many days from 1970, a date cannot be written. */
const MOST_DAYS = 2_000_000;

type Detailed = Pick<TrackerWithFields, "details">;

/** Undefined if it was left empty, or if another device sent something else in its place. */
export function detailValue(
  { details }: Detailed,
  { key, type }: Pick<TemplateDetail, "key" | "type">,
): string | number | undefined {
  const value = details?.[key];
  if (type === "text" || type === "select") return typeof value === "string" ? value : undefined;
  if (typeof value !== "number") return undefined;
  return type === "number" || Math.abs(value) < MOST_DAYS ? value : undefined;
}

/** A date as a `Day`, or a number in its base unit. */
export function numberDetail(
  tracker: Detailed,
  key: string,
  type: "number" | "date",
): number | null {
  const value = detailValue(tracker, { key, type });
  return typeof value === "number" ? value : null;
}
