import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { keptWhenEmpty } from "@/services/insights/fieldSections";
import type { Section } from "@/services/insights/model";
import {
  figure,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  sentences,
} from "@/services/insights/phrases";
import { kindLook, type Scope } from "@/services/insights/scope";
import {
  dataOf,
  groupBy,
  meanOf,
  ofKind,
  plotOf,
  sharesOf,
  totalOf,
} from "@/services/insights/series";
import { isElectric } from "@/services/templates/car/drive";
import { energyUse, fullCharge } from "@/services/templates/car/energy";
import { priceSection, pricesOf } from "@/services/templates/car/prices";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";

function energySection(
  { tracker, period, entries }: Scope,
  energy: Field,
  charges: Logged[],
): Section {
  const [measure, data] = [measureOf(energy), dataOf(charges, energy)];
  return keptWhenEmpty({
    id: "charging",
    topic: "charging",
    title: energy.label,
    figures: known([
      figure("total", maybeAmount(measure, totalOf(data))),
      figure("energyUse", energyUse(tracker.fields, ofKind(entries, "charge", "fuel"))),
    ]),
    chart: plotOf(period, {
      type: "bars",
      fold: "total",
      measure,
      series: [{ label: energy.label, data }],
    }),
    note: sentences(
      say("notes.energyUse"),
      ofKind(entries, "fuel").length > 0 && say("notes.hybrid"),
    ),
  });
}

/** Each place's share of the energy, and what a kWh cost there. */
function placesSection({ tracker }: Scope, energy: Field, charges: Logged[]): Section | null {
  const [place, cost] = ["chargedAt", "cost"].map((key) => fieldByKey(tracker.fields, key));
  if (!place) return null;
  const places = [...groupBy(charges, ({ values }) => String(values[place.id] ?? ""))].map(
    ([id, group]) => ({ id, group, label: id === "" ? say("others") : optionLabel(place, id) }),
  );
  const chart = sharesOf(
    measureOf(energy),
    places.map(({ label, group }) => ({ label, value: totalOf(dataOf(group, energy)) ?? 0 })),
  );
  if (!chart) return null;
  const prices = [...places]
    .sort((a, b) => b.group.length - a.group.length)
    .map(({ id, label, group }) => {
      const price = cost && pricesOf(group, cost, energy);
      return (
        id !== "" && price && { id, label, value: maybeAmount(price.measure, meanOf(price.data)) }
      );
    });
  return {
    id: "chargedAt",
    topic: "charging",
    title: place.label,
    figures: known(prices),
    chart,
    note: say("notes.chargedAt"),
  };
}

function batterySection(
  { tracker, period }: Scope,
  energy: Field,
  charges: Logged[],
): Section | null {
  const levels = present(
    ["batteryFrom", "batteryTo"].map((key) => fieldByKey(tracker.fields, key)),
  );
  const series = levels.map((field) => ({
    field,
    label: field.label,
    data: dataOf(charges, field),
  }));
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
  const full = maybeAmount(
    { ...measureOf(energy), digits: 1 },
    fullCharge(tracker.fields, charges),
  );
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
}

export function chargingSections(scope: Scope): Section[] {
  const { tracker, entries } = scope;
  const energy = fieldByKey(tracker.fields, "energy");
  const charges = ofKind(entries, "charge");
  if (!energy || (charges.length === 0 && !isElectric(tracker))) return [];
  return present([
    energySection(scope, energy, charges),
    placesSection(scope, energy, charges),
    priceSection(scope, "charging", charges, energy),
    batterySection(scope, energy, charges),
  ]).map((section) => ({ ...section, look: kindLook(tracker, "charge") }));
}
