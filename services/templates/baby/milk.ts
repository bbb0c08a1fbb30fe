// Pumping by side, and the milk in store.

import type { Field } from "@/constants/model";
import { type Logged, listLogged, visitLogged } from "@/db/insights";
import { tallyOf } from "@/services/insights/pass";
import { isWithin } from "@/services/insights/periods";
import {
  amountOf,
  figure,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  sentences,
} from "@/services/insights/phrases";
import { type Finish, kindLook, type Scope } from "@/services/insights/scope";
import { type Datum, plotOf, storedNumber, totalOf } from "@/services/insights/series";
import { perDay } from "@/services/templates/baby/perDay";
import { fromBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";
import type { Day } from "@/utils/time";

/** An amount under this many ml is a rounding error from converting units. */
const NOISE = 0.01;
const MOVING_KINDS = ["pump", "bottle", "milkStore"];

/** Archived fields count too: what was pumped stays pumped. */
function milkFields(fields: readonly Field[]) {
  const find = (key: string) => fields.find((field) => field.key === key);
  const sides = present([find("leftAmount"), find("rightAmount")]);
  const bySide = (entry: Logged) => sum(sides.map((side) => storedNumber(entry, side) ?? 0));
  const [amount, milk, inStore] = [find("amount"), find("milk"), find("inStore")];
  /** In ml: the session's amount, or its sides if they add up to more. */
  const pumped = (entry: Logged) => Math.max(storedNumber(entry, amount) ?? 0, bySide(entry));
  return { sides, milk, inStore, bySide, pumped };
}

export function pumpingSection(scope: Scope, amount: Field): Finish {
  const { tracker, period } = scope;
  const { sides, bySide, pumped } = milkFields(tracker.fields);
  const dataBy = (mlOf: (entry: Logged) => number | null): Datum[] =>
    tallyOf(scope, "pump", (entry) => {
      const ml = mlOf(entry) ?? 0;
      return ml > NOISE ? fromBase(ml, amount.unit) : null;
    }).data;
  const series = sides.map((side) => ({
    id: `${side.key}`,
    label: side.label,
    data: dataBy((entry) => storedNumber(entry, side)),
  }));
  const rest = { label: say("noSide"), data: dataBy((entry) => pumped(entry) - bySide(entry)) };
  const all = dataBy(pumped);
  return () => {
    const hasSides = series.some(({ data }) => data.length > 0);
    const measure = measureOf(amount);
    const { averages, overall, chart, note } = perDay(
      period,
      measure,
      hasSides ? [...series, rest] : [{ ...rest, label: amount.label }],
    );
    if (!chart) return null;
    return {
      id: "pumping",
      topic: "feeding",
      title: say("sections.pumping"),
      look: kindLook(tracker, "pump"),
      figures: known([
        overall,
        figure("total", maybeAmount(measure, totalOf(all))),
        ...series.map(
          ({ id, label, data }, at) =>
            data.length > 0 && { id, label, value: averages[at] ?? null },
        ),
      ]),
      chart,
      note,
    };
  };
}

/** The day of the last count before the range or, without one, of the first pumping before it. */
async function stockKnownFrom({ session, tracker, period }: Scope): Promise<Day | undefined> {
  const before = { days: { to: period.from - 1 }, limit: 1 };
  const [count] = await listLogged(session, tracker, { ...before, kind: "milkStore" });
  const [pump] = await listLogged(session, tracker, { ...before, kind: "pump", oldestFirst: true });
  return (count ?? pump)?.day;
}

export async function milkStoreSection(scope: Scope, amount: Field): Promise<Finish> {
  const { session, tracker, period } = scope;
  const { milk, inStore, pumped } = milkFields(tracker.fields);
  let stock: number | null = null;
  let countedOn: Day | null = null;
  const atEndOf = new Map<Day, number>();
  function move(entry: Logged) {
    if (entry.occurredAt > session.now) return;
    const counted = entry.kind === "milkStore" ? storedNumber(entry, inStore) : null;
    if (counted !== null) [stock, countedOn] = [counted, entry.day];
    else if (entry.kind === "pump" && pumped(entry) > 0) stock = (stock ?? 0) + pumped(entry);
    else if (
      stock !== null &&
      entry.kind === "bottle" &&
      milk &&
      entry.values[milk.id] === "breastMilk"
    ) {
      stock = Math.max(0, stock - (storedNumber(entry, amount) ?? 0));
    } else return;
    atEndOf.set(entry.day, fromBase(stock, amount.unit));
  }
  const from = await stockKnownFrom(scope);
  if (from === undefined) scope.onEach(MOVING_KINDS, move);
  else {
    const query = { kinds: MOVING_KINDS, days: { from, to: period.to }, oldestFirst: true };
    await visitLogged(session, tracker, query, move);
  }

  return () => {
    const data = [...atEndOf].map(([day, value]) => ({ day, value }));
    if (stock === null || (stock === 0 && !data.some(({ day }) => isWithin(period, day))))
      return null;
    const [measure, title] = [measureOf(amount), say("sections.milkStore")];
    return {
      id: "milkStore",
      topic: "feeding",
      title,
      look: kindLook(tracker, "milkStore"),
      figures: [figure("inStore", amountOf(measure, fromBase(stock, amount.unit)))],
      chart: plotOf(period, {
        type: "line",
        fold: "mean",
        measure,
        series: [{ label: title, data }],
      }),
      note: sentences(
        countedOn === null
          ? say("notes.milkUncounted")
          : say("notes.milkCounted", { day: { day: countedOn } }),
        say("notes.milkRecount"),
      ),
    };
  };
}
