import type { Field } from "@/constants/model";
import { keptWhenEmpty } from "@/services/insights/fieldSections";
import { createGroups } from "@/services/insights/groups";
import { fieldTally, tallyOf } from "@/services/insights/pass";
import {
  figure,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  sentences,
} from "@/services/insights/phrases";
import { aboutKind, type Finish, type Scope } from "@/services/insights/scope";
import { meanOf, plotOf, sharesOf, shownNumber, totalOf } from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import { energyUseMeter, fullChargeMeter } from "@/services/templates/car/energy";
import { addPrice, priceMeasure, priceSection } from "@/services/templates/car/prices";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";

function energySection(scope: Scope, energy: Field): Finish {
  const { tracker, period } = scope;
  const measure = measureOf(energy);
  const { data } = fieldTally(scope, "charge", energy);
  const fills = tallyOf(scope, "fuel");
  const meter = energyUseMeter(tracker.fields);
  scope.onEach(["charge", "fuel"], meter.add);
  return () => {
    meter.end();
    return keptWhenEmpty({
      id: "charging",
      topic: "charging",
      title: energy.label,
      figures: known([
        figure("total", maybeAmount(measure, totalOf(data))),
        figure("energyUse", meter.result()),
      ]),
      chart: plotOf(period, {
        type: "bars",
        fold: "total",
        measure,
        series: [{ label: energy.label, data }],
      }),
      note: sentences(say("notes.energyUse"), fills.count > 0 && say("notes.hybrid")),
    });
  };
}

/** Each place's share of the energy, and what a kWh cost there. */
function placesSection(scope: Scope, energy: Field, place: Field, cost?: Field): Finish {
  const byPlace = createGroups((id: string) => ({
    id,
    label: id === "" ? say("others") : optionLabel(place, id),
    charges: 0,
    charged: new Tally(),
    prices: new Tally(),
  }));
  scope.onEach("charge", (entry) => {
    const group = byPlace.of(String(entry.values[place.id] ?? ""));
    group.charges++;
    group.charged.add(entry.day, shownNumber(entry, energy));
    if (cost) addPrice(group.prices, entry, cost, energy);
  });
  return () => {
    const places = [...byPlace.all.values()];
    const chart = sharesOf(
      measureOf(energy),
      places.map(({ label, charged }) => ({ label, value: charged.total ?? 0 })),
    );
    if (!chart) return null;
    const prices = places
      .sort((a, b) => b.charges - a.charges)
      .map(
        ({ id, label, prices: { mean } }) =>
          id !== "" && cost && { id, label, value: maybeAmount(priceMeasure(cost, energy), mean) },
      );
    return {
      id: "chargedAt",
      topic: "charging",
      title: place.label,
      figures: known(prices),
      chart,
      note: say("notes.chargedAt"),
    };
  };
}

function batterySection(scope: Scope, energy: Field): Finish {
  const { tracker, period } = scope;
  const levels = present(
    ["batteryFrom", "batteryTo"].map((key) => fieldByKey(tracker.fields, key)),
  );
  const series = levels.map((field) => ({
    field,
    label: field.label,
    data: fieldTally(scope, "charge", field).data,
  }));
  const fullCharge = fullChargeMeter(tracker.fields);
  scope.onEach("charge", fullCharge.add);
  return () => {
    const [first] = levels;
    if (!first) return null;
    const measure = { ...measureOf(first), digits: 0, field: undefined };
    const chart = plotOf(period, {
      type: "line",
      fold: "mean",
      measure,
      series,
      scale: { min: 0, max: 100 },
    });
    if (!chart) return null;
    const full = maybeAmount({ ...measureOf(energy), digits: 1 }, fullCharge.result());
    return {
      id: "battery",
      topic: "charging",
      title: say("sections.battery"),
      figures: known([
        ...series.map(({ field, label, data }) => ({
          id: `${field.key}`,
          label,
          value: maybeAmount(measure, meanOf(data)),
        })),
        figure("fullCharge", full),
      ]),
      chart,
      note: sentences(say("notes.battery"), full && say("notes.fullCharge")),
    };
  };
}

/** `isShown` is asked once the period's entries have gone by. */
export function chargingSections(scope: Scope, energy: Field, isShown: () => boolean): Finish[] {
  const [place, cost] = ["chargedAt", "cost"].map((key) => fieldByKey(scope.tracker.fields, key));
  return present([
    energySection(scope, energy),
    place && placesSection(scope, energy, place, cost),
    cost && priceSection(scope, "charging", cost, energy),
    batterySection(scope, energy),
  ]).map((finish) => aboutKind(scope, "charge", () => isShown() && finish()));
}
