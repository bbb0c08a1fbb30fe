// What a litre, gallon or kWh cost.
import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type { Measure, Section } from "@/services/insights/model";
import {
  amountOf,
  figure,
  known,
  maybeAmount,
  measureOf,
  say,
  sayCount,
} from "@/services/insights/phrases";
import { kindLook, type Scope } from "@/services/insights/scope";
import {
  dataOf,
  groupBy,
  highestOf,
  lineThrough,
  lowestOf,
  meanOf,
  plotOf,
} from "@/services/insights/series";
import { fieldByKey } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

type Topic = "fuel" | "charging";

/** From the entries that have both a cost and a quantity, each weighted by its quantity. */
export function pricesOf(entries: readonly Logged[], cost: Field, quantity: Field) {
  const data = entries.flatMap((entry) => {
    const [[paid], [bought]] = [dataOf([entry], cost), dataOf([entry], quantity)];
    if (!paid || !bought || bought.value <= 0) return [];
    return { day: entry.day, value: paid.value / bought.value, weight: bought.value };
  });
  const per = quantity.unit ?? quantity.label;
  const measure: Measure = { ...measureOf(cost), digits: 3, per };
  return { data, measure, per };
}

export function priceSection(
  { tracker, period }: Scope,
  topic: Topic,
  entries: readonly Logged[],
  quantity: Field | undefined,
): Section | null {
  const cost = fieldByKey(tracker.fields, "cost");
  if (!cost || !quantity) return null;
  const { data, measure, per } = pricesOf(entries, cost, quantity);
  if (data.length === 0) return null;
  const title = say("sections.price", { unit: per });
  const stat = (value: number | null) => maybeAmount(measure, data.length > 1 ? value : null);
  return {
    id: `${topic}Price`,
    topic,
    title,
    look: kindLook(tracker, entries[0]?.kind ?? null),
    figures: known([
      figure("average", maybeAmount(measure, meanOf(data))),
      figure("latest", stat(data.at(-1)?.value ?? null)),
      figure("lowest", stat(lowestOf(data))),
      figure("highest", stat(highestOf(data))),
    ]),
    chart:
      // Home and public prices alternate, so a line through each charge would only zigzag.
      (topic === "fuel" ? lineThrough(period, measure, title, data) : null) ??
      plotOf(period, { type: "line", fold: "mean", measure, series: [{ label: title, data }] }),
    note: sayCount("notes.price", data.length),
  };
}

/** Cheapest first. Null unless there are two stations to compare. */
export function stationsSection(
  { tracker }: Scope,
  topic: Topic,
  entries: readonly Logged[],
  quantity: Field | undefined,
): Section | null {
  const [station, cost] = ["station", "cost"].map((key) => fieldByKey(tracker.fields, key));
  if (!station || !cost || !quantity) return null;
  const nameOf = (entry?: Logged) => String(entry?.values[station.id] ?? "").trim();
  const rows = [...groupBy(entries, (entry) => foldText(nameOf(entry)))].flatMap(([id, visits]) => {
    const { data, measure } = pricesOf(visits, cost, quantity);
    const price = meanOf(data);
    if (id === "" || price === null) return [];
    const note = sayCount("times", data.length);
    return { id, label: nameOf(visits.at(-1)), value: amountOf(measure, price), note };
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
}
