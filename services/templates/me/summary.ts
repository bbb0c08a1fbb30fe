import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Logged, lastOfEachKind } from "@/db/insights";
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
  moodWord,
  present,
  say,
} from "@/services/insights/phrases";
import {
  entriesToday,
  entriesWithin,
  lastReading,
  tooMany,
  totalToday,
} from "@/services/insights/recent";
import { fieldsInKinds, kindLabel } from "@/services/insights/scope";
import { dataOf, ofKind, storedNumber, totalOf } from "@/services/insights/series";
import { liftsOf, setPhrase } from "@/services/templates/me/lifts";
import { fieldByKey } from "@/services/trackers/fields";

function lastMood(tracker: TrackerWithFields, latest: Logged[], now: number): Figure | null {
  const mood = fieldByKey(tracker.fields, "mood");
  const [entry] = ofKind(latest, "mood");
  if (!mood) return null;
  const step = entry ? storedNumber(entry, mood) : null;
  const subject = { id: "mood", field: mood, kind: "mood", label: mood.label };
  const reading = lastReading(subject, latest, now);
  if (!reading)
    return { id: "mood.latest", label: mood.label, value: null, note: say("needs.mood") };
  return { ...reading, value: moodWord(mood, step) ?? reading.value };
}

function lastBloodPressure(tracker: TrackerWithFields, latest: Logged[], now: number) {
  const [entry] = ofKind(latest, "bloodPressure");
  if (!entry) return null;
  const [systolic, diastolic] = ["systolic", "diastolic"].map((key) =>
    maybeAmount(COUNT, storedNumber(entry, fieldByKey(tracker.fields, key))),
  );
  if (!systolic || !diastolic) return null;
  const value = say("pressure", { systolic, diastolic });
  return {
    id: "bloodPressure",
    label: kindLabel(tracker, entry.kind),
    value,
    note: ago(entry, now),
  };
}

function lastSet(tracker: TrackerWithFields, latest: Logged[], now: number): Figure | null {
  const [lift] = liftsOf(tracker, latest);
  if (!lift?.reps) return null;
  const value = setPhrase(lift, fieldByKey(tracker.fields, "load"));
  return { id: "lastSet", label: lift.name, value, note: ago(lift.entry, now) };
}

async function recentWorkouts(session: Session, tracker: TrackerWithFields) {
  const today = todayOf(tracker, session.now);
  const workouts = await entriesWithin(session, tracker, { from: today - 6, to: today }, "workout");
  if (!workouts) return tooMany("recentWorkouts");
  if (workouts.length === 0) return null;
  const time = totalOf(dataOf(workouts, fieldByKey(tracker.fields, "duration")));
  const note = maybeAmount(DURATION, time) ?? undefined;
  return figure("recentWorkouts", amountOf(COUNT, workouts.length), note);
}

/**
 * The figures of what the user logs come first. The hint to log a mood shows only while there are
 * none.
 */
export async function meSummary(session: Session, tracker: TrackerWithFields): Promise<Figure[]> {
  const { now } = session;
  const subjects = fieldsInKinds(tracker);
  const [water, sleep, weight] = ["water.water", "sleep.duration", "weight.weight"].map((id) =>
    subjects.find((subject) => subject.id === id),
  );
  const latest = await lastOfEachKind(session, tracker, [
    "mood",
    "sleep",
    "weight",
    "bloodPressure",
    "strength",
  ]);
  const drinks = water && (await entriesToday(session, tracker, "water"));
  const slept = sleep && lastReading(sleep, latest, now);
  const figures = known([
    lastMood(tracker, latest, now),
    water && (drinks ? totalToday(water, drinks) : tooMany("today")),
    slept && { ...slept, label: say("figures.lastSleep") },
    await recentWorkouts(session, tracker),
    weight && lastReading(weight, latest, now),
    lastBloodPressure(tracker, latest, now),
    lastSet(tracker, latest, now),
  ]);
  const [first, ...rest] = figures;
  return first?.value === null && rest.length > 0 ? rest : present(figures);
}
