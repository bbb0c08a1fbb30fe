import { listLogged } from "@/db/insights";
import { maybeAmount, measureOf, present } from "@/services/insights/phrases";
import { dataOf, ofKind, totalOf } from "@/services/insights/series";
import { entriesOn } from "@/services/logging/rowParts";
import type { TemplateRows } from "@/services/logging/templateRows";
import { economyOf, economyUnitOf, hasEconomy } from "@/services/templates/car/economy";
import { analyseFills, withoutRepeats } from "@/services/templates/car/fills";
import { withNeighbours } from "@/services/templates/car/history";
import { fieldByKey } from "@/services/trackers/fields";

/** A search can list fills that lie years apart. Past this many between them, rows omit the economy. */
const MOST_FILLS = 2000;

export const carRows: TemplateRows = {
  words({ format }, fields, { values }) {
    const price = fieldByKey(fields, "unitPrice");
    const per = fieldByKey(fields, "volume")?.unit;
    if (!price || !per || !(price.id in values)) return undefined;
    const text = `${format.money(Number(values[price.id]), price.unit, 3)}/${per}`;
    return { lastDetails: [text], covers: ["unitPrice"] };
  },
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
    const fuel = await withNeighbours(session, tracker, span, within, "fuel");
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
