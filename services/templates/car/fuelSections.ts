import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { keptWhenEmpty } from "@/services/insights/fieldSections";
import type { Figure, Measure, Section } from "@/services/insights/model";
import {
  amountOf,
  figure,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import type { Scope } from "@/services/insights/scope";
import {
  dataOf,
  highestOf,
  lineThrough,
  lowestOf,
  meanOf,
  ofKind,
  plotOf,
  totalOf,
} from "@/services/insights/series";
import {
  ECONOMY_UNIT_SETTING,
  ECONOMY_UNITS,
  type EconomyUnit,
  economyMeasure,
  economyOf,
  energyUse,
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

export function economySection({ period }: Scope, fills: Fill[], unit: EconomyUnit): Section {
  const stretches = stretchesOf(fills);
  const byThirst = [...stretches].sort((a, b) => a.ml / a.km - b.ml / b.km);
  const economy = (stretch?: Pick<Stretch, "km" | "ml"> | null) =>
    stretch ? economyOf(stretch, unit) : null;
  const [measure, label] = [economyMeasure(unit), say("sections.economy")];
  // A stretch that was left out is a gap in the line.
  const points = fills
    .filter(({ status }) => status !== "partial" && status !== "repeat")
    .map(({ entry, stretch }) => ({ day: entry.day, value: economy(stretch)?.value ?? null }));
  // Weighted by what the unit divides by, a step's mean is its total against its total.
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

/** What a litre, gallon or kWh cost, from the entries that have both a cost and a quantity. */
export function priceSection(
  { tracker, period }: Scope,
  topic: "fuel" | "charging",
  entries: readonly Logged[],
  quantity: Field | undefined,
): Section | null {
  const cost = fieldByKey(tracker.fields, "cost");
  if (!cost || !quantity) return null;
  const data = entries.flatMap((entry) => {
    const [[paid], [bought]] = [dataOf([entry], cost), dataOf([entry], quantity)];
    if (!paid || !bought || bought.value <= 0) return [];
    return { day: entry.day, value: paid.value / bought.value, weight: bought.value };
  });
  if (data.length === 0) return null;
  const per = quantity.unit ?? quantity.label;
  const measure: Measure = { ...measureOf(cost), digits: 3, per };
  const title = say("sections.price", { unit: per });
  const stat = (value: number | null) => maybeAmount(measure, data.length > 1 ? value : null);
  return {
    id: `${topic}Price`,
    topic,
    title,
    figures: known([
      figure("average", maybeAmount(measure, meanOf(data))),
      figure("latest", stat(data.at(-1)?.value ?? null)),
      figure("lowest", stat(lowestOf(data))),
      figure("highest", stat(highestOf(data))),
    ]),
    chart:
      lineThrough(period, measure, title, data) ??
      plotOf(period, { type: "line", fold: "mean", measure, series: [{ label: title, data }] }),
    note: sayCount("notes.price", data.length),
  };
}

export function chargingSection({ tracker, period, entries }: Scope): Section | null {
  const energy = fieldByKey(tracker.fields, "energy");
  const charges = ofKind(entries, "charge");
  const data = dataOf(charges, energy);
  if (!energy || data.length === 0) return null;
  const measure = measureOf(energy);
  // A plug-in hybrid's distance was not all driven on its battery.
  const isElectric = ofKind(entries, "fuel").length === 0;
  return {
    id: "charging",
    topic: "charging",
    title: energy.label,
    figures: known([
      figure("total", maybeAmount(measure, totalOf(data))),
      isElectric && figure("energyUse", energyUse(tracker.fields, charges)),
    ]),
    chart: plotOf(period, {
      type: "bars",
      fold: "total",
      measure,
      series: [{ label: energy.label, data }],
    }),
    note: say(isElectric ? "notes.energyUse" : "notes.hybrid"),
  };
}
