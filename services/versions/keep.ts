// An entry's earlier versions: each device that can write keeps those that it sees replaced.
import type { Transaction } from "@/db/database";
import { editedByOf } from "@/db/records";
import type { EntryRow, RecordMeta } from "@/db/schema/records";
import type { Author } from "@/db/schema/versions";
import { keepReplaced, replacedIdOf } from "@/db/sync/replaced";
import type { RecordKind } from "@/protocol/records";
import { contentOf } from "@/services/sync/format";

type Row = RecordMeta & Partial<Pick<EntryRow, "loggedBy" | "photoIds">> & { id: string };

/** Who saved this version of a row, or deleted it. Null if it does not say. */
export function authorOf(row: Row): Author | null {
  const userId = editedByOf(row);
  if (userId) return { userId };
  // With no lineage, only the device that logged it has ever written it.
  return row.lineage || row.loggedBy === undefined ? null : { userId: row.loggedBy };
}

const keyOf = (trackerId: string, { id, updatedAt, authorDeviceId }: Row) => ({
  trackerId,
  recordId: id,
  editedAt: updatedAt,
  authorDeviceId,
});

/** The id under which this state of an entry is kept once it is replaced. */
export const versionIdOf = (row: EntryRow): string => replacedIdOf(keyOf(row.trackerId, row));

export const keepVersion = (
  tx: Transaction,
  { trackerId, kind, isConflict }: { trackerId: string; kind: RecordKind; isConflict: boolean },
  row: Row,
): Promise<void> =>
  keepReplaced(
    tx,
    {
      ...keyOf(trackerId, row),
      kind,
      content: contentOf(kind, row),
      author: authorOf(row),
      isConflict,
    },
    row.photoIds ?? [],
  );

/** Call it before the entry's photo rows change, so that the version keeps their files. */
export async function keepEarlierVersion(tx: Transaction, before: EntryRow | undefined) {
  if (!before || before.deleted) return;
  await keepVersion(tx, { trackerId: before.trackerId, kind: "entry", isConflict: false }, before);
}
