import type { Field, TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Logged, lastOfEachKind, listLogged } from "@/db/insights";
import type { Figure } from "@/services/insights/model";
import { todayOf } from "@/services/insights/periods";
import {
  ago,
  amountOf,
  COUNT,
  DURATION,
  figure,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  secondsSince,
} from "@/services/insights/phrases";
import {
  entriesToday,
  LOOK_BACK,
  latestEntries,
  sinceEachKind,
  tooMany,
} from "@/services/insights/recent";
import { kindLabel } from "@/services/insights/scope";
import { dataOf, ofKind, totalOf } from "@/services/insights/series";
import { FEED_KINDS } from "@/services/templates/baby/fields";
import { nextNapFigure } from "@/services/templates/baby/nextNap";
import { sleepData, sleepEnd, splitSleeps } from "@/services/templates/baby/sleep";
import { elapsedSeconds, isPaused } from "@/services/timers/clock";
import { lastSideValues, nextSideField } from "@/services/timers/sides";
import { listRunningTimers } from "@/services/timers/timers";
import { fieldByKey, kindFieldOf, kindOf } from "@/services/trackers/fields";
import { DAY, type Day, dayOf, wallClock } from "@/utils/time";

interface Ongoing extends Logged {
  isPaused: boolean;
}

/** The entry that the running timer would write if it were stopped now. */
export async function ongoingEntry(
  session: Session,
  tracker: TrackerWithFields,
): Promise<Ongoing | null> {
  const [timer] = await listRunningTimers(session, tracker.id);
  if (!timer) return null;
  const values = { ...timer.values, ...lastSideValues(tracker.fields, timer) };
  for (const { fieldId } of timer.segments) {
    values[fieldId] = elapsedSeconds(timer, session.now, fieldId);
  }
  const moment = { occurredAt: timer.startedAt, utcOffset: timer.utcOffset };
  return {
    ...moment,
    id: timer.id,
    endedAt: timer.segments.at(-1)?.to ?? session.now,
    kind: kindOf(kindFieldOf(tracker.fields)?.id, values),
    values,
    day: dayOf(moment, tracker.dayStartHour),
    isPaused: isPaused(timer),
  };
}

/** Sleeps that began before this day, and so may reach into it. */
export const sleepsBefore = (session: Session, tracker: TrackerWithFields, day: Day) =>
  listLogged(session, tracker, { kind: "sleep", days: { to: day - 1 }, limit: LOOK_BACK });

/** Mixed counts as both. */
export const countsAs = (wanted: "wet" | "dirty", state: string): boolean =>
  state === wanted || state === "mixed";

const diapersThatAre = (wanted: "wet" | "dirty", entries: readonly Logged[], field: Field) =>
  ofKind(entries, "diaper").filter(({ values }) => countsAs(wanted, `${values[field.id]}`));

/** Figures follow the clock by the minute, so seconds would stand still. */
const wholeMinutes = (seconds: number) => amountOf(DURATION, seconds - (seconds % 60));

function sleepState(sleeps: Logged[], ongoing: Ongoing | null, duration: Field, now: number) {
  const asleepFor = (seconds: number) => figure("asleep", wholeMinutes(seconds));
  if (ongoing?.kind === "sleep" && !ongoing.isPaused) {
    return asleepFor(Number(ongoing.values[duration.id] ?? 0));
  }
  const begun = ofKind(present([ongoing, ...sleeps]), "sleep");
  if (begun.length === 0) return null;
  const endOf = (sleep: Logged) => sleepEnd(sleep, duration) ?? sleep.occurredAt;
  const last = begun.reduce((latest, sleep) => (endOf(sleep) > endOf(latest) ? sleep : latest));
  const end = sleepEnd(last, duration);
  if (end === null) return figure("lastSleep", ago(last, now));
  if (end > now) return asleepFor(secondsSince(last.occurredAt, now));
  return figure("awake", wholeMinutes(secondsSince(end, now)));
}

async function statusOf(session: Session, tracker: TrackerWithFields, ongoing: Ongoing | null) {
  const { fields } = tracker;
  const { now } = session;
  const stored = await lastOfEachKind(session, tracker, [...FEED_KINDS, "diaper"]);
  const latest = present([ongoing, ...stored]).sort((a, b) => b.occurredAt - a.occurredAt);
  const [feed] = ofKind(latest, ...FEED_KINDS);
  const [breastfeed] = ofKind(latest, "breastfeed");
  const [diaper] = ofKind(latest, "diaper");
  const side = breastfeed && nextSideField(fields, breastfeed.values);
  const duration = fieldByKey(fields, "duration");
  const lastFeed = feed
    ? figure(
        "lastFeed",
        ago(feed, now),
        present([
          kindLabel(tracker, feed.kind),
          now - feed.occurredAt < DAY && { wallClock: wallClock(feed) },
        ]),
      )
    : figure("lastFeed", null, say("needs.feed"));
  const sleep =
    duration && sleepState(await latestEntries(session, tracker, "sleep"), ongoing, duration, now);
  const isUp = sleep?.id === "awake" && ongoing?.kind !== "sleep";
  return known([
    lastFeed,
    side && figure("nextSide", side.label),
    sleep,
    duration && isUp && (await nextNapFigure(session, tracker, duration)),
    diaper && figure("lastDiaper", ago(diaper, now)),
  ]);
}

async function totalsToday(session: Session, tracker: TrackerWithFields, ongoing: Ongoing | null) {
  const stored = await entriesToday(session, tracker);
  if (!stored) return [tooMany("today")];
  const today = todayOf(tracker, session.now);
  const entries = ongoing?.day === today ? [ongoing, ...stored] : stored;
  const [amount, duration, diaper] = ["amount", "duration", "diaper"].map((key) =>
    fieldByKey(tracker.fields, key),
  );
  const feeds = ofKind(entries, ...FEED_KINDS).length;
  const bottles =
    amount && maybeAmount(measureOf(amount), totalOf(dataOf(ofKind(entries, "bottle"), amount)));
  const earlier = await sleepsBefore(session, tracker, today);
  const sleeps = ofKind(present([ongoing, ...stored, ...earlier]), "sleep");
  const pieces = duration ? splitSleeps(sleeps, duration, tracker.dayStartHour) : [];
  const slept = totalOf(sleepData(pieces.filter(({ day }) => day === today)));
  const count = (state: "wet" | "dirty", field: Field) =>
    amountOf(COUNT, diapersThatAre(state, entries, field).length);
  return known([
    feeds > 0 &&
      figure(
        "feedsToday",
        amountOf(COUNT, feeds),
        bottles ? say("byBottle", { amount: bottles }) : undefined,
      ),
    figure("sleepToday", maybeAmount(DURATION, slept)),
    diaper &&
      ofKind(entries, "diaper").length > 0 &&
      figure(
        "diapersToday",
        say("wetAndDirty", { wet: count("wet", diaper), dirty: count("dirty", diaper) }),
      ),
  ]);
}

export const babyHeadline = async (session: Session, tracker: TrackerWithFields) =>
  statusOf(session, tracker, await ongoingEntry(session, tracker));

export async function babySummary(session: Session, tracker: TrackerWithFields): Promise<Figure[]> {
  const ongoing = await ongoingEntry(session, tracker);
  const status = await statusOf(session, tracker, ongoing);
  const solids = await sinceEachKind(session, tracker, ["solids"]);
  return [...status, ...(await totalsToday(session, tracker, ongoing)), ...solids];
}
