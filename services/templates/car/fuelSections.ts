import { keptWhenEmpty } from "@/services/insights/fieldSections";
import type { Figure, Section } from "@/services/insights/model";
import {
  amountOf,
  figure,
  known,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import { kindLook, type Scope } from "@/services/insights/scope";
import { dataOf, lineThrough, plotOf } from "@/services/insights/series";
import {
  ECONOMY_UNIT_SETTING,
  ECONOMY_UNITS,
  type EconomyUnit,
  economyMeasure,
  economyOf,
} from "@/services/templates/car/economy";
import {
  type Fill,
  joinStretches,
  type Stretch,
  stretchesOf,
} from "@/services/templates/car/fills";
import { carMeasure } from "@/services/templates/car/odometer";
import { fieldByKey } from "@/services/trackers/fields";

const LISTED_FILLS = 500;

export function economySection(
  { tracker, period }: Scope,
  fills: Fill[],
  unit: EconomyUnit,
): Section {
  const stretches = stretchesOf(fills);
  const byThirst = [...stretches].sort((a, b) => a.ml / a.km - b.ml / b.km);
  const economy = (stretch?: Pick<Stretch, "km" | "ml"> | null) =>
    stretch ? economyOf(stretch, unit) : null;
  const [measure, label] = [economyMeasure(unit), say("sections.economy")];
  // A stretch between fills that is left out of the economy shows as a gap in the line.
  const points = fills
    .filter(({ status }) => status !== "partial" && status !== "repeat")
    .map(({ entry, stretch }) => ({ day: entry.day, value: economy(stretch)?.value ?? null }));
  // Each value is weighted by the unit's denominator, so that a week's or month's mean equals the
  // ratio of its totals.
  const data = fills.flatMap(({ entry, stretch }) =>
    stretch
      ? {
          day: entry.day,
          value: economyOf(stretch, unit).value,
          weight: unit === "L/100 km" ? stretch.km : stretch.ml,
        }
      : [],
  );
  return keptWhenEmpty(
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
        figure("average", economy(joinStretches(stretches))),
        ...(stretches.length > 1
          ? [
              figure("latest", economy(stretches.at(-1))),
              figure("best", economy(byThirst[0])),
              figure("worst", economy(byThirst.at(-1))),
            ]
          : []),
      ]),
      chart:
        lineThrough(period, measure, label, points) ??
        plotOf(period, { type: "line", fold: "mean", measure, series: [{ label, data }] }),
      note: sayCount("notes.economy", stretches.length),
    },
    say("needs.fills"),
  );
}

export function fillsSection({ tracker }: Scope, fills: Fill[], unit: EconomyUnit): Section | null {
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
  if (fills.length === 0) return null;
  const rows = fills.slice(-LISTED_FILLS).reverse().map(rowOf);
  return {
    id: "fills",
    topic: "fuel",
    title: say("sections.fills"),
    figures: [],
    chart: { type: "list", rows },
    note: sentences(
      say("notes.fills"),
      fills.length > LISTED_FILLS && sayCount("notes.lastFills", LISTED_FILLS),
    ),
  };
}
