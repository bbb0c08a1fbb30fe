import type { Field } from "@/constants/model";
import { listLogged } from "@/db/insights";
import { maybeAmount, measureOf, present } from "@/services/insights/phrases";
import { dataOf, ofKind, totalOf } from "@/services/insights/series";
import { entriesOn, numberByKey } from "@/services/logging/rowParts";
import type {
  RowWording,
  RowWords,
  TemplateRows,
  WordedEntry,
} from "@/services/logging/templateRows";
import { economyOf, economyUnitOf, hasEconomy } from "@/services/templates/car/economy";
import { analyseFills, withoutRepeats } from "@/services/templates/car/fills";
import { adjacentEntries } from "@/services/templates/car/history";
import { fieldByKey } from "@/services/trackers/fields";

/** A search can list fills that lie years apart. Past this many between them, rows omit the economy. */
const MOST_FILLS = 2000;

const PRICES = [
  { key: "unitPrice", per: "volume" },
  { key: "tariff", per: "energy" },
];

/** `€55.86`, `€1.789/L` and `18 → 80 %`, which need no labels. */
function purchaseWords(
  wording: RowWording,
  fields: readonly Field[],
  entry: WordedEntry,
): RowWords {
  const { format, valueText } = wording;
  const words = { lastDetails: [] as string[], covers: [] as string[] };
  function add(text: string, ...keys: string[]) {
    words.lastDetails.push(text);
    words.covers.push(...keys);
  }
  function read(key: string) {
    const [field, value] = [fieldByKey(fields, key), numberByKey(fields, entry, key)];
    return field && value !== null ? { field, value } : undefined;
  }

  const cost = read("cost");
  if (cost) add(valueText(cost.field, cost.value), "cost");
  for (const { key, per } of PRICES) {
    const [price, unit] = [read(key), fieldByKey(fields, per)?.unit];
    if (price && unit) add(`${format.money(price.value, price.field.unit, 3)}/${unit}`, key);
  }
  const [from, to] = [read("batteryFrom"), read("batteryTo")];
  if (from && to) {
    add(
      `${format.number(from.value)} → ${valueText(to.field, to.value)}`,
      "batteryFrom",
      "batteryTo",
    );
  }
  return words;
}

export const carRows: TemplateRows = {
  words: purchaseWords,
  dayTotals({ fields }, day, entries) {
    const cost = fieldByKey(fields, "cost");
    const own = entriesOn(day, entries);
    const counted = withoutRepeats(own, analyseFills(fields, ofKind(own, "fuel").reverse()));
    return present([cost && maybeAmount(measureOf(cost), totalOf(dataOf(counted, cost)))]);
  },
  async notes(session, tracker, entries) {
    const days = ofKind(entries, "fuel").map(({ day }) => day);
    if (days.length === 0 || !hasEconomy(tracker.fields)) return {};
    const span = {
      from: days.reduce((a, b) => Math.min(a, b)),
      to: days.reduce((a, b) => Math.max(a, b)),
    };
    const within = await listLogged(session, tracker, {
      kind: "fuel",
      days: span,
      limit: MOST_FILLS,
      oldestFirst: true,
    });
    if (within.length === MOST_FILLS) return {};
    const fuel = [...within, ...(await adjacentEntries(session, tracker, span, "fuel"))];
    const unit = await economyUnitOf(session, tracker);
    return Object.fromEntries(
      analyseFills(tracker.fields, fuel).flatMap(({ entry, stretch }) =>
        stretch ? [[entry.id, economyOf(stretch, unit)]] : [],
      ),
    );
  },
  preview: [
    { icon: "gas-station-outline", text: "preview.economy" },
    { icon: "chart-bar", text: "preview.costs" },
    { icon: "wrench-outline", text: "preview.services" },
  ],
};
