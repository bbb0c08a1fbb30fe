import type { Transaction } from "@/db/database";
import { valuePath } from "@/db/entries";
import { findTrackerRow, listFields } from "@/db/trackers";
import { kindFieldOf } from "@/services/trackers/fields";

/** Keeps `entries.kind` true. Call it in any transaction that writes a tracker's fields. */
export async function refreshKindIndex(tx: Transaction, trackerId: string): Promise<void> {
  const kindFieldId = kindFieldOf(await listFields(tx, trackerId))?.id ?? null;
  if ((await findTrackerRow(tx, trackerId))?.kindFieldId === kindFieldId) return;
  await tx.query("update trackers set kindFieldId = ? where id = ?", [kindFieldId, trackerId]);
  await tx.query(
    `update entries set kind = json_extract("values", ?) where trackerId = ? and deleted = 0`,
    [kindFieldId && valuePath(kindFieldId), trackerId],
  );
  tx.touch("trackers", trackerId);
  tx.touch("entries", trackerId);
}
