import { dequal } from "dequal";
import { reviseRow } from "@/db/records";
import { trackers } from "@/db/schema/records";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { trackerToManage } from "@/services/trackers/access";

const PROPERTIES = ["name", "details", "goals", "schedules"] as const;

/**
 * Runs a change to a tracker's name, details, goals or schedules, and returns what takes it back.
 * That is refused if the same property has changed again, since it would discard the later change.
 */
export async function changeWithUndo(
  ctx: Context,
  trackerId: string,
  change: () => Promise<unknown>,
): Promise<() => Promise<void>> {
  const read = () => ctx.db.read((session) => trackerToManage(session, trackerId));
  const before = await read();
  await change();
  const after = await read();
  const changed = PROPERTIES.filter((name) => !dequal(before[name], after[name]));
  return () =>
    ctx.db.write(async (tx) => {
      const { fields: _fields, ...row } = await trackerToManage(tx, trackerId);
      if (changed.some((name) => !dequal(row[name], after[name]))) throw refusal("changedSince");
      await reviseRow(
        tx,
        trackers,
        row,
        Object.fromEntries(changed.map((name) => [name, before[name]])),
      );
    });
}
