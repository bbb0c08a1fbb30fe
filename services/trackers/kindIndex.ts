import type { Transaction } from "@/db/database";
import { setKindField } from "@/db/kinds";
import { findTrackerRow, listFields } from "@/db/trackers";
import { kindFieldOf } from "@/services/trackers/fields";

/**
 * Keeps the `entries.kind` column up to date. Call it in any transaction that writes a tracker's
 * fields.
 */
export async function refreshKindIndex(tx: Transaction, trackerId: string): Promise<void> {
  const kindFieldId = kindFieldOf(await listFields(tx, trackerId))?.id ?? null;
  if ((await findTrackerRow(tx, trackerId))?.kindFieldId === kindFieldId) return;
  await setKindField(tx, trackerId, kindFieldId);
}
