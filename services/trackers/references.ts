// When a number field's unit is set or corrected, updates the schedules, goals and other things
// that refer to it, so that their amounts keep their digits.
import { dequal } from "dequal";
import type { Values } from "@/constants/model";
import { isKnownRule, type Schedule } from "@/constants/schedule";
import type { Transaction } from "@/db/database";
import { reviseRow } from "@/db/records";
import { trackers } from "@/db/schema/records";
import { findTrackerRow } from "@/db/trackers";
import { retargetGoals } from "@/services/goals/rules";
import { retargetButtons } from "@/services/logging/buttonLayout";
import { type Measured, withSameDigits, withValueMoved } from "@/services/trackers/meaning";

type Version = Pick<Schedule, "rule" | "values">;

function followedVersion<Own extends Version>(version: Own, from: Measured, to: Measured): Own {
  const { rule } = version;
  const values: Values = withValueMoved(version.values, from, to);
  if (!isKnownRule(rule) || rule.type !== "service" || rule.meterFieldId !== from.id) {
    return { ...version, values };
  }
  const convert = withSameDigits(from, to);
  const followed = {
    ...rule,
    meterFieldId: to.id,
    // A distance is the difference of two readings.
    distance: rule.distance === null ? null : convert(rule.distance) - convert(0),
    lastReading: rule.lastReading === null ? null : convert(rule.lastReading),
  };
  return { ...version, values, rule: followed };
}

/** `to` may be the same field, in its new unit. */
export async function moveReferences(
  tx: Transaction,
  trackerId: string,
  from: Measured,
  to: Measured,
): Promise<void> {
  const row = await findTrackerRow(tx, trackerId);
  if (!row) return;
  const convert = withSameDigits(from, to);
  await retargetButtons(tx, trackerId, from.id, to.id, convert);
  const changes = {
    schedules: row.schedules.map((schedule) => ({
      ...followedVersion(schedule, from, to),
      ...(schedule.earlier && {
        earlier: schedule.earlier.map((version) => followedVersion(version, from, to)),
      }),
    })),
    goals: row.goals && retargetGoals(row.goals, from.id, to.id, convert),
    homeFigure: row.homeFigure?.replace(from.id, to.id) ?? null,
  };
  if (!dequal({ ...row, ...changes }, row)) await reviseRow(tx, trackers, row, changes);
}
