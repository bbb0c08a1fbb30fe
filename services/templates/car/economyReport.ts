import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged } from "@/db/insights";
import { dataOf, totalOf, withoutNoise } from "@/services/insights/series";
import { economyOf, economyUnitOf, hasEconomy } from "@/services/templates/car/economy";
import { analyseFills, joinStretches, stretchesOf } from "@/services/templates/car/fills";
import { fieldByKey } from "@/services/trackers/fields";
import { dayToIso } from "@/utils/time";

/** Each fill's economy and their average, for the import command. */
export async function economyReport(session: Session, tracker: TrackerWithFields) {
  const { fields } = tracker;
  if (!hasEconomy(fields)) return {};
  const unit = await economyUnitOf(session, tracker);
  const fills = analyseFills(
    fields,
    await listLogged(session, tracker, { kind: "fuel", oldestFirst: true }),
  );
  const all = joinStretches(stretchesOf(fills));
  const economy = {
    unit,
    average: withoutNoise(all && economyOf(all, unit).value),
    fills: fills.map(({ entry, status, stretch }) => ({
      day: dayToIso(entry.day),
      odometer: totalOf(dataOf([entry], fieldByKey(fields, "odometer"))),
      volume: totalOf(dataOf([entry], fieldByKey(fields, "volume"))),
      status,
      economy: withoutNoise(stretch && economyOf(stretch, unit).value),
    })),
  };
  return { economy };
}
