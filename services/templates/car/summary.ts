import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Logged, listLogged } from "@/db/insights";
import type { Figure } from "@/services/insights/model";
import { spanAround, todayOf } from "@/services/insights/periods";
import {
  ago,
  amountOf,
  figure,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  sayCount,
} from "@/services/insights/phrases";
import { entriesWithin, latestEntries, tooMany } from "@/services/insights/recent";
import { dataOf, ofKind, totalOf } from "@/services/insights/series";
import { isElectric } from "@/services/templates/car/drive";
import { economyOf, economyUnitOf, hasEconomy } from "@/services/templates/car/economy";
import { energyUse } from "@/services/templates/car/energy";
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

/** `fills` is oldest first. */
async function fuelFigures(session: Session, tracker: TrackerWithFields, fills: Logged[]) {
  if (!hasEconomy(tracker.fields)) return [];
  const stretches = stretchesOf(analyseFills(tracker.fields, fills));
  const [all, last] = [joinStretches(stretches), stretches.at(-1)];
  if (!all || !last) return [figure("economy", null, say("needs.fills"))];
  const unit = await economyUnitOf(session, tracker);
  const note =
    fills.length > AVERAGED_FILLS
      ? sayCount("overLastFills", AVERAGED_FILLS)
      : sayCount("overTanks", stretches.length);
  return [figure("economy", economyOf(all, unit), note), figure("lastTank", economyOf(last, unit))];
}

function energyFigure({ fields }: TrackerWithFields, charges: Logged[], fills: Logged[]) {
  if (!fieldByKey(fields, "energy") || !fieldByKey(fields, "odometer")) return null;
  const use = energyUse(fields, [...charges, ...fills]);
  const isCut = charges.length > AVERAGED_FILLS;
  const covered = isCut ? sayCount("overLastCharges", AVERAGED_FILLS) : undefined;
  return figure("energyUse", use, use ? covered : say("needs.charges"));
}

export async function carHeadline(session: Session, tracker: TrackerWithFields): Promise<Figure[]> {
  const latest = async (kind: string) =>
    (await listLogged(session, tracker, { kind, limit: AVERAGED_FILLS + 1 })).reverse();
  const [fills, charges] = [await latest("fuel"), await latest("charge")];
  const isCharged = charges.length > 0 || isElectric(tracker);
  const energy = isCharged ? energyFigure(tracker, charges, fills) : null;
  if (energy && fills.length === 0) return [energy];
  const [economy, lastTank] = await fuelFigures(session, tracker, fills);
  return present([economy, energy?.value ? energy : null, lastTank]);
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
