import type { Transaction } from "@/db/database";
import { findRow } from "@/db/records";
import { type EntryRow, entries, type TimerRow } from "@/db/schema/records";
import { buildsOn, type Stored } from "@/services/sync/records/merge";
import { keepVersion } from "@/services/versions/keep";
import { SECOND } from "@/utils/time";

/** The entry as it would be with the timer's start. The difference goes to the field timed first. */
function withStartOf(timer: TimerRow, entry: EntryRow): Partial<EntryRow> {
  const added = Math.round((entry.occurredAt - timer.startedAt) / SECOND);
  const fieldId = timer.segments[0]?.fieldId ?? timer.fieldId;
  const seconds = Math.max(0, (Number(entry.values[fieldId]) || 0) + added);
  const pauses = entry.pauses
    ?.map(({ from, to }) => ({ from: Math.max(0, from + added), to: to + added }))
    .filter(({ to }) => to > 0);
  return {
    occurredAt: timer.startedAt,
    utcOffset: timer.utcOffset,
    values: { ...entry.values, [fieldId]: seconds },
    pauses: pauses?.length ? pauses : null,
  };
}

/**
 * One device moved a timer's start while another stopped it. The entry lacks that correction, so
 * the two devices offer it as a replaced version.
 */
export async function offerLostCorrection(tx: Transaction, local: Stored, remote: Stored) {
  if (local.deleted === remote.deleted || local.authorDeviceId !== tx.identity.deviceId) return;
  const [stop, running] = local.deleted ? [local, remote] : [remote, local];
  if (buildsOn(stop, running)) return;
  const timer = running as Stored & TimerRow;
  const { trackerId, startedAt, updatedAt, authorDeviceId, lineage, extra } = timer;
  const entry = await findRow(tx, entries, trackerId, timer.id);
  if (!entry || entry.deleted || entry.occurredAt === startedAt) return;
  if (startedAt >= (entry.endedAt ?? entry.occurredAt)) return;
  const savedBy = { updatedAt, authorDeviceId, lineage, extra };
  const corrected = { ...entry, ...withStartOf(timer, entry), ...savedBy };
  await keepVersion(tx, { trackerId, kind: "entry", isConflict: true }, corrected);
}
