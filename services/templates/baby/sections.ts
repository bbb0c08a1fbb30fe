import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { keptWhenEmpty } from "@/services/insights/fieldSections";
import type { Measure, Phrase, Section } from "@/services/insights/model";
import { averageNote } from "@/services/insights/notes";
import { isWithin, type Period } from "@/services/insights/periods";
import {
  COUNT,
  DURATION,
  figure,
  known,
  maybeAmount,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import { kindLabel, type Scope, stepByStep } from "@/services/insights/scope";
import {
  countsOf,
  type Datum,
  dailyAverages,
  dataOf,
  groupBy,
  highestOf,
  ofKind,
  plotOf,
} from "@/services/insights/series";
import { FEED_KINDS } from "@/services/templates/baby/fields";
import { growthSections } from "@/services/templates/baby/growth";
import { rhythmOf } from "@/services/templates/baby/rhythm";
import { type SleepPiece, sleepData, splitSleeps } from "@/services/templates/baby/sleep";
import { diapersThatAre, ongoingEntry, sleepsBefore } from "@/services/templates/baby/summary";
import type { TemplateInsights } from "@/services/templates/template";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";
import { median, sum } from "@/utils/numbers";
import { SECOND } from "@/utils/time";

const RHYTHM_DAYS = 30;

/** Stacked bars of a day's total or, over longer steps, of the average day. */
function perDay(period: Period, measure: Measure, series: { label: Phrase; data: Datum[] }[]) {
  const all = series.map(({ data }) => data);
  const averages = dailyAverages(all, period.today);
  const logged = present(averages);
  return {
    averages: averages.map((average) => maybeAmount(measure, average)),
    overall: figure("average", maybeAmount(measure, logged.length > 0 ? sum(logged) : null)),
    chart: plotOf(period, { type: "bars", fold: "perDay", measure, series }),
    note: averageNote(all, period.today),
  };
}

function rhythmSection({ period, tracker, entries }: Scope, sleep: SleepPiece[]): Section {
  const from = Math.max(period.from, period.to - RHYTHM_DAYS + 1);
  return keptWhenEmpty({
    id: "rhythm",
    topic: "overview",
    title: say("sections.rhythm"),
    figures: [],
    chart: rhythmOf({ from, to: period.to }, tracker.dayStartHour, entries, sleep),
    note: sentences(
      say("notes.rhythm"),
      from > period.from && sayCount("notes.lastDays", RHYTHM_DAYS),
    ),
  });
}

function sleepSection({ period, entries }: Scope, sleep: SleepPiece[], duration: Field): Section {
  const { averages, overall, chart, note } = perDay(period, DURATION, [
    { label: say("figures.night"), data: sleepData(sleep.filter(({ isNap }) => !isNap)) },
    { label: say("figures.naps"), data: sleepData(sleep.filter(({ isNap }) => isNap)) },
  ]);
  const longest = highestOf(dataOf(ofKind(entries, "sleep"), duration));
  return keptWhenEmpty({
    id: "sleep",
    topic: "sleep",
    title: say("sections.sleep"),
    figures: known([
      overall,
      figure("longestSleep", maybeAmount(DURATION, longest)),
      figure("night", averages[0] ?? null),
      figure("naps", averages[1] ?? null),
    ]),
    chart,
    note: sentences(say("notes.naps"), note),
  });
}

/** The median from one feed's start to the next, which a day without logging does not bend. */
function usualGap(feeds: readonly Logged[]): number | null {
  const gaps = feeds
    .slice(1)
    .map(({ occurredAt }, index) => (occurredAt - (feeds[index]?.occurredAt ?? 0)) / SECOND);
  return median(gaps);
}

function feedingSections({ period, tracker, entries }: Scope): Section[] {
  const feeds = perDay(
    period,
    COUNT,
    FEED_KINDS.map((kind) => ({
      label: kindLabel(tracker, kind),
      data: countsOf(ofKind(entries, kind)),
    })),
  );
  const gap = maybeAmount(DURATION, usualGap(ofKind(entries, ...FEED_KINDS)));
  const sides = present(["left", "right"].map((key) => fieldByKey(tracker.fields, key)));
  const nursed = ofKind(entries, "breastfeed");
  const nursing = perDay(
    period,
    DURATION,
    sides.map((side) => ({ label: side.label, data: dataOf(nursed, side) })),
  );
  const bySide = sides.map(({ key, label }, at) => ({
    id: `${key}`,
    label,
    value: nursing.averages[at] ?? null,
  }));
  const solidsLabel = kindLabel(tracker, "solids");
  const solids = perDay(period, COUNT, [
    { label: solidsLabel, data: countsOf(ofKind(entries, "solids")) },
  ]);
  return present<Section>([
    keptWhenEmpty({
      id: "feeds",
      topic: "feeding",
      title: say("sections.feeds"),
      figures: known([feeds.overall, figure("betweenFeeds", gap)]),
      chart: feeds.chart,
      note: sentences(say("notes.feeds"), feeds.note),
    }),
    nursing.chart && {
      id: "nursing",
      topic: "feeding",
      title: say("sections.nursing"),
      figures: known([nursing.overall, ...bySide]),
      chart: nursing.chart,
      note: nursing.note,
    },
    solids.chart && {
      id: "solids",
      topic: "feeding",
      title: say("sections.perDay", { what: solidsLabel }),
      figures: known([solids.overall]),
      chart: solids.chart,
      note: solids.note,
    },
  ]);
}

function diaperSection({ period, entries }: Scope, field: Field): Section {
  const diapers = ofKind(entries, "diaper");
  const byState = groupBy(diapers, ({ values }) => String(values[field.id] ?? ""));
  const states = [...new Set([...field.options, ...byState.keys()])];
  const { overall, chart, note } = perDay(
    period,
    COUNT,
    states.map((state) => ({
      label: state === "" ? say("others") : optionLabel(field, state),
      data: countsOf(byState.get(state) ?? []),
    })),
  );
  // Over every day with a diaper: a day of only wet ones had no dirty ones.
  const average = (state: "wet" | "dirty") => {
    const matching = new Set(diapersThatAre(state, diapers, field));
    const data = diapers.map((entry) => ({ day: entry.day, value: Number(matching.has(entry)) }));
    return maybeAmount(COUNT, dailyAverages([data], period.today)[0] ?? null);
  };
  return keptWhenEmpty({
    id: "diapers",
    topic: "diapers",
    title: say("sections.diapers"),
    figures: known([
      overall,
      figure("wetPerDay", average("wet")),
      figure("dirtyPerDay", average("dirty")),
    ]),
    chart,
    note: sentences(say("notes.wetAndDirty"), note),
  });
}

async function babySections(scope: Scope): Promise<Section[]> {
  const { session, tracker, period, entries } = scope;
  const [duration, diaper] = ["duration", "diaper"].map((key) => fieldByKey(tracker.fields, key));
  const earlier = await sleepsBefore(session, tracker, period.from);
  const ongoing = await ongoingEntry(session, tracker);
  const sleeps = ofKind(present([...earlier, ...entries, ongoing]), "sleep");
  const sleep = (duration ? splitSleeps(sleeps, duration, tracker.dayStartHour) : []).filter(
    ({ day }) => isWithin(period, day),
  );
  return stepByStep(scope, [
    () => rhythmSection(scope, sleep),
    () => feedingSections(scope),
    () => duration && sleepSection(scope, sleep, duration),
    () => diaper && diaperSection(scope, diaper),
    () => growthSections(scope),
  ]);
}

export const babyInsights: TemplateInsights = {
  topics: ["overview", "feeding", "sleep", "diapers", "health"],
  firstRange: "week",
  topicOfKind: {
    breastfeed: "feeding",
    bottle: "feeding",
    solids: "feeding",
    pump: "feeding",
    sleep: "sleep",
    diaper: "diapers",
    medicine: "health",
    growth: "health",
    temperature: "health",
    tummyTime: "health",
    milkStore: "feeding",
    milestone: "health",
    vaccination: "health",
  },
  replaces: [
    ...["left", "right", "lastSide"].map((key) => `breastfeed.${key}`),
    ...["weight", "length", "head"].map((key) => `growth.${key}`),
    "sleep.duration",
    "diaper.diaper",
    // Doses of different medicines do not add up.
    "medicine.dose",
    "medicine.doseUnit",
  ],
  sections: babySections,
};
