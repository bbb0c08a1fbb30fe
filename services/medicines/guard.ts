import type { Entry } from "@/constants/model";
import type { Session } from "@/db/database";
import { findTracker } from "@/db/trackers";
import {
  type Conflict,
  conflictsOf,
  conflictWindowOf,
  medicineIn,
} from "@/services/medicines/conflicts";
import { findLogged, type Logged } from "@/services/schedules/history";
import type { SyncStatus } from "@/services/sync";
import { MINUTE, offsetAt } from "@/utils/time";

/** An entry that is about to be saved. With the id of a stored one, it is an edit. */
export type DoseDraft = Pick<Entry, "values" | "occurredAt"> &
  Partial<Pick<Logged, "id" | "utcOffset" | "skipped" | "plannedFor">>;

interface DoseCheck {
  name: string;
  conflicts: Conflict[];
}

/** A connected device syncs several times within this period. */
const FRESH_FOR = 2 * MINUTE;

/** Whether someone else may have logged a dose that has not arrived. */
export const isBehind = (status: SyncStatus, lastSyncAt: number | null, now: number): boolean =>
  status === "off" || status === "offline" || lastSyncAt === null || now - lastSyncAt > FRESH_FOR;

/** Null if the draft adds no dose: it is something else, a skip, or an edit that moves nothing. */
export async function checkDose(
  session: Session,
  trackerId: string,
  draft: DoseDraft,
): Promise<DoseCheck | null> {
  const tracker = await findTracker(session, trackerId);
  const medicine = tracker && medicineIn(tracker, draft.values);
  if (!tracker || !medicine || draft.skipped) return null;
  const { occurredAt, values } = draft;
  const reach = conflictWindowOf(tracker.fields, medicine);
  const span = { from: occurredAt - reach, to: occurredAt + reach };
  const near = await findLogged(session, tracker, medicine.match, span);
  const stored = near.find(({ id }) => id === draft.id);
  const isStillSkipped = stored?.skipped && draft.skipped === undefined;
  if (isStillSkipped || (stored?.occurredAt === occurredAt && !stored.skipped)) return null;

  const dose: Logged = {
    id: draft.id ?? "",
    occurredAt,
    utcOffset: draft.utcOffset ?? offsetAt(occurredAt),
    values,
    skipped: false,
    loggedBy: null,
    plannedFor: draft.plannedFor ?? stored?.plannedFor,
  };
  const others = near.filter((one) => one !== stored);
  return {
    name: medicine.name,
    conflicts: conflictsOf(tracker.fields, medicine, dose, others),
  };
}
