import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { visitLogged } from "@/db/insights";
import { shownNumber, withoutNoise } from "@/services/insights/series";
import { economyOf, economyUnitOf, hasEconomy } from "@/services/templates/car/economy";
import { fillAnalyser, joinStretches, type Stretch } from "@/services/templates/car/fills";
import { fieldByKey } from "@/services/trackers/fields";
import { dayToIso } from "@/utils/time";

/** Each fill's economy and their average, for the import command. */
export async function economyReport(session: Session, tracker: TrackerWithFields) {
  const { fields } = tracker;
  if (!hasEconomy(fields)) return {};
  const unit = await economyUnitOf(session, tracker);
  const [odometer, volume] = [fieldByKey(fields, "odometer"), fieldByKey(fields, "volume")];
  const stretches: Stretch[] = [];
  const fills: object[] = [];
  const analyser = fillAnalyser(fields, ({ entry, status, stretch }) => {
    if (stretch) stretches.push(stretch);
    fills.push({
      day: dayToIso(entry.day),
      odometer: shownNumber(entry, odometer),
      volume: shownNumber(entry, volume),
      status,
      economy: withoutNoise(stretch && economyOf(stretch, unit).value),
    });
  });
  await visitLogged(session, tracker, { kind: "fuel", oldestFirst: true }, analyser.add);
  analyser.end();
  const all = joinStretches(stretches);
  return { economy: { unit, average: withoutNoise(all && economyOf(all, unit).value), fills } };
}
