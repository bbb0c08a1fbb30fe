// What a litre, gallon or kWh cost.

import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { createNamedGroups } from "@/services/insights/groups";
import type { Measure } from "@/services/insights/model";
import {
  amountOf,
  figure,
  known,
  maybeAmount,
  measureOf,
  say,
  sayCount,
} from "@/services/insights/phrases";
import { type Finish, kindLook, type Scope } from "@/services/insights/scope";
import {
  addPoint,
  type LinePoint,
  lineThrough,
  plotOf,
  shownNumber,
  textOf,
} from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import { fieldByKey } from "@/services/trackers/fields";

/** The kind of entry that each tab is about. */
const KINDS = { fuel: "fuel", charging: "charge" };
type Topic = keyof typeof KINDS;

/** Adds an entry's price, weighted by its quantity. False unless it has a cost and a quantity. */
export function addPrice(prices: Tally, entry: Logged, cost: Field, quantity: Field): boolean {
  const paid = shownNumber(entry, cost);
  const bought = shownNumber(entry, quantity);
  if (paid === null || bought === null || bought <= 0) return false;
  prices.add(entry.day, paid / bought, bought);
  return true;
}

export const priceMeasure = (cost: Field, quantity: Field) =>
  ({ ...measureOf(cost), digits: 3, per: quantity.unit ?? quantity.label }) satisfies Measure;

export function priceSection(scope: Scope, topic: Topic, cost: Field, quantity: Field): Finish {
  const { tracker, period } = scope;
  const prices = new Tally();
  const points: LinePoint[] = [];
  scope.onEach(KINDS[topic], (entry) => {
    if (addPrice(prices, entry, cost, quantity)) addPoint(points, entry.day, prices.latest);
  });
  return () => {
    const { data, count } = prices;
    if (count === 0) return null;
    const measure = priceMeasure(cost, quantity);
    const title = say("sections.price", { unit: measure.per });
    const stat = (value: number | null) => maybeAmount(measure, count > 1 ? value : null);
    return {
      id: `${topic}Price`,
      topic,
      title,
      look: kindLook(tracker, KINDS[topic]),
      figures: known([
        figure("average", maybeAmount(measure, prices.mean)),
        figure("latest", stat(prices.latest)),
        figure("lowest", stat(prices.lowest)),
        figure("highest", stat(prices.highest)),
      ]),
      chart:
        // Home and public prices alternate, so a line through each charge would only zigzag.
        (topic === "fuel" ? lineThrough(period, measure, title, points) : null) ??
        plotOf(period, { type: "line", fold: "mean", measure, series: [{ label: title, data }] }),
      note: sayCount("notes.price", count),
    };
  };
}

/** Cheapest first. Null unless there are two stations to compare. */
export function stationsSection(scope: Scope, topic: Topic, cost: Field, quantity: Field): Finish {
  const field = fieldByKey(scope.tracker.fields, "station");
  if (!field) return () => null;
  const stations = createNamedGroups((name) => ({ name, prices: new Tally() }));
  scope.onEach(KINDS[topic], (entry) => {
    const name = textOf(entry, field);
    const station = stations.of(name);
    station.name = name;
    addPrice(station.prices, entry, cost, quantity);
  });
  return () => {
    const rows = [...stations.all].flatMap(([id, { name, prices }]) => {
      const { mean, count } = prices;
      if (id === "" || mean === null) return [];
      const value = amountOf(priceMeasure(cost, quantity), mean);
      return { id, label: name, value, note: sayCount("times", count) };
    });
    if (rows.length < 2) return null;
    return {
      id: `${topic}Stations`,
      topic,
      title: say("sections.stations"),
      figures: [],
      chart: { type: "list", rows: rows.sort((a, b) => a.value.value - b.value.value) },
      note: say("notes.stations"),
    };
  };
}
