import { keptWhenEmpty } from "@/services/insights/fieldSections";
import type { Figure } from "@/services/insights/model";
import {
  amountOf,
  figure,
  known,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import { type Finish, kindLook } from "@/services/insights/scope";
import { addPoint, dataOf, type LinePoint, lineThrough, plotOf } from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import {
  ECONOMY_UNIT_SETTING,
  ECONOMY_UNITS,
  type EconomyUnit,
  economyIn,
  economyMeasure,
  economyOf,
} from "@/services/templates/car/economy";
import type { Fill, Stretch } from "@/services/templates/car/fills";
import { carMeasure } from "@/services/templates/car/odometer";
import type { CarScope } from "@/services/templates/car/scope";
import { fieldByKey } from "@/services/trackers/fields";

const LISTED_FILLS = 500;

const thirstOf = ({ km, ml }: Stretch) => ml / km;

function gatherEconomy(scope: CarScope, unit: EconomyUnit) {
  const tanks = {
    all: { km: 0, ml: 0 },
    economies: new Tally(),
    points: [] as LinePoint[],
    picked: {} as Partial<Record<"latest" | "best" | "worst", Stretch>>,
  };
  const { all, economies, points, picked } = tanks;
  scope.onEachFill(({ entry: { day }, status, stretch }) => {
    const value = stretch && economyIn(unit, stretch);
    // A stretch between fills that is left out of the economy shows as a gap in the line.
    if (status !== "partial" && status !== "repeat") addPoint(points, day, value);
    if (!stretch) return;
    // Each value is weighted by the unit's denominator, so that a week's or month's mean equals the
    // ratio of its totals.
    economies.add(day, value, unit === "L/100 km" ? stretch.km : stretch.ml);
    all.km += stretch.km;
    all.ml += stretch.ml;
    picked.latest = stretch;
    if (!picked.best || thirstOf(stretch) < thirstOf(picked.best)) picked.best = stretch;
    if (!picked.worst || thirstOf(stretch) >= thirstOf(picked.worst)) picked.worst = stretch;
  });
  return tanks;
}

export function economySection(scope: CarScope, unit: EconomyUnit): Finish {
  const { tracker, period } = scope;
  const { all, economies, points, picked } = gatherEconomy(scope, unit);
  const economy = (stretch?: Stretch) => (stretch ? economyOf(stretch, unit) : null);
  const [measure, label] = [economyMeasure(unit), say("sections.economy")];
  const { data } = economies;
  return () =>
    keptWhenEmpty(
      {
        id: "economy",
        topic: "fuel",
        title: label,
        look: kindLook(tracker, "fuel"),
        setting: {
          name: ECONOMY_UNIT_SETTING,
          label: say("economyUnit"),
          options: ECONOMY_UNITS,
          value: unit,
        },
        figures: known([
          figure("average", economies.count > 0 ? economyOf(all, unit) : null),
          ...(["latest", "best", "worst"] as const).map(
            (name) => economies.count > 1 && figure(name, economy(picked[name])),
          ),
        ]),
        chart:
          lineThrough(period, measure, label, points) ??
          plotOf(period, { type: "line", fold: "mean", measure, series: [{ label, data }] }),
        note: sayCount("notes.economy", economies.count),
      },
      say("needs.fills"),
    );
}

export function fillsSection(scope: CarScope, unit: EconomyUnit): Finish {
  const { tracker } = scope;
  const fields = present(
    ["odometer", "volume", "cost"].map((key) => fieldByKey(tracker.fields, key)),
  );
  const rowOf = ({ entry, status, stretch }: Fill): Figure => ({
    id: entry.id,
    label: { day: entry.day },
    value: status === "measured" ? stretch && economyOf(stretch, unit) : say(`fills.${status}`),
    note: fields.flatMap((field) =>
      dataOf([entry], field).map(({ value }) => amountOf(carMeasure(field), value)),
    ),
  });
  const latest: Fill[] = [];
  let count = 0;
  scope.onEachFill((fill) => {
    count++;
    if (latest.push(fill) === 2 * LISTED_FILLS) latest.splice(0, LISTED_FILLS);
  });
  return () => {
    if (count === 0) return null;
    const rows = latest.slice(-LISTED_FILLS).reverse().map(rowOf);
    return {
      id: "fills",
      topic: "fuel",
      title: say("sections.fills"),
      figures: [],
      chart: { type: "list", rows },
      note: sentences(
        say("notes.fills"),
        count > LISTED_FILLS && sayCount("notes.lastFills", LISTED_FILLS),
      ),
    };
  };
}
