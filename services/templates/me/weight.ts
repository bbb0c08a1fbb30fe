import { linearRegression } from "simple-statistics";
import type { Field } from "@/constants/model";
import { visitLogged } from "@/db/insights";
import { readingsContent } from "@/services/insights/fieldSections";
import type { Section } from "@/services/insights/model";
import { fieldTally } from "@/services/insights/pass";
import { amountOf, measureOf, present, say, sentences } from "@/services/insights/phrases";
import type { Finish, Scope } from "@/services/insights/scope";
import { type Datum, dataWithin, plotOf, shownNumber } from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import { roundTo } from "@/utils/numbers";

/** The factor by which a weighing's influence on the trend shrinks each day. */
const DAILY_DECAY = 0.9;
/** After this many days, a weighing's influence is negligible. */
const TREND_DAYS = 60;
/** Fewer days weighed than this have no trend, and a shorter stretch no change per week. */
const FEWEST_DAYS = 3;
const SHORTEST_STRETCH = 7;

/** By a weighing's age in days. */
const INFLUENCES = Array.from({ length: TREND_DAYS + 1 }, (_, age) => DAILY_DECAY ** age);

/** The trend on each day weighed. */
const trendOf = (days: Datum[]): Datum[] =>
  days.map(({ day }, at) => {
    let [total, weight] = [0, 0];
    for (let back = at; back >= 0; back--) {
      const earlier = days[back];
      if (!earlier || day - earlier.day > TREND_DAYS) break;
      const influence = INFLUENCES[day - earlier.day] ?? 0;
      total += earlier.value * influence;
      weight += influence;
    }
    return { day, value: roundTo(total / weight, 2) };
  });

export function weightSection(scope: Scope, field: Field): Finish {
  const weighings = fieldTally(scope, "weight", field);
  return () => weighings.count > 0 && weightCard(scope, field, weighings);
}

async function weightCard(scope: Scope, field: Field, weighings: Tally): Promise<Section> {
  const { session, tracker, period } = scope;
  const { data } = weighings;
  const content = readingsContent(period, field, weighings);
  const card = { ...content, id: "weight.weight", topic: "health", title: field.label } as const;
  const before = { from: period.from - TREND_DAYS, to: period.from - 1 };
  const earlier = new Tally();
  await visitLogged(
    session,
    tracker,
    { kind: "weight", days: before, oldestFirst: true },
    (entry) => earlier.add(entry.day, shownNumber(entry, field)),
  );
  const days = [...earlier.data, ...data].map(({ day, value, weight }) => ({
    day,
    value: value / weight,
  }));
  const [trend, weighed] = [dataWithin(period, trendOf(days)), dataWithin(period, days)];
  const [first, last] = [trend[0], trend.at(-1)];
  if (!first || !last || days.length < FEWEST_DAYS) return card;

  const measure = measureOf(field);
  const label = say("meFigures:weight.trend");
  const hasSlope = weighed.length >= FEWEST_DAYS && last.day - first.day >= SHORTEST_STRETCH;
  const { m: perDay } = linearRegression(weighed.map(({ day, value }) => [day - first.day, value]));
  const series = [
    { label: field.label, data },
    { label, data: trend },
  ];
  const plot = plotOf(period, { type: "line", fold: "mean", measure, series });
  return {
    ...card,
    figures: present([
      { id: "trend", label, value: amountOf(measure, roundTo(last.value, 1)) },
      hasSlope && {
        id: "perWeek",
        label: say("meFigures:weight.perWeek"),
        value: { ...amountOf(measure, roundTo(7 * perDay, 2)), isSigned: true },
      },
      ...content.figures,
    ]),
    chart: plot && {
      ...plot,
      // The trend gets the stronger colour, and runs on across days without a weighing.
      places: [1, 0],
      points: plot.points.filter(({ values }) => plot.step !== "day" || values[0] !== null),
    },
    note: sentences(
      content.note,
      say("meFigures:weight.note"),
      hasSlope && say("meFigures:weight.perWeekNote"),
    ),
  };
}
