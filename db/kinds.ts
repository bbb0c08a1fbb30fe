import type { Transaction } from "@/db/database";
import { valuePath } from "@/db/entries";

/** Names the field whose values `entries.kind` holds, and copies them there. */
export async function setKindField(
  tx: Transaction,
  trackerId: string,
  kindFieldId: string | null,
): Promise<void> {
  await tx.query("update trackers set kindFieldId = ? where id = ?", [kindFieldId, trackerId]);
  await tx.query(
    `update entries set kind = json_extract("values", ?) where trackerId = ? and deleted = 0`,
    [kindFieldId && valuePath(kindFieldId), trackerId],
  );
  tx.touch("trackers", trackerId);
  tx.touch("entries", trackerId);
}
