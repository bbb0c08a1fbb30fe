// What the app offers to log again. It never offers a dose.
import type { Field, TrackerWithFields, Values } from "@/constants/model";
import type { Session } from "@/db/database";
import { latestEntry, recentValues } from "@/db/entries";
import {
  buttonGroups,
  buttonValues,
  canBeButton,
  groupWith,
  readLayout,
} from "@/services/logging/buttonLayout";
import { buttonId } from "@/services/logging/quickAdd";
import { medicineIn } from "@/services/medicines/conflicts";
import { templateOf } from "@/services/templates/registry";
import { kindFieldOf, kindOf } from "@/services/trackers/fields";
import { HOUR } from "@/utils/time";

const USUAL = { times: 3, amongLast: 30 };

/** Whether it holds a measurement, such as a weight or an odometer, which is read afresh each time. */
export const hasReading = (fields: readonly Field[], values: Values): boolean =>
  fields.some(
    ({ id, type, aggregate }) => id in values && type === "number" && aggregate === "reading",
  );

/** The values to offer as a button after this entry was saved, if they keep coming up. */
export async function usualValues(
  session: Session,
  tracker: TrackerWithFields,
  saved: Values,
): Promise<Values | null> {
  const { fields } = tracker;
  const values = buttonValues(fields, saved);
  if (!canBeButton(fields, values)) return null;
  if (medicineIn(tracker, values) || hasReading(fields, values)) return null;
  const kind = kindOf(kindFieldOf(fields)?.id, values) ?? undefined;
  const recent = await recentValues(session, tracker, { kind, limit: USUAL.amongLast });
  const same = recent.filter((other) => buttonId(buttonValues(fields, other)) === buttonId(values));
  if (same.length < USUAL.times) return null;
  const layout = await readLayout(session, tracker.id);
  const known = groupWith(buttonGroups(tracker, layout), values);
  // A button that the user has already pinned or hidden is not offered again.
  return known && (known.place === "pinned" || known.id in layout.places) ? null : values;
}

export const repeatedKindOf = (tracker: TrackerWithFields) =>
  templateOf(tracker)?.rows?.().repeatedKind;

/** The newest set of a session that is still under way. */
export async function setToRepeat(session: Session, tracker: TrackerWithFields) {
  const kind = repeatedKindOf(tracker);
  const last = kind === undefined ? null : await latestEntry(session, tracker, { kind });
  if (!last || Math.abs(session.now - last.occurredAt) > HOUR) return null;
  return medicineIn(tracker, last.values) ? null : last;
}
