import { listLogged } from "@/db/insights";
import type { Amount, Section } from "@/services/insights/model";
import { fittedPeriod } from "@/services/insights/periods";
import {
  amountOf,
  figure,
  known,
  measureOf,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import type { Scope } from "@/services/insights/scope";
import { dataOf, lineThrough, plotOf } from "@/services/insights/series";
import { fieldByKey } from "@/services/trackers/fields";

const MOST_MEASUREMENTS = 2000;

const signed = (amount: Amount): Amount => ({ ...amount, isSigned: true });

/** Growth shows over months, so its lines start at the first measurement whatever the range. */
export async function growthSections({ session, tracker, period }: Scope): Promise<Section[]> {
  const query = { kind: "growth", days: { to: period.to }, limit: MOST_MEASUREMENTS };
  const measurements = (await listLogged(session, tracker, query)).reverse();
  const fields = present(
    ["weight", "length", "head"].map((key) => fieldByKey(tracker.fields, key)),
  );
  return fields.flatMap((field) => {
    const data = dataOf(measurements, field);
    const [first, before, last] = [data[0], data.at(-2), data.at(-1)];
    if (!first || !last) return [];
    const measure = measureOf(field);
    const span = { from: Math.min(first.day, period.from), to: period.to };
    const series = [{ label: field.label, data }];
    return {
      id: `growth.${field.key}`,
      topic: "health",
      title: field.label,
      figures: known([
        figure("latest", amountOf(measure, last.value), { day: last.day }),
        before &&
          figure(
            "change",
            signed(amountOf(measure, last.value - before.value)),
            say("notes.since", { day: { day: before.day } }),
          ),
      ]),
      chart:
        lineThrough(span, measure, field.label, data) ??
        plotOf(fittedPeriod(span, period), { type: "line", fold: "mean", measure, series }),
      note: sentences(
        sayCount("notes.measurements", data.length),
        first.day < period.from && say("notes.allHistory"),
      ),
    };
  });
}
