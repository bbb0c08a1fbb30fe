import type { Field } from "@/constants/model";
import { type Logged, listLogged } from "@/db/insights";
import { keptWhenEmpty } from "@/services/insights/fieldSections";
import type { Measure, Section } from "@/services/insights/model";
import { isWithin } from "@/services/insights/periods";
import {
  amountOf,
  figure,
  known,
  maybeAmount,
  measureOf,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import { kindLabel, type Scope, stepByStep } from "@/services/insights/scope";
import {
  type Datum,
  dataOf,
  groupBy,
  ofKind,
  plotOf,
  ratio,
  sharesOf,
  totalOf,
} from "@/services/insights/series";
import { economyUnitOf, hasEconomy } from "@/services/templates/car/economy";
import { economyReport } from "@/services/templates/car/economyReport";
import {
  analyseFills,
  type Fill,
  stretchesOf,
  withoutRepeats,
} from "@/services/templates/car/fills";
import {
  chargingSection,
  economySection,
  fillsSection,
  priceSection,
} from "@/services/templates/car/fuelSections";
import { withNeighbours } from "@/services/templates/car/history";
import {
  carMeasure,
  dailyDistances,
  entriesWhileMeasured,
  inDrivingOrder,
  type Stop,
} from "@/services/templates/car/odometer";
import type { TemplateInsights } from "@/services/templates/template";
import { fieldByKey, kindFieldOf, optionLabel } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";

const MOST_SERVICES = 1000;
const DAYS_IN_A_MONTH = 365.25 / 12;

function distanceSection({ period }: Scope, odometer: Field, data: Datum[]): Section {
  const measure = carMeasure(odometer);
  const days = new Set(data.map(({ day }) => day)).size;
  const monthly = days >= 28 ? ratio(totalOf(data), days / DAYS_IN_A_MONTH) : null;
  const title = say("sections.distance");
  return keptWhenEmpty(
    {
      id: "distance",
      topic: "costs",
      title,
      figures: known([
        figure("total", maybeAmount(measure, totalOf(data))),
        figure("perMonth", maybeAmount(measure, monthly)),
      ]),
      chart: plotOf(period, {
        type: "bars",
        fold: "total",
        measure,
        series: [{ label: title, data }],
      }),
      note: say("notes.spread"),
    },
    say("needs.readings"),
  );
}

function costsSection(
  { tracker, period, entries }: Scope,
  cost: Field,
  fills: Fill[],
  stops: Stop[],
  driven: Datum[],
) {
  const measure = measureOf(cost);
  const byKind = groupBy(entries, ({ kind }) => kind);
  const kinds = new Set([...(kindFieldOf(tracker.fields)?.options ?? []), ...byKind.keys()]);
  const series = [...kinds].map((kind) => ({
    label: kindLabel(tracker, kind) || say("others"),
    data: dataOf(byKind.get(kind) ?? [], cost),
  }));
  const total = totalOf(dataOf(entries, cost));
  const odometer = fieldByKey(tracker.fields, "odometer");
  const perDistance: Measure = { ...measure, digits: 3, per: odometer?.unit ?? odometer?.label };
  const measured = entriesWhileMeasured(stops).filter(({ day }) => isWithin(period, day));
  const rate = ratio(totalOf(dataOf(measured, cost)), totalOf(driven));
  const [from, to] = [driven[0], driven.at(-1)];
  const priced = stretchesOf(fills).filter((stretch) => stretch.cost !== null);
  const fuelRate = ratio(
    sum(priced.map((stretch) => Number(stretch.cost))),
    fromBase(sum(priced.map(({ km }) => km)), odometer?.unit ?? null),
  );
  return keptWhenEmpty({
    id: "costs",
    topic: "costs",
    title: say("sections.costs"),
    figures: known([
      figure("total", maybeAmount(measure, total)),
      figure("costPerDistance", maybeAmount(perDistance, rate)),
      odometer && figure("fuelPerDistance", maybeAmount(perDistance, fuelRate)),
    ]),
    chart: plotOf(period, { type: "bars", fold: "total", measure, series }),
    note: sentences(
      say("notes.costs"),
      rate !== null &&
        from &&
        to &&
        say("notes.measuredStretch", { from: { day: from.day }, to: { day: to.day } }),
      fuelRate !== null && say("notes.fuelPerDistance"),
    ),
  });
}

/** An expense counts under its category, and anything else under its kind. */
function categoriesSection({ tracker, entries }: Scope, cost: Field): Section | null {
  const category = fieldByKey(tracker.fields, "category");
  const labelOf = ({ kind, values }: Logged) => {
    const chosen = category && values[category.id];
    return category && chosen ? optionLabel(category, String(chosen)) : kindLabel(tracker, kind);
  };
  const parts = [...groupBy(entries, labelOf)].flatMap(([label, group]) => {
    const value = totalOf(dataOf(group, cost));
    return value === null ? [] : { label: label || say("others"), value };
  });
  const chart = sharesOf(measureOf(cost), parts);
  const title = say("sections.costsByCategory");
  return (
    chart && {
      id: "costsByCategory",
      topic: "costs",
      title,
      figures: [],
      chart,
      note: say("notes.costsByCategory"),
    }
  );
}

/** Each kind of work with every time it was done, the most recent first, whatever the range. */
async function serviceSections(
  { session, tracker, period }: Scope,
  work: Field,
): Promise<Section[]> {
  const query = { kind: "service", days: { to: period.to }, limit: MOST_SERVICES };
  const services = await listLogged(session, tracker, query);
  const [odometer, cost, shop] = ["odometer", "cost", "shop"].map((key) =>
    fieldByKey(tracker.fields, key),
  );
  const jobs = services.flatMap((entry) =>
    [entry.values[work.id] ?? []].flat().map((job) => ({ job: String(job), entry })),
  );
  const amountIn = (entry: Logged, field?: Field) =>
    field ? dataOf([entry], field).map(({ value }) => amountOf(carMeasure(field), value)) : [];
  if (jobs.length === 0) {
    const title = kindLabel(tracker, "service");
    return [
      {
        id: "service",
        topic: "service",
        title,
        figures: [],
        chart: null,
        note: say("needs.service"),
      },
    ];
  }
  return [...groupBy(jobs, ({ job }) => job)].map(([job, times]) => ({
    id: `service.${job}`,
    topic: "service",
    title: [optionLabel(work, job), sayCount("times", times.length)],
    figures: [],
    chart: {
      type: "list",
      rows: times.map(({ entry }) => ({
        id: entry.id,
        label: { day: entry.day },
        value: amountIn(entry, odometer)[0] ?? null,
        note: [...amountIn(entry, cost), String((shop && entry.values[shop.id]) ?? "")],
      })),
    },
    note: say("notes.service"),
  }));
}

async function carSections(whole: Scope): Promise<Section[]> {
  const { session, tracker, period, pause } = whole;
  const { fields } = tracker;
  const [odometer, volume, energy, cost, work] = [
    "odometer",
    "volume",
    "energy",
    "cost",
    "work",
  ].map((key) => fieldByKey(fields, key));
  const fuel = await withNeighbours(
    session,
    tracker,
    period,
    ofKind(whole.entries, "fuel"),
    "fuel",
  );
  const fills = analyseFills(fields, fuel).filter(({ entry }) => isWithin(period, entry.day));
  await pause();
  const scope = { ...whole, entries: withoutRepeats(whole.entries, fills) };
  await pause();
  const stops = inDrivingOrder(
    await withNeighbours(session, tracker, period, scope.entries),
    odometer,
  );
  await pause();
  const driven = dailyDistances(stops, period).map(({ day, value }) => ({
    day,
    value: fromBase(value, odometer?.unit ?? null),
  }));
  const unit = await economyUnitOf(session, tracker);
  const [bought, charges] = [ofKind(scope.entries, "fuel"), ofKind(scope.entries, "charge")];
  const showsEconomy = hasEconomy(fields) && (fuel.length > 0 || charges.length === 0);
  return stepByStep(scope, [
    () => showsEconomy && economySection(scope, fills, unit),
    () => priceSection(scope, "fuel", bought, volume),
    () => showsEconomy && fillsSection(scope, fills, unit),
    () => chargingSection(scope),
    () => priceSection(scope, "charging", charges, energy),
    () => cost && costsSection(scope, cost, fills, stops, driven),
    () => cost && categoriesSection(scope, cost),
    () => odometer && distanceSection(scope, odometer, driven),
    () => work && serviceSections(scope, work),
  ]);
}

export const carInsights: TemplateInsights = {
  topics: ["fuel", "charging", "costs", "service", "overview"],
  // A car seldom has both.
  optionalTopics: ["fuel", "charging"],
  schedulesTopic: "service",
  firstRange: "year",
  topicOfKind: {
    fuel: "fuel",
    charge: "charging",
    service: "service",
    expense: "costs",
    reading: "costs",
  },
  replaces: [
    ...["fuel", "charge", "service", "expense", "reading"].flatMap((kind) => [
      `${kind}.odometer`,
      `${kind}.cost`,
    ]),
    ...["volume", "partial", "missed"].map((key) => `fuel.${key}`),
    "charge.energy",
    "service.work",
    "service.shop",
    "expense.category",
  ],
  sections: carSections,
  commandReport: economyReport,
};
