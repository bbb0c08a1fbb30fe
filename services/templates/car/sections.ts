import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { keptWhenEmpty } from "@/services/insights/fieldSections";
import type { Section } from "@/services/insights/model";
import { isWithin } from "@/services/insights/periods";
import { figure, known, maybeAmount, measureOf, say, sentences } from "@/services/insights/phrases";
import { kindLabel, kindLook, type Scope, stepByStep } from "@/services/insights/scope";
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
import { chargingSections } from "@/services/templates/car/chargingSections";
import { isElectric } from "@/services/templates/car/drive";
import { economyUnitOf, hasEconomy } from "@/services/templates/car/economy";
import { economyReport } from "@/services/templates/car/economyReport";
import {
  analyseFills,
  type Fill,
  stretchesOf,
  withoutRepeats,
} from "@/services/templates/car/fills";
import { economySection, fillsSection } from "@/services/templates/car/fuelSections";
import { withAdjacentEntries } from "@/services/templates/car/history";
import {
  carMeasure,
  dailyDistances,
  entriesWhileMeasured,
  inDrivingOrder,
  perDistanceMeasure,
  perMonth,
  type Stop,
} from "@/services/templates/car/odometer";
import { ownershipSection } from "@/services/templates/car/ownership";
import { priceSection, stationsSection } from "@/services/templates/car/prices";
import { serviceSections } from "@/services/templates/car/serviceSections";
import type { TemplateInsights } from "@/services/templates/template";
import { fieldByKey, kindFieldOf, optionLabel } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";

function distanceSection({ period }: Scope, odometer: Field, data: Datum[]): Section {
  // A distance that was spread over days was never typed, so it has no decimals to keep.
  const measure = { ...carMeasure(odometer), field: undefined };
  const days = new Set(data.map(({ day }) => day)).size;
  const monthly = perMonth(totalOf(data), days);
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
    look: kindLook(tracker, kind),
    data: dataOf(byKind.get(kind) ?? [], cost),
  }));
  const total = totalOf(dataOf(entries, cost));
  const odometer = fieldByKey(tracker.fields, "odometer");
  const perDistance = perDistanceMeasure(cost, odometer);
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
    const look = kindLook(tracker, group[0]?.kind ?? null);
    return value === null ? [] : { label: label || say("others"), value, look };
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

async function carSections(whole: Scope): Promise<Section[]> {
  const { session, tracker, period, pause } = whole;
  const { fields } = tracker;
  const [odometer, volume, energy, cost] = ["odometer", "volume", "energy", "cost"].map((key) =>
    fieldByKey(fields, key),
  );
  const fuel = await withAdjacentEntries(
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
    await withAdjacentEntries(session, tracker, period, scope.entries),
    odometer,
  );
  await pause();
  const driven = dailyDistances(stops, period).map(({ day, value }) => ({
    day,
    value: fromBase(value, odometer?.unit ?? null),
  }));
  const unit = await economyUnitOf(session, tracker);
  const [bought, charges] = [ofKind(scope.entries, "fuel"), ofKind(scope.entries, "charge")];
  const takesFuel = fuel.length > 0 || (charges.length === 0 && !isElectric(tracker));
  const showsEconomy = hasEconomy(fields) && takesFuel;
  return stepByStep(scope, [
    () => showsEconomy && economySection(scope, fills, unit),
    () => priceSection(scope, "fuel", bought, volume),
    () => stationsSection(scope, "fuel", bought, volume),
    () => showsEconomy && fillsSection(scope, fills, unit),
    () => chargingSections(scope),
    () => stationsSection(scope, "charging", charges, energy),
    () => cost && costsSection(scope, cost, fills, stops, driven),
    () => cost && ownershipSection(scope, cost),
    () => cost && categoriesSection(scope, cost),
    () => odometer && distanceSection(scope, odometer, driven),
    () => serviceSections(scope),
  ]);
}

export const carInsights: TemplateInsights = {
  topics: ["fuel", "charging", "costs", "service", "overview"],
  // Only a plug-in hybrid has both.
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
    ...["volume", "unitPrice", "station", "partial", "missed"].map((key) => `fuel.${key}`),
    ...["energy", "chargedAt", "tariff", "batteryFrom", "batteryTo", "station"].map(
      (key) => `charge.${key}`,
    ),
    "service.tireSet",
    "service.work",
    "service.shop",
    "expense.category",
  ],
  sections: carSections,
  commandReport: economyReport,
};
