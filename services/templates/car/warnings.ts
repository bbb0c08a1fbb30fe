import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Logged, listLogged } from "@/db/insights";
import { amountOf, measureOf, present, say } from "@/services/insights/phrases";
import { LOOK_BACK } from "@/services/insights/recent";
import { storedNumber } from "@/services/insights/series";
import { repeatTest } from "@/services/templates/car/fills";
import type { WarnedEntry, Warning } from "@/services/templates/template";
import { fieldByKey, kindFieldOf, kindOf, shownFields } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { dayOf } from "@/utils/time";

type WarningCode = "odometerBelowEarlier" | "odometerAboveLater" | "repeatedFill";

export async function carWarnings(
  session: Session,
  tracker: TrackerWithFields,
  entry: WarnedEntry,
): Promise<Warning[]> {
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
  const warn = (code: WarningCode, other: Logged): Warning => ({
    code,
    fieldId: field.id,
    message: say(`warnings.${code}`, {
      reading: amountOf({ ...measureOf(field), digits: 1 }, fromBase(readingOf(other), field.unit)),
      day: { day: dayOf(other) },
    }),
  });

  const [earlier, later] = await neighbours();
  const isRepeat = repeatTest(fields);
  const isFill = kindOf(kindFieldOf(fields)?.id, entry.values) === "fuel";
  const sameFill = present(isFill ? await neighbours("fuel") : []).find((other) =>
    isRepeat(entry, other),
  );
  return present([
    earlier && odometer < readingOf(earlier) && warn("odometerBelowEarlier", earlier),
    later && odometer > readingOf(later) && warn("odometerAboveLater", later),
    sameFill && warn("repeatedFill", sameFill),
  ]);
}
