import type { Transaction } from "@/db/database";

/** Marks the photos whose files are not among `present` as not on this device. */
export async function forgetMissingPhotoFiles(tx: Transaction, present: string[]): Promise<void> {
  await tx.query(
    "update photos set localPath = null where localPath not in (select value from json_each(?))",
    [JSON.stringify(present)],
  );
  tx.touch("photos");
}
