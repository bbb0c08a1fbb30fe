import type { Field } from "@/constants/model";
import type { Figure, Section, Span } from "@/services/insights/model";
import type { Period } from "@/services/insights/periods";
import { isWithin, spanAround } from "@/services/insights/periods";
import {
  amountOf,
  COUNT,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import type { Finish, Scope } from "@/services/insights/scope";
import { highestOf, lineThrough, plotOf } from "@/services/insights/series";
import { isWorkSet, type Lift, liftReader, oneRepMax } from "@/services/templates/me/lifts";
import { fieldByKey } from "@/services/trackers/fields";
import type { Day } from "@/utils/time";

const MOST_EXERCISES = 20;

/** What an exercise's chart follows: the first of these that its sets have. */
const PROGRESS = [
  { name: "oneRepMax", note: "estimateNote", read: oneRepMax },
  { name: "heaviest", note: "loadNote", read: ({ load }: Lift) => load },
  { name: "mostReps", note: "repsNote", read: ({ reps }: Lift) => reps },
] as const;

/** An exercise's work sets, added up. */
const newExercise = (first: Lift) => ({
  name: first.name,
  heaviest: first,
  entries: 0,
  sets: 0,
  lifted: 0,
  days: new Set<Day>(),
  progress: PROGRESS.map((measure) => ({ ...measure, bestByDay: new Map<Day, number>() })),
});
type Exercise = ReturnType<typeof newExercise>;

function keepBest(bests: Map<Day, number>, day: Day, value: number | null) {
  if (value !== null && value > (bests.get(day) ?? -Infinity)) bests.set(day, value);
}

/** Of equal loads, the one with more reps is heavier. */
const isHeavier = (lift: Lift, other: Lift) =>
  (Number(lift.load) - Number(other.load) || Number(lift.reps) - Number(other.reps)) > 0;

function addLift(exercise: Exercise, lift: Lift) {
  const { day } = lift.entry;
  exercise.name = lift.name;
  if (isHeavier(lift, exercise.heaviest)) exercise.heaviest = lift;
  exercise.entries++;
  exercise.sets += lift.sets;
  exercise.lifted += Number(lift.load) * Number(lift.reps) * lift.sets;
  exercise.days.add(day);
  for (const { bestByDay, read } of exercise.progress) keepBest(bestByDay, day, read(lift));
}

function heaviestFigure({ heaviest: best }: Exercise, load: Field): Figure {
  const note = present([
    best.reps !== null && sayCount("reps", best.reps),
    { day: best.entry.day },
  ]);
  const value = maybeAmount(measureOf(load), best.load);
  return { id: best.exercise, label: best.name, value, note };
}

function bestLoadsSection(exercises: Exercise[], load: Field): Section | null {
  const rows = exercises
    .map((exercise) => heaviestFigure(exercise, load))
    .filter(({ value }) => value !== null)
    .sort((a, b) => a.id.localeCompare(b.id));
  if (rows.length === 0) return null;
  return {
    id: "bestLoads",
    topic: "exercise",
    title: say("sections.bestLoads"),
    figures: [],
    chart: { type: "list", rows },
    note: sentences(say("notes.bestLoads"), say("meFigures:lift.noWarmups")),
  };
}

function exerciseSection(period: Period, exercise: Exercise, load: Field): Section | null {
  const progress = exercise.progress.find(({ bestByDay }) => bestByDay.size > 0);
  if (!progress) return null;
  const { name, note, bestByDay } = progress;
  const measure = name === "mostReps" ? COUNT : measureOf(load);
  const label = say(`meFigures:lift.${name}`);
  function bestPer(step: Period["step"]) {
    const bests = new Map<Day, number>();
    let span: Span | undefined;
    for (const [day, best] of bestByDay) {
      if (!span || !isWithin(span, day)) span = spanAround(day, step, period.weekStart);
      keepBest(bests, Math.max(span.from, period.from), best);
    }
    return [...bests].map(([day, value]) => ({ day, value })).sort((a, b) => a.day - b.day);
  }
  const daily = bestPer("day");
  const { lifted } = exercise;
  const heaviest = heaviestFigure(exercise, load);
  return {
    id: `lift.${heaviest.id}`,
    topic: "exercise",
    title: exercise.name,
    figures: known([
      name !== "heaviest" && {
        id: name,
        label,
        value: maybeAmount(measure, highestOf(daily)),
      },
      name !== "mostReps" && { ...heaviest, id: "heaviest", label: say("meFigures:lift.heaviest") },
      {
        id: "sessions",
        label: say("meFigures:lift.sessions"),
        value: amountOf(COUNT, exercise.days.size),
        note: sayCount("meFigures:lift.sets", exercise.sets),
      },
      lifted > 0 && {
        id: "lifted",
        label: say("meFigures:lift.volume"),
        value: amountOf(measure, lifted),
      },
    ]),
    chart:
      lineThrough(period, measure, label, daily) ??
      plotOf(period, {
        type: "line",
        fold: "mean",
        measure,
        series: [{ label, data: bestPer(period.step) }],
      }),
    note: sentences(say(`meFigures:lift.${note}`), say("meFigures:lift.noWarmups")),
  };
}

/** The best loads, then a card for each exercise, the most often logged first. */
export function liftSections(scope: Scope, load: Field): Finish {
  const { tracker, period } = scope;
  const liftOf = liftReader(tracker);
  const byName = new Map<string, Exercise>();
  scope.onEach("strength", (entry) => {
    const lift = liftOf(entry);
    if (!lift || !isWorkSet(lift)) return;
    const exercise = byName.get(lift.exercise) ?? newExercise(lift);
    byName.set(lift.exercise, exercise);
    addLift(exercise, lift);
  });
  return () => {
    const exercises = [...byName.values()].sort((a, b) => b.entries - a.entries);
    const charted = fieldByKey(tracker.fields, "reps") ? exercises.slice(0, MOST_EXERCISES) : [];
    const cards = present(charted.map((own) => exerciseSection(period, own, load)));
    const last = cards.at(-1);
    if (last && exercises.length > MOST_EXERCISES) {
      const more = sayCount("meFigures:lift.more", exercises.length - MOST_EXERCISES);
      last.note = sentences(last.note, more);
    }
    return present([bestLoadsSection(exercises, load), ...cards]);
  };
}
