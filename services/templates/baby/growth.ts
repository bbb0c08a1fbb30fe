import type { Field, TrackerWithFields } from "@/constants/model";
import { listLogged } from "@/db/insights";
import type { Amount, Figure, Measure, Plot, Section } from "@/services/insights/model";
import { fittedPeriod } from "@/services/insights/periods";
import {
  amountOf,
  figure,
  known,
  measureOf,
  PERCENT,
  present,
  say,
  sayCount,
  sentences,
  signed,
} from "@/services/insights/phrases";
import { kindLook, type Scope } from "@/services/insights/scope";
import { type Datum, dataOf, lineThrough, plotOf } from "@/services/insights/series";
import { ageOn, ageTicks, birthDayOf } from "@/services/templates/baby/age";
import { numberDetail } from "@/services/templates/detailValue";
import { fieldByKey } from "@/services/trackers/fields";
import { fromBase, toBase } from "@/services/trackers/units";
import type { Day } from "@/utils/time";

const MOST_MEASUREMENTS = 2000;
/** Over fewer days, a feed or a diaper would outweigh the gain. */
const LEAST_GAIN_DAYS = 7;

/** A week's gain is too small to read in kilograms or pounds. */
function gainAmount(field: Field, gain: number): Amount {
  if (field.unit !== "kg" && field.unit !== "lb") {
    return amountOf({ kind: "number", unit: field.unit, digits: 2 }, gain);
  }
  const measure: Measure =
    field.unit === "kg"
      ? { kind: "number", unit: "g", digits: 0 }
      : { kind: "number", unit: "oz", digits: 1 };
  return amountOf(measure, fromBase(toBase(gain, field.unit), measure.unit));
}

/** From the latest measurement that is at least a week older than the last one. */
function gainPerWeek(field: Field, data: readonly Datum[], last: Datum): Figure | null {
  const earlier = data.filter(({ day }) => day <= last.day - LEAST_GAIN_DAYS).at(-1);
  if (!earlier) return null;
  const gain = ((last.value - earlier.value) * 7) / (last.day - earlier.day);
  const since = say("notes.since", { day: { day: earlier.day } });
  return figure("gainPerWeek", signed(gainAmount(field, gain)), since);
}

/** The one in the details or, without it, a weight logged on the day of birth. */
function birthWeightOf(tracker: TrackerWithFields, field: Field, data: readonly Datum[]) {
  const given = numberDetail(tracker, "birthWeight", "number");
  if (given !== null && given > 0) return fromBase(given, field.unit);
  return data.find(({ day, value }) => day === birthDayOf(tracker) && value > 0)?.value ?? null;
}

function changeFromBirth(measure: Measure, birthWeight: number, last: Datum): Figure {
  const change = last.value - birthWeight;
  const percent = signed(amountOf(PERCENT, (100 * change) / birthWeight));
  return figure("fromBirth", signed(amountOf(measure, change)), percent);
}

const byAge = (plot: Plot, birth: Day): Plot => ({
  ...plot,
  ticks: ageTicks(birth, plot),
  points: plot.points.map((point) => ({
    ...point,
    label: (plot.step === "day" && ageOn(birth, point.from)) || undefined,
  })),
});

function growthSection({ tracker, period }: Scope, field: Field, logged: Datum[]): Section | null {
  const born = birthDayOf(tracker);
  const birth = born !== null && born <= period.to ? born : null;
  const birthWeight = field.key === "weight" ? birthWeightOf(tracker, field, logged) : null;
  const addsBirth = birth !== null && birthWeight !== null && Number(logged[0]?.day) > birth;
  const data = addsBirth ? [{ day: birth, value: birthWeight }, ...logged] : logged;
  const [first, before, last] = [data[0], data.at(-2), data.at(-1)];
  if (!first || !last) return null;

  const measure = measureOf(field);
  const span = { from: Math.min(first.day, birth ?? period.from), to: period.to };
  const series = [{ label: field.label, data }];
  const plot =
    lineThrough(span, measure, field.label, data) ??
    plotOf(fittedPeriod(span, period), { type: "line", fold: "mean", measure, series });
  const gain = gainPerWeek(field, data, last);
  return {
    id: `growth.${field.key}`,
    topic: "health",
    title: field.label,
    look: kindLook(tracker, "growth"),
    figures: known([
      figure("latest", amountOf(measure, last.value), { day: last.day }),
      before &&
        figure(
          "change",
          signed(amountOf(measure, last.value - before.value)),
          say("notes.since", { day: { day: before.day } }),
        ),
      gain,
      birthWeight !== null && last.day !== birth && changeFromBirth(measure, birthWeight, last),
    ]),
    chart: plot && birth !== null ? byAge(plot, birth) : plot,
    note: sentences(
      sayCount("notes.measurements", data.length),
      addsBirth && say("notes.withBirthWeight"),
      gain && say("notes.gainPerWeek"),
      first.day < period.from && say("notes.allHistory"),
      born === null && say("needs.birthDate"),
    ),
  };
}

/** Growth shows over months, so its lines start at birth or the first measurement whatever the range. */
export async function growthSections(scope: Scope): Promise<Section[]> {
  const { session, tracker, period } = scope;
  const query = { kind: "growth", days: { to: period.to }, limit: MOST_MEASUREMENTS };
  const measurements = (await listLogged(session, tracker, query)).reverse();
  const fields = present(
    ["weight", "length", "head"].map((key) => fieldByKey(tracker.fields, key)),
  );
  return present(fields.map((field) => growthSection(scope, field, dataOf(measurements, field))));
}
