import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged } from "@/db/insights";
import type { Figure } from "@/services/insights/model";
import { spanAround, todayOf } from "@/services/insights/periods";
import {
  ago,
  amountOf,
  figure,
  known,
  maybeAmount,
  measureOf,
  say,
  sayCount,
} from "@/services/insights/phrases";
import { entriesWithin, latestEntries, tooMany } from "@/services/insights/recent";
import { dataOf, ofKind, totalOf } from "@/services/insights/series";
import { economyOf, economyUnitOf, energyUse, hasEconomy } from "@/services/templates/car/economy";
import {
  analyseFills,
  joinStretches,
  stretchesOf,
  withoutRepeats,
} from "@/services/templates/car/fills";
import { carMeasure, inDrivingOrder } from "@/services/templates/car/odometer";
import { fieldByKey } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";

/** About ten years of weekly fills. Past that, the average says which fills it covers. */
const AVERAGED_FILLS = 500;

export async function carHeadline(session: Session, tracker: TrackerWithFields): Promise<Figure[]> {
  const { fields } = tracker;
  const latest = (kind: string) =>
    listLogged(session, tracker, { kind, limit: AVERAGED_FILLS + 1 });
  const entries = await latest("fuel");
  if (entries.length === 0) {
    const charges = (await latest("charge")).reverse();
    if (charges.length > 0 && fieldByKey(fields, "energy") && fieldByKey(fields, "odometer")) {
      const use = energyUse(fields, charges);
      const isCut = charges.length > AVERAGED_FILLS;
      const covered = isCut ? sayCount("overLastCharges", AVERAGED_FILLS) : undefined;
      return [figure("energyUse", use, use ? covered : say("needs.charges"))];
    }
  }
  if (!hasEconomy(fields)) return [];
  const stretches = stretchesOf(analyseFills(fields, entries.reverse()));
  const [all, last] = [joinStretches(stretches), stretches.at(-1)];
  if (!all || !last) return [figure("economy", null, say("needs.fills"))];
  const unit = await economyUnitOf(session, tracker);
  const note =
    entries.length > AVERAGED_FILLS
      ? sayCount("overLastFills", AVERAGED_FILLS)
      : sayCount("overTanks", stretches.length);
  return [figure("economy", economyOf(all, unit), note), figure("lastTank", economyOf(last, unit))];
}

async function costThisMonth(session: Session, tracker: TrackerWithFields) {
  const cost = fieldByKey(tracker.fields, "cost");
  if (!cost) return null;
  const month = spanAround(todayOf(tracker, session.now), "month");
  const entries = await entriesWithin(session, tracker, month);
  if (!entries) return tooMany("costThisMonth");
  const fills = analyseFills(tracker.fields, ofKind(entries, "fuel"));
  const total = totalOf(dataOf(withoutRepeats(entries, fills), cost));
  return figure("costThisMonth", maybeAmount(measureOf(cost), total));
}

export async function carSummary(session: Session, tracker: TrackerWithFields): Promise<Figure[]> {
  const odometer = fieldByKey(tracker.fields, "odometer");
  const stops = inDrivingOrder(await latestEntries(session, tracker), odometer);
  const last = stops.filter((stop) => stop.odometer !== null).at(-1);
  return known([
    ...(await carHeadline(session, tracker)),
    await costThisMonth(session, tracker),
    odometer &&
      last && {
        id: "odometer",
        label: odometer.label,
        value: amountOf(carMeasure(odometer), fromBase(Number(last.odometer), odometer.unit)),
        note: ago(last.entry, session.now),
      },
  ]);
}
