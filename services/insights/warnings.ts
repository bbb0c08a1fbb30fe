import type { Entry, TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Logged, listLogged } from "@/db/insights";
import { isRepeatOf } from "@/services/insights/car/fills";
import type { Phrase } from "@/services/insights/model";
import { amountOf, measureOf, present, say } from "@/services/insights/phrases";
import { LOOK_BACK } from "@/services/insights/recent";
import { templateOf } from "@/services/insights/scope";
import { storedNumber } from "@/services/insights/series";
import { fieldByKey, kindFieldOf, kindOf, shownFields } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { dayOf } from "@/utils/time";

/** Something that is probably a slip, though the entry may still be saved. */
interface EntryWarning {
  code: "odometerBelowEarlier" | "odometerAboveLater" | "repeatedFill";
  /** The field to look at again. */
  fieldId: string;
  message: Phrase;
}

/** `id` is that of the entry being edited, which is not its own neighbour. */
export type WarnedEntry = Pick<Entry, "occurredAt" | "values"> & { id?: string };

export async function entryWarnings(
  session: Session,
  tracker: TrackerWithFields,
  entry: WarnedEntry,
): Promise<EntryWarning[]> {
  if (templateOf(tracker) !== "car") return [];
  const { fields } = tracker;
  const field = fieldByKey(shownFields(fields, entry.values), "odometer");
  const odometer = storedNumber(entry, field);
  if (!field || odometer === null) return [];

  const neighbours = async (kind?: string) => {
    const near = { kind, limit: LOOK_BACK };
    const nearest = (list: Logged[]) =>
      list.find((other) => other.id !== entry.id && storedNumber(other, field) !== null);
    const since = entry.occurredAt + 1;
    return [
      nearest(await listLogged(session, tracker, { ...near, until: entry.occurredAt })),
      nearest(await listLogged(session, tracker, { ...near, since, oldestFirst: true })),
    ];
  };
  const readingOf = (other: Logged) => Number(storedNumber(other, field));
  const warn = (code: EntryWarning["code"], other: Logged): EntryWarning => ({
    code,
    fieldId: field.id,
    message: say(`warnings.${code}`, {
      reading: amountOf({ ...measureOf(field), digits: 1 }, fromBase(readingOf(other), field.unit)),
      day: { day: dayOf(other) },
    }),
  });

  const [earlier, later] = await neighbours();
  const volumeField = fieldByKey(fields, "volume");
  const pumped = (fill: Pick<Entry, "values">) => ({
    odometer: storedNumber(fill, field),
    volume: storedNumber(fill, volumeField),
  });
  const isFill = kindOf(kindFieldOf(fields)?.id, entry.values) === "fuel";
  const twin = present(isFill ? await neighbours("fuel") : []).find((other) =>
    isRepeatOf(pumped(entry), pumped(other)),
  );
  return present([
    earlier && odometer < readingOf(earlier) && warn("odometerBelowEarlier", earlier),
    later && odometer > readingOf(later) && warn("odometerAboveLater", later),
    twin && warn("repeatedFill", twin),
  ]);
}
