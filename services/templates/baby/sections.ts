import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { keptWhenEmpty } from "@/services/insights/fieldSections";
import type { Section } from "@/services/insights/model";
import { isWithin } from "@/services/insights/periods";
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
import { kindLabel, kindLook, type Scope, stepByStep } from "@/services/insights/scope";
import {
  countsOf,
  dailyAverages,
  dataOf,
  groupBy,
  highestOf,
  ofKind,
} from "@/services/insights/series";
import { ageSection } from "@/services/templates/baby/age";
import { FEED_KINDS } from "@/services/templates/baby/fields";
import { firstsSections } from "@/services/templates/baby/firsts";
import { growthSections } from "@/services/templates/baby/growth";
import { milkStoreSection, pumpingSection } from "@/services/templates/baby/milk";
import { perDay } from "@/services/templates/baby/perDay";
import { rhythmOf } from "@/services/templates/baby/rhythm";
import { type SleepPiece, sleepData, splitSleeps } from "@/services/templates/baby/sleep";
import { sleepTrendSections } from "@/services/templates/baby/sleepTrends";
import { diapersThatAre, ongoingEntry, sleepsBefore } from "@/services/templates/baby/summary";
import type { TemplateInsights } from "@/services/templates/template";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";
import { median } from "@/utils/numbers";
import { SECOND } from "@/utils/time";

const RHYTHM_DAYS = 30;

function rhythmSection({ period, tracker, entries }: Scope, sleep: SleepPiece[]): Section {
  const from = Math.max(period.from, period.to - RHYTHM_DAYS + 1);
  const rhythm = rhythmOf({ from, to: period.to }, tracker.dayStartHour, entries, sleep);
  const looks = {
    sleep: kindLook(tracker, "sleep"),
    feed: kindLook(tracker, "breastfeed"),
    diaper: kindLook(tracker, "diaper"),
  };
  return keptWhenEmpty({
    id: "rhythm",
    topic: "overview",
    title: say("sections.rhythm"),
    figures: [],
    chart: rhythm && { ...rhythm, looks },
    note: sentences(
      say("notes.rhythm"),
      from > period.from && sayCount("notes.lastDays", RHYTHM_DAYS),
    ),
  });
}

function sleepSection(
  { period, tracker, entries }: Scope,
  sleep: SleepPiece[],
  duration: Field,
): Section {
  const { averages, overall, chart, note } = perDay(period, DURATION, [
    { label: say("figures.night"), data: sleepData(sleep.filter(({ isNap }) => !isNap)) },
    { label: say("figures.naps"), data: sleepData(sleep.filter(({ isNap }) => isNap)) },
  ]);
  const longest = highestOf(dataOf(ofKind(entries, "sleep"), duration));
  return keptWhenEmpty({
    id: "sleep",
    topic: "sleep",
    title: say("sections.sleep"),
    look: kindLook(tracker, "sleep"),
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

/**
 * The median time from one feed's start to the next. Unlike a mean, it is not distorted by a day
 * without logging.
 */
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
      look: kindLook(tracker, kind),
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
      look: kindLook(tracker, "breastfeed"),
      figures: known([nursing.overall, ...bySide]),
      chart: nursing.chart,
      note: nursing.note,
    },
    solids.chart && {
      id: "solids",
      topic: "feeding",
      title: say("sections.perDay", { what: solidsLabel }),
      look: kindLook(tracker, "solids"),
      figures: known([solids.overall]),
      chart: solids.chart,
      note: solids.note,
    },
  ]);
}

function diaperSection({ period, tracker, entries }: Scope, field: Field): Section {
  const diapers = ofKind(entries, "diaper");
  const byState = groupBy(diapers, ({ values }) => String(values[field.id] ?? ""));
  const states = [...new Set([...field.options, ...byState.keys()])];
  const { overall, chart, note } = perDay(
    period,
    COUNT,
    states.map((state) => ({
      label: state === "" ? say("others") : optionLabel(field, state),
      look: { field, option: state },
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
    look: kindLook(tracker, "diaper"),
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
  const [amount, duration, diaper] = ["amount", "duration", "diaper"].map((key) =>
    fieldByKey(tracker.fields, key),
  );
  const earlier = await sleepsBefore(session, tracker, period.from);
  const ongoing = await ongoingEntry(session, tracker);
  const sleeps = ofKind(present([...earlier, ...entries, ongoing]), "sleep");
  const sleep = (duration ? splitSleeps(sleeps, duration, tracker.dayStartHour) : []).filter(
    ({ day }) => isWithin(period, day),
  );
  return stepByStep(scope, [
    () => rhythmSection(scope, sleep),
    () => feedingSections(scope),
    () => amount && pumpingSection(scope, amount),
    () => amount && milkStoreSection(scope, amount),
    () => duration && sleepSection(scope, sleep, duration),
    () => duration && sleepTrendSections(scope, duration),
    () => diaper && diaperSection(scope, diaper),
    () => ageSection(scope),
    () => growthSections(scope),
    () => firstsSections(scope),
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
    ...["amount", "leftAmount", "rightAmount"].map((key) => `pump.${key}`),
    "milkStore.inStore",
    "solids.food",
    "solids.reaction",
    "milestone.milestone",
    "vaccination.vaccine",
    "sleep.duration",
    "diaper.diaper",
    // Doses of different medicines do not add up.
    "medicine.dose",
    "medicine.doseUnit",
  ],
  sections: babySections,
};
