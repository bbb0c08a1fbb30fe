import { desc, eq } from "drizzle-orm";
import type { Session, Transaction } from "@/db/database";
import { heldPhotos, replacedVersions } from "@/db/schema/versions";

export type ReplacedRow = typeof replacedVersions.$inferSelect;

/** Notes the files of held photos that have come to this device. */
export async function holdPhotoFiles(tx: Transaction): Promise<void> {
  await tx.query(
    `update heldPhotos set (localPath, width, height) = (
       select p.localPath, p.width, p.height from replacedVersions r cross join photos p
       where r.id = heldPhotos.replacedId and p.id = heldPhotos.photoId and p.trackerId = r.trackerId)
     where localPath is null`,
    [],
  );
}

/** Keeping one version twice keeps it once. */
export async function keepReplaced(
  tx: Transaction,
  version: Omit<ReplacedRow, "id" | "replacedAt">,
  photoIds: string[],
): Promise<void> {
  const { trackerId, recordId, editedAt, authorDeviceId } = version;
  const id = [trackerId, recordId, editedAt, authorDeviceId].join("/");
  await tx.orm
    .insert(replacedVersions)
    .values({ ...version, id, replacedAt: tx.now })
    .onConflictDoNothing();
  for (const photoId of photoIds) {
    await tx.orm.insert(heldPhotos).values({ replacedId: id, photoId }).onConflictDoNothing();
  }
  await holdPhotoFiles(tx);
  tx.touch("replacedVersions", trackerId);
}

export const listReplacedRows = ({ orm }: Session, trackerId?: string): Promise<ReplacedRow[]> =>
  orm
    .select()
    .from(replacedVersions)
    .where(trackerId ? eq(replacedVersions.trackerId, trackerId) : undefined)
    .orderBy(desc(replacedVersions.replacedAt));

export const findReplaced = async ({ orm }: Session, id: string) =>
  (await orm.select().from(replacedVersions).where(eq(replacedVersions.id, id)))[0];

export const listHeldPhotos = ({ orm }: Session, replacedId: string) =>
  orm.select().from(heldPhotos).where(eq(heldPhotos.replacedId, replacedId));

export async function dropReplaced(tx: Transaction, { id, trackerId }: ReplacedRow) {
  await tx.orm.delete(replacedVersions).where(eq(replacedVersions.id, id));
  tx.touch("replacedVersions", trackerId);
}
