// Pumping by side, and the milk in store.
import type { Field } from "@/constants/model";
import { type Logged, listLogged } from "@/db/insights";
import type { Section } from "@/services/insights/model";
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
import { kindLook, type Scope } from "@/services/insights/scope";
import { type Datum, ofKind, plotOf, storedNumber, totalOf } from "@/services/insights/series";
import { perDay } from "@/services/templates/baby/perDay";
import { fromBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";
import type { Day } from "@/utils/time";

/** An amount under this many ml is a rounding error from converting units. */
const NOISE = 0.01;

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

export function pumpingSection({ tracker, period, entries }: Scope, amount: Field): Section | null {
  const { sides, bySide, pumped } = milkFields(tracker.fields);
  const sessions = ofKind(entries, "pump");
  const dataBy = (mlOf: (entry: Logged) => number | null): Datum[] =>
    sessions.flatMap((entry) => {
      const ml = mlOf(entry) ?? 0;
      return ml > NOISE ? { day: entry.day, value: fromBase(ml, amount.unit) } : [];
    });
  const series = sides.map((side) => ({
    id: `${side.key}`,
    label: side.label,
    data: dataBy((entry) => storedNumber(entry, side)),
  }));
  const hasSides = series.some(({ data }) => data.length > 0);
  const rest = { label: say("noSide"), data: dataBy((entry) => pumped(entry) - bySide(entry)) };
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
      figure("total", maybeAmount(measure, totalOf(dataBy(pumped)))),
      ...series.map(
        ({ id, label, data }, at) => data.length > 0 && { id, label, value: averages[at] ?? null },
      ),
    ]),
    chart,
    note,
  };
}

/** The entries that changed the milk in store before the range, back to the last count. */
async function movesBefore({ session, tracker, period }: Scope): Promise<Logged[]> {
  const before = { to: period.from - 1 };
  const counts = await listLogged(session, tracker, { kind: "milkStore", days: before, limit: 1 });
  const days = { ...before, from: counts[0]?.day };
  const pumps = await listLogged(session, tracker, { kind: "pump", days, oldestFirst: true });
  const first = counts[0] ?? pumps[0];
  if (!first) return [];
  const since = { kind: "bottle", days: { ...before, from: first.day }, oldestFirst: true };
  return [...pumps, ...(await listLogged(session, tracker, since)), ...counts];
}

export async function milkStoreSection(scope: Scope, amount: Field): Promise<Section | null> {
  const { session, tracker, period, entries } = scope;
  const { milk, inStore, pumped } = milkFields(tracker.fields);
  const moves = [...(await movesBefore(scope)), ...ofKind(entries, "pump", "bottle", "milkStore")]
    .filter(({ occurredAt }) => occurredAt <= session.now)
    .sort((a, b) => a.occurredAt - b.occurredAt);
  let stock: number | null = null;
  let countedOn: Day | null = null;
  const atEndOf = new Map<Day, number>();
  for (const entry of moves) {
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
    } else continue;
    atEndOf.set(entry.day, fromBase(stock, amount.unit));
  }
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
}
