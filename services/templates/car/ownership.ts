import type { Field, TrackerWithFields } from "@/constants/model";
import { countLogged, listLogged } from "@/db/insights";
import type { Section } from "@/services/insights/model";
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
import { kindLabel, kindLook, type Scope } from "@/services/insights/scope";
import { dataOf, groupBy, ofKind, ratio, sharesOf, totalOf } from "@/services/insights/series";
import { analyseFills, withoutRepeats } from "@/services/templates/car/fills";
import {
  lastOrderedReading,
  perDistanceMeasure,
  perMonth,
} from "@/services/templates/car/odometer";
import { numberDetail } from "@/services/templates/detailValue";
import { fieldByKey } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";

/** An entry a day for 27 years. */
const MOST_ENTRIES = 10_000;

const purchaseOf = (tracker: TrackerWithFields) => ({
  price: numberDetail(tracker, "purchasePrice", "number"),
  day: numberDetail(tracker, "purchaseDate", "date"),
  odometer: numberDetail(tracker, "purchaseOdometer", "number"),
});

/** The purchase price and every cost since, up to the end of the range. */
export async function ownershipSection(scope: Scope, cost: Field): Promise<Section | null> {
  const { session, tracker, period } = scope;
  const purchase = purchaseOf(tracker);
  if (purchase.price === null || (purchase.day !== null && purchase.day > period.to)) return null;
  const card = { id: "ownership", topic: "costs" as const, title: say("sections.ownership") };
  const days = { from: purchase.day ?? undefined, to: period.to };
  if ((await countLogged(session, tracker, { days, limit: MOST_ENTRIES + 1 })) > MOST_ENTRIES) {
    return {
      ...card,
      figures: [],
      chart: null,
      note: sayCount("needs.fewerEntries", MOST_ENTRIES),
    };
  }
  const logged = await listLogged(session, tracker, { days });
  const entries = withoutRepeats(logged, analyseFills(tracker.fields, ofKind(logged, "fuel")));
  const running = [...groupBy(entries, ({ kind }) => kind)].flatMap(([kind, group]) => {
    const value = totalOf(dataOf(group, cost));
    const label = kindLabel(tracker, kind) || say("others");
    return value === null ? [] : { label, value, look: kindLook(tracker, kind) };
  });
  const parts = [{ label: say("purchase"), value: purchase.price }, ...running];
  const total = sum(parts.map(({ value }) => value));

  const odometer = fieldByKey(tracker.fields, "odometer");
  const last = lastOrderedReading(entries, odometer);
  const driven =
    odometer && last !== null && purchase.odometer !== null
      ? fromBase(last - purchase.odometer, odometer.unit)
      : null;
  const owned = purchase.day === null ? 0 : Math.min(period.to, period.today) - purchase.day;
  const measure = measureOf(cost);
  return {
    ...card,
    figures: known([
      figure("total", amountOf(measure, total)),
      figure(
        "costPerDistance",
        maybeAmount(perDistanceMeasure(cost, odometer), ratio(total, driven)),
      ),
      figure("perMonth", maybeAmount(measure, perMonth(total, owned))),
    ]),
    chart: sharesOf(measure, parts),
    note: sentences(
      purchase.day === null
        ? say("notes.ownership")
        : say("notes.ownershipSince", { day: { day: purchase.day } }),
      say("notes.noResale"),
    ),
  };
}
