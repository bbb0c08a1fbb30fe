import type { LabelledProps } from "@/components/ui/Labelled";
import { DAY, MINUTE, momentAt, wallClock } from "@/utils/time";

export type PickedParts = "datetime" | "date" | "time";

export interface DateTimeFieldProps extends LabelledProps {
  /** The local date and time, encoded as milliseconds. Read it with the UTC getters. */
  wall: number | null;
  /** Called only when the user picks something else. */
  onChange: (wall: number, picked: PickedParts) => void;
  /** If given, a button empties the field. */
  onClear?: () => void;
  mode?: PickedParts;
  disabled?: boolean;
}

const timeOfDay = (wall: number) => wall - Math.floor(wall / DAY) * DAY;
const minuteOf = (wall: number) => Math.floor(timeOfDay(wall) / MINUTE) * MINUTE;

/** What an empty field starts from: now, or the start of today if it has no time. */
export function startingWall(mode: DateTimeFieldProps["mode"]): number {
  const now = wallClock(momentAt(Date.now()));
  return now - timeOfDay(now) + (mode === "date" ? 0 : minuteOf(now));
}

/** Takes the picked parts and keeps the rest, down to seconds that no picker shows. */
export function withPicked(
  wall: number,
  picked: number,
  parts: DateTimeFieldProps["mode"],
): number {
  const day = parts === "time" ? wall : picked;
  const keepsTime = parts === "date" || minuteOf(picked) === minuteOf(wall);
  return day - timeOfDay(day) + (keepsTime ? timeOfDay(wall) : minuteOf(picked));
}
