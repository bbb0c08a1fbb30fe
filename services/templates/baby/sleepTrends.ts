// How awake windows, the longest stretch and night wakings move week by week.

import type { Field } from "@/constants/model";
import { type Logged, listLogged } from "@/db/insights";
import type { Measure, Section } from "@/services/insights/model";
import { isWithin, type Period, spanAround } from "@/services/insights/periods";
import {
  amountOf,
  COUNT,
  DURATION,
  figure,
  known,
  maybeAmount,
  present,
  say,
  sentences,
} from "@/services/insights/phrases";
import { type Finish, kindLook, type Scope } from "@/services/insights/scope";
import { type Datum, meanOf, medianOf, plotOf } from "@/services/insights/series";
import { ENOUGH, pastWindows } from "@/services/templates/baby/nextNap";
import {
  addToStretches,
  type Stretch,
  sleepPattern,
  wakingsOf,
} from "@/services/templates/baby/wakings";
import { DAY, momentAt } from "@/utils/time";

const LEAST_WEEKS = 8;
const CHECKED_DAYS = 28;

/** A short range is drawn in weeks, together with the weeks before it. */
function weekByWeek(period: Period): Period {
  if (period.step !== "day" && period.step !== "week") return period;
  const start = Math.min(period.from, period.to - (LEAST_WEEKS - 1) * 7);
  return { ...period, step: "week", from: spanAround(start, "week", period.weekStart).from };
}

interface Trend {
  id: "longestStretch" | "nightWakings" | "awakeWindows";
  measure: Measure;
  fold: "mean" | "median";
}

const TRENDS: Trend[] = [
  { id: "longestStretch", measure: DURATION, fold: "mean" },
  { id: "nightWakings", measure: COUNT, fold: "mean" },
  { id: "awakeWindows", measure: DURATION, fold: "median" },
];

function trendSection(
  { tracker, period }: Scope,
  { id, measure, fold }: Trend,
  data: Datum[],
): Section | null {
  const [title, drawn] = [say(`sections.${id}`), weekByWeek(period)];
  const chart = plotOf(drawn, { type: "line", fold, measure, series: [{ label: title, data }] });
  if (!chart) return null;
  const weekEnding = (to: number) => {
    const week = data.filter(({ day }) => isWithin({ from: to - 6, to }, day));
    return maybeAmount(measure, fold === "mean" ? meanOf(week) : medianOf(week));
  };
  return {
    id,
    topic: "sleep",
    title,
    look: kindLook(tracker, "sleep"),
    figures: known([
      figure("lastSevenDays", weekEnding(period.to)),
      figure("sevenDaysBefore", weekEnding(period.to - 7)),
    ]),
    chart,
    note: sentences(say(`notes.${id}`), drawn.from < period.from && say("notes.wholeWeeks")),
  };
}

/** Says how the range is made, and how often it has held for this baby. */
function nextNapSection({ session, tracker, period }: Scope, stretches: Stretch[]): Section | null {
  if (period.to < period.today || stretches.length === 0) return null;
  const since = session.now - 2 * CHECKED_DAYS * DAY;
  const wakings = wakingsOf(stretches.filter(({ end }) => end.occurredAt > since));
  const { given, held } = pastWindows(wakings, session.now - CHECKED_DAYS * DAY);
  const count = (value: number) => amountOf(COUNT, value);
  if (given === 0) return null;
  return {
    id: "nextNap",
    topic: "sleep",
    title: say("sections.nextNap"),
    look: kindLook(tracker, "sleep"),
    figures: [figure("napsWithin", say("outOf", { value: count(held), most: count(given) }))],
    chart: null,
    note: say("notes.nextNap", { windows: count(ENOUGH.wakings), days: count(ENOUGH.days) }),
  };
}

export async function sleepTrendSections(scope: Scope, duration: Field): Promise<Finish> {
  const { session, tracker, period } = scope;
  // The first night began on the evening before.
  const days = { from: weekByWeek(period).from - 1, to: period.from - 1 };
  const earlier = await listLogged(session, tracker, { kind: "sleep", days });
  // The last awake window may end after the range.
  const next = { kind: "sleep", days: { from: period.to + 1 }, limit: 1, oldestFirst: true };
  const later = await listLogged(session, tracker, next);
  const stretches: Stretch[] = [];
  const add = (sleep: Logged) => {
    if (sleep.occurredAt <= session.now) addToStretches(stretches, sleep, duration);
  };
  scope.onEach("sleep", add, [...earlier, ...later]);
  return () => {
    const pattern = sleepPattern(stretches, momentAt(session.now));
    return present([
      ...TRENDS.map((trend) => trendSection(scope, trend, pattern[trend.id])),
      nextNapSection(scope, stretches),
    ]);
  };
}
