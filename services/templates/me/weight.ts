import { linearRegression, weightedMean } from "simple-statistics";
import { listLogged } from "@/db/insights";
import { readingsContent } from "@/services/insights/fieldSections";
import type { Section } from "@/services/insights/model";
import { isWithin } from "@/services/insights/periods";
import { amountOf, measureOf, present, say, sentences } from "@/services/insights/phrases";
import type { Scope } from "@/services/insights/scope";
import { type Datum, dataOf, groupBy, meanOf, ofKind, plotOf } from "@/services/insights/series";
import { fieldByKey } from "@/services/trackers/fields";
import { roundTo } from "@/utils/numbers";

/** The factor by which a weighing's influence on the trend shrinks each day. */
const DAILY_DECAY = 0.9;
/** After this many days, a weighing's influence is negligible. */
const TREND_DAYS = 60;
/** Fewer days weighed than this have no trend, and a shorter stretch no change per week. */
const FEWEST_DAYS = 3;
const SHORTEST_STRETCH = 7;

const dailyMeans = (data: Datum[]): Datum[] =>
  [...groupBy(data, ({ day }) => day)]
    .map(([day, own]) => ({ day, value: Number(meanOf(own)) }))
    .sort((a, b) => a.day - b.day);

/** The trend on each day weighed. */
const trendOf = (days: Datum[]): Datum[] =>
  days.map(({ day }, at) => {
    const recent = days
      .slice(Math.max(0, at - TREND_DAYS), at + 1)
      .filter((earlier) => day - earlier.day <= TREND_DAYS);
    const weights = recent.map((earlier) => DAILY_DECAY ** (day - earlier.day));
    return {
      day,
      value: roundTo(
        weightedMean(
          recent.map(({ value }) => value),
          weights,
        ),
        2,
      ),
    };
  });

export async function weightSection(scope: Scope): Promise<Section | null> {
  const { session, tracker, period, entries } = scope;
  const field = fieldByKey(tracker.fields, "weight");
  const data = dataOf(ofKind(entries, "weight"), field);
  if (!field || data.length === 0) return null;
  const content = readingsContent(period, field, data);
  const card = { ...content, id: "weight.weight", topic: "health", title: field.label } as const;
  const before = { from: period.from - TREND_DAYS, to: period.from - 1 };
  const earlier = await listLogged(session, tracker, { kind: "weight", days: before });
  const days = dailyMeans([...dataOf(earlier, field), ...data]);
  const [trend, weighed] = [trendOf(days), days].map((all) =>
    all.filter(({ day }) => isWithin(period, day)),
  ) as [Datum[], Datum[]];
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
