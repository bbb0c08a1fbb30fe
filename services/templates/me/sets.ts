// The lifting session: what was done last time, and which set comes next.

import type { TrackerWithFields, Values } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged, visitLogged } from "@/db/insights";
import { todayOf } from "@/services/insights/periods";
import { groupBy } from "@/services/insights/series";
import type { SetRules, SetValues } from "@/services/sets/model";
import {
  addToBests,
  type Bests,
  type Lift,
  liftReader,
  liftsOf,
  recordOf,
  setPhrase,
} from "@/services/templates/me/lifts";
import { fieldByKey, kindFieldOf, kindOf, shownFields } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";
import { HOUR, MINUTE } from "@/utils/time";

/** How many of the newest sets are searched for last time. */
const RECENT_SETS = 600;
/** A session is over this long after its last set. */
const OPEN_FOR = 30 * MINUTE;
/** Sets this recent count as today's, so that a session can continue past midnight. */
const SAME_SESSION = 3 * HOUR;

/** Oldest first. */
async function loadLifts(session: Session, tracker: TrackerWithFields, limit: number) {
  const query = { kind: "strength", until: session.now, limit };
  return liftsOf(tracker, (await listLogged(session, tracker, query)).reverse());
}

function splitAtToday({ now }: Session, tracker: TrackerWithFields, lifts: Lift[]) {
  const day = todayOf(tracker, now);
  const isToday = ({ entry }: Lift) => entry.day === day || now - entry.occurredAt < SAME_SESSION;
  return { today: lifts.filter(isToday), before: lifts.filter((lift) => !isToday(lift)) };
}
type Lifts = ReturnType<typeof splitAtToday>;

function exerciseOf({ today, before }: Lifts, exercise: string) {
  const isOwn = (lift: Lift) => lift.exercise === exercise;
  const earlier = before.filter(isOwn);
  const lastDay = earlier.at(-1)?.entry.day;
  const lastTime = earlier.filter(({ entry }) => entry.day === lastDay);
  return { today: today.filter(isOwn), lastTime };
}
type Exercise = ReturnType<typeof exerciseOf>;

/**
 * Suggests the set at the same position in the last session, if there is one. If that set only
 * repeated the load before it, today's last set is repeated, so that a raised load need not be
 * typed for every set.
 */
function plannedSet({ today, lastTime }: Exercise): Lift | undefined {
  const [warmups, work] = [true, false].map((isWarmup) =>
    lastTime.filter((lift) => lift.isWarmup === isWarmup),
  );
  const done = today.filter(({ isWarmup }) => !isWarmup);
  const last = done.at(-1);
  if (!last) return warmups?.[today.length] ?? work?.[0];
  const [previous, planned] = [work?.[done.length - 1], work?.[done.length]];
  return planned && planned.load === previous?.load && planned.load !== last.load ? last : planned;
}

/** The first set of the exercise that came after this one last time and is still to do. */
function followingExercise(lifts: Lifts, { lastTime }: Exercise): Lift | undefined {
  const begun = new Set(lifts.today.map(({ exercise }) => exercise));
  const [first] = lastTime;
  const later = first ? lifts.before.slice(lifts.before.indexOf(first)) : [];
  const following = later.find(
    ({ entry, exercise }) => entry.day === first?.entry.day && !begun.has(exercise),
  );
  return following && plannedSet(exerciseOf(lifts, following.exercise));
}

function setOf({ fields }: TrackerWithFields, lift: Lift): SetValues {
  const values: Values = {};
  for (const { id } of shownFields(fields, lift.entry.values)) {
    const value = lift.entry.values[id];
    if (value !== undefined) values[id] = value;
  }
  return { id: lift.entry.id, label: setPhrase(lift, fieldByKey(fields, "load")), values };
}

const listed = (tracker: TrackerWithFields, { today, lastTime }: Exercise) => ({
  name: (today.at(-1) ?? lastTime.at(-1))?.name ?? "",
  today: today.map((lift) => setOf(tracker, lift)),
  lastTime: lastTime.map((lift) => setOf(tracker, lift)),
});

/** All of history is read only for a set that beats the recent ones. */
async function lastRecord(session: Session, tracker: TrackerWithFields, recent: Lift[]) {
  const [load, last] = [fieldByKey(tracker.fields, "load"), recent.at(-1)];
  if (!load || !last) return null;
  const bests: Bests = {};
  for (const earlier of recent.slice(0, -1)) addToBests(bests, last, earlier);
  if (recent.length === RECENT_SETS && recordOf(last, bests, load)) {
    const liftOf = liftReader(tracker);
    await visitLogged(session, tracker, { kind: "strength", until: session.now }, (entry) => {
      const earlier = entry.id !== last.entry.id && liftOf(entry);
      if (earlier) addToBests(bests, last, earlier);
    });
  }
  return recordOf(last, bests, load);
}

export const meSets: SetRules = {
  async openSession(session, tracker) {
    const [latest] = await loadLifts(session, tracker, 1);
    if (!latest || session.now - latest.entry.occurredAt >= OPEN_FOR) return null;
    const recent = await loadLifts(session, tracker, RECENT_SETS);
    const lifts = splitAtToday(session, tracker, recent);
    const current = exerciseOf(lifts, latest.exercise);
    const next = plannedSet(current) ?? followingExercise(lifts, current) ?? latest;
    const begun = [...groupBy(lifts.today, ({ exercise }) => exercise).keys()];
    return {
      lastSetAt: latest.entry.occurredAt,
      record: await lastRecord(session, tracker, recent),
      exercises: begun.map((exercise) => listed(tracker, exerciseOf(lifts, exercise))),
      next: { ...setOf(tracker, next), name: next.name },
    };
  },

  exerciseIn({ fields }, values) {
    const isSet = kindOf(kindFieldOf(fields)?.id, values) === "strength";
    return isSet ? foldText(String(values[fieldByKey(fields, "exercise")?.id ?? ""] ?? "")) : "";
  },

  async setsOf(session, tracker, name) {
    const recent = await loadLifts(session, tracker, RECENT_SETS);
    const exercise = exerciseOf(splitAtToday(session, tracker, recent), name);
    const latest = exercise.today.at(-1) ?? exercise.lastTime.at(-1);
    if (!latest) return null;
    const next = setOf(tracker, plannedSet(exercise) ?? latest);
    return { ...listed(tracker, exercise), next, latest: setOf(tracker, latest) };
  },
};
