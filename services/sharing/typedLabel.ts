import { MAX_LABEL_LENGTH } from "@/services/crypto/trackerKeys";
import { SyncError } from "@/services/sync";

/** The name by which the other members know someone. */
export function parseLabel(typed: string): string {
  const label = typed.replaceAll("\0", "").trim();
  if (!label) throw new SyncError("labelRequired");
  if ([...label].length > MAX_LABEL_LENGTH)
    throw new SyncError("labelTooLong", { max: MAX_LABEL_LENGTH });
  return label;
}
