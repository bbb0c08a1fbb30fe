import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { keptWhenEmpty } from "@/services/insights/fieldSections";
import { createGroups } from "@/services/insights/groups";
import type { Section } from "@/services/insights/model";
import { fieldTally, tallyOf } from "@/services/insights/pass";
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
import { type Finish, kindLabel, kindLook, type Scope } from "@/services/insights/scope";
import { dailyAverages, ofKind } from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import { ageSection } from "@/services/templates/baby/age";
import { FEED_KINDS } from "@/services/templates/baby/fields";
import { firstsSections } from "@/services/templates/baby/firsts";
import { growthSections } from "@/services/templates/baby/growth";
import { milkStoreSection, pumpingSection } from "@/services/templates/baby/milk";
import { perDay } from "@/services/templates/baby/perDay";
import { rhythmOf } from "@/services/templates/baby/rhythm";
import { type SleepPiece, sleepSplitter } from "@/services/templates/baby/sleep";
import { sleepTrendSections } from "@/services/templates/baby/sleepTrends";
import { countsAs, ongoingEntry, sleepsBefore } from "@/services/templates/baby/summary";
import type { TemplateInsights } from "@/services/templates/template";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";
import { median } from "@/utils/numbers";
import { type Day, SECOND } from "@/utils/time";

const RHYTHM_DAYS = 30;

/** The period's sleep by night and by day, and each piece of it from the day `shownFrom` on. */
async function gatherSleep(scope: Scope, duration: Field, shownFrom: Day) {
  const { session, tracker, period } = scope;
  const sleep = {
    nights: new Tally(),
    naps: new Tally(),
    lengths: fieldTally(scope, "sleep", duration),
    shown: [] as SleepPiece[],
  };
  const split = sleepSplitter(duration, tracker.dayStartHour, (piece) => {
    if (!isWithin(period, piece.day)) return;
    (piece.isNap ? sleep.naps : sleep.nights).add(piece.day, piece.seconds);
    if (piece.day >= shownFrom) sleep.shown.push(piece);
  });
  const earlier = await sleepsBefore(session, tracker, period.from);
  const ongoing = await ongoingEntry(session, tracker);
  scope.onEach("sleep", split, ofKind(present([...earlier, ongoing]), "sleep"));
  return sleep;
}

function rhythmSection(scope: Scope, from: Day, sleep: SleepPiece[]): Finish {
  const { period, tracker } = scope;
  const entries: Logged[] = [];
  scope.onEach([...FEED_KINDS, "diaper"], (entry) => {
    if (entry.day >= from) entries.push(entry);
  });
  return () => {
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
  };
}

function sleepSection(
  { period, tracker }: Scope,
  { nights, naps, lengths }: Awaited<ReturnType<typeof gatherSleep>>,
): Section {
  const { averages, overall, chart, note } = perDay(period, DURATION, [
    { label: say("figures.night"), data: nights.data },
    { label: say("figures.naps"), data: naps.data },
  ]);
  return keptWhenEmpty({
    id: "sleep",
    topic: "sleep",
    title: say("sections.sleep"),
    look: kindLook(tracker, "sleep"),
    figures: known([
      overall,
      figure("longestSleep", maybeAmount(DURATION, lengths.highest)),
      figure("night", averages[0] ?? null),
      figure("naps", averages[1] ?? null),
    ]),
    chart,
    note: sentences(say("notes.naps"), note),
  });
}

/** The seconds from each feed's start to the next. */
function gatherGaps(scope: Scope): number[] {
  const gaps: number[] = [];
  let last: number | undefined;
  scope.onEach(FEED_KINDS, ({ occurredAt }) => {
    if (last !== undefined) gaps.push((occurredAt - last) / SECOND);
    last = occurredAt;
  });
  return gaps;
}

function feedingSections(scope: Scope): Finish {
  const { period, tracker } = scope;
  const byKind = FEED_KINDS.map((kind) => ({
    label: kindLabel(tracker, kind),
    look: kindLook(tracker, kind),
    data: tallyOf(scope, kind).data,
  }));
  const gaps = gatherGaps(scope);
  const sides = present(["left", "right"].map((key) => fieldByKey(tracker.fields, key)));
  const nursed = sides.map((side) => ({
    label: side.label,
    data: fieldTally(scope, "breastfeed", side).data,
  }));
  const meals = { label: kindLabel(tracker, "solids"), data: tallyOf(scope, "solids").data };
  return () => {
    const feeds = perDay(period, COUNT, byKind);
    // Unlike a mean, the median is not distorted by a day without logging.
    const gap = maybeAmount(DURATION, median(gaps));
    const nursing = perDay(period, DURATION, nursed);
    const bySide = sides.map(({ key, label }, at) => ({
      id: `${key}`,
      label,
      value: nursing.averages[at] ?? null,
    }));
    const solids = perDay(period, COUNT, [meals]);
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
        title: say("sections.perDay", { what: meals.label }),
        look: kindLook(tracker, "solids"),
        figures: known([solids.overall]),
        chart: solids.chart,
        note: solids.note,
      },
    ]);
  };
}

function diaperSection(scope: Scope, field: Field): Finish {
  const { period, tracker } = scope;
  const byState = createGroups<string, Tally>(() => new Tally());
  for (const state of field.options) byState.of(state);
  scope.onEach("diaper", ({ day, values }) =>
    byState.of(String(values[field.id] ?? "")).add(day, 1),
  );
  return () => {
    const states = [...byState.all];
    const { overall, chart, note } = perDay(
      period,
      COUNT,
      states.map(([state, { data }]) => ({
        label: state === "" ? say("others") : optionLabel(field, state),
        look: { field, option: state },
        data,
      })),
    );
    // Over every day with a diaper: a day of only wet ones had no dirty ones.
    const average = (wanted: "wet" | "dirty") => {
      const counts = states.flatMap(([state, { data }]) =>
        countsAs(wanted, state) ? data : data.map(({ day }) => ({ day, value: 0 })),
      );
      return maybeAmount(COUNT, dailyAverages([counts], period.today)[0] ?? null);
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
  };
}

async function babySections(scope: Scope): Promise<Finish[]> {
  const { tracker, period } = scope;
  const [amount, duration, diaper] = ["amount", "duration", "diaper"].map((key) =>
    fieldByKey(tracker.fields, key),
  );
  const rhythmFrom = Math.max(period.from, period.to - RHYTHM_DAYS + 1);
  const sleep = duration && (await gatherSleep(scope, duration, rhythmFrom));
  const rhythm = rhythmSection(scope, rhythmFrom, sleep?.shown ?? []);
  if (scope.only === "overview") return [rhythm];
  return present<Finish>([
    rhythm,
    feedingSections(scope),
    amount && pumpingSection(scope, amount),
    amount && (await milkStoreSection(scope, amount)),
    sleep && (() => sleepSection(scope, sleep)),
    duration && (await sleepTrendSections(scope, duration)),
    diaper && diaperSection(scope, diaper),
    () => ageSection(scope),
    () => growthSections(scope),
    ...(await firstsSections(scope)),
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
