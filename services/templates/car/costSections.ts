import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { keptWhenEmpty } from "@/services/insights/fieldSections";
import { createGroups } from "@/services/insights/groups";
import type { Section } from "@/services/insights/model";
import { isWithin } from "@/services/insights/periods";
import { figure, known, maybeAmount, measureOf, say, sentences } from "@/services/insights/phrases";
import { type Finish, kindLabel, kindLook, type Scope } from "@/services/insights/scope";
import {
  type Datum,
  plotOf,
  ratio,
  sharesOf,
  shownNumber,
  totalOf,
} from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import { adjacentEntries } from "@/services/templates/car/history";
import {
  carMeasure,
  drivingOrder,
  isOrderedReading,
  perDistanceMeasure,
  perMonth,
  type Stop,
} from "@/services/templates/car/odometer";
import type { CarScope } from "@/services/templates/car/scope";
import { fieldByKey, kindFieldOf, optionLabel } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";

/** The distance driven on each day, and what was spent between the odometer's readings. */
export async function gatherDriving(scope: Scope, odometer?: Field, cost?: Field) {
  const { session, tracker, period } = scope;
  const [driven, spent] = [new Tally(), new Tally()];
  let previous: (Stop & { odometer: number }) | undefined;
  const stops = drivingOrder(odometer, (stop) => {
    const { day } = stop.entry;
    if (previous && isWithin(period, day)) spent.add(day, shownNumber(stop.entry, cost));
    if (!isOrderedReading(stop)) return;
    if (previous && stop.odometer >= previous.odometer) {
      // What lies between two readings is spread evenly over their days.
      const first = Math.min(previous.entry.day + 1, day);
      const km = (stop.odometer - previous.odometer) / (day - first + 1);
      const [daily, last] = [fromBase(km, odometer?.unit ?? null), Math.min(day, period.to)];
      for (let on = Math.max(first, period.from); on <= last; on++) driven.add(on, daily);
    }
    previous = stop;
  });
  scope.onEach(null, stops.add, await adjacentEntries(session, tracker, period));
  return () => {
    stops.end();
    const measured = spent.data.filter(({ day }) => previous && day <= previous.entry.day);
    return { driven: driven.data, spent: totalOf(measured) };
  };
}

type Driving = Awaited<ReturnType<typeof gatherDriving>>;

export function distanceSection({ period }: Scope, odometer: Field, data: Datum[]): Section {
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

export function costsSection(scope: CarScope, cost: Field, driving: Driving): Finish {
  const { tracker, period } = scope;
  const byKind = createGroups<string | null, Tally>(() => new Tally());
  for (const kind of kindFieldOf(tracker.fields)?.options ?? []) byKind.of(kind);
  scope.onEach(null, (entry) => byKind.of(entry.kind).add(entry.day, shownNumber(entry, cost)));
  const priced = { cost: 0, km: 0 };
  scope.onEachFill(({ stretch }) => {
    if (!stretch || stretch.cost === null) return;
    priced.cost += stretch.cost;
    priced.km += stretch.km;
  });

  return () => {
    const measure = measureOf(cost);
    const series = [...byKind.all].map(([kind, { data }]) => ({
      label: kindLabel(tracker, kind) || say("others"),
      look: kindLook(tracker, kind),
      data,
    }));
    const total = totalOf(series.flatMap(({ data }) => data));
    const odometer = fieldByKey(tracker.fields, "odometer");
    const perDistance = perDistanceMeasure(cost, odometer);
    const { driven, spent } = driving();
    const rate = ratio(spent, totalOf(driven));
    const [from, to] = [driven[0], driven.at(-1)];
    const fuelRate = ratio(priced.cost, fromBase(priced.km, odometer?.unit ?? null));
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
  };
}

/** An expense counts under its category, and anything else under its kind. */
export function categoriesSection(scope: Scope, cost: Field): Finish {
  const { tracker } = scope;
  const category = fieldByKey(tracker.fields, "category");
  const kindLabels = createGroups((kind: string | null) => kindLabel(tracker, kind));
  const labelOf = ({ kind, values }: Logged) => {
    const chosen = category && values[category.id];
    return category && chosen ? optionLabel(category, String(chosen)) : kindLabels.of(kind);
  };
  const groups = createGroups<string, { kind?: string | null; value?: number }>(() => ({}));
  scope.onEach(null, (entry) => {
    const group = groups.of(labelOf(entry));
    const paid = shownNumber(entry, cost);
    if (group.kind === undefined) group.kind = entry.kind;
    if (paid !== null) group.value = (group.value ?? 0) + paid;
  });
  return () => {
    const parts = [...groups.all].flatMap(([label, { kind = null, value }]) =>
      value === undefined
        ? []
        : { label: label || say("others"), value, look: kindLook(tracker, kind) },
    );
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
  };
}
